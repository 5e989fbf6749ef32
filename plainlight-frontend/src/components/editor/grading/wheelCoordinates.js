import { convertToRadians, convertToDegrees } from '../../../utilities/angles';

const MAX_SATURATION = 100;

/** Returns the offset of a color from the center of a wheel. Hue 0 points right, and hue grows counterclockwise. */
export function getWheelOffset({ hue, sat }, radius) {
    const distance = (sat / MAX_SATURATION) * radius;
    const angle = convertToRadians(hue);
    return { x: distance * Math.cos(angle), y: -distance * Math.sin(angle) };
}

/** The inverse of `getWheelOffset`. An offset beyond the rim gives full saturation. */
export function getWheelColor({ x, y }, radius) {
    return {
        hue: Math.round(convertToDegrees(Math.atan2(-y, x)) + 360) % 360,
        sat: Math.round(Math.min(1, Math.hypot(x, y) / radius) * MAX_SATURATION),
    };
}
