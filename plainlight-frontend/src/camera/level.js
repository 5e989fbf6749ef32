import mapValues from 'lodash/mapValues';
import { convertToDegrees } from '../utilities/angles';

const LEVEL_TOLERANCE_DEG = 1;
/** Within this angle of lying flat, gravity has too small a component in the screen's plane to give a roll. */
const FLAT_TOLERANCE_DEG = 20;
const SMOOTHING_WEIGHT = 0.25;

/** Low-pass filters the gravity vector. Filtering the angle instead would break where it wraps at ±180°. */
export function smoothGravity(previous, sample) {
    if (!previous) {
        return sample;
    }
    return mapValues(previous, (value, axis) => value + (sample[axis] - value) * SMOOTHING_WEIGHT);
}

/**
 * Returns the level for a gravity vector (x right, y up, z out of the screen), or null if the phone lies flat.
 * `rollDeg` is clockwise from portrait, `orientationDeg` the nearest quarter turn, and `tiltDeg` their difference.
 */
export function computeLevel({ x, y, z }) {
    if (convertToDegrees(Math.atan2(Math.hypot(x, y), Math.abs(z))) < FLAT_TOLERANCE_DEG) {
        return null;
    }
    const rollDeg = convertToDegrees(Math.atan2(x, -y));
    const orientationDeg = Math.round(rollDeg / 90) * 90;
    const tiltDeg = Math.round((rollDeg - orientationDeg) * 10) / 10;
    return { rollDeg, orientationDeg, tiltDeg, isLevel: Math.abs(tiltDeg) <= LEVEL_TOLERANCE_DEG };
}
