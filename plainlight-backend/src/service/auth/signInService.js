import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from 'plainlight-params';
import { createRateLimit } from '../../repository/rateLimits.js';
import { deleteMatchingCode, recordAttempt, upsertCode } from '../../repository/signInCodes.js';
import { upsertUser } from '../../repository/users.js';
import { ApiError } from '../ApiError.js';
import { computeKeyedHash } from '../computeKeyedHash.js';
import { parseAddress } from './parseAddress.js';

const { digitCount, lifetimeMinutes, maxAttemptCount, maxCountPerHour } = SIGN_IN_CODE;
// Mobile carriers put many phones behind one IP address.
const MAX_CODES_PER_IP_PER_HOUR = 30;
const MAX_LOGINS_PER_IP_PER_HOUR = 100;

function requireAddress(addressText) {
    const parsedAddress = parseAddress(addressText);
    if (!parsedAddress) {
        throw new ApiError('invalid-address', 'address is neither an email address nor an international phone number');
    }
    return parsedAddress;
}

function buildCodeMessage(address, code) {
    return {
        to: address,
        subject: 'Your Plainlight sign-in code',
        text:
            `Your Plainlight code is ${code}.\n` +
            `It works once, for ${lifetimeMinutes} minutes. If you didn't ask for it, ignore this message.`,
    };
}

export function createSignInService({ settings, database, mailSender, smsSender }) {
    const senders = { mail: mailSender, sms: smsSender };
    const codesPerAddress = createRateLimit(database, 'codes-per-address', maxCountPerHour);
    const codesPerIp = createRateLimit(database, 'codes-per-ip', MAX_CODES_PER_IP_PER_HOUR);
    const loginsPerIp = createRateLimit(database, 'logins-per-ip', MAX_LOGINS_PER_IP_PER_HOUR);
    const computeHash = (...values) => computeKeyedHash(settings.TOKEN_SECRET, ...values);

    async function enforceLimit(rateLimit, key) {
        if (!(await rateLimit.recordEvent(computeHash(key)))) {
            throw new ApiError('too-many-attempts', `Rate limit ${rateLimit.name} exceeded`);
        }
    }

    async function sendCode(addressText, ip) {
        const { channel, address } = requireAddress(addressText);
        if (!senders[channel]) {
            throw new ApiError('sms-unavailable', 'address is a phone number, and SMS_URL is not set');
        }
        await enforceLimit(codesPerIp, ip);
        await enforceLimit(codesPerAddress, address);

        const code = String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
        const codeHash = computeHash(address, code);
        await upsertCode(database, { addressHash: computeHash(address), codeHash, lifetimeMinutes });
        try {
            await senders[channel].sendMessage(buildCodeMessage(address, code));
        } catch (error) {
            // A mail server's reply can quote the message, so `error.message` is left out.
            throw new ApiError('delivery-failed', `Delivery by ${channel} failed: ${error.code}`);
        }
    }

    /** Consumes the code and returns its user, who is created at the first sign-in. */
    async function redeemCode(addressText, code, ip) {
        const { address } = requireAddress(addressText);
        await enforceLimit(loginsPerIp, ip);
        const addressHash = computeHash(address);
        const isValid =
            (await recordAttempt(database, addressHash, maxAttemptCount)) &&
            (await deleteMatchingCode(database, addressHash, computeHash(address, code)));
        if (!isValid) {
            throw new ApiError('invalid-code', 'code is wrong, expired or out of attempts');
        }
        return upsertUser(database, address);
    }

    return { sendCode, redeemCode };
}
