// Anyone can request codes for an address and guess them, so a limit that refuses lets a stranger lock the address's
// owner out. The limits on guessing therefore apply to short codes only. Past them, an address is sent long codes,
// which need no limit on attempts. Only the limits on the volume of messages refuse a request.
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
import { computeKeyedHash, getMailbox, getNetwork, parseAddress } from './addresses.js';

const { digitCount, longDigitCount, lifetimeMinutes } = SIGN_IN_CODE;
// From the network that requested a short code, and as many again from all other networks together.
const MAX_ATTEMPTS_PER_CODE = 5;
// A pair is one network and one mailbox.
const MAX_SHORT_CODES_PER_PAIR_PER_HOUR = 5;
const MAX_SHORT_CODES_PER_MAILBOX_PER_DAY = 20;
// Mobile carriers and campuses put many phones behind one IP address.
const MAX_CODES_PER_NETWORK_PER_HOUR = 200;
const MAX_WRONG_CODES_PER_NETWORK_PER_HOUR = 100;
const LONG_CODE_INTERVAL_MINUTES = lifetimeMinutes / 2;

function requireAddress(addressText) {
    const parsedAddress = parseAddress(addressText);
    if (!parsedAddress) {
        throw new ApiError('invalid-address', 'address is neither an email address nor an international phone number');
    }
    return parsedAddress;
}

/** Returns 'refuse', 'send-short', 'send-long', or 'skip' if the address has just been sent a long code. */
function selectCodeAction(counts, { isAlias, isWrongCodeLimitReached }) {
    if (counts.networkHourCount >= MAX_CODES_PER_NETWORK_PER_HOUR) {
        return 'refuse';
    }
    const allowsShortCode =
        !isWrongCodeLimitReached &&
        counts.pairHourCount < MAX_SHORT_CODES_PER_PAIR_PER_HOUR &&
        counts.shortCodeDayCount < MAX_SHORT_CODES_PER_MAILBOX_PER_DAY;
    if (allowsShortCode) {
        return 'send-short';
    }
    if (counts.addressLongCodeCount > 0) {
        return 'skip';
    }
    // A mailbox has any number of aliases, so they share one interval for each network.
    return isAlias && counts.pairAliasLongCodeCount > 0 ? 'refuse' : 'send-long';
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

    function hashAddresses(address, ip) {
        return {
            addressHash: computeHash(address),
            mailboxHash: computeHash(getMailbox(address)),
            networkHash: computeHash(getNetwork(ip)),
        };
    }

    /** Returns `{action, codeId}`. A code that is to be sent counts toward the limits until its row is deleted. */
    async function applyCodeLimits(hashes) {
        const isAlias = hashes.addressHash !== hashes.mailboxHash;
        const isWrongCodeLimitReached = await wrongCodeLimit.isReached(hashes.networkHash);
        return database.runTransaction(async (transaction) => {
            const counts = await countRecentCodes(transaction, {
                ...hashes,
                longCodeIntervalMinutes: LONG_CODE_INTERVAL_MINUTES,
            });
            const action = selectCodeAction(counts, { isAlias, isWrongCodeLimitReached });
            if (action === 'refuse' || action === 'skip') {
                return { action };
            }
            const isLong = action === 'send-long';
            return { action, codeId: await reserveCode(transaction, { ...hashes, isLong, lifetimeMinutes }) };
        });
    }

    async function sendCode(addressText, ip) {
        const { channel, address } = requireAddress(addressText);
        if (!senders[channel]) {
            throw new ApiError('sms-unavailable', 'address is a phone number, and SMS_URL is not set');
        }
        const hashes = hashAddresses(address, ip);
        const { action, codeId } = await applyCodeLimits(hashes);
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
        await database.runTransaction((transaction) => activateCode(transaction, { ...hashes, codeId, codeHash }));
    }

    function consumeCode(attempt) {
        return database.runTransaction((transaction) => consumeMatchingCode(transaction, attempt));
    }

    async function consumeShortCode(attempt) {
        // The attempt counts as wrong until it proves right, so that concurrent attempts cannot exceed the limit.
        if (!(await wrongCodeLimit.recordEvent(attempt.networkHash))) {
            // The app then suggests a new code, which will be long.
            throw new ApiError('invalid-code', "The client's network has sent too many wrong short codes");
        }
        const isValid = await consumeCode({ ...attempt, maxAttemptCount: MAX_ATTEMPTS_PER_CODE });
        if (isValid) {
            await wrongCodeLimit.refundEvent(attempt.networkHash);
        }
        return isValid;
    }

    /** Consumes the code and returns its user, who is created at the first sign-in. */
    async function redeemCode(addressText, code, ip) {
        const { address } = requireAddress(addressText);
        const isLong = code.length === longDigitCount;
        const attempt = { ...hashAddresses(address, ip), codeHash: computeHash(address, code), isLong };
        const isValid = isLong ? await consumeCode(attempt) : await consumeShortCode(attempt);
        if (!isValid) {
            throw new ApiError('invalid-code', 'code is wrong, expired or out of attempts');
        }
        return upsertUser(database, address);
    }

    return { sendCode, redeemCode };
}
