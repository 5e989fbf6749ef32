import noop from 'lodash/noop';
import PQueue from 'p-queue';
import { UserError } from '../utilities/UserError';

export function createCaptureService({ exporter, externalFiles, library }) {
    const systemLibraryQueue = new PQueue({ concurrency: 1 });

    async function explainCaptureFailure(cause) {
        // On a full disk the camera fails first, with an error that differs by system.
        await library.assertSpaceForPhoto();
        throw cause instanceof UserError
            ? cause
            : new UserError("Couldn't take the photo. Please try again.", { code: 'capture-failed', cause });
    }

    /**
     * Resolves with the photo once it is in the Library. `captureFile` resolves with the URI of the camera's file.
     * `onStored` is called as soon as that file is safe on disk, when the next shot can start.
     */
    async function takePhoto(captureFile, aspect, { location, shouldSaveToSystem, onStored = noop } = {}) {
        const uri = await captureFile().catch(explainCaptureFailure);
        const shot = { uri, aspect, location, isSystemSavePending: shouldSaveToSystem };
        const photo = await library.storeCapture(shot).finally(() => {
            // A temporary file that cannot be removed does not fail the shot; the system clears it later.
            externalFiles.release(uri).catch(noop);
        });
        onStored();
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

    return { resumeSystemLibrarySaves, saveToSystemLibrary, takePhoto };
}
