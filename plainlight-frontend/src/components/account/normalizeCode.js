import { SIGN_IN_CODE } from 'plainlight-params';

// The digits of Arabic and Persian keypads. The low four bits of each code point are its value.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Returns the ASCII digits of a sign-in code in typed or pasted `text`. */
export function normalizeCode(text) {
    return text
        .normalize('NFKC')
        .replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) & 0xf)
        .replace(/\D/g, '')
        .slice(0, SIGN_IN_CODE.digitCount);
}
