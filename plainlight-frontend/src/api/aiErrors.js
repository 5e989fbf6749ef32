import { UserError } from '../utilities/UserError';

const MESSAGES_BY_CODE = {
    offline: 'AI needs a connection',
    unauthorized: 'Sign in for AI suggestions',
    'quota-exhausted': "You've reached today's limit",
    timeout: 'That took too long; try again',
    'unreadable-plan': "Couldn't read suggestion; try again",
    unavailable: "AI isn't answering; try again later",
    'invalid-address': 'Enter an email address, or a phone number with its country code, like +44 7700 900123.',
    'sms-unavailable': "Codes can't be sent by text message. Use an email address.",
    'delivery-failed': "The code couldn't be sent. Check the address and try again.",
    'invalid-code': 'That code is wrong or has expired. Check it, or send a new one.',
    'too-many-attempts': 'Too many tries. Please try again in an hour.',
};

/**
 * Returns the UserError that an aiService rejects with. An unknown `code` becomes 'unavailable'. `isUncharged` is true
 * only if the backend is known not to have charged the request.
 */
export function createAiError(code, { quota, isUncharged = false } = {}) {
    const knownCode = Object.keys(MESSAGES_BY_CODE).includes(code) ? code : 'unavailable';
    return Object.assign(new UserError(MESSAGES_BY_CODE[knownCode], { code: knownCode }), { quota, isUncharged });
}
