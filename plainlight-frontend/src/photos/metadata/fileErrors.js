import { UserError } from '../../utilities/UserError';

const MAX_MEGABYTES = 500;
const MAX_MEGAPIXELS = 250;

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

/** Refuses an empty or oversized file. Call it before reading the file into memory. */
export function assertFileSize(byteCount) {
    if (byteCount === 0) {
        throw new UserError('This file is empty.', { code: 'empty' });
    }
    const megabytes = Math.ceil(byteCount / 1e6);
    if (megabytes > MAX_MEGABYTES) {
        throw new UserError(`This file is ${megabytes} MB. Plainlight opens photos up to ${MAX_MEGABYTES} MB.`, {
            code: 'oversized',
        });
    }
}

export function assertPixelCount({ width, height }) {
    const megapixels = Math.ceil((width * height) / 1e6);
    if (megapixels > MAX_MEGAPIXELS) {
        throw new UserError(
            `This photo is ${megapixels} megapixels. Plainlight opens photos up to ${MAX_MEGAPIXELS} megapixels.`,
            { code: 'oversized' },
        );
    }
}
