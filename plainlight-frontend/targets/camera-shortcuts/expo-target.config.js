module.exports = {
    type: 'widget',
    name: 'CameraShortcuts',
    displayName: 'Plainlight',
    bundleIdentifier: '.shortcuts',
    deploymentTarget: '18.0',
};
