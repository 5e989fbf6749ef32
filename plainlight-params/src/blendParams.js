import get from 'lodash/get.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { createCurveFunction } from './curveFunction.js';
import { buildParams, PARAM_TABLE } from './paramTable.js';
import { mergeParams } from './partialParams.js';
import { limitCurvePoints } from './sanitizeParams.js';

function interpolateNumber(from, to, fraction) {
    return from + (to - from) * fraction;
}

function interpolateHue(from, to, fraction) {
    const shorterArc = ((to - from + 540) % 360) - 180;
    const hue = from + shorterArc * fraction;
    return hue < 0 || hue > 360 ? (hue + 360) % 360 : hue;
}

function interpolateCurve(from, to, fraction) {
    const evaluateFrom = createCurveFunction(from);
    const evaluateTo = createCurveFunction(to);
    const inputLevels = sortBy(uniq([...from, ...to].map(([x]) => x)));
    return limitCurvePoints(inputLevels.map((x) => [x, interpolateNumber(evaluateFrom(x), evaluateTo(x), fraction)]));
}

function interpolateParam({ path, type, isSwitch }, base, target, fraction) {
    const from = get(base, path);
    const to = get(target, path);
    if (isSwitch) {
        return to;
    }
    if (type === 'curve') {
        return interpolateCurve(from, to, fraction);
    }
    if (path.endsWith('.hue')) {
        // A hue at zero saturation is arbitrary, so blending from or to it would pass through unrelated colors.
        const saturationPath = path.replace('.hue', '.sat');
        if (get(base, saturationPath) === 0) {
            return to;
        }
        return get(target, saturationPath) === 0 ? from : interpolateHue(from, to, fraction);
    }
    return interpolateNumber(from, to, fraction);
}

/** Returns complete Params, `strength` percent of the way from `base` to the partial Params `preset`. */
export function blendParams(base, preset, strength) {
    if (strength === 0) {
        return base;
    }
    const target = mergeParams(base, preset);
    if (strength === 100) {
        return target;
    }
    return buildParams(
        PARAM_TABLE.map((definition) => [definition.path, interpolateParam(definition, base, target, strength / 100)]),
    );
}
