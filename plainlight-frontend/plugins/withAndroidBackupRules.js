const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins, XML } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const buildRule = (domain) => ({ $: { domain, path: '.' } });

// The cloud backup holds only 25 MB. The 'file' domain holds the photos, the edits and expo-sqlite's database.
// Restored shared preferences would make Expo report permissions as denied before the new phone has asked for them.
const RULES = {
    'data-extraction-rules': {
        'cloud-backup': { exclude: ALL_DOMAINS.map(buildRule) },
        'device-transfer': { include: buildRule('file') },
    },
};

function addManifestAttributes(config) {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
        'android:dataExtractionRules': `@xml/${RULES_NAME}`,
        // Android 11 and earlier read this attribute instead.
        'android:fullBackupContent': 'false',
    });
    return config;
}

async function addRulesFile(config) {
    const rulesPath = path.join(config.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`);
    await XML.writeXMLAsync({ path: rulesPath, xml: RULES });
    return config;
}

/** Keeps the library out of the cloud backup, and includes it in a transfer to a new phone. */
module.exports = function withAndroidBackupRules(config) {
    return withPlugins(config, [
        [withAndroidManifest, addManifestAttributes],
        [withDangerousMod, ['android', addRulesFile]],
    ]);
};
