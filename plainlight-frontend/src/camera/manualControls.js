// Manual values are `{shutterS, iso, focus, kelvin}`, where null leaves that one to the camera.
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { formatShutter } from '../photos/metadata/formatExif';

export const AUTO_VALUES = { shutterS: null, iso: null, focus: null, kelvin: null };

const SHUTTER_DENOMINATORS = [
    8000, 6400, 5000, 4000, 3200, 2500, 2000, 1600, 1250, 1000, 800, 640, 500, 400, 320, 250, 200, 160, 125, 100, 80,
    60, 50, 40, 30, 25, 20, 15, 13, 10, 8, 6, 5, 4,
];
const ISO_SPEEDS = [
    25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000,
    5000, 6400, 8000, 10000, 12800,
];

/** A lens reports its position from 0 to 1, which is not a distance. */
function formatFocus(focus) {
    const percent = Math.round(focus * 100);
    return { 0: 'Near', 100: 'Far' }[percent] ?? String(percent);
}

/** Each dial's ascending `stops`. Those of the exposure dials are the usual thirds of a stop. */
export const MANUAL_DIALS = {
    shutterS: {
        label: 'Shutter speed',
        shortLabel: 'Shutter',
        stops: [...SHUTTER_DENOMINATORS.map((denominator) => 1 / denominator), 0.3, 0.4, 0.5, 0.6, 0.8, 1],
        formatValue: formatShutter,
    },
    iso: { label: 'ISO', shortLabel: 'ISO', stops: ISO_SPEEDS, formatValue: (iso) => String(Math.round(iso)) },
    focus: {
        label: 'Focus',
        shortLabel: 'Focus',
        stops: range(101).map((percent) => percent / 100),
        formatValue: formatFocus,
    },
    kelvin: {
        label: 'White balance',
        shortLabel: 'WB',
        stops: range(2500, 10_001, 100),
        formatValue: (kelvin) => `${Math.round(kelvin / 100) * 100} K`,
    },
};

/** Returns the stops of the dial `name` that a lens with the range `{min, max}` can reach. */
export function listStops(name, { min, max }) {
    return MANUAL_DIALS[name].stops.filter((stop) => stop >= min && stop <= max);
}

export function getDialRange(name) {
    const { stops } = MANUAL_DIALS[name];
    return { min: stops[0], max: stops.at(-1) };
}

/** Returns the names of the dials that are not on Auto. `manual` is null while the manual controls are closed. */
export function listManualNames(manual) {
    return manual ? Object.keys(MANUAL_DIALS).filter((name) => manual[name] !== null) : [];
}

export function hasManualExposure(manual) {
    return listManualNames(manual).some((name) => name === 'shutterS' || name === 'iso');
}

export function hasManualFocus(manual) {
    return listManualNames(manual).includes('focus');
}

/**
 * Returns the `{shutterS, iso}` within `ranges` for a manual exposure. If one of the two is on Auto, it brings their
 * product as near to `meteredProduct` as it can.
 */
export function resolveManualExposure(manual, meteredProduct, ranges) {
    const clampShutter = (shutterS) => clamp(shutterS, ranges.shutterS.min, ranges.shutterS.max);
    const clampIso = (iso) => clamp(iso, ranges.iso.min, ranges.iso.max);
    const shutterS = clampShutter(manual.shutterS ?? meteredProduct / clampIso(manual.iso));
    return { shutterS, iso: clampIso(manual.iso ?? meteredProduct / shutterS) };
}
