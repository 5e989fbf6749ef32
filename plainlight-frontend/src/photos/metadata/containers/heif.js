// HEIC and AVIF share this container. Its own properties rotate the image, and the EXIF orientation only repeats them.
import { getCicpProfile } from '../../../engine/color/cicpProfile';
import { parseIccProfile } from '../../../engine/color/parseIccProfile';
import { createView, hasText, readText } from '../../../utilities/bytes';
import { createTruncatedError } from '../fileErrors';

const BOX_HEADER_LENGTH = 8;
const VERSION_AND_FLAGS_LENGTH = 4;
const IMAGE_BRANDS = /heic|heix|mif1|avif/;
const ALPHA_URN = /auxiliary:alpha|hevc:2015:auxid:1/;

function readBrands(bytes) {
    return readText(bytes.subarray(BOX_HEADER_LENGTH, createView(bytes).getUint16(2)));
}

function hasSignature(bytes) {
    return hasText(bytes, 'ftyp', 4) && IMAGE_BRANDS.test(readBrands(bytes));
}

function splitBoxes(bytes) {
    const view = createView(bytes);
    const boxes = [];
    let offset = 0;
    while (offset + BOX_HEADER_LENGTH <= bytes.length) {
        let headerLength = BOX_HEADER_LENGTH;
        // A length of 0 extends the box to the end, and 1 means that a 64-bit length follows the type.
        let length = view.getUint32(offset) || bytes.length - offset;
        if (length === 1) {
            headerLength += 8;
            length = offset + headerLength > bytes.length ? Infinity : Number(view.getBigUint64(offset + 8));
        }
        const end = offset + Math.max(length, headerLength);
        boxes.push({
            type: readText(bytes, offset + 4, 4),
            payload: bytes.subarray(offset + headerLength, end),
            isTruncated: end > bytes.length,
        });
        offset = end;
    }
    return boxes;
}

function findPayload(boxes, type) {
    return boxes.find((box) => box.type === type)?.payload;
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

/** Reads the 1-based property indices that an `ipma` payload associates with `itemId`. */
function readPropertyIndices(payload, itemId) {
    const view = createView(payload);
    const idLength = payload[0] === 0 ? 2 : 4;
    const indexLength = payload[3] & 1 ? 2 : 1;
    const readId = (offset) => (idLength === 2 ? view.getUint16(offset) : view.getUint32(offset));
    // The top bit marks a property as essential.
    const readIndex = (offset) => (indexLength === 2 ? view.getUint16(offset) & 0x7fff : view.getUint8(offset) & 0x7f);

    let offset = VERSION_AND_FLAGS_LENGTH + 4;
    while (readId(offset) !== itemId) {
        offset += idLength + 1 + view.getUint8(offset + idLength) * indexLength;
    }
    return Array.from({ length: view.getUint8(offset + idLength) }, (_, position) =>
        readIndex(offset + idLength + 1 + position * indexLength),
    );
}

function readProperties(metaPayload) {
    const metaBoxes = splitBoxes(metaPayload.subarray(VERSION_AND_FLAGS_LENGTH));
    const primaryItem = createView(findPayload(metaBoxes, 'pitm'));
    const primaryId = primaryItem.getUint8(0) === 0 ? primaryItem.getUint16(4) : primaryItem.getUint32(4);
    const propertyBoxes = splitBoxes(findPayload(metaBoxes, 'iprp'));
    const allProperties = splitBoxes(findPayload(propertyBoxes, 'ipco'));
    const primaryProperties = readPropertyIndices(findPayload(propertyBoxes, 'ipma'), primaryId)
        .filter((index) => index > 0)
        .map((index) => allProperties[index - 1]);
    return { allProperties, primaryProperties };
}

/** Applies the crop (`clap`) and rotation (`irot`) properties to the coded size, in their stored order. */
function readUprightSize(properties) {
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
    const { allProperties, primaryProperties } = readProperties(findPayload(boxes, 'meta'));
    return {
        format: readBrands(bytes).includes('avif') ? 'avif' : 'heif',
        ...readUprightSize(primaryProperties),
        orientation: 1,
        hasAlpha: allProperties.some(({ type, payload }) => type === 'auxC' && ALPHA_URN.test(readText(payload))),
        hasVideo: boxes.some(({ type }) => type === 'mpvd' || type === 'moov'),
        // Some grid images have the profile only on their tiles.
        profile: readProfile(primaryProperties) ?? readProfile(allProperties),
        exifBytes: bytes,
        xmpBytes: bytes,
    };
}

export const heif = { hasSignature, parseFile };
