import noop from 'lodash/noop';
import range from 'lodash/range';
import PQueue from 'p-queue';
import { getPixelInfo } from '../../../engine/gpu/rasterImages';
import { concatBytes } from '../../../utilities/bytes';
import { createDamagedRawError } from '../../metadata/fileErrors';
import { parseLosslessHeader } from './losslessJpeg';

// Enough to keep four threads busy while the JavaScript thread waits for a tile from the GPU.
const MAX_PENDING_BLOCK_COUNT = 16;
// Up to 64 MB of samples are unpacked before the first read returns, so a damaged tile is found before any GPU work.
const MAX_EAGER_SAMPLE_COUNT = 2 ** 25;

/** Reflects `position` into 0..length - 1 about the first or last sample, which preserves the Bayer pattern. */
function mirrorPosition(position, length) {
    const period = Math.max(1, 2 * (length - 1));
    const phase = Math.abs(position) % period;
    return Math.min(phase, period - phase);
}

function intersectRects(first, second) {
    const x = Math.max(first.x, second.x);
    const y = Math.max(first.y, second.y);
    const width = Math.min(first.x + first.width, second.x + second.width) - x;
    const height = Math.min(first.y + first.height, second.y + second.height) - y;
    return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Copies the overlap of two `{x, y, width, height, samples}`. */
function copySamples(source, target, channelCount) {
    const { x, y, width, height } = intersectRects(source, target);
    for (let row = y; row < y + height; row++) {
        const start = ((row - source.y) * source.width + x - source.x) * channelCount;
        const targetStart = ((row - target.y) * target.width + x - target.x) * channelCount;
        target.samples.set(source.samples.subarray(start, start + width * channelCount), targetStart);
    }
}

/** Fills the part of `rect` that lies outside an area of `areaSize` at the origin with its mirror image. */
function mirrorBorders(samples, rect, areaSize, channelCount) {
    const listMirroredPairs = (start, count, areaLength) =>
        range(count)
            .map((index) => [index, mirrorPosition(start + index, areaLength) - start])
            .filter(([index, mirroredIndex]) => index !== mirroredIndex);
    const rowLength = rect.width * channelCount;
    for (const [column, mirroredColumn] of listMirroredPairs(rect.x, rect.width, areaSize.width)) {
        const distance = (mirroredColumn - column) * channelCount;
        for (let start = column * channelCount; start < samples.length; start += rowLength) {
            samples.copyWithin(start, start + distance, start + distance + channelCount);
        }
    }
    for (const [row, mirroredRow] of listMirroredPairs(rect.y, rect.height, areaSize.height)) {
        samples.copyWithin(row * rowLength, mirroredRow * rowLength, (mirroredRow + 1) * rowLength);
    }
}

/**
 * Returns `{readSamples, dispose}`. `readSamples(rect)` resolves to the Uint16Array of `rect`, whose origin is that of
 * the active area. Callers read from the top down, and the blocks above are freed. A large sensor is unpacked only one
 * row of rectangles ahead, so it is never whole in memory.
 */
export function createSampleReader(
    { imageCodec, rawUnpacker },
    negative,
    maxEagerSampleCount = MAX_EAGER_SAMPLE_COUNT,
) {
    const { activeArea } = negative;
    const { blocks, ...format } = negative.layout;
    const { channelCount, encoding } = format;
    const isEager = format.width * format.height * channelCount <= maxEagerSampleCount;
    const queue = new PQueue({ concurrency: MAX_PENDING_BLOCK_COUNT });
    const promisesByBlock = new Map();

    async function decodeLossyBlock(block, bytes) {
        const image = await imageCodec.decodeImage({ bytes, format: 'jpeg' }, {});
        try {
            return image.readPixels(0, 0, getPixelInfo(block));
        } finally {
            image.dispose();
        }
    }

    async function loadBlock(block) {
        // A copy, because passing a view to another thread would copy the whole file.
        const bytes = concatBytes(block.parts);
        const buffer = await rawUnpacker.unpackBlock({
            ...format,
            buffer: (encoding === 'lossy' ? await decodeLossyBlock(block, bytes) : bytes).buffer,
            losslessHeader: encoding === 'lossless' ? parseLosslessHeader(bytes) : null,
            rowLength: block.width * channelCount,
            rowCount: block.height,
        });
        return { ...block, samples: new Uint16Array(buffer) };
    }

    function retainRows(startRow, endRow) {
        for (const block of blocks) {
            if (block.y + block.height <= startRow) {
                promisesByBlock.delete(block);
            } else if (block.y < endRow && !promisesByBlock.has(block)) {
                const promise = queue.add(() => loadBlock(block));
                // The read that needs the block reports its failure.
                promise.catch(noop);
                promisesByBlock.set(block, promise);
            }
        }
    }

    async function readSamples(rect) {
        const samples = new Uint16Array(rect.width * rect.height * channelCount);
        const target = { ...rect, x: activeArea.x + rect.x, y: activeArea.y + rect.y, samples };
        retainRows(target.y, isEager ? Infinity : target.y + 2 * target.height);
        const intersectsTarget = (block) => intersectRects(block, target);
        const awaitedBlocks = isEager ? [...promisesByBlock.keys()] : blocks.filter(intersectsTarget);
        const loadedBlocks = await Promise.all(awaitedBlocks.map((block) => promisesByBlock.get(block))).catch(
            (cause) => {
                throw createDamagedRawError(cause);
            },
        );
        loadedBlocks.filter(intersectsTarget).forEach((block) => copySamples(block, target, channelCount));
        mirrorBorders(samples, rect, activeArea, channelCount);
        return samples;
    }

    return { readSamples, dispose: () => queue.clear() };
}
