import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';

const FORMAT_FALLBACK_ORDER = ['raw', 'heif', 'jpeg'];

export const MAX_EXPOSURE_EV = 3;
export const STEPS_PER_EV = 3;

/** What every camera can do. A preview reports its capabilities in this shape, and the screen disables the rest. */
export const BASE_CAPABILITIES = {
    formats: ['jpeg'],
    /** The zoom factor of each lens, ascending. The main lens is 1. */
    lensFactors: [1],
    /** `{min, max}` zoom factors, or null if only `lensFactors` can be selected. */
    zoomRange: null,
    /** False if `zoomRange` is an arbitrary scale instead of optical factors. */
    isZoomCalibrated: true,
    /** `{min, max}` in EV, or null. */
    exposureRange: null,
    /** Whether the camera can meter on a point and lock there. */
    canMeter: false,
    canSwitchPosition: false,
    hasFlash: false,
};

/** Returns `preferredFormat` if it is in `supportedFormats`, and the next supported fallback otherwise. */
export function resolveFormat(preferredFormat, supportedFormats) {
    const candidates = FORMAT_FALLBACK_ORDER.slice(FORMAT_FALLBACK_ORDER.indexOf(preferredFormat));
    return candidates.find((format) => supportedFormats.includes(format));
}

/** Returns the reachable zoom factor that is nearest to `zoom`. */
export function resolveZoom(zoom, { zoomRange, lensFactors }) {
    if (zoomRange) {
        return clamp(zoom, zoomRange.min, zoomRange.max);
    }
    return minBy(lensFactors, (factor) => Math.abs(factor - zoom));
}

/** Returns the selectable `{min, max}` in EV: whole steps inside both `exposureRange` and ±MAX_EXPOSURE_EV. */
export function getExposureLimits(exposureRange) {
    const { min, max } = exposureRange ?? { min: 0, max: 0 };
    // The tolerance keeps a limit such as 20 × 0.1 EV from losing a step to floating-point error.
    const getLimit = (magnitude) =>
        Math.min(Math.floor(magnitude * STEPS_PER_EV + 1e-3) / STEPS_PER_EV, MAX_EXPOSURE_EV);
    return { min: 0 - getLimit(-min), max: getLimit(max) };
}

/** Returns the selectable step that is nearest to `ev`. */
export function resolveExposure(ev, exposureRange) {
    const { min, max } = getExposureLimits(exposureRange);
    // Adding 0 turns -0 into 0.
    return clamp(Math.round(ev * STEPS_PER_EV) / STEPS_PER_EV, min, max) + 0;
}
