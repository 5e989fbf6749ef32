const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');
const { TEST_LOGINS } = require('../standIns/testLogins');
const { copyVendorFiles, DEV_DIRECTORY, EXPO_ENVIRONMENT, loadEnvFile } = require('./expoProject');

const LOOPBACK_HOST = '127.0.0.1';
const OPTIONS = {
    // This computer's address on the network that a phone's development build shares with it.
    'phone-host': { type: 'string' },
    port: { type: 'string', default: '8081' },
    'backend-port': { type: 'string', default: '8082' },
};

function describeAi(backendUrl, startsBackend) {
    const logins = `Sign in as ${TEST_LOGINS.free} or ${TEST_LOGINS.member}`;
    if (startsBackend) {
        return `Backend: ${backendUrl}\n${logins}; the code is printed in this terminal.`;
    }
    if (backendUrl) {
        return `Backend: ${backendUrl}, from BACKEND_URL. It sends the sign-in codes.`;
    }
    return (
        'Backend: none, as DATABASE_URL is not set. The app runs on the stand-in aiService, with canned plans.\n' +
        `${logins}; the code appears over the app.`
    );
}

function buildAppCommand({ phoneHost, port, backendUrl }) {
    return {
        name: 'app',
        command: `expo start --dev-client --port ${port} ${phoneHost ? '--lan' : '--localhost'}`,
        env: {
            ...EXPO_ENVIRONMENT,
            REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
            BACKEND_URL: backendUrl,
            EXPO_PUBLIC_BACKEND_URL: backendUrl,
        },
    };
}

async function startDev() {
    loadEnvFile();
    const { values } = parseArgs({ options: OPTIONS });
    const phoneHost = values['phone-host'];
    const port = Number(values.port);
    const backendAddress = { HOST: phoneHost ?? LOOPBACK_HOST, PORT: values['backend-port'] };
    const startsBackend = Boolean(process.env.DATABASE_URL && !process.env.BACKEND_URL);
    const backendUrl = startsBackend ? `http://${backendAddress.HOST}:${backendAddress.PORT}` : process.env.BACKEND_URL;

    console.log(`App: http://localhost:${port}`);
    if (phoneHost) {
        console.log(`Phone: open http://${phoneHost}:${port} in the development build`);
    }
    console.log(`${describeAi(backendUrl, startsBackend)}\n`);

    copyVendorFiles();
    const commands = [buildAppCommand({ phoneHost, port, backendUrl })];
    if (startsBackend) {
        commands.push({ name: 'backend', command: 'node backend/index.js', env: backendAddress });
    }
    const { result } = concurrently(commands, { cwd: DEV_DIRECTORY, killOthersOn: ['failure', 'success'] });
    // The command that failed has already printed its error.
    await result.catch(() => {
        process.exitCode = 1;
    });
}

startDev();
