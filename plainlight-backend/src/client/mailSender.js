import { createTransport } from 'nodemailer';

// Nodemailer's default timeouts last minutes.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailSender({ SMTP_URL, MAIL_FROM }) {
    const transport = createTransport({
        url: SMTP_URL,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });

    return {
        async sendMessage({ to, subject, text }) {
            await transport.sendMail({ from: MAIL_FROM, to: { address: to }, subject, text });
        },
    };
}
