import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

// It accepts no comma, quote or angle bracket, so an address is always exactly one mail recipient.
const emailSchema = z.email();

/** Returns `{channel: 'mail' | 'sms', address}` with the address in canonical form, or null if `text` is invalid. */
export function parseAddress(text) {
    // Text copied from a contact holds invisible format characters, such as direction marks.
    const compactText = text
        .normalize('NFKC')
        .replace(/[\s\p{Cf}]/gu, '')
        .toLowerCase();
    if (compactText.includes('@')) {
        return emailSchema.safeParse(compactText).success ? { channel: 'mail', address: compactText } : null;
    }
    const phoneNumber = parsePhoneNumberFromString(compactText.replace(/[()]/g, ''), { extract: false });
    return phoneNumber?.isPossible() ? { channel: 'sms', address: phoneNumber.number } : null;
}
