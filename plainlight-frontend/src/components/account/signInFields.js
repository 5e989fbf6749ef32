// The two fields of Sign in, as props of SignInStep.
import { MAX_ADDRESS_LENGTH, SIGN_IN_CODE, SIGN_IN_CODE_PATTERN } from 'plainlight-params';

const CODE_FORMAT_MESSAGE = 'Enter all the digits of the code.';
// The digits of Arabic and Persian keypads. The low four bits of each code point are its value.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Returns the ASCII digits of the first number in typed or pasted `text`. */
function normalizeCode(text) {
    const compactText = text
        .normalize('NFKC')
        .replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) & 0xf)
        .replace(/\W/g, '');
    return compactText.match(/\d+/)?.[0].slice(0, SIGN_IN_CODE.longDigitCount) ?? '';
}

export const ADDRESS_FIELD = {
    rules: { required: 'Enter your email address or phone number.' },
    inputProps: {
        label: 'Email or phone number',
        icon: 'email-outline',
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
        enterKeyHint: 'send',
        maxLength: MAX_ADDRESS_LENGTH,
    },
};

export const CODE_FIELD = {
    rules: { required: CODE_FORMAT_MESSAGE, pattern: { value: SIGN_IN_CODE_PATTERN, message: CODE_FORMAT_MESSAGE } },
    normalizeText: normalizeCode,
    inputProps: {
        label: 'Code',
        icon: 'key-outline',
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        autoFocus: true,
    },
};
