// A gain map's metadata is `{minStops, maxStops, gamma, sdrOffset, hdrOffset, minHeadroom, maxHeadroom}`. The first
// five have a value for each of red, green and blue, and a map value v in 0..1 stands for a gain of
// mix(minStops, maxStops, v^(1 / gamma)) stops: HDR = (SDR + sdrOffset) × 2^gain − hdrOffset, in linear light.
// A display applies none of the gain up to `minHeadroom` stops above white, and all of it from `maxHeadroom`.
// With `hasLinearGain`, v is Apple's encoding instead: the gain factor is mix(1, 2^maxStops, v decoded as Rec. 709).
import castArray from 'lodash/castArray';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import times from 'lodash/times';
import unzip from 'lodash/unzip';
import zipObject from 'lodash/zipObject';
import { concatBytes, createView, encodeUint16, encodeUint32, hasText } from '../../../utilities/bytes';
import { formatXmpDescription, readXmpProperties } from '../../../utilities/xmp';
import { openDirectory } from '../containers/tiffDirectory';

const GAIN_MAP_NAMESPACE = { prefix: 'hdrgm', uri: 'http://ns.adobe.com/hdr-gain-map/1.0/' };
const APPLE_NAMESPACE = { prefix: 'HDRGainMap', uri: 'http://ns.apple.com/HDRGainMap/1.0/' };
const CONTAINER_NAMESPACES = [
    { prefix: 'Container', uri: 'http://ns.google.com/photos/1.0/container/' },
    { prefix: 'Item', uri: 'http://ns.google.com/photos/1.0/container/item/' },
];
// In the order of ISO 21496-1.
const CHANNEL_FIELDS = {
    minStops: { xmpName: 'GainMapMin', defaultValue: 0, isSigned: true },
    maxStops: { xmpName: 'GainMapMax', isSigned: true },
    gamma: { xmpName: 'Gamma', defaultValue: 1 },
    sdrOffset: { xmpName: 'OffsetSDR', defaultValue: 1 / 64, isSigned: true },
    hdrOffset: { xmpName: 'OffsetHDR', defaultValue: 1 / 64, isSigned: true },
};
const ISO_FLAGS = { multichannel: 0x80, baseColorSpace: 0x40, commonDenominator: 0x08 };
const ISO_DENOMINATOR = 1e6;
const MAX_STOPS = 16;
const APPLE_NOTE = { prefix: 'Apple iOS\0', directoryOffset: 14, headroomTag: 33, gainTag: 48 };

/** The minimum and writer versions, which are all of the ISO 21496-1 metadata that the SDR image holds. */
export const ISO_VERSION_BYTES = encodeUint16(0, 0);

/** Returns `metadata` with three values for each channel field, or null unless it leads from SDR to a usable HDR. */
function validateMetadata(metadata) {
    const channels = mapValues(CHANNEL_FIELDS, (field, name) =>
        times(3, (index) => metadata[name][index] ?? metadata[name][0]),
    );
    const { minHeadroom, maxHeadroom } = metadata;
    const isValid =
        [...Object.values(channels).flat(), maxHeadroom].every((value) => Math.abs(value) <= MAX_STOPS) &&
        channels.gamma.every((gamma) => gamma > 0) &&
        channels.maxStops.every((stops, index) => stops >= channels.minStops[index]) &&
        Math.max(...channels.maxStops) > 0 &&
        minHeadroom >= 0 &&
        maxHeadroom > minHeadroom;
    return isValid ? { ...metadata, ...channels } : null;
}

/** Throws a RangeError if `bytes` is too short. */
export function parseIsoMetadata(bytes) {
    const view = createView(bytes);
    const flags = view.getUint8(ISO_VERSION_BYTES.length);
    let offset = ISO_VERSION_BYTES.length + 1;

    function readInteger(isSigned) {
        offset += 4;
        return isSigned ? view.getInt32(offset - 4) : view.getUint32(offset - 4);
    }
    // libultrahdr writes this shorter form, from a draft of the standard.
    const commonDenominator = flags & ISO_FLAGS.commonDenominator ? readInteger() : null;
    const readFraction = ({ isSigned } = {}) => readInteger(isSigned) / (commonDenominator ?? readInteger());

    const [minHeadroom, maxHeadroom] = [readFraction(), readFraction()];
    const channels = times(flags & ISO_FLAGS.multichannel ? 3 : 1, () =>
        Object.values(CHANNEL_FIELDS).map(readFraction),
    );
    const metadata = { ...zipObject(Object.keys(CHANNEL_FIELDS), unzip(channels)), minHeadroom, maxHeadroom };
    const minimumVersion = view.getUint16(0);
    return minimumVersion === 0 ? validateMetadata(metadata) : null;
}

export function parseXmpMetadata(xmp) {
    const properties = readXmpProperties(xmp, GAIN_MAP_NAMESPACE);
    const readNumbers = ({ xmpName, defaultValue }) => castArray(properties[xmpName] ?? defaultValue).map(Number);
    const channels = mapValues(CHANNEL_FIELDS, readNumbers);
    const [minHeadroom] = readNumbers({ xmpName: 'HDRCapacityMin', defaultValue: 0 });
    const [maxHeadroom] = readNumbers({ xmpName: 'HDRCapacityMax', defaultValue: Math.max(...channels.maxStops) });
    return /true/i.test(properties.BaseRenditionIsHDR)
        ? null
        : validateMetadata({ ...channels, minHeadroom, maxHeadroom });
}

/** The formula is that of Apple's article "Applying Apple HDR effect to your photos". */
function readMakerNoteStops(makerNote) {
    if (!hasText(makerNote, APPLE_NOTE.prefix)) {
        return 0;
    }
    const { readNumbers } = openDirectory(makerNote, APPLE_NOTE.directoryOffset);
    const [headroom] = readNumbers(APPLE_NOTE.headroomTag);
    const [gain = 0] = readNumbers(APPLE_NOTE.gainTag);
    if (headroom === undefined) {
        return 0;
    }
    if (headroom < 1) {
        return gain <= 0.01 ? 1.8 - 20 * gain : 1.601 - 0.101 * gain;
    }
    return gain <= 0.01 ? 3 - 70 * gain : 2.303 - 0.303 * gain;
}

/** Older iPhones state the headroom only in the photo's maker note, whose bytes `readMakerNote` returns. */
export function parseAppleMetadata(xmp, readMakerNote) {
    const { HDRGainMapHeadroom } = readXmpProperties(xmp, APPLE_NAMESPACE);
    const stops = HDRGainMapHeadroom ? Math.log2(HDRGainMapHeadroom) : readMakerNoteStops(readMakerNote());
    const channels = { minStops: [0], maxStops: [stops], gamma: [1], sdrOffset: [0], hdrOffset: [0] };
    return validateMetadata({ ...channels, minHeadroom: 0, maxHeadroom: stops, hasLinearGain: true });
}

/** The encoders write the red channel's values for all three, as the maps that the engine renders share them. */
export function encodeIsoMetadata(metadata) {
    const channelValues = Object.keys(CHANNEL_FIELDS).map((name) => metadata[name][0]);
    const fractions = [metadata.minHeadroom, metadata.maxHeadroom, ...channelValues].map((value) =>
        encodeUint32(Math.round(value * ISO_DENOMINATOR), ISO_DENOMINATOR),
    );
    return concatBytes([ISO_VERSION_BYTES, [ISO_FLAGS.baseColorSpace], ...fractions]);
}

/** Returns the XMP description that the gain map image holds. */
export function formatGainMapDescription(metadata) {
    const channelProperties = Object.entries(CHANNEL_FIELDS).map(([name, { xmpName }]) => [
        `@hdrgm:${xmpName}`,
        round(metadata[name][0], 6),
    ]);
    return formatXmpDescription([GAIN_MAP_NAMESPACE], {
        '@hdrgm:Version': '1.0',
        ...Object.fromEntries(channelProperties),
        '@hdrgm:HDRCapacityMin': round(metadata.minHeadroom, 6),
        '@hdrgm:HDRCapacityMax': round(metadata.maxHeadroom, 6),
        '@hdrgm:BaseRenditionIsHDR': 'False',
    });
}

/** Returns the XMP description by which the SDR image declares a gain map of `byteCount` bytes after it. */
export function formatContainerDescription(byteCount) {
    const createItem = (attributes) => ({
        '@rdf:parseType': 'Resource',
        'Container:Item': { ...attributes, '@Item:Mime': 'image/jpeg' },
    });
    const items = [{ '@Item:Semantic': 'Primary' }, { '@Item:Semantic': 'GainMap', '@Item:Length': byteCount }];
    return formatXmpDescription([GAIN_MAP_NAMESPACE, ...CONTAINER_NAMESPACES], {
        '@hdrgm:Version': '1.0',
        'Container:Directory': { 'rdf:Seq': { 'rdf:li': items.map(createItem) } },
    });
}

/** Removes from an XMP packet what declares the images and videos that followed it in its file. */
export function removeContainerDeclarations(xmpText) {
    return xmpText
        .replace(/<(G?Container:Directory|hdrgm:Version)[\s>][^]*?<\/\1>/g, '')
        .replace(/\s(hdrgm:Version|G?Camera:(MotionPhoto|MicroVideo)\w*)=("[^"]*"|'[^']*')/g, '');
}
