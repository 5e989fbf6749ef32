import clamp from 'lodash/clamp';
import { DEFAULT_PARAMS } from 'plainlight-params';
import { fitLeastSquares } from './fitLeastSquares';
import { computeLuma } from './luma';
import { renderSample } from './renderSample';
import { buildSliderParams, defineSliderVariable } from './sliderVariables';

const SAMPLE_LONG_EDGE = 96;
const FITTED_PATHS = ['exposure', 'contrast', 'highlights', 'shadows', 'whites', 'blacks'];
const SLIDER_PENALTIES = [3, 0.15, 0.15, 0.15, 0.15, 0.15];
const QUANTILES = [0.005, 0.5, 0.995];

/** Returns the Light sliders that give the photo a full tonal range, as partial Params. */
export async function suggestAutoTone(engine, source, edit) {
    const baseEdit = { ...edit, params: DEFAULT_PARAMS };
    function measureTones(params) {
        const luma = computeLuma(
            renderSample(engine, source, baseEdit, { params, longEdge: SAMPLE_LONG_EDGE }).pixels,
        ).sort();
        return QUANTILES.map((quantile) => luma[Math.floor(quantile * luma.length)]);
    }
    const [black, median, white] = measureTones({});
    const targetWhite = clamp(240, white, white * 1.6);
    const targets = [black / 2, (median * targetWhite) / Math.max(white, 1), targetWhite];
    const computeResiduals = (values) => [
        ...measureTones(buildSliderParams(FITTED_PATHS, values)).map((level, index) => level - targets[index]),
        ...values.map((value, index) => value * SLIDER_PENALTIES[index]),
    ];
    const variables = FITTED_PATHS.map((path) => defineSliderVariable(path));
    return buildSliderParams(
        FITTED_PATHS,
        await fitLeastSquares({ variables, computeResiduals }, { jacobianCount: 4 }),
    );
}
