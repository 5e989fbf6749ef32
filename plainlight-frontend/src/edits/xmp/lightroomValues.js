// Translates between Lightroom's slider values and Params. Both sides are partial Params with the same paths.
import clamp from 'lodash/clamp';
import get from 'lodash/get';
import mapValues from 'lodash/mapValues';
import merge from 'lodash/merge';
import pick from 'lodash/pick';
import round from 'lodash/round';
import { buildParams, listParamPaths, PARAMS_BY_PATH } from 'plainlight-params';

// Points of a piecewise linear function through 0, fitted to Lightroom's renders. It continues past the last points.
const SCALES = {
    exposure: { lightroom: [-1, 0, 1, 3], own: [-1.25, 0, 1.3, 4.8] },
    contrast: { lightroom: [0, 80], own: [0, 100] },
    highlights: { lightroom: [0, 100], own: [0, 80] },
    shadows: { lightroom: [0, 100], own: [0, 75] },
    whites: { lightroom: [-100, 0, 100], own: [-82, 0, 65] },
    blacks: { lightroom: [-100, -55, 0, 100], own: [-100, -97, 0, 100] },
    temperature: { lightroom: [0, 40], own: [0, 100] },
    tint: { lightroom: [0, 62], own: [0, 100] },
    saturation: { lightroom: [-100, 0, 100], own: [-100, 0, 88] },
    clarity: { lightroom: [-100, 0, 50, 100], own: [-100, 0, 60, 100] },
    vignette: { lightroom: [-100, -35, 0, 100], own: [-100, -58, 0, 100] },
    vignetteMidpoint: { lightroom: [0, 50, 100], own: [30, 69, 100] },
    vignetteFeather: { lightroom: [0, 100], own: [0, 68] },
};

// Past this magnitude, Lightroom's Whites and Blacks reach the midtones, which the parametric curve supplies.
const END_POINT_OVERFLOW_THRESHOLD = 50;
const LIGHTS_PER_WHITES = 1.2;

// The Lightroom value that comes closest to 1 of each HSL slider in the default style.
const HSL_FACTORS = {
    red: { h: 1.1, s: 1, l: 0.75 },
    orange: { h: 0.65, s: 0.85, l: 0.55 },
    yellow: { h: 0.5, s: 0.75, l: 0.4 },
    green: { h: 0.4, s: 0.8, l: 0.4 },
    aqua: { h: 1, s: 0.9, l: 0.65 },
    blue: { h: 0.35, s: 0.7, l: 0.3 },
    purple: { h: 0.3, s: 0.7, l: 0.3 },
    magenta: { h: 1, s: 0.85, l: 0.6 },
};
// The ProPhoto hues of sRGB's primaries and secondaries.
const GRADING_HUES = { own: [0, 60, 120, 180, 240, 300, 360], lightroom: [9, 68, 103, 189, 248, 283, 369] };
const GRADING_SATURATION_FACTOR = 0.8;

function interpolate(value, inputs, outputs) {
    const segment = clamp(
        inputs.findLastIndex((input) => input <= value),
        0,
        inputs.length - 2,
    );
    const slope = (outputs[segment + 1] - outputs[segment]) / (inputs[segment + 1] - inputs[segment]);
    return outputs[segment] + slope * (value - inputs[segment]);
}

// Maps each number of `params` by `convertValue(value, path)`, and rounds it to its slider's step.
function convertNumbers(params, convertValue) {
    const convertEntry = (path) => {
        const { type, step } = PARAMS_BY_PATH[path];
        const value = get(params, path);
        // Adding 0 turns −0 into 0.
        return [path, type === 'curve' ? value : round(convertValue(value, path), -Math.round(Math.log10(step))) + 0];
    };
    return buildParams(listParamPaths(params).map(convertEntry));
}

// Adds that part of Lightroom's `values` to their parametric curve, or takes it back out if `sign` is −1.
function addEndPointOverflow(values, sign) {
    const { whites = 0, blacks = 0, parametricCurve } = values;
    const offsets = {
        ...(whites > END_POINT_OVERFLOW_THRESHOLD && {
            lights: Math.round(LIGHTS_PER_WHITES * (whites - END_POINT_OVERFLOW_THRESHOLD)),
        }),
        ...(blacks < -END_POINT_OVERFLOW_THRESHOLD && { darks: blacks + END_POINT_OVERFLOW_THRESHOLD }),
    };
    const addOffset = (offset, region) => clamp((parametricCurve?.[region] ?? 0) + sign * offset, -100, 100);
    return merge({}, values, { parametricCurve: mapValues(offsets, addOffset) });
}

/** Returns the Params that look as `values` do in Lightroom. They may exceed their ranges. */
export function convertFromLightroom(values) {
    return convertNumbers(addEndPointOverflow(values, 1), (value, path) =>
        path in SCALES ? interpolate(value, SCALES[path].lightroom, SCALES[path].own) : value,
    );
}

function convertValueToLightroom(value, path, lightroomStyle = {}) {
    const [group, member, component] = path.split('.');
    if (group === 'hsl' && !lightroomStyle.hsl) {
        // In both styles, −100 removes the color.
        return component === 's' && value < 0 ? value : value * HSL_FACTORS[member][component];
    }
    if (component === 'hue' && !lightroomStyle.grading) {
        return interpolate(value, GRADING_HUES.own, GRADING_HUES.lightroom) % 360;
    }
    if (component === 'sat' && !lightroomStyle.grading) {
        return value * GRADING_SATURATION_FACTOR;
    }
    return path in SCALES ? interpolate(value, SCALES[path].own, SCALES[path].lightroom) : value;
}

/** Returns the values, within Lightroom's ranges, that come closest to the look of `params`. */
export function convertToLightroom(params) {
    const values = convertNumbers(params, (value, path) => {
        const { min, max } = PARAMS_BY_PATH[path];
        return clamp(convertValueToLightroom(value, path, params.lightroomStyle), min, max);
    });
    return addEndPointOverflow(values, -1);
}

/** Returns `params` with Lightroom's own Exposure. The scale is for rendered photos; on sensor data a stop is a stop. */
export function unscaleExposure(params) {
    return { ...params, ...pick(convertToLightroom(params), 'exposure') };
}
