import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { mergeEdit } from '../../edits/edit';
import { yieldToEventLoop } from '../../utilities/abort';
import { buildSliderParams, defineSliderVariable, fitLeastSquares } from './fitLeastSquares';
import { removeAdjustments, renderSample } from './renderSample';
import { computeTargetTones } from './tone/computeTargetTones';
import { measureExtremes, measureTones } from './tone/measureTones';

const FIT_LONG_EDGE = 80;
/** Street lamps and glints are small, and a coarser sample would average them away. */
const EXTREMES_LONG_EDGE = 224;
/**
 * `cost` is the tone error, in levels, that one unit must remove. The bounds stop sliders from cancelling each other.
 */
const SLIDERS = [
    { path: 'exposure', min: -1, max: 2.5, cost: 1.5 },
    { path: 'contrast', min: -10, max: 70, cost: 0.1 },
    { path: 'highlights', min: -50, max: 0, cost: 0.07 },
    { path: 'shadows', min: 0, max: 60, cost: 0.06 },
    { path: 'whites', min: 0, max: 45, cost: 0.08 },
    { path: 'blacks', min: -85, max: 0, cost: 0.06 },
];
const SLIDER_PATHS = SLIDERS.map(({ path }) => path);
const TONE_WEIGHTS = { black: 0.4, shadow: 1, median: 1.2, highlight: 1, white: 0.4 };
const SOLVER_OPTIONS = { jacobianCount: 2, stepsPerJacobian: 3 };

/**
 * Returns values for all six Light sliders, as partial Params. It reads the cropped, white-balanced photo and no other
 * adjustment of `edit`, so that it does not cancel a preset's look, and a second call returns the same values.
 */
export async function suggestAutoTone(engine, source, edit, { signal } = {}) {
    const baseEdit = mergeEdit(removeAdjustments(edit), { params: pick(edit.params, ['temperature', 'tint']) });
    // Highlights and Shadows read a map, which the first render with either would build synchronously.
    await engine.prepareRender(source, mergeEdit(baseEdit, { params: { shadows: 1 } }), { signal });
    const renderParams = (params, longEdge) => renderSample(engine, source, baseEdit, { params, longEdge });
    const targetTones = computeTargetTones(
        measureTones(renderParams({}, FIT_LONG_EDGE)),
        measureExtremes(renderParams({}, EXTREMES_LONG_EDGE)),
    );
    await yieldToEventLoop(signal);

    function computeResiduals(values) {
        const tones = measureTones(renderParams(buildSliderParams(SLIDER_PATHS, values), FIT_LONG_EDGE));
        return [
            ...Object.entries(TONE_WEIGHTS).map(([name, weight]) => weight * (tones[name] - targetTones[name])),
            ...SLIDERS.map(({ cost }, index) => cost * values[index]),
        ];
    }

    const variables = SLIDERS.map(({ path, min, max }) => ({ ...defineSliderVariable(path), min, max }));
    // The solver evaluates each accepted array of values again, which would cost a render.
    const problem = { variables, computeResiduals: memoize(computeResiduals) };
    const values = await fitLeastSquares(problem, { ...SOLVER_OPTIONS, signal });
    return buildSliderParams(SLIDER_PATHS, values);
}
