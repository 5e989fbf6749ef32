// How each type of mask component becomes coverage in the shader.
import range from 'lodash/range';
import { MASK_LIMITS } from 'plainlight-params';
import { convertToRadians } from '../../utilities/angles';
import { getLatestImage, loadMap } from '../createSource';
import { createImageFromPixels } from '../gpu/rasterImages';
import { loadBrushImage } from './brushImage';
import { getCellIndex } from './cellGrid';
import { loadCells } from './cellMap';
import { computeMatte } from './computeMatte';
import { loadMatte } from './matteCache';
import { DARK_LEVEL_OFFSET, getToleranceScale, selectArea, SHADING_WEIGHT } from './selectArea';
import { selectSky } from './selectSky';

// A luminance range at feather 100 fades out over this much of the brightness scale.
const MAX_LUMINANCE_FEATHER = 0.3;
// At tolerance 50, a color range ends at this difference between the logarithms of two colors.
const COLOR_RANGE_RADIUS = 0.4;
const MIN_RAMP_WIDTH = 0.002;

/** The SkSL that components share. */
export const COMPONENT_LIBRARY = `
    uniform shader skyMatte;
    uniform float2 matteSize;
    uniform float2 brushSize;

    // On the line between the matte's two colors, the ratio is the fraction of the pixel that the inside covers. Its
    // ends are cut off, so that noise and texture on either side read as exactly 0 or 1.
    float refineMatte(float4 inside, float4 outside, float3 rgb) {
        float toInside = distance(rgb, inside.rgb) + 0.002;
        float toOutside = distance(rgb, outside.rgb) + 0.002;
        return mix(outside.a, inside.a, saturate((toOutside / (toOutside + toInside) - 0.22) / 0.6));
    }

    float measureColorDifference(float3 logRatio) {
        return length(float3(logRatio.rb - logRatio.g, ${SHADING_WEIGHT} * logRatio.g));
    }`;

/** The values that the components' expressions read, besides `photoPoint` and `sourceColor`. */
export const COMPONENT_VARIABLES = `
    float2 mattePoint = min(photoPoint * matteSize, matteSize - 0.5);
    float2 secondMattePoint = max(mattePoint, 0.5) + float2(0, matteSize.y);
    float3 logColor = log(saturate(sourceColor) + ${DARK_LEVEL_OFFSET / 255});`;

function buildMatteExpression(childName) {
    return `refineMatte(${childName}.eval(mattePoint), ${childName}.eval(secondMattePoint), sourceColor)`;
}

function createMatteImage({ Skia }, cells, pixels) {
    return createImageFromPixels(Skia, { pixels, width: cells.width, height: 2 * cells.height });
}

/** Returns `{pixels, hasSky}`. Without a sky, the matte covers nothing. */
export function loadSkyMatte(cells) {
    return loadMatte(cells, 'sky', function* buildMatte() {
        const labels = yield* selectSky(cells);
        const pixels = yield* computeMatte(cells, labels ?? new Uint8Array(cells.luma.length));
        return { pixels, hasSky: labels !== null };
    });
}

function getAreaKey({ points, tolerance }) {
    return JSON.stringify({ points, tolerance });
}

/** Returns `{pixels}` for an Area component. */
export function loadAreaMatte(cells, component) {
    return loadMatte(cells, getAreaKey(component), function* buildMatte() {
        return { pixels: yield* computeMatte(cells, yield* selectArea(cells, component)) };
    });
}

/** Returns `{image, hasSky}`. */
export function* loadSkyMap(context) {
    const cells = yield* loadCells(context);
    return yield* loadMap(context.analysisSource, 'sky', function* buildMap() {
        const { pixels, hasSky } = yield* loadSkyMatte(cells);
        return { image: createMatteImage(context.gpu, cells, pixels), hasSky };
    });
}

function getMatteInputs(childName, image) {
    return { [childName]: { image }, matteSize: [image.width(), image.height() / 2] };
}

const sky = {
    buildDeclarations: () => '',
    buildExpression: () => buildMatteExpression('skyMatte'),
    *loadInputs(context) {
        const { image } = yield* loadSkyMap(context);
        return getMatteInputs('skyMatte', image);
    },
};

const area = {
    buildDeclarations: (name) => `uniform shader ${name};`,
    buildExpression: buildMatteExpression,
    *loadInputs(context, name, component) {
        const cells = yield* loadCells(context);
        const { pixels } = yield* loadAreaMatte(cells, component);
        const image = getLatestImage(context.analysisSource, name, getAreaKey(component), () =>
            createMatteImage(context.gpu, cells, pixels),
        );
        return getMatteInputs(name, image);
    },
};

const brush = {
    buildDeclarations: (name) => `uniform shader ${name};`,
    buildExpression: (name) => `${name}.eval(photoPoint * brushSize).a`,
    *loadInputs({ gpu, analysisSource }, name, { strokes }) {
        const image = yield* loadBrushImage(gpu.Skia, analysisSource, name, strokes);
        return { [name]: { image }, brushSize: [image.width(), image.height()] };
    },
};

const linear = {
    buildDeclarations: (name) => `uniform float3 ${name};`,
    buildExpression: (name) => `smoothstep(0, 1, dot(${name}, photoPoint.xy1))`,
    // The plane that is 0 at `to` and 1 at `from`. Its contours are perpendicular to that line in pixels.
    getInputs({ source }, name, { from, to }) {
        const deltaX = (from.x - to.x) * source.width;
        const deltaY = (from.y - to.y) * source.height;
        const squaredLength = deltaX ** 2 + deltaY ** 2 || 1;
        const slopeX = (deltaX * source.width) / squaredLength;
        const slopeY = (deltaY * source.height) / squaredLength;
        return { [name]: [slopeX, slopeY, -slopeX * to.x - slopeY * to.y] };
    },
};

const radial = {
    buildDeclarations: (name) => `uniform float4 ${name}Axes; uniform float3 ${name};`,
    buildExpression: (name) =>
        `1 - smoothstep(${name}.z, 1, length((photoPoint - ${name}.xy) * float2x2(${name}Axes)))`,
    getInputs({ source }, name, { center, radiusX, radiusY, angleDeg, feather }) {
        const aspectRatio = source.width / source.height;
        const cosine = Math.cos(convertToRadians(angleDeg));
        const sine = Math.sin(convertToRadians(angleDeg));
        return {
            [`${name}Axes`]: [
                cosine / radiusX,
                sine / aspectRatio / radiusX,
                (-sine * aspectRatio) / radiusY,
                cosine / radiusY,
            ],
            [name]: [center.x, center.y, 1 - Math.max(MIN_RAMP_WIDTH, feather / 100)],
        };
    },
};

const luminance = {
    buildDeclarations: (name) => `uniform float4 ${name};`,
    buildExpression: (name) =>
        `dot(smoothstep(${name}.xz, ${name}.yw, float2(getBrightness(sourceColor))), float2(1, -1))`,
    getInputs(context, name, { min, max, feather }) {
        const width = Math.max(MIN_RAMP_WIDTH, (MAX_LUMINANCE_FEATHER * feather) / 100);
        const start = Math.min(min, max) / 100;
        const end = Math.max(min, max) / 100;
        return { [name]: [start - width, start, end, end + width] };
    },
};

const color = {
    buildDeclarations: (name) => `uniform float3 ${name}[${MASK_LIMITS.colorPointCount}]; uniform float ${name}Radius;`,
    buildExpression(name) {
        const difference = range(MASK_LIMITS.colorPointCount)
            .map((index) => `measureColorDifference(logColor - ${name}[${index}])`)
            .reduce((least, next) => `min(${least}, ${next})`);
        return `1 - smoothstep(0.35, 1, ${difference} / ${name}Radius)`;
    },
    *loadInputs(context, name, { points, tolerance }) {
        const cells = yield* loadCells(context);
        // No color is near the value of an unused entry.
        const logColors = new Array(3 * MASK_LIMITS.colorPointCount).fill(100);
        points.forEach((point, pointIndex) => {
            const offset = 4 * getCellIndex(cells, point);
            cells.colors.subarray(offset, offset + 3).forEach((level, channel) => {
                logColors[3 * pointIndex + channel] = Math.log((level + DARK_LEVEL_OFFSET) / 255);
            });
        });
        return { [name]: logColors, [`${name}Radius`]: COLOR_RANGE_RADIUS * getToleranceScale(tolerance) };
    },
};

/**
 * Each type builds the SkSL of a component called `name`, and gives its uniforms by `getInputs` or by the generator
 * `loadInputs`, which both take `(stageContext, name, component)`.
 */
export const COMPONENT_SHADERS = { sky, area, brush, linear, radial, luminance, color };
