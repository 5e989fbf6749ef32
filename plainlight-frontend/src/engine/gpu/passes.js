// A pass runs one shader over an image. It is `{sksl, inputs, image, matrix, margin, width, height}`: the projective
// `matrix` maps output pixels to pixels of `image`, and `margin` is how many image pixels the shader reads around that
// point.
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { chainMatrices, createTranslationMatrix, transformPoint } from '../../utilities/matrices';
import { MAX_TILE_EDGE } from './createGpu';
import { copyImageRect, createRasterTarget, MAX_TEXTURE_EDGE } from './rasterImages';
import { isSensorImage, SENSOR_VALUE_RANGE } from './sensorImages';

const MAX_SUBSET_EDGE = 1536;
// Skia reuses a freed texture only for the same size, and would otherwise fill its cache with subsets.
const SUBSET_SIZE_STEP = 64;

/** The SkSL that every pass starts with. */
export const PASS_HEADER = `
    uniform shader linearImage;
    uniform float3x3 imageMatrix;
    // The quadratic, linear and constant terms that turn a stored value into an encoded one.
    uniform float3 imageCurve;
    uniform float isAffine;

    float2 transformPoint(float3x3 transform, float2 point) {
        float2 numerator = transform[0].xy * point.x + transform[1].xy * point.y + transform[2].xy;
        return isAffine > 0 ? numerator : numerator / (transform * point.xy1).z;
    }

    float2 getImagePoint(float2 outputPoint) {
        return transformPoint(imageMatrix, outputPoint);
    }

    // The Jacobian of getImagePoint. Its columns are the steps in the image for one output pixel along x and y.
    float2x2 getImageSteps(float2 outputPoint) {
        float2 point = getImagePoint(outputPoint);
        float2 stepX = imageMatrix[0].xy - point * imageMatrix[0].z;
        float2 stepY = imageMatrix[1].xy - point * imageMatrix[1].z;
        return float2x2(stepX, stepY) / (imageMatrix * outputPoint.xy1).z;
    }

    float3 flattenOnWhite(float4 premultiplied) {
        float3 stored = premultiplied.rgb + (1 - premultiplied.a);
        return (imageCurve.x * stored + imageCurve.y) * stored + imageCurve.z;
    }

    float3 readImage(float2 point) {
        return flattenOnWhite(linearImage.eval(point));
    }`;

/** Turns a row-major matrix of the geometry into the column-major value of a `float3x3` uniform. */
export function transposeMatrix([a, b, c, d, e, f, g, h, i]) {
    return [a, d, g, b, e, h, c, f, i];
}

/** Returns the value of the uniform `imageCurve` for `image`. */
export function getImageCurve(image) {
    return isSensorImage(image) ? [SENSOR_VALUE_RANGE.span, 0, SENSOR_VALUE_RANGE.min] : [0, 1, 0];
}

export function listCorners({ x = 0, y = 0, width, height }) {
    return [x, x + width].flatMap((cornerX) => [y, y + height].map((cornerY) => ({ x: cornerX, y: cornerY })));
}

export function fitsTexture(image) {
    return Math.max(image.width(), image.height()) <= MAX_TEXTURE_EDGE;
}

/** Returns the rectangle of `pass.image` that the output rectangle reads, or null if the whole image fits a texture. */
export function getSubsetRect({ image, matrix, margin }, rect) {
    if (fitsTexture(image)) {
        return null;
    }
    const corners = listCorners(rect).map((corner) => transformPoint(matrix, corner));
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
    const inputs = {
        ...pass.inputs,
        nearestImage: { image, filter: 'nearest' },
        linearImage: { image, filter: 'linear' },
        imageCurve: getImageCurve(image),
        imageMatrix: transposeMatrix(chainMatrices(pass.matrix, createTranslationMatrix(-x, -y))),
    };
    return { sksl: pass.sksl, inputs };
}

/** Returns the longer side, in image pixels, of the bounding box of the output pixel at `point`. */
function measurePixelFootprint(matrix, point) {
    const corners = listCorners({ ...point, width: 1, height: 1 }).map((corner) => transformPoint(matrix, corner));
    const [width, height] = ['x', 'y'].map((axis) => {
        const values = corners.map((corner) => corner[axis]);
        return Math.max(...values) - Math.min(...values);
    });
    return Math.max(width, height);
}

/** Returns the tiles' rectangles, row by row. */
export function splitIntoTiles({ width, height }, edge) {
    return range(0, height, edge).flatMap((y) =>
        range(0, width, edge).map((x) => ({
            x,
            y,
            width: Math.min(edge, width - x),
            height: Math.min(edge, height - y),
        })),
    );
}

function listTileRects({ image, matrix, width, height }) {
    const footprints = listCorners({ width, height }).map((corner) => measurePixelFootprint(matrix, corner));
    const subsetTileEdge = clamp(Math.floor(MAX_SUBSET_EDGE / Math.max(...footprints)), 1, MAX_TILE_EDGE);
    return splitIntoTiles({ width, height }, fitsTexture(image) ? MAX_TILE_EDGE : subsetTileEdge);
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

/** No pass writes an alpha of 0, so that means that the GPU context was lost or suspended. */
export function assertTileRendered({ pixels, x, y }) {
    if (!pixels?.[3]) {
        throw new Error(`Could not read the tile at (${x}, ${y}) from the GPU`);
    }
}

/** Writes `tile` into `bitmap`, a `{pixels, width}` of four bytes a pixel. */
export function copyTile(tile, bitmap) {
    const rowByteCount = tile.width * 4;
    for (let row = 0; row < tile.height; row++) {
        const rowPixels = tile.pixels.subarray(row * rowByteCount, (row + 1) * rowByteCount);
        bitmap.pixels.set(rowPixels, ((tile.y + row) * bitmap.width + tile.x) * 4);
    }
}

/** Calls `writeTile({pixels, x, y, width, height})` for each tile, while the GPU renders the next one. */
export function* renderTiles(gpu, pass, writeTile, onProgress) {
    const rects = listTileRects(pass);
    let finishedTile = null;
    for (const [index, rect] of rects.entries()) {
        const readPixels = submitPassTile(gpu, pass, rect);
        if (finishedTile) {
            writeTile(finishedTile);
        }
        onProgress?.(index / rects.length);
        yield;
        finishedTile = { ...rect, pixels: readPixels() };
        assertTileRendered(finishedTile);
    }
    writeTile(finishedTile);
}

/** Returns the output of `pass` as a raster SkImage. */
export function* renderPassImage(gpu, pass, onProgress) {
    const target = createRasterTarget(gpu.Skia, pass);
    try {
        yield* renderTiles(gpu, pass, target.writeTile, onProgress);
        return target.takeSnapshot();
    } finally {
        target.dispose();
    }
}

/** Returns the output of `pass` as `{pixels, width, height}` in RGBA8. */
export function* renderPassPixels(gpu, pass) {
    const { width, height } = pass;
    const bitmap = { pixels: new Uint8Array(width * height * 4), width, height };
    yield* renderTiles(gpu, pass, (tile) => copyTile(tile, bitmap));
    return bitmap;
}
