const { spawnSync } = require('node:child_process');
const { copyVendorFiles, DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } = require('./expoProject');

copyVendorFiles();
spawnSync(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', ...process.argv.slice(2)], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
});
