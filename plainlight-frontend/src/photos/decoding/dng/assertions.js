/** The file is a valid DNG, but uses a feature that the app does not implement. */
export class UnsupportedDngError extends Error {}

export function assertSupported(condition, feature) {
    if (!condition) {
        throw new UnsupportedDngError(`Unsupported ${feature}`);
    }
}

export function assertValid(condition, subject) {
    if (!condition) {
        throw new RangeError(`Invalid ${subject}`);
    }
}

export function isPositiveInteger(value) {
    return Number.isInteger(value) && value > 0;
}
