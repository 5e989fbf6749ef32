// The backend's dev entry: the real server, with stand-ins for mail, SMS and (unless MODEL_URL is set) the model.
const { createVisionModel } = require('plainlight-backend/src/client/visionModel.js');
const { openDatabase } = require('plainlight-backend/src/config/database.js');
const { readSettings, SETTINGS_SCHEMA } = require('plainlight-backend/src/config/settings.js');
const { setMembership, upsertUser } = require('plainlight-backend/src/repository/accounts.js');
const { startServer } = require('plainlight-backend/src/startServer.js');
const { TEST_LOGINS } = require('../standIns/testLogins');
const { cannedModel } = require('./cannedModel');

const DEV_SETTINGS_SCHEMA = SETTINGS_SCHEMA.partial({
    SMTP_URL: true,
    MAIL_FROM: true,
    MODEL_URL: true,
    MODEL_NAME: true,
});
const DEV_DEFAULTS = { TOKEN_SECRET: 'a-token-secret-for-development-only', LOG_LEVEL: 'warn', CORS_ORIGIN: '*' };

const terminalSender = {
    sendMessage: async ({ to, text }) => console.log(`To ${to}: ${text.split('\n')[0]}`),
};

async function createMemberLogin(databaseUrl) {
    const database = await openDatabase(databaseUrl, console.error);
    await upsertUser(database, TEST_LOGINS.member);
    await setMembership(database, TEST_LOGINS.member, true);
    await database.end();
}

async function startDevBackend() {
    const settings = readSettings(DEV_SETTINGS_SCHEMA, { ...DEV_DEFAULTS, ...process.env });
    await createMemberLogin(settings.DATABASE_URL);
    await startServer({
        settings,
        mailSender: terminalSender,
        smsSender: terminalSender,
        visionModel: settings.MODEL_URL ? createVisionModel(settings) : cannedModel,
    });
    console.log(`Ready. Plans come from ${settings.MODEL_URL ? 'MODEL_URL' : 'a stand-in, as MODEL_URL is not set'}.`);
}

startDevBackend().catch((error) => {
    console.error(`The backend did not start; check DATABASE_URL and --backend-port. ${error.message}`);
    process.exit(1);
});
