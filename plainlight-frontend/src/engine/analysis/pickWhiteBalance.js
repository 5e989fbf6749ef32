import clamp from 'lodash/clamp';
import { DEFAULT_PARAMS } from 'plainlight-params';
import { fitLeastSquares } from './fitLeastSquares';
import { renderSample } from './renderSample';
import { buildSliderParams, defineSliderVariable } from './sliderVariables';

const FITTED_PATHS = ['temperature', 'tint'];
/** The side of the averaged area, as a fraction of the output. */
const AREA_FRACTION = 0.03;
const SAMPLE_LONG_EDGE = 12;
const ITERATION_COUNT = 5;

function getAreaRect(cropRect, point) {
    const getStart = (centre) => clamp(centre - AREA_FRACTION / 2, 0, 1 - AREA_FRACTION);
    return {
        x: cropRect.x + getStart(point.x) * cropRect.w,
        y: cropRect.y + getStart(point.y) * cropRect.h,
        w: AREA_FRACTION * cropRect.w,
        h: AREA_FRACTION * cropRect.h,
    };
}

/** Returns the blue-to-amber and green-to-magenta casts as log ratios. Both are 0 for a neutral area. */
function measureCast({ pixels }) {
    // The sums start at 1 so that a black area has a finite logarithm.
    const sums = [1, 1, 1];
    for (let offset = 0; offset < pixels.length; offset += 4) {
        sums[0] += pixels[offset];
        sums[1] += pixels[offset + 1];
        sums[2] += pixels[offset + 2];
    }
    const [red, green, blue] = sums.map(Math.log);
    return [red - blue, (red + blue) / 2 - green];
}

/**
 * Returns the `{temperature, tint}` that makes the area around `point` (fractions of the output) neutral. It ignores
 * the other params of `edit`, so that a deliberate grade stays on top of the corrected photo.
 */
export async function pickWhiteBalance(engine, source, edit, point) {
    const areaEdit = { ...edit, params: DEFAULT_PARAMS, cropRect: getAreaRect(edit.cropRect, point) };
    function computeResiduals(values) {
        const params = buildSliderParams(FITTED_PATHS, values);
        return measureCast(renderSample(engine, source, areaEdit, { params, longEdge: SAMPLE_LONG_EDGE }));
    }
    const variables = FITTED_PATHS.map((path) => defineSliderVariable(path));
    const values = await fitLeastSquares({ variables, computeResiduals }, { jacobianCount: ITERATION_COUNT });
    return buildSliderParams(FITTED_PATHS, values);
}
