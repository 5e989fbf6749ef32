const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const OFFLINE_FLAGS = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
];

function findChromium() {
    const executablePath =
        process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH to the executable`);
    }
    return executablePath;
}

/** Returns Playwright's launch options for the system's Chromium. */
function getLaunchOptions(extraFlags = []) {
    return { executablePath: findChromium(), args: [...OFFLINE_FLAGS, ...extraFlags] };
}

module.exports = { getLaunchOptions };
