// On a RAW photo, Temperature and Tint choose the light that the sensor's data is balanced for. They stay offsets from
// the as-shot `{kelvin, tint}`, so that presets, pasted edits and AI plans mean the same on every kind of photo.
// Temperature moves in mireds (a million divided by kelvins), in which equal steps look equal.
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { PARAMS_BY_PATH } from 'plainlight-params';
import { keepsSystemRendering } from './edit';

const KELVIN_RANGE = { min: 2000, max: 12_000 };
const MIRED_SCALE = 1e6;
const MAX_VALUE = PARAMS_BY_PATH.temperature.max;
// Near 0, a step of the slider is then as strong as on a rendered photo.
const MIREDS_PER_STEP = 1.2;
// The slider still has an effect where the as-shot temperature is near or beyond an end of KELVIN_RANGE.
const MIN_KELVIN_RATIO = 1.2;
const DISPLAYED_KELVIN_STEP = 10;

/** Returns null unless Temperature selects kelvins in this edit of `photo`. */
export function getAsShotKelvin(photo, edit) {
    return photo.asShotWhiteBalance && !keepsSystemRendering(photo, edit) ? photo.asShotWhiteBalance.kelvin : null;
}

/** Returns the kelvins that the param `temperature` selects. */
export function getKelvin(asShotKelvin, temperature) {
    'worklet';
    const endKelvin =
        temperature > 0
            ? Math.max(KELVIN_RANGE.max, asShotKelvin * MIN_KELVIN_RATIO)
            : Math.min(KELVIN_RANGE.min, asShotKelvin / MIN_KELVIN_RATIO);
    const fullShift = Math.abs(MIRED_SCALE / endKelvin - MIRED_SCALE / asShotKelvin);
    const linearShift = Math.min(fullShift, MIREDS_PER_STEP * MAX_VALUE);
    const fraction = temperature / MAX_VALUE;
    const shift = linearShift * fraction + (fullShift - linearShift) * fraction ** 3;
    return MIRED_SCALE / (MIRED_SCALE / asShotKelvin - shift);
}

/** Returns the whole value of the param `temperature` that comes closest to `kelvin`. */
export function findTemperature(asShotKelvin, kelvin) {
    return minBy(range(-MAX_VALUE, MAX_VALUE + 1), (value) => Math.abs(getKelvin(asShotKelvin, value) - kelvin));
}

export function formatKelvin(asShotKelvin, temperature) {
    'worklet';
    return `${Math.round(getKelvin(asShotKelvin, temperature) / DISPLAYED_KELVIN_STEP) * DISPLAYED_KELVIN_STEP} K`;
}

/** Returns the `{kelvin, tint}` that `params` select. */
export function convertParamsToWhiteBalance(asShotWhiteBalance, { temperature, tint }) {
    return { kelvin: getKelvin(asShotWhiteBalance.kelvin, temperature), tint: asShotWhiteBalance.tint + tint };
}

/** Returns the params `{temperature, tint}` for a light in Lightroom's units, given `photo.asShotWhiteBalance`. */
export function convertWhiteBalanceToParams(asShotWhiteBalance, { kelvin, tint }) {
    return {
        temperature: findTemperature(asShotWhiteBalance.kelvin, kelvin),
        // Adding 0 turns -0, which would count as an edit, into 0.
        tint: clamp(Math.round(tint - asShotWhiteBalance.tint), -MAX_VALUE, MAX_VALUE) + 0,
    };
}
