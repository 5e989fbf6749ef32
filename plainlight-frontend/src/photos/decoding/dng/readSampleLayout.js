// A block is a rectangle of samples that is unpacked on its own: `{x, y, width, height, parts}`, where `parts` are the
// views of the file that hold it. A block's size is checked against its byte count before anything is allocated for it.
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { listDataRanges } from '../../metadata/containers/dng';
import { TAGS } from '../../metadata/containers/dngTags';
import { jpeg } from '../../metadata/containers/jpeg';
import { isLittleEndian } from '../../metadata/containers/tiffDirectory';
import { assertPixelCount } from '../../metadata/fileErrors';
import { assertSupported, assertValid, isPositiveInteger } from './assertions';
import { parseLosslessHeader } from './losslessJpeg';

const ENCODINGS_BY_COMPRESSION = { 1: 'uncompressed', 7: 'lossless', 34892: 'lossy' };
const BIT_DEPTH_RANGE = { min: 8, max: 16 };
// Any other value selects planar, signed, floating-point or interleaved samples, or pixels that are not square.
const TAGS_THAT_MUST_BE_ONE = [
    'planarConfiguration',
    'sampleFormat',
    'subTileBlockSize',
    'rowInterleaveFactor',
    'columnInterleaveFactor',
    'cfaLayout',
    'defaultScale',
];
const MAX_IMAGE_EDGE = 32_768;
const UNCOMPRESSED_BLOCK_ROW_COUNT = 128;

function listStoredBlocks(bytes, directory, { width, height }) {
    const [rowsPerStrip = height] = directory.readNumbers(TAGS.rowsPerStrip);
    const [blockWidth = width] = directory.readNumbers(TAGS.tileWidth);
    const [blockHeight = rowsPerStrip] = directory.readNumbers(TAGS.tileHeight);
    assertValid([blockWidth, blockHeight].every(isPositiveInteger), `tile size ${blockWidth}×${blockHeight}`);
    const columnCount = Math.ceil(width / blockWidth);
    assertPixelCount({ width: columnCount * blockWidth, height });
    const expectedCount = columnCount * Math.ceil(height / blockHeight);
    const views = listDataRanges(directory).map(({ start, end }) => bytes.subarray(start, end));
    assertValid(views.length === expectedCount, `tile count ${views.length}, expected ${expectedCount}`);
    assertValid(sumBy(views, 'length') <= bytes.length, `tile lengths, which exceed the file's ${bytes.length} bytes`);
    return views.map((view, index) => {
        const x = (index % columnCount) * blockWidth;
        const y = Math.floor(index / columnCount) * blockHeight;
        return { x, y, width: blockWidth, height: Math.min(blockHeight, height - y), parts: [view] };
    });
}

function getRowByteCount({ width }, { channelCount, bitDepth }) {
    return Math.ceil((width * channelCount * bitDepth) / 8);
}

/** Android writes a strip for each row, and cameras one for the whole image. Neither divides well among threads. */
function regroupStrips(strips, layout) {
    const rowByteCount = getRowByteCount(layout, layout);
    const rows = strips.flatMap(({ height, parts: [view] }) =>
        times(height, (row) => view.subarray(row * rowByteCount, (row + 1) * rowByteCount)),
    );
    return chunk(rows, UNCOMPRESSED_BLOCK_ROW_COUNT).map((parts, index) => ({
        x: 0,
        y: index * UNCOMPRESSED_BLOCK_ROW_COUNT,
        width: layout.width,
        height: parts.length,
        parts,
    }));
}

function isBlockComplete(block, layout) {
    const [view] = block.parts;
    if (layout.encoding === 'uncompressed') {
        return view.length >= getRowByteCount(block, layout) * block.height;
    }
    if (layout.encoding === 'lossy') {
        assertValid(jpeg.hasSignature(view), 'JPEG signature');
        const { width, height } = jpeg.parseFile(view);
        assertPixelCount({ width, height });
        return width === block.width && height >= block.height;
    }
    // A lossless JPEG's own shape may differ from its tile's. Each sample takes at least one bit.
    const { rowLength, rowCount } = parseLosslessHeader(view);
    return Math.min(rowLength * rowCount, view.length * 8) >= block.width * block.height * layout.channelCount;
}

/** Returns `{width, height, channelCount, bitDepth, encoding, isLittleEndian, blocks}` for the sensor's `directory`. */
export function readSampleLayout(bytes, directory) {
    const [width] = directory.readNumbers(TAGS.width);
    const [height] = directory.readNumbers(TAGS.height);
    const [channelCount = 1] = directory.readNumbers(TAGS.samplesPerPixel);
    const [bitDepth] = directory.readNumbers(TAGS.bitsPerSample);
    const [compression = 1] = directory.readNumbers(TAGS.compression);
    const encoding = ENCODINGS_BY_COMPRESSION[compression];
    assertValid([width, height, bitDepth].every(isPositiveInteger), `image of ${width}×${height}×${bitDepth} bits`);
    assertSupported(encoding, `compression ${compression}`);
    assertSupported(bitDepth >= BIT_DEPTH_RANGE.min && bitDepth <= BIT_DEPTH_RANGE.max, `bit depth ${bitDepth}`);
    for (const name of TAGS_THAT_MUST_BE_ONE) {
        const otherValues = directory.readNumbers(TAGS[name]).filter((value) => value !== 1);
        assertSupported(otherValues.length === 0, `${name} ${otherValues[0]}`);
    }

    const layout = { width, height, channelCount, bitDepth, encoding, isLittleEndian: isLittleEndian(bytes) };
    const blocks = listStoredBlocks(bytes, directory, layout);
    blocks.forEach((block) => assertValid(isBlockComplete(block, layout), `tile at (${block.x}, ${block.y})`));
    assertSupported(Math.max(width, height) <= MAX_IMAGE_EDGE, `image size ${width}×${height}`);
    const hasUncompressedStrips = encoding === 'uncompressed' && blocks[0].width === width;
    return { ...layout, blocks: hasUncompressedStrips ? regroupStrips(blocks, layout) : blocks };
}
