// A packed LUT is what the GPU reads and what is stored. It is ten little-endian 32-bit floats (format version, size,
// the domain's minimum and maximum for each channel, and the output range), then one RGBA 1010102 pixel for each node.
import clamp from 'lodash/clamp';
import { createTimeSlicer } from '../../utilities/abort';
import { createView, padBytes } from '../../utilities/bytes';
import { createImageFromPixels } from '../gpu/rasterImages';
import { ColorType } from '../gpu/skiaEnums';

export const LUT_IMAGE_WIDTH = 512;

const FORMAT_VERSION = 1;
const HEADER_FLOAT_COUNT = 10;
const MAX_CODE = 1023;
const OPAQUE_ALPHA_BITS = 3 << 30;
// Nodes outside 0..1 shape the colors between them and their neighbors. Within these limits a step is under one level.
const OUTPUT_LIMITS = { min: -1, max: 2 };

async function forEachBlueSlice({ size, values }, handleSlice) {
    const yieldIfDue = createTimeSlicer();
    const nodeCount = size ** 2;
    for (let nodeIndex = 0; nodeIndex < size ** 3; nodeIndex += nodeCount) {
        handleSlice(values.subarray(3 * nodeIndex, 3 * (nodeIndex + nodeCount)), nodeIndex);
        await yieldIfDue();
    }
}

async function measureOutputRange(lut) {
    const range = { min: 0, max: 1 };
    await forEachBlueSlice(lut, (values) => {
        range.min = clamp(Math.min.apply(null, values), OUTPUT_LIMITS.min, range.min);
        range.max = clamp(Math.max.apply(null, values), range.max, OUTPUT_LIMITS.max);
    });
    return range;
}

/** Resolves to the bytes of `lut`, which is `{size, domainMin, domainMax, values}`. */
export async function packLut(lut) {
    const { size, domainMin, domainMax } = lut;
    const { min, max } = await measureOutputRange(lut);
    const buffer = new ArrayBuffer(4 * (HEADER_FLOAT_COUNT + size ** 3));
    new Float32Array(buffer).set([FORMAT_VERSION, size, ...domainMin, ...domainMax, min, max]);
    const nodes = new Uint32Array(buffer, 4 * HEADER_FLOAT_COUNT);
    const encodeValue = (value) => Math.round(MAX_CODE * Math.min(1, Math.max(0, (value - min) / (max - min))));
    await forEachBlueSlice(lut, (values, firstNodeIndex) => {
        for (let offset = 0; offset < values.length; offset += 3) {
            nodes[firstNodeIndex + offset / 3] =
                encodeValue(values[offset]) |
                (encodeValue(values[offset + 1]) << 10) |
                (encodeValue(values[offset + 2]) << 20) |
                OPAQUE_ALPHA_BITS;
        }
    });
    return new Uint8Array(buffer);
}

/** Returns the table that the LUT stage reads: `{size, domainMin, domainMax, outputRange, image}`. */
export function createLutTable(Skia, packedBytes) {
    const view = createView(packedBytes);
    const header = Array.from({ length: HEADER_FLOAT_COUNT }, (_, index) => view.getFloat32(4 * index, true));
    const pixels = padBytes(packedBytes.subarray(4 * HEADER_FLOAT_COUNT), 4 * LUT_IMAGE_WIDTH);
    const bitmap = { pixels, width: LUT_IMAGE_WIDTH, height: pixels.length / (4 * LUT_IMAGE_WIDTH) };
    return {
        size: header[1],
        domainMin: header.slice(2, 5),
        domainMax: header.slice(5, 8),
        outputRange: header.slice(8, 10),
        image: createImageFromPixels(Skia, bitmap, ColorType.RGBA_1010102),
    };
}
