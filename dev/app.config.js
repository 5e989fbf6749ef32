const appConfig = require('plainlight-frontend/app.config');

module.exports = {
    ...appConfig,
    platforms: [...appConfig.platforms, 'web'],
    // A development build reaches Metro and the backend over HTTP. Android's debug manifest already allows that.
    ios: { ...appConfig.ios, infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } } },
    web: { favicon: '../plainlight-frontend/assets/icons/icon.png' },
};
