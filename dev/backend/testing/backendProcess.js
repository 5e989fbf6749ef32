const { spawn } = require('node:child_process');
const { once } = require('node:events');

const BACKEND_ENTRY_PATH = require.resolve('plainlight-backend/index.js');

/** Runs the backend's real entry with `environment`. Resolves once it listens, and rejects if it exits first. */
async function startBackendProcess(environment) {
    const child = spawn(process.execPath, [BACKEND_ENTRY_PATH], { env: environment });
    const exit = once(child, 'close');
    let log = '';
    for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => {
            log += chunk;
        });
    }

    const url = await new Promise((resolve, reject) => {
        child.stdout.on('data', function detectAddress() {
            const match = log.match(/listening at (http:[^"]+)"/);
            if (match) {
                child.stdout.off('data', detectAddress);
                resolve(match[1]);
            }
        });
        exit.then(([exitCode]) => reject(new Error(`The backend exited with code ${exitCode}: ${log}`)));
    });
    return {
        url,
        getLog: () => log,
        async stop(signalName = 'SIGKILL') {
            child.kill(signalName);
            await exit;
        },
    };
}

module.exports = { startBackendProcess };
