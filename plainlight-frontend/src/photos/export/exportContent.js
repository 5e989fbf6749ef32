// The content of one exported file is `{entries, frame?}`, with an entry `{photo, edit}` for each photo in it.
import compact from 'lodash/compact';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import { getInitialEdit } from '../../edits/edit';
import { getCurrentEdit } from '../../edits/editStack';
import { getOutputSize } from '../../edits/geometry';
import { planFrame, scalePlan } from '../../engine/frames/planFrame';
import { getLongEdge, limitSize } from '../../utilities/sizes';
import {
    formatAperture,
    formatCameraName,
    formatCaptureTime,
    formatFocalLength,
    formatIso,
    formatLensName,
    formatShutter,
} from '../metadata/formatExif';

const MAX_SYSTEM_CAMERA_CROP_FACTOR = 2.2;

/** Returns the content of a job's file, once each new shot in it has been cropped to its ratio. */
export async function loadContent({ library }, { photoIds, frame, isUnedited = false }) {
    async function loadEntry(photoId) {
        // After an upgrade, the background refresh may not have reached this photo yet.
        const photo = await library.refreshMetadata(await library.waitUntilReady(photoId));
        return { photo, edit: isUnedited ? getInitialEdit(photo) : getCurrentEdit(await library.loadEditStack(photo)) };
    }
    return { entries: await Promise.all(photoIds.map(loadEntry)), frame };
}

/** Gives a shot from the app's camera the user's `credit`, which is `{artist, copyright}` with either one empty. */
export function addCredit(photo, credit) {
    return photo.source === 'camera' ? { ...photo, exif: { ...photo.exif, ...pickBy(credit) } } : photo;
}

/** Tells which export options apply to `jobs`. A collage carries no location, whatever its photos have. */
export async function summarizeJobs({ library }, jobs) {
    const loadPhotos = ({ photoIds }) => Promise.all(photoIds.map((photoId) => library.getPhoto(photoId)));
    const photoGroups = await Promise.all(jobs.map(loadPhotos));
    const photos = compact(photoGroups.flat());
    const singlePhotos = compact(photoGroups.filter((group) => group.length === 1).flat());
    return {
        hasLocation: singlePhotos.some((photo) => photo.lat != null || photo.exif.place),
        hasDescription: singlePhotos.some(({ exif }) => exif.title || exif.caption || exif.keywords),
        hasHdr: photos.some((photo) => photo.isHdr),
        hasRawPreview: photos.some((photo) => photo.isRawPreview),
    };
}

/** Returns the Photo fields for a file's metadata. No one camera, time or position describes a collage. */
export function describeFile(entries, credit) {
    const photos = entries.map(({ photo }) => addCredit(photo, credit));
    const joinField = (name) => uniq(compact(photos.map(({ exif }) => exif[name]))).join('; ') || undefined;
    return photos.length === 1
        ? photos[0]
        : { exif: { artist: joinField('artist'), copyright: joinField('copyright') } };
}

/** A system camera is described by the focal length on its lens, and a phone by the 35 mm equivalent. */
function getQuotedFocalLength({ focalMm, focal35Mm }) {
    return !focalMm || focal35Mm / focalMm > MAX_SYSTEM_CAMERA_CROP_FACTOR ? focal35Mm : focalMm;
}

/** Returns an entry as `planFrame` takes it. */
export function describeEntry({ photo, edit }) {
    const { exif } = photo;
    const exposure = compact([
        formatFocalLength(getQuotedFocalLength(exif)),
        formatAperture(exif.aperture),
        formatShutter(exif.shutterS),
        formatIso(exif.iso),
    ]).join('   ');
    // An import without a time in its metadata has only the time of the import.
    const date = exif.localTime || photo.source === 'camera' ? formatCaptureTime(photo, 'd MMMM yyyy') : null;
    const details = { camera: formatCameraName(exif), lens: formatLensName(exif), exposure, date };
    return { ...getOutputSize(photo, edit), details };
}

/**
 * Returns `{width, height, isReduced, framePlan?}` for an export within `longEdge` and `maxWidth`, where given.
 * `isReduced` tells that the device's memory allows less than was requested.
 */
export async function planExport({ decoder, loadTypesetter }, { entries, frame }, { longEdge, maxWidth }) {
    const fullSize = frame
        ? planFrame(entries.map(describeEntry), frame, await loadTypesetter())
        : getOutputSize(entries[0].photo, entries[0].edit);
    const bitmapSizes = [fullSize, ...entries.map((entry) => entry.photo)];
    const maxScale = Math.min(...bitmapSizes.map((size) => decoder.getMaxLongEdge(size) / getLongEdge(size)));
    const requestedScale = Math.min(
        1,
        (longEdge ?? Infinity) / getLongEdge(fullSize),
        (maxWidth ?? Infinity) / fullSize.width,
    );
    const scale = Math.min(requestedScale, maxScale);
    return {
        ...limitSize(fullSize, getLongEdge(fullSize) * scale),
        isReduced: scale < requestedScale,
        framePlan: frame && scalePlan(fullSize, scale),
    };
}
