/** The rules that the app shows or checks in its forms and the backend enforces. */
export const DAILY_QUOTAS = { free: 10, member: 200 };
export const MAX_PROMPT_LENGTH = 300;
export const MAX_ADDRESS_LENGTH = 254;
/** An address that has been sent many codes gets long ones, which are too long to guess. */
export const SIGN_IN_CODE = { digitCount: 6, longDigitCount: 12, lifetimeMinutes: 10 };
export const SIGN_IN_CODE_PATTERN = new RegExp(
    `^(\\d{${SIGN_IN_CODE.digitCount}}|\\d{${SIGN_IN_CODE.longDigitCount}})$`,
);
export const CONTENT_CHANGE_NOTE = "Content changes aren't supported";

export function getQuotaLimit({ isMember }) {
    return isMember ? DAILY_QUOTAS.member : DAILY_QUOTAS.free;
}

/** Returns the next midnight in UTC as an ISO string. */
export function getQuotaResetTime() {
    const resetTime = new Date();
    resetTime.setUTCHours(24, 0, 0, 0);
    return resetTime.toISOString();
}
