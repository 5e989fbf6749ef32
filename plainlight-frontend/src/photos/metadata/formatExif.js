// Each function returns null for a missing value, so that a sheet can show a dash and a caption can leave no gap.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import capitalize from 'lodash/capitalize';
import round from 'lodash/round';
import upperFirst from 'lodash/upperFirst';
import words from 'lodash/words';

const COMPANY_SUFFIX = /[\s,]+(corporation|corp|company|co|inc|ltd|imaging|optical|electronics|camera ag)\b.*$/i;
// The time of day in a date-fns pattern, with the separator before it.
const TIME_PATTERN = /[ ,_]*HH.*/;
// Cameras show longer exposures as decimals: 1/4 s, then 0.3 s.
const MIN_DECIMAL_SHUTTER_S = 0.3;

/** Turns "OLYMPUS IMAGING CORP." and "samsung" into names, and leaves "DJI" and "OnePlus" as they are. */
function formatBrand(make) {
    return make.replace(COMPANY_SUFFIX, '').replace(/\b([A-Z]{4,}|[a-z]{4,})\b/g, capitalize);
}

function splitWords(text) {
    return words(text.toLowerCase());
}

export function formatCameraName({ make, model }) {
    const brand = make && formatBrand(make);
    if (!brand || !model) {
        return model || brand || null;
    }
    // Ricoh's Pentax cameras carry their own brand in the model.
    const hasBrand = [...splitWords(brand), 'pentax'].includes(splitWords(model)[0]);
    return hasBrand ? model : `${brand} ${model}`;
}

/** Phones repeat the model in the lens name, as in "iPhone 7 back camera 3.99mm f/1.8". */
export function formatLensName({ model, lens }) {
    const name = model && lens?.startsWith(`${model} `) ? upperFirst(lens.slice(model.length).trim()) : lens;
    // A body writes "----" or "0.0 mm f/0.0" for a lens without contacts.
    return name && !/^(-+|0\.0 mm.*)$/.test(name) ? name : null;
}

export function formatFocalLength(focalMm) {
    return focalMm ? `${round(focalMm, 1)} mm` : null;
}

export function formatAperture(aperture) {
    return aperture ? `f/${round(aperture, aperture < 1 ? 2 : 1)}` : null;
}

export function formatShutter(shutterS) {
    if (!shutterS) {
        return null;
    }
    return shutterS < MIN_DECIMAL_SHUTTER_S ? `1/${Math.round(1 / shutterS)} s` : `${round(shutterS, 1)} s`;
}

export function formatIso(iso) {
    return iso ? `ISO ${iso}` : null;
}

export function formatEvBias(evBias) {
    if (evBias == null) {
        return null;
    }
    const magnitude = round(Math.abs(evBias), 1);
    return magnitude === 0 ? '0 EV' : `${evBias > 0 ? '+' : '−'}${magnitude} EV`;
}

/** Formats the time on the camera's clock, or `capturedAt` in the device's zone for a file without one. */
export function formatCaptureTime({ capturedAt, exif }, pattern = 'd MMM yyyy, HH:mm') {
    if (!exif.localTime) {
        return capturedAt ? format(parseISO(capturedAt), pattern) : null;
    }
    if (exif.isDateOnly) {
        const datePattern = pattern.replace(TIME_PATTERN, '');
        return datePattern ? format(parseISO(exif.localTime), datePattern) : null;
    }
    // The hour is copied, because a Date cannot hold one that daylight saving time skips in the device's zone.
    const [, hour] = /T(\d\d)/.exec(exif.localTime);
    return format(parseISO(exif.localTime), pattern.replace('HH', hour));
}

export function formatCoordinates({ lat, lon }) {
    if (lat == null || lon == null) {
        return null;
    }
    // No-break spaces keep each hemisphere on the line of its angle.
    return `${Math.abs(lat).toFixed(5)}°\u00A0${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(5)}°\u00A0${lon < 0 ? 'W' : 'E'}`;
}
