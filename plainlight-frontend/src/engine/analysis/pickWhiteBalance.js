import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { UserError } from '../../utilities/UserError';
import { buildSliderParams, defineSliderVariable, fitLeastSquares } from './fitLeastSquares';
import { removeAdjustments, renderSample } from './renderSample';

const FITTED_PATHS = ['temperature', 'tint'];
/** The side of the averaged area, as a fraction of the output. */
const AREA_FRACTION = 0.03;
const SAMPLE_LONG_EDGE = 24;
const ITERATION_COUNT = 5;
/** Outside these levels an area is noise or clipped, and says nothing about the light. */
export const MIN_MEASURABLE_LEVEL = 12;
export const MAX_MEASURABLE_LEVEL = 252;

function getAreaRect(cropRect, point) {
    const getStart = (center) => clamp(center - AREA_FRACTION / 2, 0, 1 - AREA_FRACTION);
    return {
        x: cropRect.x + getStart(point.x) * cropRect.w,
        y: cropRect.y + getStart(point.y) * cropRect.h,
        w: AREA_FRACTION * cropRect.w,
        h: AREA_FRACTION * cropRect.h,
    };
}

function measureMeanColor({ pixels }) {
    const offsets = range(0, pixels.length, 4);
    return [0, 1, 2].map((channel) => meanBy(offsets, (offset) => pixels[offset + channel]));
}

/** Returns the blue-to-amber and green-to-magenta casts as log ratios. Both are 0 for a neutral color. */
export function measureCast(red, green, blue) {
    const logRed = Math.log1p(red);
    const logBlue = Math.log1p(blue);
    return [logRed - logBlue, (logRed + logBlue) / 2 - Math.log1p(green)];
}

function assertMeasurableColor(color) {
    if (Math.max(...color) < MIN_MEASURABLE_LEVEL) {
        throw new UserError('That area is too dark. Pick a lighter gray or white.');
    }
    if (Math.min(...color) > MAX_MEASURABLE_LEVEL) {
        throw new UserError('That area is too bright. Pick a gray or white that still shows detail.');
    }
}

/** Returns the `{temperature, tint}` that brings the numbers of `measureErrors(params)` nearest to 0. */
export async function fitWhiteBalance(measureErrors, { signal } = {}) {
    // The solver evaluates each accepted array of values again, which would cost a render.
    const computeResiduals = memoize((values) => measureErrors(buildSliderParams(FITTED_PATHS, values)));
    const variables = FITTED_PATHS.map((path) => defineSliderVariable(path));
    const values = await fitLeastSquares({ variables, computeResiduals }, { jacobianCount: ITERATION_COUNT, signal });
    return buildSliderParams(FITTED_PATHS, values);
}

/**
 * Returns the `{temperature, tint}` that makes the area around `point` (fractions of the output) neutral. It ignores
 * the adjustments of `edit`, so that a deliberate grade stays on top of the corrected photo.
 */
export async function pickWhiteBalance(engine, source, edit, point) {
    const areaEdit = { ...removeAdjustments(edit), cropRect: getAreaRect(edit.cropRect, point) };
    const measureArea = (params) =>
        measureMeanColor(renderSample(engine, source, areaEdit, { params, longEdge: SAMPLE_LONG_EDGE }));
    assertMeasurableColor(measureArea({}));
    return fitWhiteBalance((params) => measureCast(...measureArea(params)));
}
