const { createHash } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');
const { globSync } = require('tinyglobby');
const { copyVendorFiles, DEV_DIRECTORY, ROOT_DIRECTORY, runExpoCommand } = require('./expoProject');

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const SOURCE_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source-hash.txt');

function hashSources() {
    const sourcePaths = globSync(['package-lock.json', '{plainlight-frontend,plainlight-params,dev}/**'], {
        cwd: ROOT_DIRECTORY,
        ignore: ['**/node_modules', '*/{ios,android,dist,test}', 'dev/{bench,public/vendor}', '**/*.test.js'],
    });
    const hash = createHash('sha256');
    for (const sourcePath of sourcePaths.sort()) {
        hash.update(sourcePath).update(fs.readFileSync(path.join(ROOT_DIRECTORY, sourcePath)));
    }
    return hash.digest('hex');
}

function buildIfStale() {
    const sourceHash = hashSources();
    if (fs.existsSync(SOURCE_HASH_PATH) && fs.readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) {
        return;
    }
    copyVendorFiles();
    runExpoCommand(DEV_DIRECTORY, ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
    fs.writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

/**
 * Serves the production web build of the dev entry on a free loopback port, rebuilding it if a source changed.
 * `handleOtherRequest(request, response)` receives the requests that match no file of the build.
 */
async function serveWebBuild(handleOtherRequest) {
    buildIfStale();
    const server = http.createServer(sirv(OUTPUT_DIRECTORY, { etag: true, onNoMatch: handleOtherRequest }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        close() {
            server.close();
            server.closeAllConnections();
        },
    };
}

module.exports = { serveWebBuild };
