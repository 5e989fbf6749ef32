import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { concatBytes, encodeText, encodeUint16, encodeUint32, padBytes } from '../../utilities/bytes';
import { DISPLAY_P3, isSameCurve, isSameProfile, SRGB, SRGB_CURVE, SRGB_CURVE_PARAMETERS } from './colorProfiles';

const HEADER_LENGTH = 128;
const TAG_ENTRY_LENGTH = 12;
const ICC_VERSION = 0x04000000;
const CREATION_DATE = [2026, 1, 1, 0, 0, 0];
const CURVE_SAMPLE_COUNT = 1024;
const D50_WHITE = [0.9642, 1, 0.8249];
const D65_TO_D50 = [1.04788, 0.02292, -0.0502, 0.02959, 0.99048, -0.01706, -0.00923, 0.01508, 0.75168];
const NAMED_PROFILES = { sRGB: SRGB, 'Display P3': DISPLAY_P3 };

function encodeFixedPoints(values) {
    return encodeUint32(...values.map((value) => Math.round(value * 0x10000)));
}

function encodeTag(type, ...parts) {
    return concatBytes([encodeText(type), encodeUint32(0), ...parts]);
}

function encodeTextTag(text) {
    const characters = encodeUint16(...encodeText(text));
    const [recordCount, recordLength, textOffset] = [1, 12, 28];
    return encodeTag(
        'mluc',
        encodeUint32(recordCount, recordLength),
        encodeText('enUS'),
        encodeUint32(characters.length, textOffset),
        characters,
    );
}

function encodeCurveTag(curve) {
    if (isSameCurve(curve, SRGB_CURVE)) {
        return encodeTag('para', encodeUint16(3, 0), encodeFixedPoints(SRGB_CURVE_PARAMETERS));
    }
    const samples = times(CURVE_SAMPLE_COUNT, (index) =>
        Math.round(clamp(curve(index / (CURVE_SAMPLE_COUNT - 1)), 0, 1) * 0xffff),
    );
    return encodeTag('curv', encodeUint32(CURVE_SAMPLE_COUNT), encodeUint16(...samples));
}

function encodeHeader(profileLength) {
    const header = new Uint8Array(HEADER_LENGTH);
    header.set(encodeUint32(profileLength, 0, ICC_VERSION));
    header.set(encodeText('mntrRGB XYZ '), 12);
    header.set(encodeUint16(...CREATION_DATE), 24);
    header.set(encodeText('acsp'), 36);
    header.set(encodeFixedPoints(D50_WHITE), 68);
    return header;
}

function listTags(profile) {
    const name = Object.keys(NAMED_PROFILES).find((key) => isSameProfile(profile, NAMED_PROFILES[key]));
    return [
        ['desc', encodeTextTag(name ?? 'RGB')],
        ['cprt', encodeTextTag('No copyright')],
        ['wtpt', encodeTag('XYZ ', encodeFixedPoints(D50_WHITE))],
        ['chad', encodeTag('sf32', encodeFixedPoints(D65_TO_D50))],
        ...['r', 'g', 'b'].flatMap((channel, index) => [
            [`${channel}XYZ`, encodeTag('XYZ ', encodeFixedPoints(profile.colorants[index]))],
            [`${channel}TRC`, encodeCurveTag(profile.curves[index])],
        ]),
    ];
}

/** Encodes `profile` as an ICC version 4 display profile. */
export function encodeIccProfile(profile) {
    const tags = listTags(profile);
    const entries = [];
    const blocks = [];
    let offset = HEADER_LENGTH + 4 + tags.length * TAG_ENTRY_LENGTH;
    for (const [signature, tag] of tags) {
        const block = padBytes(tag, 4);
        entries.push(encodeText(signature), encodeUint32(offset, tag.length));
        blocks.push(block);
        offset += block.length;
    }
    return concatBytes([encodeHeader(offset), encodeUint32(tags.length), ...entries, ...blocks]);
}
