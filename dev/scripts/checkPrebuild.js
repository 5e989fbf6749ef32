// Generates the native projects of the app and of the dev entry in a temporary directory, and checks their
// shortcuts, URL scheme, permissions, signing and backup rules. It needs neither Xcode nor the Android SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { AndroidConfig, XML } = require('expo/config-plugins');
const { globSync } = require('tinyglobby');
const { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } = require('./expoProject');

const PROJECTS = [
    { name: 'plainlight-frontend', expectedTransportSecurity: { NSAllowsArbitraryLoads: false } },
    { name: 'dev', expectedTransportSecurity: { NSAllowsLocalNetworking: true } },
];
const EXPECTED_ANDROID_PERMISSIONS = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);
const EXPECTED_IOS_USAGE_KEYS = [
    'NSCameraUsageDescription',
    // expo-dev-launcher adds this key, and removes it again in a Release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Without it App Store Connect rejects the upload (ITMS-90683), because expo-location links the activity APIs.
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
];

function runNodeScript(args, cwd) {
    return execFileSync(process.execPath, args, {
        cwd,
        env: { ...process.env, ...EXPO_ENVIRONMENT },
        encoding: 'utf8',
        stdio: 'pipe',
    });
}

function readText(...pathSegments) {
    return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

// Prebuilding in place would rewrite package.json and any native projects that a developer has generated.
function prebuildProject(projectDirectory, outputDirectory) {
    const configPath = path.join(projectDirectory, 'app.config.js');
    fs.writeFileSync(
        path.join(outputDirectory, 'app.config.js'),
        `module.exports = require(${JSON.stringify(configPath)});`,
    );
    fs.copyFileSync(path.join(projectDirectory, 'package.json'), path.join(outputDirectory, 'package.json'));
    fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
    runNodeScript([EXPO_CLI_PATH, 'prebuild', '--no-install'], outputDirectory);
}

/** Returns the permissions that remain once Gradle has merged the npm packages' manifests into `appManifest`. */
async function listMergedPermissions(appManifest) {
    const libraryManifestPaths = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
        cwd: ROOT_DIRECTORY,
        absolute: true,
    });
    const libraryManifests = await Promise.all(
        libraryManifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
    );
    const entries = [appManifest, ...libraryManifests].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const getName = ({ $ }) => $['android:name'];
    const removedNames = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    return [...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

async function checkAndroidProject(outputDirectory) {
    const mainDirectory = path.join(outputDirectory, 'android/app/src/main');
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(mainDirectory, 'AndroidManifest.xml'),
    );
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    assert.deepEqual(await listMergedPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
    assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['plainlight']);
    assert.equal(application.$['android:usesCleartextTraffic'], 'false');
    assert.equal(application.$['android:supportsRtl'], 'false');

    assert.equal(application.$['android:fullBackupContent'], 'false');
    const rulesPath = path.join(mainDirectory, `res/${application.$['android:dataExtractionRules'].slice(1)}.xml`);
    const { 'data-extraction-rules': rules } = await XML.readXMLAsync({ path: rulesPath });
    const listDomains = (entries) => entries.map(({ $ }) => $.domain);
    assert.deepEqual(listDomains(rules['device-transfer'][0].include), ['file']);
    assert.ok(listDomains(rules['cloud-backup'][0].exclude).includes('file'));

    const [tile] = application.service;
    const tileSourcePath = `java/${tile.$['android:name'].replaceAll('.', '/')}.kt`;
    assert.equal(tile['intent-filter'][0].action[0].$['android:name'], 'android.service.quicksettings.action.QS_TILE');
    assert.match(readText(mainDirectory, tileSourcePath), /plainlight:\/\/camera/);

    const [shortcutsMetadata] = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)['meta-data'];
    assert.equal(shortcutsMetadata.$['android:resource'], '@xml/shortcuts');
    assert.match(readText(mainDirectory, 'res/xml/shortcuts.xml'), /plainlight:\/\/camera/);
    assert.match(readText(mainDirectory, 'res/values/strings.xml'), /camera_shortcut_label/);
}

function checkAndroidRelease(outputDirectory) {
    // The last assignment is the one that Gradle uses.
    const signingAssignments = readText(outputDirectory, 'android/app/build.gradle').match(/signingConfig \S+/g);
    assert.equal(signingAssignments.at(-1), 'signingConfig signingConfigs.release');
    assert.match(readText(outputDirectory, 'android/gradle.properties'), /^org.gradle.jvmargs=.*MetaspaceSize=1024m/m);
}

/** npm 12 skips an install script that `allowScripts` does not list. Skia's copies its native libraries. */
function checkInstallScripts() {
    const { allowScripts } = JSON.parse(readText(ROOT_DIRECTORY, 'package.json'));
    const { packages } = JSON.parse(readText(ROOT_DIRECTORY, 'package-lock.json'));
    const unlistedNames = Object.keys(packages)
        .filter((packagePath) => packages[packagePath].hasInstallScript)
        .map((packagePath) => packagePath.split('node_modules/').at(-1))
        .filter((name) => !(name in allowScripts));
    assert.deepEqual(unlistedNames, []);
    assert.equal(allowScripts['@shopify/react-native-skia'], true);
}

function checkIosProject(outputDirectory, expectedTransportSecurity) {
    const iosDirectory = path.join(outputDirectory, 'ios');
    const infoPlist = plist.parse(readText(iosDirectory, 'Plainlight/Info.plist'));
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
    assert.deepEqual(
        infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
        ['plainlight', 'app.plainlight'],
    );
    assert.deepEqual({ ...infoPlist.NSAppTransportSecurity }, expectedTransportSecurity);
    assert.ok(infoPlist.UIApplicationSceneManifest, 'Info.plist has no UIApplicationSceneManifest');

    const xcodeProject = readText(iosDirectory, 'Plainlight.xcodeproj/project.pbxproj');
    assert.match(xcodeProject, /CameraShortcuts\.appex in Embed Foundation Extensions/);
    assert.match(xcodeProject, /_shared\/OpenCameraIntent\.swift/);
    const [, targetPath] = xcodeProject.match(/INFOPLIST_FILE = "?(.*camera-shortcuts)\/Info\.plist/);
    assert.match(readText(iosDirectory, targetPath, 'CameraShortcuts.swift'), /CameraWidget\(\)\s+CameraControl\(\)/);
    assert.match(readText(iosDirectory, targetPath, '_shared/OpenCameraIntent.swift'), /plainlight:\/\/camera/);
}

function listLocalModules(platform) {
    const directory = path.join(ROOT_DIRECTORY, 'plainlight-frontend/modules');
    const readPlatforms = (name) => JSON.parse(readText(directory, name, 'expo-module.config.json')).platforms;
    return fs.readdirSync(directory).filter((name) => readPlatforms(name).includes(platform));
}

function checkAutolinking(projectDirectory) {
    const [android, apple] = ['android', 'apple'].map((platform) => {
        const args = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
        return JSON.parse(runNodeScript(args, projectDirectory));
    });
    for (const [platform, { modules }] of Object.entries({ android, apple })) {
        for (const name of listLocalModules(platform)) {
            assert.ok(
                modules.some(({ packageName }) => packageName === name),
                `${name} is not autolinked for ${platform} in ${projectDirectory}`,
            );
        }
    }
    // The prebuilt expo-camera library links ML Kit and the Play code scanner, whatever barcodeScannerEnabled says.
    assert.deepEqual(android.configuration?.buildFromSource, ['expo-camera']);
}

async function checkProjects() {
    checkInstallScripts();
    for (const { name, expectedTransportSecurity } of PROJECTS) {
        const projectDirectory = path.join(ROOT_DIRECTORY, name);
        const outputDirectory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'plainlight-prebuild-')));
        try {
            prebuildProject(projectDirectory, outputDirectory);
            await checkAndroidProject(outputDirectory);
            checkAndroidRelease(outputDirectory);
            checkIosProject(outputDirectory, expectedTransportSecurity);
            checkAutolinking(projectDirectory);
            console.log(`${name}: the native projects have the expected shortcuts, URL scheme and permissions`);
        } finally {
            fs.rmSync(outputDirectory, { recursive: true });
        }
    }
}

checkProjects();
