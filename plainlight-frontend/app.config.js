const path = require('node:path');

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
    ios: { bundleIdentifier: 'app.plainlight', supportsTablet: true },
    android: {
        package: 'app.plainlight',
        adaptiveIcon: { foregroundImage: resolvePath('assets/icons/mark.png'), backgroundColor: '#D4145A' },
    },
    plugins: [
        [
            'expo-splash-screen',
            { image: resolvePath('assets/icons/mark.png'), imageWidth: 240, backgroundColor: '#D4145A' },
        ],
    ],
    extra: { backendUrl: process.env.BACKEND_URL },
};
