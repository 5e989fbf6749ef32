const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@react-navigation',
    '@shopify',
    '@reduxjs',
    'immer',
    'p-queue',
    'p-timeout',
    'react-error-boundary',
    'react-redux',
    'standard-navigation',
    'uuid',
];
const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`];
// Reading a global through Jest's sandbox is many times slower than reading a local.
const sandboxInjectedGlobals = ['Array', 'Error', 'JSON', 'Math', 'Number', 'Object', 'String', 'Uint8Array'];
const roots = ['<rootDir>/plainlight-params', '<rootDir>/plainlight-frontend', '<rootDir>/dev'];

function definePhoneProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots,
        sandboxInjectedGlobals,
        testMatch: [`**/*.{phone,${platform}}.test.js`],
        resolver: 'react-native-worklets/jest/resolver.js',
        transformIgnorePatterns,
    };
}

module.exports = {
    testTimeout: 120_000,
    maxWorkers: '100%',
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            setupFiles: ['<rootDir>/plainlight-params/test/seedProperties.js'],
            roots,
            sandboxInjectedGlobals,
            testMatch: ['**/*.test.js', '!**/*.{phone,ios,android}.test.js'],
            transformIgnorePatterns,
        },
        definePhoneProject('ios'),
        definePhoneProject('android'),
        '<rootDir>/plainlight-backend',
    ],
};
