const { AndroidConfig, withAppBuildGradle, withGradleProperties, withPlugins } = require('expo/config-plugins');

// Release lint runs out of the template's 512 MB of Metaspace.
const JVM_ARGUMENTS = '-Xmx4096m -XX:MaxMetaspaceSize=1024m';

// Gradle reads the environment when it builds, so no secret is written to the project.
const SIGNING_SCRIPT = `
android {
    signingConfigs {
        release {
            storeFile = System.getenv('ANDROID_KEYSTORE_PATH') ? file(System.getenv('ANDROID_KEYSTORE_PATH')) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

function addSigningScript(config) {
    if (!config.modResults.contents.includes(SIGNING_SCRIPT)) {
        config.modResults.contents += SIGNING_SCRIPT;
    }
    return config;
}

function setJvmArguments(config) {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(config.modResults, 'org.gradle.jvmargs', JVM_ARGUMENTS);
    return config;
}

/** Signs a release with the key in the environment. Without one the build fails, and never uses the debug key. */
module.exports = function withAndroidRelease(config) {
    return withPlugins(config, [
        [withAppBuildGradle, addSigningScript],
        [withGradleProperties, setJvmArguments],
    ]);
};
