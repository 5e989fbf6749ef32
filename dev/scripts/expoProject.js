const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const ROOT_DIRECTORY = path.resolve(DEV_DIRECTORY, '..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'plainlight-frontend');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
// Without EXPO_UNSTABLE_HEADLESS, the CLI downloads its DevTools and advertises itself by mDNS.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const VENDOR_DIRECTORIES = {
    canvaskit: 'canvaskit-wasm/bin/full',
    libheif: 'libheif-js/libheif-wasm',
    libraw: 'libraw-wasm/dist',
};

/** Adds the variables of the repository's .env file, if it has one, to those of the environment. */
function loadEnvFile() {
    const filePath = path.join(ROOT_DIRECTORY, '.env');
    if (fs.existsSync(filePath)) {
        process.loadEnvFile(filePath);
    }
}

/** Copies the WebAssembly libraries to dev/public. Bundling them instead would break the phone's development build. */
function copyVendorFiles() {
    for (const [name, packagePath] of Object.entries(VENDOR_DIRECTORIES)) {
        fs.cpSync(
            path.join(ROOT_DIRECTORY, 'node_modules', packagePath),
            path.join(DEV_DIRECTORY, 'public/vendor', name),
            { recursive: true },
        );
    }
}

/** Runs the Expo CLI to completion, with no backend address. Its output is shown only if it fails. */
function runExpoCommand(projectDirectory, args) {
    execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
        cwd: projectDirectory,
        env: { ...process.env, ...EXPO_ENVIRONMENT, BACKEND_URL: '' },
        encoding: 'utf8',
        stdio: 'pipe',
    });
}

module.exports = {
    APP_DIRECTORY,
    runExpoCommand,
    copyVendorFiles,
    loadEnvFile,
    DEV_DIRECTORY,
    EXPO_CLI_PATH,
    EXPO_ENVIRONMENT,
    ROOT_DIRECTORY,
};
