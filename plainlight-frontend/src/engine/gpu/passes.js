// A pass runs one shader over an image. It is `{sksl, inputs, image, matrix, margin, width, height}`: `matrix` maps
// output pixels to pixels of `image`, and `margin` is how many image pixels the shader reads around that point.
// Its optional `taps` maps names of child shaders to offsets. Evaluated at the unmodified output point, each reads
// the pixel at its offset, and Skia computes that pixel's coordinates for each vertex rather than for each pixel.
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { transformPoint } from '../../utilities/matrices';
import { MAX_TILE_EDGE } from './createGpu';
import { copyImageRect, createRasterTarget } from './rasterImages';

// Every supported GPU takes a texture of this size. A larger image is uploaded one subset at a time.
const MAX_TEXTURE_EDGE = 4096;
const MAX_SUBSET_EDGE = 1536;
// Skia reuses a freed texture only for the same size, and would otherwise fill its cache with subsets.
const SUBSET_SIZE_STEP = 64;

/** Returns the SkSL that every pass starts with. With `isOpaque`, it skips the alpha arithmetic of every read. */
export function buildPassHeader({ isOpaque }) {
    return `
        uniform shader linearImage;
        uniform float2 imageOrigin;
        uniform float2 imageStepX;
        uniform float2 imageStepY;

        float2 getImagePoint(float2 outputPoint) {
            return imageOrigin + outputPoint.x * imageStepX + outputPoint.y * imageStepY;
        }

        float3 flattenOnWhite(float4 premultiplied) {
            return ${isOpaque ? 'premultiplied.rgb' : 'premultiplied.rgb + (1 - premultiplied.a)'};
        }

        float3 readImage(float2 point) {
            return flattenOnWhite(linearImage.eval(point));
        }`;
}

/** The header for any image. */
export const PASS_HEADER = buildPassHeader({ isOpaque: false });

function fitsTexture(image) {
    return Math.max(image.width(), image.height()) <= MAX_TEXTURE_EDGE;
}

/** Returns the rectangle of `pass.image` that the output rectangle reads, or null if the whole image fits a texture. */
export function getSubsetRect({ image, matrix, margin }, { x, y, width, height }) {
    if (fitsTexture(image)) {
        return null;
    }
    const corners = [x, x + width].flatMap((cornerX) =>
        [y, y + height].map((cornerY) => transformPoint(matrix, { x: cornerX, y: cornerY })),
    );
    const getInterval = (axis, limit) => {
        const values = corners.map((corner) => corner[axis]);
        const start = clamp(Math.floor(Math.min(...values) - margin), 0, limit - 1);
        const length = Math.ceil((Math.max(...values) + margin - start) / SUBSET_SIZE_STEP) * SUBSET_SIZE_STEP;
        return [start, clamp(start + length, start + 1, limit)];
    };
    const [left, right] = getInterval('x', image.width());
    const [top, bottom] = getInterval('y', image.height());
    return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the `{sksl, inputs}` of `pass`, reading from `subset` (`{image, x, y}`) if that is given. */
export function bindImage(pass, subset) {
    const { image, x, y } = subset ?? { image: pass.image, x: 0, y: 0 };
    const [a, b, tx, c, d, ty] = pass.matrix;
    const inputs = {
        ...pass.inputs,
        ...mapValues(pass.taps, (offset) => ({
            image,
            filter: 'nearest',
            matrix: [a, b, tx - x + offset.x, c, d, ty - y + offset.y, 0, 0, 1],
        })),
        nearestImage: { image, filter: 'nearest' },
        linearImage: { image, filter: 'linear' },
        cubicImage: { image, filter: 'cubic' },
        imageOrigin: [tx - x, ty - y],
        imageStepX: [a, c],
        imageStepY: [b, d],
    };
    return { sksl: pass.sksl, inputs };
}

function listTileRects({ image, matrix: [a, b, , c, d], width, height }) {
    const imagePixelsPerPixel = Math.max(Math.abs(a) + Math.abs(b), Math.abs(c) + Math.abs(d));
    const subsetTileEdge = clamp(Math.floor(MAX_SUBSET_EDGE / imagePixelsPerPixel), 1, MAX_TILE_EDGE);
    const edge = fitsTexture(image) ? MAX_TILE_EDGE : subsetTileEdge;
    return range(0, height, edge).flatMap((y) =>
        range(0, width, edge).map((x) => ({
            x,
            y,
            width: Math.min(edge, width - x),
            height: Math.min(edge, height - y),
        })),
    );
}

function submitPassTile(gpu, pass, rect) {
    const subsetRect = getSubsetRect(pass, rect);
    const subset = subsetRect && { ...subsetRect, image: copyImageRect(gpu.Skia, pass.image, subsetRect) };
    try {
        return gpu.submitTile(bindImage(pass, subset), rect);
    } finally {
        subset?.image.dispose();
    }
}

/** Calls `writeTile({pixels, x, y, width, height})` for each tile, while the GPU renders the next one. */
export function* renderTiles(gpu, pass, writeTile) {
    const rects = listTileRects(pass);
    let finishedTile = null;
    for (const [index, rect] of rects.entries()) {
        const readPixels = submitPassTile(gpu, pass, rect);
        if (finishedTile) {
            writeTile(finishedTile);
        }
        yield index / rects.length;
        finishedTile = { ...rect, pixels: readPixels() };
        // Every pass is opaque, so any other alpha means that the GPU context was lost or suspended.
        if (finishedTile.pixels?.[3] !== 255) {
            throw new Error(`Could not read the tile at (${rect.x}, ${rect.y}) from the GPU`);
        }
    }
    writeTile(finishedTile);
}

/** Returns the output of `pass` as a raster SkImage. */
export function* renderPassImage(gpu, pass) {
    const target = createRasterTarget(gpu.Skia, pass);
    try {
        yield* renderTiles(gpu, pass, target.writeTile);
        return target.takeSnapshot();
    } finally {
        target.dispose();
    }
}

/** Returns the output of `pass` as `{pixels, width, height}` in RGBA8. */
export function* renderPassPixels(gpu, pass) {
    const { width, height } = pass;
    const pixels = new Uint8Array(width * height * 4);
    yield* renderTiles(gpu, pass, (tile) => {
        const rowByteCount = tile.width * 4;
        for (let row = 0; row < tile.height; row++) {
            const rowPixels = tile.pixels.subarray(row * rowByteCount, (row + 1) * rowByteCount);
            pixels.set(rowPixels, ((tile.y + row) * width + tile.x) * 4);
        }
    });
    return { pixels, width, height };
}
