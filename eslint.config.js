const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// The web-standard globals that React Native and Expo install on Hermes.
const PHONE_GLOBALS = new Set([
    'AbortController',
    'TextDecoder',
    'TextEncoder',
    'URL',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'performance',
    'requestAnimationFrame',
    'require',
    'setInterval',
    'setTimeout',
]);
const GLOBALS_MISSING_ON_PHONES = Object.keys({ ...globals.browser, ...globals.node }).filter(
    (name) => !PHONE_GLOBALS.has(name),
);
const TEST_FILES = ['**/*.test.js', '*/test/**'];

module.exports = defineConfig([
    globalIgnores(['dev/dist', 'dev/public/vendor', '**/.expo', 'test-results', '*/ios', '*/android']),
    expoConfig,
    {
        languageOptions: { globals: globals.node },
        rules: { curly: 'error', eqeqeq: ['error', 'smart'], 'prefer-const': 'error' },
    },
    { files: TEST_FILES, languageOptions: { globals: globals.jest } },
    {
        files: ['plainlight-frontend/{index,App}.js', 'plainlight-frontend/src/**', 'plainlight-params/**/*.js'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
            'import/no-nodejs-modules': 'error',
        },
    },
]);
