import { PHOTOS_DIRECTORY } from '../storage/photoFiles';
import { listExpiredPhotos } from './binRetention';
import { recoverPhoto } from './recoverPhoto';

// A failed task leaves its work on disk for the next launch, and must not stop the other tasks.
function reportFailure(error) {
    console.warn('A launch task of the library failed', error);
}

async function recoverOrphans(context, photos) {
    const recordedIds = new Set(photos.map((photo) => photo.id));
    for (const photoId of await context.files.list(PHOTOS_DIRECTORY)) {
        if (!recordedIds.has(photoId) && !context.ingestion.wasIngestedSinceLaunch(photoId)) {
            await recoverPhoto(context, photoId).catch(reportFailure);
        }
    }
}

/** Purges expired photos, resumes unfinished work and takes back originals without a record. It never rejects. */
export async function runLaunchTasks(context, photos, { binDays }) {
    const { jobQueue, recycleBin } = context;
    const purgedPhotos = new Set([
        ...photos.filter((photo) => photo.state === 'purging'),
        ...listExpiredPhotos(photos, binDays),
    ]);
    if (purgedPhotos.size > 0) {
        await recycleBin.purgePhotos([...purgedPhotos].map((photo) => photo.id)).catch(reportFailure);
    }
    const unfinishedPhotos = photos.filter(
        (photo) => photo.isThumbnailStale && photo.state !== 'quarantined' && !purgedPhotos.has(photo),
    );
    jobQueue.schedulePhotos(unfinishedPhotos.map((photo) => photo.id).reverse());
    await recoverOrphans(context, photos).catch(reportFailure);
}
