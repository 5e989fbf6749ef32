import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import omit from 'lodash/omit';
import { inspectPhoto, METADATA_VERSION } from '../metadata/inspectPhoto';

const TIME_FIELDS = ['localTime', 'utcOffset', 'isDateOnly'];

/** A date or position that the record has stays: a shot's came from the phone, and a date may rest on its old zone. */
function mergeMetadata(photo, { capturedAt, lat, lon, exif, isHdr }) {
    const gainsDate = photo.isUndated && capturedAt !== null;
    return {
        ...(gainsDate && { capturedAt, isUndated: false }),
        ...(photo.lat == null && { lat, lon }),
        exif: { ...photo.exif, ...(gainsDate ? exif : omit(exif, TIME_FIELDS)) },
        isHdr,
    };
}

/** Adds to the record of `photo` what an earlier release did not read from its original, and resolves to it. */
export async function refreshMetadata({ files, records }, photo) {
    if (photo.metadataVersion >= METADATA_VERSION) {
        return photo;
    }
    const bytes = await files.readBytes(photo.fileUri);
    const details = attempt(inspectPhoto, bytes, photo.name);
    const [updatedPhoto = photo] = await records.updatePhotos([photo.id], (currentPhoto) => ({
        // A damaged original has nothing to add, and is not read again at every launch.
        ...(!isError(details) && mergeMetadata(currentPhoto, details)),
        metadataVersion: METADATA_VERSION,
    }));
    return updatedPhoto;
}
