import noop from 'lodash/noop';
import PQueue from 'p-queue';
import { UserError } from '../utilities/UserError';
import { resolvePermission } from './permissions';

export function createCaptureService({ exporter, externalFiles, library, locationProvider }) {
    const captureQueue = new PQueue({ concurrency: 1 });
    const systemLibraryQueue = new PQueue({ concurrency: 1 });
    let currentLocation = null;

    /** Keeps the latest fix for `takePhoto` until `signal` is aborted, so that no shot waits for one. */
    async function trackLocation(signal) {
        const permission = await resolvePermission(locationProvider);
        if (!permission.granted) {
            throw new UserError('Location is off for Plainlight, so photos are saved without it.');
        }
        if (signal.aborted) {
            return;
        }
        signal.addEventListener('abort', () => {
            currentLocation = null;
        });
        const unsubscribe = await locationProvider.subscribe((location) => {
            if (!signal.aborted) {
                currentLocation = location;
            }
        });
        if (signal.aborted) {
            unsubscribe();
        } else {
            signal.addEventListener('abort', unsubscribe);
        }
    }

    async function captureOriginal(captureFile, shot) {
        const uri = await captureFile({ location: shot.location }).catch(async (error) => {
            // On a full disk the camera fails first, with an error that differs by system.
            await library.assertSpaceForPhoto();
            throw error;
        });
        try {
            return await library.storeCapture({ ...shot, uri });
        } finally {
            // A temporary file that cannot be removed does not fail the shot; the system clears it later.
            externalFiles.release(uri).catch(noop);
        }
    }

    /**
     * Resolves with the photo once it is in the Library. `onShutterReady` is called before that, as soon as the
     * original is on disk or the shot has failed. Overlapping calls capture one at a time, in call order.
     */
    async function takePhoto(captureFile, aspect, { shouldSaveToSystem, onShutterReady = noop } = {}) {
        const shot = { aspect, location: currentLocation, isSystemSavePending: shouldSaveToSystem };
        const photo = await captureQueue.add(() => captureOriginal(captureFile, shot)).finally(onShutterReady);
        return library.commitCapture(photo);
    }

    async function runPendingSave(photoId) {
        const photo = await library.getPhoto(photoId);
        if (photo?.isSystemSavePending && photo.state === 'active') {
            // The caller reports a failure, so the flag survives only if the process dies.
            await exporter.saveOriginal(photo).finally(() => library.clearPendingSystemSave(photoId));
        }
    }

    /** Copies a shot taken with `shouldSaveToSystem`, once and after its ratio crop. Shots arrive in call order. */
    function saveToSystemLibrary(photo) {
        return systemLibraryQueue.add(() => runPendingSave(photo.id));
    }

    /** Copies the shots that an earlier run did not get to. */
    async function resumeSystemLibrarySaves() {
        await Promise.all((await library.listPendingSystemSaves()).map(saveToSystemLibrary));
    }

    return { resumeSystemLibrarySaves, saveToSystemLibrary, takePhoto, trackLocation };
}
