// A sender implements `sendMessage({to, subject, text})`, which rejects unless the message was accepted for delivery.
import { createTransport } from 'nodemailer';
import { postJson } from './postJson.js';

// Nodemailer's default timeouts last minutes.
const SEND_TIMEOUT_MS = 10_000;

export function createMailSender({ SMTP_URL, MAIL_FROM }) {
    const transport = createTransport({
        url: SMTP_URL,
        dnsTimeout: SEND_TIMEOUT_MS,
        connectionTimeout: SEND_TIMEOUT_MS,
        greetingTimeout: SEND_TIMEOUT_MS,
        socketTimeout: SEND_TIMEOUT_MS,
    });

    return {
        async sendMessage({ to, subject, text }) {
            await transport.sendMail({ from: MAIL_FROM, to: { address: to }, subject, text });
        },
    };
}

export function createSmsSender({ SMS_URL, SMS_KEY, SMS_FROM }) {
    return {
        async sendMessage({ to, text }) {
            const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
            await postJson(SMS_URL, { from: SMS_FROM, to, text }, { bearerToken: SMS_KEY, signal });
        },
    };
}
