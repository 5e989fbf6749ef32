const { serveWebBuild } = require('../../dev/scripts/webBuild');

/** Playwright's global setup. Workers load the config afterwards, so they see PLAINLIGHT_TEST_URL. */
module.exports = async function serveBuild() {
    const server = await serveWebBuild();
    process.env.PLAINLIGHT_TEST_URL = server.url;
    return server.close;
};
