import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { createView, hasText, readText } from '../../utilities/bytes';
import { createParametricCurve, createProfile, SRGB } from './colorProfiles';

const COLOR_MODEL_OFFSET = 16;
const TAG_COUNT_OFFSET = 128;
const TAG_ENTRY_LENGTH = 12;
const PARAMETER_COUNTS = [1, 3, 4, 5, 7];

function readTags(bytes) {
    const view = createView(bytes);
    const tags = new Map();
    for (let index = 0; index < view.getUint32(TAG_COUNT_OFFSET); index++) {
        const entryOffset = TAG_COUNT_OFFSET + 4 + index * TAG_ENTRY_LENGTH;
        const start = view.getUint32(entryOffset + 4);
        tags.set(readText(bytes, entryOffset, 4), bytes.subarray(start, start + view.getUint32(entryOffset + 8)));
    }
    return tags;
}

function readFixedPoints(tag, offset, count) {
    return times(count, (index) => createView(tag).getInt32(offset + index * 4) / 0x10000);
}

function readParametricCurve(tag) {
    const type = createView(tag).getUint16(8);
    const parameters = readFixedPoints(tag, 12, PARAMETER_COUNTS[type]);
    if (type === 1 || type === 2) {
        const [gamma, a, b, offset = 0] = parameters;
        return createParametricCurve([gamma, a, b, 0, -b / a, offset, offset]);
    }
    return createParametricCurve(parameters);
}

function readSampledCurve(tag) {
    const view = createView(tag);
    const samples = [];
    for (let index = 0; index < view.getUint32(8); index++) {
        samples.push(view.getUint16(12 + index * 2));
    }
    // No sample means a linear curve, and one sample is a gamma in 8.8 fixed point.
    if (samples.length < 2) {
        return createParametricCurve([samples.length === 0 ? 1 : samples[0] / 0x100]);
    }
    return (value) => {
        const position = value * (samples.length - 1);
        const index = clamp(Math.floor(position), 0, samples.length - 2);
        return (samples[index] + (samples[index + 1] - samples[index]) * (position - index)) / 0xffff;
    };
}

function readCurve(tag) {
    return hasText(tag, 'para') ? readParametricCurve(tag) : readSampledCurve(tag);
}

function readProfile(bytes) {
    const tags = readTags(bytes);
    if (hasText(bytes, 'GRAY', COLOR_MODEL_OFFSET) && tags.has('kTRC')) {
        return createProfile(SRGB.colorants, readCurve(tags.get('kTRC')));
    }
    const channels = ['r', 'g', 'b'];
    if (!channels.every((channel) => tags.has(`${channel}XYZ`) && tags.has(`${channel}TRC`))) {
        return null;
    }
    return {
        colorants: channels.map((channel) => readFixedPoints(tags.get(`${channel}XYZ`), 8, 3)),
        curves: channels.map((channel) => readCurve(tags.get(`${channel}TRC`))),
    };
}

/**
 * Parses a gray or matrix-based RGB ICC profile. Returns null for a profile that has only lookup tables, as CMYK
 * profiles do. A malformed profile counts as sRGB, because the pixels beside it are still usable.
 */
export function parseIccProfile(bytes) {
    try {
        return readProfile(bytes);
    } catch {
        return SRGB;
    }
}
