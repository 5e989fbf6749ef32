import { createMailSender, createSmsSender } from './src/client/messageSenders.js';
import { createVisionModel } from './src/client/visionModel.js';
import { readSettings, SETTINGS_SCHEMA } from './src/config/settings.js';
import { startServer } from './src/startServer.js';

const settings = readSettings(SETTINGS_SCHEMA, process.env);

await startServer({
    settings,
    mailSender: createMailSender(settings),
    smsSender: settings.SMS_URL ? createSmsSender(settings) : null,
    visionModel: createVisionModel(settings),
});
