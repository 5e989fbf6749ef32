// Bundles the real entry for iOS and Android, and fails if either bundle holds a module from dev/.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { globSync } = require('tinyglobby');
const { APP_DIRECTORY, runExpoCommand } = require('./expoProject');

const PLATFORMS = ['ios', 'android'];

/** Returns the bundle's module paths. Metro writes them relative to the workspace root, with a leading slash. */
function listBundledModules(outputDirectory, platform) {
    const [sourceMapPath] = globSync(`**/${platform}/*.map`, { cwd: outputDirectory, absolute: true });
    return JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'plainlight-bundles-'));
try {
    const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    // The Hermes compiler has no Linux build for Arm.
    const bytecodeFlags = process.arch === 'x64' ? [] : ['--no-bytecode'];
    runExpoCommand(APP_DIRECTORY, [
        'export',
        ...platformFlags,
        ...bytecodeFlags,
        '--source-maps',
        '--output-dir',
        outputDirectory,
    ]);
    for (const platform of PLATFORMS) {
        const modulePaths = listBundledModules(outputDirectory, platform);
        const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
        assert(modulePaths.includes('/plainlight-frontend/App.js'), `The ${platform} source map does not list App.js`);
        assert.deepEqual(devModulePaths, [], `The ${platform} bundle holds ${devModulePaths.join(', ')}`);
        console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
    }
} finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
}
