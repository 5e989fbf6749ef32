const appConfig = require('plainlight-frontend/app.config');

module.exports = {
    ...appConfig,
    platforms: [...appConfig.platforms, 'web'],
    web: { favicon: '../plainlight-frontend/assets/icons/icon.png' },
};
