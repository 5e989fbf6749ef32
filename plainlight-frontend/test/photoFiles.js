// Small photo files in every supported format.
import sharp from 'sharp';
import { encodeTiff } from '../src/photos/metadata/encodeTiff';
import { concatBytes, encodeText, encodeUint16, encodeUint32, padBytes } from '../src/utilities/bytes';

const DNG_DATA_OFFSET = 1024;
const PNG_HEADER_LENGTH = 33;

/** Top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = [
    [200, 60, 50],
    [60, 170, 80],
    [50, 70, 190],
    [220, 200, 70],
];

function listQuadrantPixels(width, height) {
    return Array.from({ length: width * height }, (_, index) => {
        const [x, y] = [index % width, Math.floor(index / width)];
        return QUADRANT_COLORS[(x < width / 2 ? 0 : 1) + (y < height / 2 ? 0 : 2)];
    });
}

/** Returns a sharp pipeline for an image with one of QUADRANT_COLORS in each quarter. */
export function createQuadrants({ width = 64, height = 32 } = {}) {
    return sharp(Uint8Array.from(listQuadrantPixels(width, height).flat()), { raw: { width, height, channels: 3 } });
}

export async function encodeFile(pipeline) {
    return new Uint8Array(await pipeline.toBuffer());
}

/** Returns a PNG of the quadrants with one more chunk, whose CRC is left at zero. */
export async function createPngWithChunk(type, ...parts) {
    const bytes = await encodeFile(createQuadrants().png());
    const payload = concatBytes(parts);
    const chunk = concatBytes([encodeUint32(payload.length), encodeText(type), payload, encodeUint32(0)]);
    return concatBytes([bytes.subarray(0, PNG_HEADER_LENGTH), chunk, bytes.subarray(PNG_HEADER_LENGTH)]);
}

/** Returns the RGB at the center of each quarter of RGBA `pixels`, in the order of QUADRANT_COLORS. */
export function readQuadrantColors({ pixels, width, height }) {
    return [0.25, 0.75].flatMap((y) =>
        [0.25, 0.75].map((x) => {
            const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
            return [...pixels.subarray(offset, offset + 3)];
        }),
    );
}

function listImageFields({ subfileType, width, height, bitDepth, compression, photometric, offset, length }) {
    return [
        [254, 'long', subfileType],
        [256, 'long', width],
        [257, 'long', height],
        [258, 'short', bitDepth],
        [259, 'short', compression],
        [262, 'short', photometric],
        [273, 'long', offset],
        [279, 'long', length],
    ];
}

/** Samples the quadrants through an RGGB mosaic, as 16-bit linear values. */
function createMosaic(width, height) {
    const samples = listQuadrantPixels(width, height).map((color, index) => {
        const channel = ((index % width) % 2) + (Math.floor(index / width) % 2);
        return encodeUint16(Math.round((color[channel] / 255) ** 2.2 * 0xffff));
    });
    return concatBytes(samples);
}

/** Builds an uncompressed DNG of the quadrants with a JPEG preview. Either image can be the first directory. */
export async function createDng({ width = 64, height = 32, previewWidth = 32, isPreviewFirst = true, ...extra } = {}) {
    const previewSize = { width: previewWidth, height: (previewWidth * height) / width };
    const mosaic = createMosaic(width, height);
    const preview = await encodeFile(createQuadrants(previewSize).jpeg({ quality: 100, chromaSubsampling: '4:4:4' }));
    const sensorFields = [
        ...listImageFields({
            subfileType: 0,
            width,
            height,
            bitDepth: 16,
            compression: extra.compression ?? 1,
            photometric: 32803,
            offset: DNG_DATA_OFFSET,
            length: mosaic.length,
        }),
        [33422, 'byte', [0, 1, 1, 2]], // CFAPattern
        [50720, 'rational', extra.cropSize], // DefaultCropSize
    ];
    const previewFields = listImageFields({
        subfileType: 1,
        ...previewSize,
        bitDepth: 8,
        compression: 7,
        photometric: 6,
        offset: DNG_DATA_OFFSET + mosaic.length,
        length: preview.length,
    });
    const directories = encodeTiff([
        ...(isPreviewFirst ? previewFields : sensorFields),
        [274, 'short', extra.orientation], // Orientation
        [330, 'directory', isPreviewFirst ? sensorFields : previewFields], // SubIFDs
        [50706, 'byte', [1, 4, 0, 0]], // DNGVersion
        [50708, 'text', 'Test Camera'], // UniqueCameraModel
    ]);
    return concatBytes([padBytes(directories, DNG_DATA_OFFSET), mosaic, preview]);
}

/** Functions that encode the 64x32 quadrants, by variant. A variant's first word is its Photo format. */
export const FILE_VARIANTS = {
    jpeg: () => encodeFile(createQuadrants().withMetadata().jpeg()),
    'jpeg progressive': () => encodeFile(createQuadrants().jpeg({ progressive: true })),
    png: () => encodeFile(createQuadrants().withMetadata().png()),
    'png 16-bit': () => encodeFile(createQuadrants().toColorspace('rgb16').png()),
    'png palette': () => encodeFile(createQuadrants().png({ palette: true })),
    'webp lossy': () => encodeFile(createQuadrants().webp({ quality: 100 })),
    'webp lossless': () => encodeFile(createQuadrants().webp({ lossless: true })),
    'webp extended': () => encodeFile(createQuadrants().withMetadata().webp({ quality: 100 })),
    avif: () => encodeFile(createQuadrants().avif({ quality: 90, effort: 0 })),
    raw: () => createDng(),
};
