import pick from 'lodash/pick';
import { isSameProfile, selectWorkingColorSpace, WORKING_PROFILES } from '../../engine/color/colorProfiles';
import { getUprightSize } from '../../engine/orientation';
import { ignoreUnlessAborted } from '../../utilities/abort';
import { getLongEdge } from '../../utilities/sizes';
import { UserError } from '../../utilities/UserError';
import { readHeader } from '../metadata/readHeader';
import { stripMetadata } from '../metadata/writeMetadata';
import { createPreviewInput } from './codecInput';
import { decodeInput, encodeAndDispose, prepareInput, transcodeInput } from './decodeSteps';
import { developDng, encodeDevelopment } from './dng/developments';

const WORKING_LONG_EDGE = 2048;
const WORKING_QUALITY = 95;
const PREVIEW_THUMBNAIL_OPTIONS = { longEdge: 768, format: 'jpeg', quality: 80 };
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

function describePreview({ width, height }, header) {
    return { isRawPreview: true, width, height, sensorSize: pick(header, ['width', 'height']) };
}

async function copyMainImage(context, bytes, header) {
    const copyBytes = await encodeCopy(context, await prepareInput(context, bytes, header), header);
    const copyHeader = readHeader(copyBytes);
    const isUndersized = getWorkingLongEdge(copyHeader) < getWorkingLongEdge(header) * MIN_DEVELOPED_FRACTION;
    const isRawPreview = header.format === 'raw' && isUndersized;
    return { bytes: copyBytes, isRawPreview, ...(isRawPreview && describePreview(copyHeader, header)) };
}

async function copyRawPreview(context, header) {
    const input = createPreviewInput(header);
    const size = getUprightSize(readHeader(input.bytes), input.orientation);
    return { bytes: await encodeCopy(context, input, { ...header, ...size }), ...describePreview(size, header) };
}

/**
 * Uses only the system's codecs. A DNG whose sensor data they cannot develop falls back to its embedded preview, as does
 * one with `isRawPreview`, which another phone may have set.
 */
export async function createSystemCopy(context, bytes, { isRawPreview = false } = {}) {
    const header = readHeader(bytes);
    if (!header.previewBytes) {
        return copyMainImage(context, bytes, header);
    }
    if (isRawPreview || (header.hasLeadingPreview && context.imageCodec.prefersRawPreview)) {
        return copyRawPreview(context, header);
    }
    const developed = await copyMainImage(context, bytes, header).catch(ignoreUnlessAborted);
    return developed && !developed.isRawPreview ? developed : copyRawPreview(context, header);
}

/**
 * Returns the `bytes` of a screen-size copy, and the Photo fields that tell how it was made. It is a JPEG or PNG tagged
 * as sRGB or Display P3, or a DNG's development. With `acceptsDamagedRaw`, damaged sensor data is left to the system.
 */
export async function createWorkingCopy(context, bytes, { acceptsDamagedRaw = false } = {}) {
    if (readHeader(bytes).format !== 'raw') {
        return createSystemCopy(context, bytes);
    }
    const development = await developDng(context, bytes, { longEdge: WORKING_LONG_EDGE }).catch((error) => {
        if (acceptsDamagedRaw && error instanceof UserError) {
            return null;
        }
        throw error;
    });
    if (!development) {
        return { ...(await createSystemCopy(context, bytes)), isDeveloped: false, asShotWhiteBalance: null };
    }
    const { asShotWhiteBalance, isRendered } = development.cameraProfile;
    return {
        bytes: encodeDevelopment(development),
        isDeveloped: true,
        isRawPreview: false,
        asShotWhiteBalance: isRendered ? null : asShotWhiteBalance,
    };
}

/** Resolves to a small JPEG of the preview in a DNG, or to null if it has no usable one. */
export async function createPreviewThumbnail(context, bytes) {
    const header = readHeader(bytes);

    async function reducePreview() {
        const preview = createPreviewInput(header);
        const isSmall = getLongEdge(readHeader(preview.bytes)) <= PREVIEW_THUMBNAIL_OPTIONS.longEdge;
        const input = isSmall ? preview : await transcodeInput(context, preview, PREVIEW_THUMBNAIL_OPTIONS);
        return stripMetadata(input.bytes, pick(input, ['orientation', 'profile']));
    }

    return header.previewBytes ? reducePreview().catch(() => null) : null;
}
