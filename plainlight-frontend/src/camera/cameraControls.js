import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import { listManualNames } from './manualControls';

const FORMAT_FALLBACK_ORDER = ['raw', 'heif', 'jpeg'];

export const MAX_EXPOSURE_EV = 3;
export const STEPS_PER_EV = 3;

/** What every camera can do. A preview reports its capabilities in this shape, and the screen disables the rest. */
export const BASE_CAPABILITIES = {
    /** The processed formats. */
    formats: ['jpeg'],
    /** The zoom factor of each lens, ascending. The main lens is 1. */
    lensFactors: [1],
    /** The factors of the lenses that capture RAW. */
    rawLensFactors: [],
    /** `{min, max}` zoom factors, or null if only `lensFactors` can be selected. */
    zoomRange: null,
    /** False if `zoomRange` is an arbitrary scale instead of optical factors. */
    isZoomCalibrated: true,
    /** `{min, max}` in EV, or null. */
    exposureRange: null,
    /** Whether the camera can meter on a point and lock there. */
    canMeter: false,
    hasFlash: false,
    hasManualControls: false,
};

export function findNearest(values, target) {
    return minBy(values, (value) => Math.abs(value - target));
}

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
    return findNearest(lensFactors, zoom);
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

/** Identifies the lens of a RAW shot, whose `zoom` is always that lens's factor. */
export function getLensId({ position, zoom }) {
    return `${position} ${zoom}`;
}

function listOfferedFormats({ position, zoom }, { formats, rawLensFactors }, failedRawLensIds) {
    const rawLensId = getLensId({ position, zoom: findNearest(rawLensFactors, zoom) });
    return rawLensFactors.length > 0 && !failedRawLensIds.includes(rawLensId) ? [...formats, 'raw'] : formats;
}

/**
 * Fits the user's `options` to what the camera has `reported`. Returns the `controls` that it can take, which are
 * `{position, aspect, format, isFullResolution, flash, zoom, ev, manual}`, and the `capabilities` that remain with them.
 */
export function resolveControls(options, reported, failedRawLensIds) {
    const formats = listOfferedFormats(options, reported, failedRawLensIds);
    const format = resolveFormat(options.format, formats);
    const manual = reported.hasManualControls ? options.manual : null;
    const isExposureFixed = ['shutterS', 'iso'].every((name) => listManualNames(manual).includes(name));
    const capabilities = {
        ...reported,
        formats,
        // A RAW file holds the whole sensor whatever the zoom, and iOS raises an exception for a zoomed RAW capture.
        ...(format === 'raw' && { lensFactors: reported.rawLensFactors, zoomRange: null }),
        ...(isExposureFixed && { exposureRange: null }),
    };
    const controls = {
        ...options,
        format,
        manual,
        flash: capabilities.hasFlash ? options.flash : 'off',
        zoom: resolveZoom(options.zoom, capabilities),
        ev: resolveExposure(options.ev, capabilities.exposureRange),
    };
    return { capabilities, controls };
}
