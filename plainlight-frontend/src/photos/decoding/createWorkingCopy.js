import { isSameProfile, selectWorkingColorSpace, WORKING_PROFILES } from '../../engine/color/colorProfiles';
import { isAbortError } from '../../utilities/abort';
import { getLongEdge } from '../../utilities/sizes';
import { readHeader } from '../metadata/readHeader';
import { stripMetadata } from '../metadata/writeMetadata';
import { createPreviewInput } from './codecInput';
import { decodeInput, encodeAndDispose, prepareInput, transcodeInput } from './decodeSteps';

const WORKING_LONG_EDGE = 2048;
const WORKING_QUALITY = 95;
// A developed DNG is within a few pixels of its declared size. Anything under this share of it is a preview.
const MIN_DEVELOPED_FRACTION = 0.9;

function getWorkingLongEdge(size) {
    return Math.min(getLongEdge(size), WORKING_LONG_EDGE);
}

async function reduceInput(context, input, header) {
    const isScreenSize = getLongEdge(header) <= WORKING_LONG_EDGE;
    if (isScreenSize && ['jpeg', 'png'].includes(input.format)) {
        // Decoding once makes a file with corrupt pixel data fail its import, and not later in the Editor.
        (await context.imageCodec.decodeImage(input, {})).dispose();
        return input;
    }
    const format = header.hasAlpha ? 'png' : 'jpeg';
    return transcodeInput(context, input, { longEdge: getWorkingLongEdge(header), format, quality: WORKING_QUALITY });
}

async function encodeCopy(context, originalInput, header) {
    const colorSpace = selectWorkingColorSpace(header.profile);
    const profile = WORKING_PROFILES[colorSpace];
    const input = await reduceInput(context, originalInput, header);
    const metadata = { orientation: input.orientation, profile };
    if (isSameProfile(input.profile, profile)) {
        return stripMetadata(input.bytes, metadata);
    }
    const image = await decodeInput(context, input, { colorSpace });
    const bytes = await encodeAndDispose(context, image, { format: input.format, quality: WORKING_QUALITY });
    return stripMetadata(bytes, metadata);
}

async function copyMainImage(context, bytes, header) {
    const copyBytes = await encodeCopy(context, await prepareInput(context, bytes, header), header);
    const isUndersized =
        getWorkingLongEdge(readHeader(copyBytes)) < getWorkingLongEdge(header) * MIN_DEVELOPED_FRACTION;
    return { bytes: copyBytes, isRawPreview: header.format === 'raw' && isUndersized };
}

async function copyRawPreview(context, header) {
    return { bytes: await encodeCopy(context, createPreviewInput(header), header), isRawPreview: true };
}

/**
 * Returns `{bytes, isRawPreview}`, where `bytes` is a screen-size JPEG or PNG tagged as sRGB or Display P3.
 * A DNG whose sensor data the codec cannot develop falls back to its embedded preview.
 */
export async function createWorkingCopy(context, bytes) {
    const header = readHeader(bytes);
    if (!header.previewBytes) {
        return copyMainImage(context, bytes, header);
    }
    if (header.hasLeadingPreview && context.imageCodec.prefersRawPreview) {
        return copyRawPreview(context, header);
    }
    const developed = await copyMainImage(context, bytes, header).catch((error) => {
        if (isAbortError(error)) {
            throw error;
        }
        return null;
    });
    return developed && !developed.isRawPreview ? developed : copyRawPreview(context, header);
}
