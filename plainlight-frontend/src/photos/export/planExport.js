import compact from 'lodash/compact';
import { getCurrentEdit } from '../../edits/editStack';
import { planFrame, scalePlan } from '../../engine/frames/planFrame';
import { getOutputSize, limitSize } from '../../engine/geometry';
import {
    formatAperture,
    formatCameraName,
    formatCaptureTime,
    formatFocalLength,
    formatIso,
    formatLensName,
    formatShutter,
} from '../metadata/formatExif';

export function getLongEdge({ width, height }) {
    return Math.max(width, height);
}

/** Returns `{photo, edit}` with the saved edit, once a new shot has been cut to its ratio. */
export async function loadEntry(library, photoId) {
    const photo = await library.waitUntilReady(photoId);
    return { photo, edit: getCurrentEdit(await library.loadEditStack(photo)) };
}

/** Returns the content of a job's file: `{entries, frame?}`. */
export async function loadContent(library, { photoIds, frame }) {
    return { entries: await Promise.all(photoIds.map((photoId) => loadEntry(library, photoId))), frame };
}

/** Returns an entry as `planFrame` takes it. A phone's focal length means little until converted to 35 mm. */
export function describeEntry({ photo, edit }) {
    const { exif } = photo;
    const exposure = compact([
        formatFocalLength(exif.focal35Mm || exif.focalMm),
        formatAperture(exif.aperture),
        formatShutter(exif.shutterS),
        formatIso(exif.iso),
    ]).join('   ');
    // An import without a time in its EXIF has only the time of the import.
    const date = exif.localTime || photo.source === 'camera' ? formatCaptureTime(photo, 'd MMMM yyyy') : null;
    const details = { camera: formatCameraName(exif), lens: formatLensName(exif), exposure, date };
    return { ...getOutputSize(photo, edit), details };
}

/**
 * Returns `{width, height, isReduced, framePlan?}` for an export of at most `longEdge` pixels, null meaning full size.
 * `isReduced` tells that the device's memory allows less than was requested.
 */
export async function planExport({ decoder, loadTypesetter }, { entries, frame }, longEdge) {
    const fullSize = frame
        ? planFrame(entries.map(describeEntry), frame, await loadTypesetter())
        : getOutputSize(entries[0].photo, entries[0].edit);
    const bitmapSizes = [fullSize, ...entries.map((entry) => entry.photo)];
    const maxScale = Math.min(...bitmapSizes.map((size) => decoder.getMaxLongEdge(size) / getLongEdge(size)));
    const requestedScale = Math.min(1, (longEdge ?? Infinity) / getLongEdge(fullSize));
    const scale = Math.min(requestedScale, maxScale);
    return {
        ...limitSize(fullSize, getLongEdge(fullSize) * scale),
        isReduced: scale < requestedScale,
        framePlan: frame && scalePlan(fullSize, scale),
    };
}
