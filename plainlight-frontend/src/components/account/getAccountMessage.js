import { getUserMessage } from '../../utilities/UserError';

const MESSAGES_BY_CODE = {
    offline: "Couldn't connect. Check your connection and try again.",
    unavailable: "That isn't working right now. Please try again later.",
    unauthorized: 'You were signed out. Sign in and try again.',
};

/** Returns the text for a failed account request. The default texts of these codes are written for the AI tab. */
export function getAccountMessage(error) {
    return MESSAGES_BY_CODE[error.code] ?? getUserMessage(error);
}
