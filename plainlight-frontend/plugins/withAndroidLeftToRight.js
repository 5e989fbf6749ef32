const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function disableRtlSupport(config) {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
        'android:supportsRtl': 'false',
        'tools:replace': 'android:supportsRtl',
    });
    return config;
}

/**
 * With a right-to-left system language, Android mirrors the layout of this English-only app, but neither its touch
 * coordinates nor its transforms. Sliders, curves and crop handles would move against the finger.
 */
module.exports = function withAndroidLeftToRight(config) {
    return withAndroidManifest(config, disableRtlSupport);
};
