import { postJson } from './postJson.js';

const SMS_TIMEOUT_MS = 10_000;

export function createSmsSender({ SMS_URL, SMS_KEY }) {
    return {
        async sendMessage({ to, text }) {
            const signal = AbortSignal.timeout(SMS_TIMEOUT_MS);
            const response = await postJson(new URL(SMS_URL), { to, text }, { bearerToken: SMS_KEY, signal });
            if (!response.ok) {
                throw Object.assign(new Error('SMS_URL rejected the message'), { code: `HTTP ${response.status}` });
            }
        },
    };
}
