import { formatCaptureTime } from '../../photos/metadata/formatExif';

export const DAMAGED_EDIT_MESSAGE = 'An edit of this photo was damaged, so some changes may be lost.';

const formatImportDate = (photo) => formatCaptureTime(photo, 'd MMM yyyy');

/** Returns the `title` and `subtitle` that say when `photo` was taken. An undated one has only the time of its import. */
export function describeCaptureTime(photo) {
    return photo.isUndated
        ? { title: 'No date', subtitle: `Imported ${formatImportDate(photo)}` }
        : { title: formatCaptureTime(photo, 'd MMMM yyyy'), subtitle: formatCaptureTime(photo, 'HH:mm') };
}

export function describePhoto(photo) {
    return photo.isUndated
        ? `Photo from an unknown date, imported ${formatImportDate(photo)}`
        : `Photo from ${formatCaptureTime(photo)}`;
}
