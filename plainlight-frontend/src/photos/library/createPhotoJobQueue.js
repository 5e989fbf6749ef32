import noop from 'lodash/noop';
import PQueue from 'p-queue';
import { UserError } from '../../utilities/UserError';
import { createFileVerifier } from '../storage/hashContent';
import { needsRatioCrop } from './aspectRatio';
import { isPrepared, needsDevelopment, preparePhoto } from './preparePhoto';
import { refreshThumbnail } from './refreshThumbnail';

// By a photo's source. A process can die for other reasons, and the camera's own file is hardly ever the cause.
const MAX_UNFINISHED_JOB_COUNTS = { import: 2, camera: 5 };
const CRASH_REASON = 'Plainlight closed while opening this file.';

/** Prepares photos and renders thumbnails. The records say what is still to do, so the work resumes after a crash. */
export function createPhotoJobQueue(services) {
    const context = { ...services, workingCopyVerifier: createFileVerifier(services.files) };
    const { appLifecycle, engine, records } = context;
    // Hands the engine one photo at a time, so that a backlog never delays an export.
    const backlog = new PQueue({ concurrency: 1 });
    const preparationsById = new Map();
    const remadeThumbnailIds = new Set();

    function quarantinePhoto(photoId, quarantineReason) {
        return records.updatePhotos([photoId], () => ({ state: 'quarantined', quarantineReason }));
    }

    /** The count is raised on disk while `runJob` runs, so it survives only if the process dies in the foreground. */
    async function runWithCrashGuard(photo, runJob) {
        const unfinishedJobCount = await records.getUnfinishedJobCount(photo.id);
        if (unfinishedJobCount >= MAX_UNFINISHED_JOB_COUNTS[photo.source]) {
            await quarantinePhoto(photo.id, CRASH_REASON);
            throw new UserError(CRASH_REASON);
        }
        await records.setUnfinishedJobCount(photo.id, unfinishedJobCount + 1);
        const clearCount = () => records.setUnfinishedJobCount(photo.id, 0);
        const subscription = appLifecycle.addLeaveListener(() => clearCount().catch(noop));
        try {
            await runJob(context, photo);
        } finally {
            subscription.remove();
            await clearCount();
        }
    }

    async function getAvailablePhoto(photoId) {
        const photo = await records.getPhoto(photoId);
        if (!photo || photo.state === 'purging') {
            throw new UserError('This photo is no longer in your library.', { code: 'not-found' });
        }
        if (photo.state === 'quarantined') {
            throw new UserError(photo.quarantineReason);
        }
        return photo;
    }

    async function prepareIfNeeded(photoId) {
        const photo = await getAvailablePhoto(photoId);
        if (await isPrepared(context, photo)) {
            return photo;
        }
        await engine.enqueue(() => runWithCrashGuard(photo, preparePhoto), { priority: 'user' });
        return getAvailablePhoto(photoId);
    }

    /** Resolves to the record once its original is final and its working copy exists. */
    function waitUntilReady(photoId) {
        if (!preparationsById.has(photoId)) {
            const preparation = prepareIfNeeded(photoId).finally(() => preparationsById.delete(photoId));
            preparationsById.set(photoId, preparation);
        }
        return preparationsById.get(photoId);
    }

    /** Resolves to the record once its original is final. Only a ratio crop requires the file to decode. */
    async function waitForOriginal(photoId) {
        const photo = await getAvailablePhoto(photoId);
        return needsRatioCrop(photo) ? waitUntilReady(photoId) : photo;
    }

    /** Resolves to the record once it has its original's hash and, for a DNG, the result of its development. */
    async function waitForFinalRecord(photoId) {
        const photo = await getAvailablePhoto(photoId);
        return !photo.contentHash || needsDevelopment(photo) ? waitUntilReady(photoId) : photo;
    }

    /**
     * An 'importing' photo is on no screen, so one that the decoder refuses is quarantined, where the user sees it.
     * After a storage failure it stays as it is, and the next launch tries again.
     */
    async function prepareOrQuarantine(photoId) {
        try {
            return await waitUntilReady(photoId);
        } catch (error) {
            if (error instanceof UserError && (await records.getPhoto(photoId))?.state === 'importing') {
                await quarantinePhoto(photoId, error.message);
            }
            throw error;
        }
    }

    async function processPhoto(photoId) {
        try {
            const photo = await prepareOrQuarantine(photoId);
            if (photo.isThumbnailStale) {
                await engine.enqueue(() => runWithCrashGuard(photo, refreshThumbnail), { priority: 'background' });
            }
        } catch (error) {
            // Opening the photo repeats the work and shows the error, and the next launch schedules it again.
            console.warn(`Processing photo ${photoId} failed`, error);
        }
    }

    function schedulePhotos(photoIds, { isUrgent = false } = {}) {
        photoIds.forEach((photoId) => backlog.add(() => processPhoto(photoId), { priority: isUrgent ? 1 : 0 }));
    }

    /** For a thumbnail that failed to load. It acts once for each photo, in case the new one fails too. */
    async function remakeThumbnail({ id }) {
        if (remadeThumbnailIds.has(id)) {
            return;
        }
        remadeThumbnailIds.add(id);
        try {
            await records.updatePhotos([id], () => ({ isThumbnailStale: true }));
            schedulePhotos([id]);
        } catch (error) {
            console.warn(`Marking the thumbnail of photo ${id} as stale failed`, error);
        }
    }

    /** Prepares a quarantined photo again. If it is refused, it returns to quarantine. */
    async function retryPhoto(photoId) {
        await records.setUnfinishedJobCount(photoId, 0);
        await records.updatePhotos([photoId], () => ({
            state: 'importing',
            trashedAt: null,
            quarantineReason: undefined,
            workingCopyPath: null,
            isThumbnailStale: true,
        }));
        const photo = await prepareOrQuarantine(photoId);
        schedulePhotos([photoId], { isUrgent: true });
        return photo;
    }

    return {
        remakeThumbnail,
        schedulePhotos,
        waitForFinalRecord,
        waitForOriginal,
        waitUntilReady,
        retryPhoto,
        waitUntilIdle: () => backlog.onIdle(),
    };
}
