export default {
    displayName: 'backend',
    testEnvironment: 'node',
    transform: { '\\.js$': ['babel-jest', { rootMode: 'upward' }] },
};
