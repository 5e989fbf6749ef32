import { format as formatDate } from 'date-fns/format';
import findKey from 'lodash/findKey';
import noop from 'lodash/noop';
import PQueue from 'p-queue';
import { FULL_RECT } from '../../edits/geometry';
import { createId } from '../../utilities/createId';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { getLongEdge } from '../../utilities/sizes';
import { getUserMessage, UserError } from '../../utilities/UserError';
import { findContainer } from '../metadata/containers/findContainer';
import { assertFileSize } from '../metadata/fileErrors';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { hasContentHash, hashContent } from '../storage/hashContent';
import {
    assertFreeSpace,
    getIngestionMarkerPath,
    getOriginalPath,
    getPhotoDirectory,
    getRecordPath,
    writeAtomically,
} from '../storage/photoFiles';
import { getAspectCropRect, needsRatioCrop } from './aspectRatio';
import { createPhotoRecord } from './createPhotoRecord';

// Room for the working copy, the thumbnail and the database's journal.
const RESERVED_BYTE_COUNT = 10e6;
// A DNG's working copy is uncompressed.
const RAW_EXTRA_BYTE_COUNT = 10e6;

/** A shot cannot be taken again, so a file that `inspectPhoto` refuses is quarantined. Only an empty one is refused. */
function inspectShot(bytes, uri) {
    try {
        return { ...inspectPhoto(bytes), state: 'active' };
    } catch (error) {
        if (error.code === 'empty') {
            throw error;
        }
        return {
            state: 'quarantined',
            quarantineReason: getUserMessage(error),
            format: findKey(PHOTO_FORMATS, ({ extension }) => uri.endsWith(`.${extension}`)) ?? 'jpeg',
            // Its size is unknown, so it can never be cropped to its ratio.
            initialCropRect: FULL_RECT,
        };
    }
}

/** The ways in which a photo enters the library: a capture, an import and a restore. */
export function createIngestion({ decoder, files, externalFiles, records, jobQueue, recycleBin }) {
    // Imports run one at a time, so that two copies of a file cannot both pass the duplicate check.
    const importQueue = new PQueue({ concurrency: 1 });
    const ingestedIds = new Set();

    function createNewRecord(fields) {
        const id = createId();
        ingestedIds.add(id);
        return createPhotoRecord({ ...fields, id, fileUri: getOriginalPath(id, fields.format) });
    }

    function assertSpaceForPhoto(byteCount = 0) {
        return assertFreeSpace(files, byteCount + RESERVED_BYTE_COUNT);
    }

    /**
     * After this the photo survives a crash, because the next launch rebuilds a missing record from its files. If
     * `isResumable`, the marker holds `uri`, so that the next launch can also repeat an interrupted copy.
     */
    async function storeOriginal(photo, { uri, byteCount, isResumable = false }) {
        const requiredByteCount = byteCount + (photo.format === 'raw' ? RAW_EXTRA_BYTE_COUNT : 0);
        await assertSpaceForPhoto(requiredByteCount);
        try {
            await files.writeText(getIngestionMarkerPath(photo.id), isResumable ? uri : '');
            await files.writeText(getRecordPath(photo.id), JSON.stringify(photo));
            await writeAtomically(files, photo.fileUri, (path) => files.copyFrom(uri, path));
        } catch (error) {
            await files.remove(getPhotoDirectory(photo.id));
            // Another app may have filled the disk since the first check.
            await assertSpaceForPhoto(requiredByteCount);
            throw error;
        }
    }

    /** The next launch removes a marker that stays. */
    function removeMarker(photoId) {
        return files.remove(getIngestionMarkerPath(photoId)).catch(noop);
    }

    /** Only a JPEG that fits in memory is cropped. For any other shot, the ratio becomes the initial crop. */
    function addInitialCrop(photo) {
        const fitsInMemory = decoder.getMaxLongEdge(photo) >= getLongEdge(photo);
        const keepsFullFrame = photo.format !== 'jpeg' || !fitsInMemory;
        return keepsFullFrame && needsRatioCrop(photo)
            ? { ...photo, initialCropRect: getAspectCropRect(photo, photo.aspect) }
            : photo;
    }

    /** Stores the camera's file, and resolves to the record to pass to `commitCapture`. */
    async function storeCapture({ uri, aspect, location, isSystemSavePending = false }) {
        const captureDate = new Date();
        const bytes = await externalFiles.readBytes(uri);
        const details = inspectShot(bytes, uri);
        const record = createNewRecord({
            ...details,
            source: 'camera',
            aspect,
            isSystemSavePending,
            capturedAt: captureDate,
            lat: location?.lat ?? null,
            lon: location?.lon ?? null,
            exif: {
                ...details.exif,
                localTime: formatDate(captureDate, "yyyy-MM-dd'T'HH:mm:ss"),
                utcOffset: formatDate(captureDate, 'xxx'),
            },
        });
        const photo = addInitialCrop(record);
        await storeOriginal(photo, { uri, byteCount: bytes.length, isResumable: true });
        return photo;
    }

    /** Adds a stored shot to the Library. Its ratio crop, working copy and thumbnail follow in the queue. */
    async function commitCapture(photo) {
        await records.indexPhoto(photo).catch((cause) => {
            throw new UserError('The photo is saved, and will appear in your Library when you restart Plainlight.', {
                cause,
            });
        });
        if (photo.state === 'quarantined') {
            await removeMarker(photo.id);
            throw new UserError("Plainlight can't open this shot, so it is set aside in your Library.");
        }
        jobQueue.schedulePhotos([photo.id], { isUrgent: true });
        await removeMarker(photo.id);
        return photo;
    }

    /** Adds a photo that already has an id. `writeFiles()` stores its edit, and resolves to changes of its record. */
    async function insertWithFiles(newPhoto, { uri, byteCount }, writeFiles) {
        ingestedIds.add(newPhoto.id);
        const photo = { ...newPhoto, ...(await writeFiles()) };
        await storeOriginal(photo, { uri, byteCount });
        await records.indexPhoto(photo);
        jobQueue.schedulePhotos([photo.id]);
        await removeMarker(photo.id);
        return photo;
    }

    async function reuseExistingPhoto(photo) {
        if (photo.state === 'active') {
            return { photo, outcome: 'duplicate' };
        }
        if (photo.state === 'trashed') {
            const [restoredPhoto] = await recycleBin.restorePhotos([photo.id]);
            return { photo: restoredPhoto, outcome: 'restored' };
        }
        return { photo: await jobQueue.retryPhoto(photo.id), outcome: 'imported' };
    }

    /** To call the good copy of a damaged original a duplicate would invite the user to delete it. */
    async function repairOriginal(photo, { uri, byteCount }) {
        await assertSpaceForPhoto(byteCount);
        await records.updatePhotos([photo.id], () =>
            writeAtomically(files, photo.fileUri, (path) => files.copyFrom(uri, path)),
        );
        return { photo: await jobQueue.retryPhoto(photo.id), outcome: 'repaired' };
    }

    async function inspectPickedFile(uri, name) {
        const bytes = await externalFiles.readBytes(uri);
        const details = inspectPhoto(bytes, name);
        await findContainer(bytes).verifyChecksums?.(bytes);
        return { ...details, contentHash: await hashContent(bytes) };
    }

    async function importFile({ uri, name }) {
        const byteCount = await externalFiles.getSize(uri);
        assertFileSize(byteCount);
        const details = await inspectPickedFile(uri, name);
        const matchingPhotos = await records.findPhotosByHash(details.contentHash);
        const existingPhoto = matchingPhotos.find((photo) => photo.state !== 'purging');
        if (existingPhoto) {
            const isIntact = await hasContentHash(files, existingPhoto.fileUri, details.contentHash);
            return isIntact ? reuseExistingPhoto(existingPhoto) : repairOriginal(existingPhoto, { uri, byteCount });
        }
        const newPhoto = createNewRecord({ ...details, state: 'importing', name });
        try {
            await storeOriginal(newPhoto, { uri, byteCount });
            await records.indexPhoto(newPhoto);
            const photo = await jobQueue.waitUntilReady(newPhoto.id);
            jobQueue.schedulePhotos([photo.id], { isUrgent: true });
            return { photo, outcome: 'imported' };
        } catch (error) {
            await recycleBin.purgePhotos([newPhoto.id]);
            throw error;
        } finally {
            await removeMarker(newPhoto.id);
        }
    }

    return {
        assertSpaceForPhoto,
        storeCapture,
        commitCapture,
        insertWithFiles,
        repairOriginal,
        /** Resolves to `{photo, outcome}`, where `outcome` is 'imported', 'duplicate', 'restored' or 'repaired'. */
        importFile: (pickedFile) => importQueue.add(() => importFile(pickedFile)),
        /** Such a photo's directory may precede its record, so recovery must leave it alone. */
        wasIngestedSinceLaunch: (photoId) => ingestedIds.has(photoId),
    };
}
