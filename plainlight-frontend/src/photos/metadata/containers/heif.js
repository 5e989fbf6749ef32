// HEIC and AVIF share this container. Its own properties rotate the image, and the EXIF orientation only repeats them.
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { getCicpProfile } from '../../../engine/color/cicpProfile';
import { parseIccProfile } from '../../../engine/color/parseIccProfile';
import { createView, hasText, readText } from '../../../utilities/bytes';
import { createTruncatedError } from '../fileErrors';
import { BOX_HEADER_LENGTH, findPayload, openItems, splitBoxes } from './heifItems';

const IMAGE_BRANDS = /heic|heix|mif1|avif/;
const ALPHA_URN = /auxiliary:alpha|hevc:2015:auxid:1/;

function readBrands(bytes) {
    return readText(bytes.subarray(BOX_HEADER_LENGTH, createView(bytes).getUint16(2)));
}

function hasSignature(bytes) {
    return hasText(bytes, 'ftyp', 4) && IMAGE_BRANDS.test(readBrands(bytes));
}

/** Other boxes are not checked, because some phones append a trailer that is not a box. */
function assertComplete(boxes) {
    for (const requiredType of ['meta', 'mdat']) {
        const matches = boxes.filter(({ type }) => type === requiredType);
        if (matches.length === 0 || matches.some((box) => box.isTruncated)) {
            throw createTruncatedError();
        }
    }
}

/** Applies the crop (`clap`) and rotation (`irot`) properties to the coded size, in their stored order. */
export function readUprightSize(properties) {
    const codedSize = createView(findPayload(properties, 'ispe'));
    let [width, height] = [codedSize.getUint32(4), codedSize.getUint32(8)];
    for (const { type, payload } of properties) {
        const view = createView(payload);
        if (type === 'clap') {
            [width, height] = [0, 8].map((offset) => Math.round(view.getUint32(offset) / view.getUint32(offset + 4)));
        } else if (type === 'irot' && payload[0] % 2 === 1) {
            [width, height] = [height, width];
        }
    }
    return { width, height };
}

function readProfile(properties) {
    const payloads = properties.filter(({ type }) => type === 'colr').map(({ payload }) => payload);
    const icc = payloads.find((payload) => hasText(payload, 'prof') || hasText(payload, 'rICC'));
    if (icc) {
        return parseIccProfile(icc.subarray(4));
    }
    const cicp = payloads.find((payload) => hasText(payload, 'nclx'));
    return cicp && getCicpProfile(createView(cicp).getUint16(4), createView(cicp).getUint16(6));
}

function parseFile(bytes) {
    const boxes = splitBoxes(bytes);
    assertComplete(boxes);
    const { primaryId, allProperties, listProperties, readXmpBytes } = openItems(bytes);
    const primaryProperties = listProperties(primaryId);
    const xmpBytes = attempt(readXmpBytes, primaryId);
    return {
        format: readBrands(bytes).includes('avif') ? 'avif' : 'heif',
        ...readUprightSize(primaryProperties),
        orientation: 1,
        hasAlpha: allProperties.some(({ type, payload }) => type === 'auxC' && ALPHA_URN.test(readText(payload))),
        hasVideo: boxes.some(({ type }) => type === 'mpvd' || type === 'moov'),
        // Some grid images have the profile only on their tiles.
        profile: readProfile(primaryProperties) ?? readProfile(allProperties),
        exifBytes: bytes,
        xmpBytes: isError(xmpBytes) ? undefined : xmpBytes,
    };
}

export const heif = { hasSignature, parseFile };
