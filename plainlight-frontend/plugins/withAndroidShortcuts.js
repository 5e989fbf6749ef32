const fs = require('node:fs/promises');
const path = require('node:path');
const {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    withPlugins,
    withStringsXml,
    XML,
} = require('expo/config-plugins');

const SOURCE_DIRECTORY = path.join(__dirname, 'androidShortcuts');
const ICON = '@drawable/camera_shortcut';
const LABEL_NAME = 'camera_shortcut_label';

const TILE_SERVICE = {
    $: {
        'android:name': 'app.plainlight.shortcuts.CameraTileService',
        'android:exported': 'true',
        'android:icon': ICON,
        'android:label': '@string/app_name',
        'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
    },
    'intent-filter': [{ action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] }],
};
const SHORTCUTS_METADATA = { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } };

/** Replaces any element of the same name, so that a second prebuild adds no duplicate. */
function upsertElement(parent, tagName, element) {
    const others = (parent[tagName] ?? []).filter(({ $ }) => $['android:name'] !== element.$['android:name']);
    parent[tagName] = [...others, element];
}

function buildShortcutsXml(packageName) {
    const intent = {
        'android:action': 'android.intent.action.VIEW',
        'android:data': 'plainlight://camera',
        'android:targetPackage': packageName,
        'android:targetClass': `${packageName}.MainActivity`,
    };
    const shortcut = {
        'android:shortcutId': 'camera',
        'android:icon': ICON,
        'android:shortcutShortLabel': `@string/${LABEL_NAME}`,
    };
    return {
        shortcuts: {
            $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
            shortcut: { $: shortcut, intent: { $: intent } },
        },
    };
}

function addManifestEntries(config) {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    upsertElement(getMainApplicationOrThrow(config.modResults), 'service', TILE_SERVICE);
    upsertElement(getMainActivityOrThrow(config.modResults), 'meta-data', SHORTCUTS_METADATA);
    return config;
}

function addLabel(config) {
    const label = AndroidConfig.Resources.buildResourceItem({ name: LABEL_NAME, value: 'Camera' });
    config.modResults = AndroidConfig.Strings.setStringItem([label], config.modResults);
    return config;
}

async function addSourceFiles(config) {
    const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main');
    await fs.cp(SOURCE_DIRECTORY, outputDirectory, { recursive: true });
    await XML.writeXMLAsync({
        path: path.join(outputDirectory, 'res/xml/shortcuts.xml'),
        xml: buildShortcutsXml(config.android.package),
    });
    return config;
}

/** Adds a Quick Settings tile and a launcher shortcut, both of which open plainlight://camera. */
module.exports = function withAndroidShortcuts(config) {
    return withPlugins(config, [
        [withAndroidManifest, addManifestEntries],
        [withStringsXml, addLabel],
        [withDangerousMod, ['android', addSourceFiles]],
    ]);
};
