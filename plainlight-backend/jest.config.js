export default { displayName: 'backend', testEnvironment: 'node' };
