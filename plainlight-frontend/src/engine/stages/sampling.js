// The first stage reads `color`. A render takes the cheapest one that suits its geometry.
import range from 'lodash/range';
import { chainMatrices, createScaleMatrix, transformPoint } from '../../utilities/matrices';
import { limitSize } from '../../utilities/sizes';
import { listCorners } from '../gpu/passes';

// In output pixels.
const KERNEL_WIDTH = 3;
const MATRIX_TOLERANCE = 1e-9;
// From this many image pixels per output pixel at the photo's center, perspective enlarges next to nothing.
const MIN_REDUCED_PERSPECTIVE_RATIO = 1.5;
// Bounds the cost of the most compressed corner that the perspective sliders can reach.
const MAX_FOOTPRINT = 5;

// Catmull-Rom, for offsets up to 2.
const KERNEL_WEIGHT_SKSL = `
    float getKernelWeight(float offset) {
        float x = abs(offset);
        return mix((1.5 * x - 2.5) * x * x + 1, ((2.5 - 0.5 * x) * x - 4) * x + 2, step(1, x));
    }`;

/** For output pixels that coincide with image pixels. */
const exactSampling = {
    name: 'exactSampling',
    isPixelAligned: true,
    body: 'color = readNearestPixel(imagePoint);',
};

/**
 * For a straightened photo at full size, where bilinear interpolation would blur. Skia's own Catmull-Rom filter would
 * take another sampler.
 */
const cubicSampling = {
    name: 'cubicSampling',
    declarations: `
        float4 getCubicWeights(float x) {
            return ((float4(-0.5, 1.5, -1.5, 0.5) * x + float4(1, -2.5, 2, -0.5)) * x + float4(-0.5, 0, 0.5, 0)) * x +
                float4(0, 1, 0, 0);
        }

        float4 readCubicRow(float2 point, float4 weights) {
            return weights.x * nearestImage.eval(point - float2(1, 0)) + weights.y * nearestImage.eval(point) +
                weights.z * nearestImage.eval(point + float2(1, 0)) + weights.w * nearestImage.eval(point + float2(2, 0));
        }`,
    body: `
        float2 secondTap = floor(imagePoint - 0.5) + 0.5;
        float4 columnWeights = getCubicWeights(imagePoint.x - secondTap.x);
        float4 rowWeights = getCubicWeights(imagePoint.y - secondTap.y);
        color = flattenOnWhite(saturate(
            rowWeights.x * readCubicRow(secondTap - float2(0, 1), columnWeights) +
            rowWeights.y * readCubicRow(secondTap, columnWeights) +
            rowWeights.z * readCubicRow(secondTap + float2(0, 1), columnWeights) +
            rowWeights.w * readCubicRow(secondTap + float2(0, 2), columnWeights)));`,
};

/** For a reduced export: a Catmull-Rom kernel of the output's scale. Its taps are at most one image pixel apart. */
function createReducedSampling(imagePixelsPerPixel) {
    const tapsPerPixel = Math.ceil(imagePixelsPerPixel);
    const offsets = range(KERNEL_WIDTH * tapsPerPixel).map((index) => (index + 0.5) / tapsPerPixel - KERNEL_WIDTH / 2);
    const rowTaps = offsets.map((x) => `getKernelWeight(${x}) * linearImage.eval(rowPoint + ${x} * imageSteps[0])`);
    return {
        name: 'reducedSampling',
        declarations: KERNEL_WEIGHT_SKSL,
        body: `
            float2x2 imageSteps = getImageSteps(outputPoint);
            float4 sum = float4(0);
            float weightSum = 0;
            for (float y = ${offsets[0]}; y < ${KERNEL_WIDTH / 2}; y += ${1 / tapsPerPixel}) {
                float2 rowPoint = imagePoint + y * imageSteps[1];
                sum += getKernelWeight(y) * (${rowTaps.join(' + ')});
                weightSum += getKernelWeight(y);
            }
            color = clampToSourceRange(flattenOnWhite(sum / (weightSum * weightSum)));`,
    };
}

/**
 * For perspective, which enlarges one part of the photo and reduces another: a Catmull-Rom kernel over the image's own
 * pixels. It interpolates where the photo is stretched, and widens with the output pixel where it is compressed.
 */
function createPerspectiveSampling(maxFootprint) {
    const tapCount = Math.ceil(4 * Math.max(1, maxFootprint));
    return {
        name: 'perspectiveSampling',
        declarations: KERNEL_WEIGHT_SKSL,
        body: `
            float2x2 imageSteps = getImageSteps(outputPoint);
            float2 footprint = sqrt(imageSteps[0] * imageSteps[0] + imageSteps[1] * imageSteps[1]);
            float2 kernelScale = clamp(footprint, 1, ${tapCount / 4});
            float2 firstTap = floor(imagePoint - 2 * kernelScale + 0.5) + 0.5;
            float4 sum = float4(0);
            float weightSum = 0;
            for (float row = 0; row < ${tapCount}; row++) {
                float offsetY = (firstTap.y + row - imagePoint.y) / kernelScale.y;
                if (offsetY >= 2) break;
                float rowWeight = getKernelWeight(offsetY);
                for (float column = 0; column < ${tapCount}; column++) {
                    float offsetX = (firstTap.x + column - imagePoint.x) / kernelScale.x;
                    if (offsetX >= 2) break;
                    float weight = rowWeight * getKernelWeight(offsetX);
                    sum += weight * linearImage.eval(firstTap + float2(column, row));
                    weightSum += weight;
                }
            }
            color = clampToSourceRange(flattenOnWhite(sum / weightSum));`,
    };
}

/** Returns the most image pixels that an output pixel spans along either axis of the image. That is at a corner. */
function measureMaxFootprint({ photoMatrix, size, source, imageLongEdge }) {
    const { width, height } = limitSize(source, imageLongEdge);
    const matrix = chainMatrices(photoMatrix, createScaleMatrix(width, height));
    const footprints = listCorners(size).flatMap(({ x, y }) => {
        const point = transformPoint(matrix, { x, y });
        const right = transformPoint(matrix, { x: x + 1, y });
        const below = transformPoint(matrix, { x, y: y + 1 });
        return ['x', 'y'].map((axis) => Math.hypot(right[axis] - point[axis], below[axis] - point[axis]));
    });
    return Math.max(...footprints);
}

// At full size, only a crop, a flip and quarter turns give a matrix of integers.
function isPixelAligned({ photoMatrix, source }) {
    const pixelMatrix = chainMatrices(photoMatrix, createScaleMatrix(source.width, source.height));
    return pixelMatrix.every((value) => Math.abs(value - Math.round(value)) < MATRIX_TOLERANCE);
}

export function selectExportSampling(context) {
    const { vertical, horizontal } = context.edit.perspective;
    if (vertical !== 0 || horizontal !== 0) {
        const maxFootprint = Math.min(measureMaxFootprint(context), MAX_FOOTPRINT);
        return context.imagePixelsPerPixel < MIN_REDUCED_PERSPECTIVE_RATIO
            ? createPerspectiveSampling(maxFootprint)
            : createReducedSampling(maxFootprint);
    }
    if (context.imagePixelsPerPixel > 1) {
        return createReducedSampling(context.imagePixelsPerPixel);
    }
    return isPixelAligned(context) ? exactSampling : cubicSampling;
}

/** For previews and thumbnails at any scale: an area average from four taps, which coincide at 100%. */
export const areaSampling = {
    name: 'areaSampling',
    getInputs: ({ imagePixelsPerPixel }) => ({
        tapOffset: Math.max(0, Math.min(imagePixelsPerPixel / 4, (imagePixelsPerPixel - 1) / 2)),
    }),
    declarations: 'uniform float tapOffset;',
    body: `
        float2 mirroredOffset = float2(tapOffset, -tapOffset);
        color = (readImage(imagePoint - tapOffset) + readImage(imagePoint + tapOffset) +
            readImage(imagePoint - mirroredOffset) + readImage(imagePoint + mirroredOffset)) / 4;`,
};
