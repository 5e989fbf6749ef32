export function convertToRadians(degrees) {
    return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians) {
    return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in −180..180. `degrees` must be −540 or more. */
export function wrapDegrees(degrees) {
    return ((degrees + 540) % 360) - 180;
}
