const { once } = require('node:events');
const { text: readText } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

/** Starts an SMTP server on a free loopback port. `messages` collects `{recipients, source}`. */
async function startMailServer() {
    const messages = [];
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, { envelope }, acceptMessage) {
            messages.push({
                recipients: envelope.rcptTo.map(({ address }) => address),
                source: await readText(stream),
            });
            acceptMessage();
        },
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
        messages,
        close: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}

module.exports = { startMailServer };
