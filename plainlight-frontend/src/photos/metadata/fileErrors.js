import { UserError } from '../../utilities/UserError';

export function createUnsupportedError() {
    return new UserError("This isn't a JPEG, HEIC, DNG, PNG, WebP or AVIF photo.", { code: 'unsupported' });
}

export function createTruncatedError() {
    return new UserError('This file is cut off. Try copying or downloading it again.', { code: 'truncated' });
}

export function createUndecodableError(cause) {
    return new UserError("This photo is damaged, or in a format that this device can't open.", {
        code: 'undecodable',
        cause,
    });
}

export function createDamagedRawError(cause) {
    return new UserError("This RAW file's sensor data is damaged. Try copying or downloading it again.", {
        code: 'undecodable',
        cause,
    });
}

export function assertWithinFile(bytes, endOffset) {
    if (endOffset > bytes.length) {
        throw createTruncatedError();
    }
}
