// Anyone can request codes for an address and guess them, so no limit on an address alone may refuse a request: that
// would let a stranger lock its owner out. Requests and attempts are limited for each network instead, and an
// address that many networks request codes for is sent long ones, which need no limit on attempts.
import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from 'plainlight-params';
import { ApiError } from '../dto/apiErrors.js';
import { upsertUser } from '../repository/accounts.js';
import { createRateLimit } from '../repository/rateLimits.js';
import {
    activateCode,
    consumeMatchingCode,
    countRecentCodes,
    deleteCode,
    reserveCode,
} from '../repository/signInCodes.js';
import { computeKeyedHash, getNetwork, parseAddress } from './addresses.js';

const { digitCount, longDigitCount, lifetimeMinutes } = SIGN_IN_CODE;
// From the network that requested a short code, and as many again from all other networks together.
const MAX_ATTEMPTS_PER_CODE = 5;
// A pair is one network and one address.
const MAX_CODES_PER_PAIR_PER_HOUR = 5;
// Mobile carriers and campuses put many phones behind one IP address.
const MAX_CODES_PER_NETWORK_PER_HOUR = 200;
const MAX_WRONG_CODES_PER_NETWORK_PER_HOUR = 100;
const MAX_SHORT_CODES_PER_ADDRESS_PER_DAY = 20;
const LONG_CODE_INTERVAL_MINUTES = lifetimeMinutes / 2;

function requireAddress(addressText) {
    const parsedAddress = parseAddress(addressText);
    if (!parsedAddress) {
        throw new ApiError('invalid-address', 'address is neither an email address nor an international phone number');
    }
    return parsedAddress;
}

/** Returns 'refuse', 'send-short', 'send-long', or 'skip' if the address has just been sent a long code. */
function selectCodeAction({ pairHourCount, networkHourCount, shortCodeDayCount, recentLongCodeCount }) {
    if (pairHourCount >= MAX_CODES_PER_PAIR_PER_HOUR || networkHourCount >= MAX_CODES_PER_NETWORK_PER_HOUR) {
        return 'refuse';
    }
    if (shortCodeDayCount < MAX_SHORT_CODES_PER_ADDRESS_PER_DAY) {
        return 'send-short';
    }
    return recentLongCodeCount === 0 ? 'send-long' : 'skip';
}

function generateCode(length) {
    return String(randomInt(10 ** length)).padStart(length, '0');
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
    const wrongCodeLimit = createRateLimit(database, 'wrong-codes', MAX_WRONG_CODES_PER_NETWORK_PER_HOUR);
    const computeHash = (...values) => computeKeyedHash(settings.TOKEN_SECRET, ...values);
    const hashPair = (address, ip) => ({ addressHash: computeHash(address), networkHash: computeHash(getNetwork(ip)) });

    /** Returns `{action, codeId}`. A code that is to be sent counts toward the limits until its row is deleted. */
    function applyCodeLimits(pair) {
        return database.runTransaction(async (transaction) => {
            const action = selectCodeAction(
                await countRecentCodes(transaction, { ...pair, longCodeIntervalMinutes: LONG_CODE_INTERVAL_MINUTES }),
            );
            if (action === 'refuse' || action === 'skip') {
                return { action };
            }
            const isLong = action === 'send-long';
            return { action, codeId: await reserveCode(transaction, { ...pair, isLong, lifetimeMinutes }) };
        });
    }

    async function sendCode(addressText, ip) {
        const { channel, address } = requireAddress(addressText);
        if (!senders[channel]) {
            throw new ApiError('sms-unavailable', 'address is a phone number, and SMS_URL is not set');
        }
        const pair = hashPair(address, ip);
        const { action, codeId } = await applyCodeLimits(pair);
        if (action === 'refuse') {
            throw new ApiError('too-many-attempts', "The client's network has requested too many codes");
        }
        if (action === 'skip') {
            return;
        }

        const code = generateCode(action === 'send-long' ? longDigitCount : digitCount);
        try {
            await senders[channel].sendMessage(buildCodeMessage(address, code));
        } catch (error) {
            await deleteCode(database, codeId);
            // A mail server's reply can quote the message, so `error.message` is left out.
            throw new ApiError('delivery-failed', `Delivery by ${channel} failed: ${error.status ?? error.code}`);
        }
        const codeHash = computeHash(address, code);
        await database.runTransaction((transaction) => activateCode(transaction, { ...pair, codeId, codeHash }));
    }

    /** Consumes the code and returns its user, who is created at the first sign-in. */
    async function redeemCode(addressText, code, ip) {
        const { address } = requireAddress(addressText);
        const pair = hashPair(address, ip);
        // The attempt counts as wrong until it proves right, so that concurrent attempts cannot exceed the limit.
        if (!(await wrongCodeLimit.recordEvent(pair.networkHash))) {
            throw new ApiError('too-many-attempts', "The client's network has sent too many wrong codes");
        }
        const attempt = { ...pair, codeHash: computeHash(address, code), maxAttemptCount: MAX_ATTEMPTS_PER_CODE };
        if (!(await database.runTransaction((transaction) => consumeMatchingCode(transaction, attempt)))) {
            throw new ApiError('invalid-code', 'code is wrong, expired or out of attempts');
        }
        await wrongCodeLimit.refundEvent(pair.networkHash);
        return upsertUser(database, address);
    }

    return { sendCode, redeemCode };
}
