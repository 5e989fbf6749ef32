const path = require('node:path');
const withAndroidBackupRules = require('./plugins/withAndroidBackupRules');
const withAndroidLeftToRight = require('./plugins/withAndroidLeftToRight');
const withAndroidRelease = require('./plugins/withAndroidRelease');
const withAndroidShortcuts = require('./plugins/withAndroidShortcuts');

const CAMERA_PURPOSE = 'Plainlight uses the camera to show the viewfinder and take your photos.';
const LOCATION_PURPOSE = 'Plainlight records where a photo was taken while you have location switched on.';
const SAVE_PURPOSE = 'Plainlight adds the photos you take or export to your photo library.';
// The system picker needs no permission, but iOS requires this text of any app that links the library's read APIs.
const IMPORT_PURPOSE = 'Plainlight opens only the photos you choose to import.';
// The level needs no permission, but the App Store requires this text because expo-location links the activity APIs.
const MOTION_PURPOSE = "Plainlight reads the phone's tilt to show the level in the viewfinder.";

// Requested by the project template or a library for a feature that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
    'ACTIVITY_RECOGNITION',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
];

// Absolute, because the dev project reuses this config from its own directory.
function resolvePath(relativePath) {
    return path.join(__dirname, relativePath);
}

module.exports = {
    name: 'Plainlight',
    slug: 'plainlight',
    scheme: 'plainlight',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: resolvePath('assets/icons/icon.png'),
    ios: {
        bundleIdentifier: 'app.plainlight',
        appleTeamId: process.env.APPLE_TEAM_ID,
        supportsTablet: true,
        // iPadOS suspends the camera while two apps share the screen.
        requireFullScreen: true,
        infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
        package: 'app.plainlight',
        versionCode: 2,
        adaptiveIcon: { foregroundImage: resolvePath('assets/icons/mark.png'), backgroundColor: '#D4145A' },
        // Without it, expo-sensors updates the level only five times a second on Android 12 and later.
        permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
        // The iOS 27 SDK requires the scene lifecycle, which Expo's template adopts only from SDK 58.
        ['expo-build-properties', { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } }],
        [
            'expo-camera',
            {
                cameraPermission: CAMERA_PURPOSE,
                microphonePermission: false,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        ['expo-dev-client', { addGeneratedScheme: false }],
        [
            'expo-image-picker',
            { cameraPermission: CAMERA_PURPOSE, photosPermission: IMPORT_PURPOSE, microphonePermission: false },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission: LOCATION_PURPOSE,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: MOTION_PURPOSE,
            },
        ],
        [
            'expo-media-library',
            { photosPermission: IMPORT_PURPOSE, savePhotosPermission: SAVE_PURPOSE, granularPermissions: [] },
        ],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
        [
            'expo-splash-screen',
            { image: resolvePath('assets/icons/mark.png'), imageWidth: 240, backgroundColor: '#D4145A' },
        ],
        ['expo-sqlite', { enableFTS: false }],
        ['@bacons/apple-targets', { root: resolvePath('targets') }],
        withAndroidBackupRules,
        withAndroidLeftToRight,
        withAndroidRelease,
        withAndroidShortcuts,
    ],
    extra: {
        backendUrl: process.env.BACKEND_URL,
        privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
        aiProviderName: process.env.AI_PROVIDER_NAME,
    },
};
