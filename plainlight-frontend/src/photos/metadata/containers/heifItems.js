// A HEIF file's `meta` box lists its items: images, their tiles, and metadata. Every array here is a view of the file.
import times from 'lodash/times';
import { createView, encodeText, encodeUint32, hasText, readText } from '../../../utilities/bytes';

export const BOX_HEADER_LENGTH = 8;
const VERSION_AND_FLAGS_LENGTH = 4;
const HIDDEN_ITEM_FLAG = 1;
const IDAT_CONSTRUCTION_METHOD = 1;
const IGNORED_BOX_TYPE = 'free';

export function splitBoxes(bytes) {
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
            header: bytes.subarray(offset, offset + headerLength),
            payload: bytes.subarray(offset + headerLength, end),
            isTruncated: end > bytes.length,
        });
        offset = end;
    }
    return boxes;
}

export function findPayload(boxes, type) {
    return boxes.find((box) => box.type === type)?.payload;
}

/** Reads the fields that follow a box's version and flags, one after the other. Throws a RangeError past its end. */
function createFieldReader(payload) {
    let offset = VERSION_AND_FLAGS_LENGTH;

    function readField(length) {
        offset += length;
        if (offset > payload.length) {
            throw new RangeError(`Offset ${offset} is outside a box of ${payload.length} bytes`);
        }
        return payload.subarray(offset - length, offset);
    }

    return { readField, readUint: (length) => decodeUint(readField(length)) };
}

function decodeUint(field) {
    return field.reduce((value, byte) => value * 256 + byte, 0);
}

/** Item ids and counts take 2 bytes in a box before `wideVersion`, and 4 from then on. */
function getIdLength([version], wideVersion = 1) {
    return version < wideVersion ? 2 : 4;
}

/** Returns the fields of an `ipma` payload that hold the 1-based property indices of `itemId`. */
function findAssociationFields(payload, itemId) {
    const { readField, readUint } = createFieldReader(payload);
    const indexLength = payload[3] & 1 ? 2 : 1;
    for (let remainingCount = readUint(4); remainingCount > 0; remainingCount--) {
        const id = readUint(getIdLength(payload));
        const fields = times(readUint(1), () => readField(indexLength));
        if (id === itemId) {
            return fields;
        }
    }
    return [];
}

/** Returns `{constructionMethod, start, length}` for the first extent of `itemId` in an `iloc` payload. */
function findExtent(payload, itemId) {
    const { readField, readUint } = createFieldReader(payload);
    const [version] = payload;
    const [offsetLength, sizeLength, baseLength, indexLength] = [...readField(2)].flatMap((byte) => [
        byte >> 4,
        byte & 15,
    ]);
    const extentIndexLength = version > 0 ? indexLength : 0;
    for (let remainingCount = readUint(getIdLength(payload, 2)); remainingCount > 0; remainingCount--) {
        const id = readUint(getIdLength(payload, 2));
        const constructionMethod = version > 0 ? readUint(2) & 15 : 0;
        // The data reference index.
        readField(2);
        const baseOffset = readUint(baseLength);
        const extentCount = readUint(2);
        if (id === itemId) {
            readField(extentIndexLength);
            return { constructionMethod, start: baseOffset + readUint(offsetLength), length: readUint(sizeLength) };
        }
        readField(extentCount * (extentIndexLength + offsetLength + sizeLength));
    }
    throw new RangeError(`Item ${itemId} has no location`);
}

function parseItem({ payload }) {
    const { readField, readUint } = createFieldReader(payload);
    const id = readUint(getIdLength(payload, 3));
    // The protection index.
    readField(2);
    return { id, type: readText(readField(4)), payload };
}

function parseReferences(payload) {
    return splitBoxes(payload.subarray(VERSION_AND_FLAGS_LENGTH)).map((box) => {
        const idLength = getIdLength(payload);
        const readId = (offset) => decodeUint(box.payload.subarray(offset, offset + idLength));
        const toIds = times((box.payload.length - idLength - 2) / idLength, (index) =>
            readId(2 + (index + 1) * idLength),
        );
        return { ...box, fromId: readId(0), toIds };
    });
}

/** Opens the items of a HEIF file. Its functions throw if the file is malformed. */
export function openItems(bytes) {
    const metaBoxes = splitBoxes(findPayload(splitBoxes(bytes), 'meta').subarray(VERSION_AND_FLAGS_LENGTH));
    const getPayload = (type) => findPayload(metaBoxes, type) ?? new Uint8Array();
    const primaryIdField = createFieldReader(getPayload('pitm')).readField(getIdLength(getPayload('pitm')));
    const propertyBoxes = splitBoxes(getPayload('iprp'));
    const allProperties = splitBoxes(findPayload(propertyBoxes, 'ipco'));
    const references = parseReferences(getPayload('iref'));

    /** Returns `{id, type}` for each item. */
    function listItems() {
        const payload = getPayload('iinf');
        return splitBoxes(payload.subarray(VERSION_AND_FLAGS_LENGTH + getIdLength(payload))).map(parseItem);
    }

    /** Returns the property boxes of an item, each with the `associationField` that assigns it. */
    function listProperties(itemId) {
        return findAssociationFields(findPayload(propertyBoxes, 'ipma'), itemId).flatMap((associationField) => {
            // The top bit marks a property as essential.
            const index = decodeUint(associationField) % 2 ** (8 * associationField.length - 1);
            return index > 0 ? { ...allProperties[index - 1], associationField } : [];
        });
    }

    function readItemBytes(itemId) {
        const { constructionMethod, start, length } = findExtent(getPayload('iloc'), itemId);
        const source = constructionMethod === IDAT_CONSTRUCTION_METHOD ? getPayload('idat') : bytes;
        return source.subarray(start, start + length);
    }

    /** Returns the items that refer to `itemId` with `referenceType`. */
    function listReferringItems(itemId, referenceType) {
        const matches = references.filter(({ type, toIds }) => type === referenceType && toIds.includes(itemId));
        return listItems().filter(({ id }) => matches.some(({ fromId }) => fromId === id));
    }

    function readXmpBytes(itemId) {
        const item = listReferringItems(itemId, 'cdsc').find(({ type }) => type === 'mime');
        return item && readItemBytes(item.id);
    }

    return {
        primaryId: decodeUint(primaryIdField),
        primaryIdField,
        metaBoxes,
        allProperties,
        references,
        listItems,
        listProperties,
        listReferringItems,
        readItemBytes,
        readXmpBytes,
    };
}

/**
 * Returns a copy of the file whose primary image is the auxiliary image `itemId`, because the systems' codecs decode
 * only the primary one. It loses its ICC profile, so that they return its values unconverted.
 */
export function promoteItem(bytes, itemId) {
    const copy = new Uint8Array(bytes);
    const { primaryIdField, metaBoxes, references, listItems, listProperties } = openItems(copy);
    primaryIdField.set(encodeUint32(itemId).subarray(-primaryIdField.length));
    listItems().find(({ id }) => id === itemId).payload[3] &= ~HIDDEN_ITEM_FLAG;
    listProperties(itemId)
        .filter(({ type, payload }) => type === 'auxC' || (type === 'colr' && !hasText(payload, 'nclx')))
        .forEach(({ associationField }) => associationField.fill(0));
    const obsoleteBoxes = [
        ...references.filter(({ type, fromId }) => type === 'auxl' && fromId === itemId),
        ...metaBoxes.filter(({ type }) => type === 'grpl'),
    ];
    obsoleteBoxes.forEach(({ header }) => header.set(encodeText(IGNORED_BOX_TYPE), 4));
    return copy;
}
