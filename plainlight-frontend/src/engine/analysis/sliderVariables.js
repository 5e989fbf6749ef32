import round from 'lodash/round';
import { buildParams, PARAMS_BY_PATH } from 'plainlight-params';

const DELTA_FRACTION = 0.04;

/** Describes the numeric param at `path` as a variable of `fitLeastSquares`. */
export function defineSliderVariable(path) {
    const { defaultValue, min, max } = PARAMS_BY_PATH[path];
    return { initialValue: defaultValue, min, max, delta: (max - min) * DELTA_FRACTION };
}

/** Returns partial Params that set each of `paths` to its entry in `values`, rounded to the slider's step. */
export function buildSliderParams(paths, values) {
    return buildParams(
        paths.map((path, index) => {
            const decimalCount = Math.round(-Math.log10(PARAMS_BY_PATH[path].step));
            // `|| 0` replaces -0.
            return [path, round(values[index], decimalCount) || 0];
        }),
    );
}
