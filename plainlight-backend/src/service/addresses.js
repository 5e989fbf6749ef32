// The canonical forms of email addresses, phone numbers and IP addresses, and the hashes under which they are stored.
import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

// It accepts no space, comma, quote or angle bracket, so an address is always exactly one mail recipient.
const emailSchema = z.email();
// These two domains are one service, which ignores the dots in a name.
const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns `{channel: 'mail' | 'sms', address}` with the address in canonical form, or null if `text` is invalid. */
export function parseAddress(text) {
    // Text copied from a contact holds invisible format characters, such as direction marks.
    const visibleText = text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()
        .toLowerCase();
    if (visibleText.includes('@')) {
        // A keyboard's word completion leaves a space beside the @. Without any other space, it would be another address.
        const address = visibleText.replace(/ ?@ ?/, '@');
        return emailSchema.safeParse(address).success ? { channel: 'mail', address } : null;
    }
    const phoneNumber = parsePhoneNumberFromString(visibleText.replace(/[\s()]/g, ''), { extract: false });
    return phoneNumber?.isPossible() ? { channel: 'sms', address: phoneNumber.number } : null;
}

/** Returns the mailbox that the canonical `address` delivers to, as ana+news@ does to ana@. A phone number is its own. */
export function getMailbox(address) {
    const [localPart, domain] = address.split('@');
    if (!domain) {
        return address;
    }
    const [name] = localPart.split('+');
    return GMAIL_DOMAINS.includes(domain) ? `${name.replaceAll('.', '')}@${GMAIL_DOMAINS[0]}` : `${name}@${domain}`;
}

/** Returns the network of a client: its IPv4 address, or its IPv6 /64 prefix, within which it can take any address. */
export function getNetwork(ip) {
    // A proxy can forward any text, such as "unknown".
    if (!ipaddr.isValid(ip)) {
        return ip;
    }
    const address = ipaddr.process(ip);
    return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Hashes `values` with `secret`, because an unkeyed hash of a six-digit code or a phone number is easily reversed. */
export function computeKeyedHash(secret, ...values) {
    return createHmac('sha256', secret).update(JSON.stringify(values)).digest('base64url');
}
