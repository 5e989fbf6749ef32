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

const APP_DIRECTORY = 'plainlight-frontend/src';

// Each layer of the app may import only those after it.
const APP_LAYERS = [
    'screens',
    'components',
    'hooks',
    'store',
    'device',
    'api',
    'ai',
    'camera',
    'photos',
    'database',
    'engine',
    'edits',
    'utilities',
    'styles',
].map((name) => `${APP_DIRECTORY}/${name}`);

// Files under `target` may not import those under `from`.
const FORBIDDEN_IMPORTS = [
    ...APP_LAYERS.slice(1).map((target, index) => ({
        target,
        from: APP_LAYERS.slice(0, index + 1),
        message: 'Imports follow the order of APP_LAYERS.',
    })),
    {
        target: ['screens', 'components', 'hooks', 'store'].map((name) => `${APP_DIRECTORY}/${name}`),
        from: `${APP_DIRECTORY}/device`,
        message: "Take device adapters from useServices() or a thunk's third argument.",
    },
    {
        target: ['plainlight-frontend', 'plainlight-backend', 'plainlight-params'],
        from: ['dev', 'test', 'plainlight-frontend/test', 'plainlight-backend/test', 'plainlight-params/test'],
        message: 'The product must work without dev/ and the tests.',
    },
    { target: ['plainlight-backend', 'plainlight-params'], from: 'plainlight-frontend' },
    { target: ['plainlight-frontend', 'plainlight-params'], from: 'plainlight-backend' },
];

module.exports = defineConfig([
    globalIgnores(['dev/dist', 'dev/public/vendor', '**/.expo', 'test-results', '*/ios', '*/android']),
    expoConfig,
    {
        languageOptions: { globals: globals.node },
        rules: { curly: 'error', eqeqeq: ['error', 'smart'], 'prefer-const': 'error' },
    },
    { files: TEST_FILES, languageOptions: { globals: globals.jest } },
    {
        files: ['plainlight-*/**/*.js'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: FORBIDDEN_IMPORTS }],
            // The rule above does not follow a workspace's link in node_modules.
            'no-restricted-imports': ['error', { patterns: ['plainlight-*', '!plainlight-params'] }],
        },
    },
    {
        files: ['plainlight-frontend/{index,App}.js', 'plainlight-frontend/src/**', 'plainlight-params/**/*.js'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
            'import/no-nodejs-modules': 'error',
        },
    },
]);
