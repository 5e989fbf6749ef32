import { documentPicker } from 'plainlight-frontend/src/device/pickers';
import { deleteDatabase, openDatabase } from 'plainlight-frontend/src/device/database';
import { appLifecycle, gpuAccess } from 'plainlight-frontend/src/device/appState';
import { locationProvider } from 'plainlight-frontend/src/device/locationProvider';
import { typefaces } from 'plainlight-frontend/src/device/typefaces';
import { createBackupStorage } from '../standIns/backupStorage';
import { createBrowserAiService } from '../standIns/browserAiService';
import { cameras } from '../standIns/cameras';
import { createFileStore, externalFiles } from '../standIns/files';
import { imageCodec } from '../standIns/imageCodec';
import { imageEncoder } from '../standIns/imageEncoder';
import { motionSensor } from '../standIns/motionSensor';
import { photoPicker } from '../standIns/photoPicker';
import { rawUnpacker } from '../standIns/rawUnpacker';
import { secrets } from '../standIns/secrets';
import { shareSheet } from '../standIns/shareSheet';
import { systemLibrary } from '../standIns/systemLibrary';

/** The counterpart of `createPhoneServices`: real adapters where they work in a browser, stand-ins elsewhere. */
export function createBrowserServices() {
    const cacheFiles = createFileStore('cache');
    return {
        aiService: createBrowserAiService(),
        appLifecycle,
        backupStorage: createBackupStorage(cacheFiles),
        cacheFiles,
        cameras,
        documentPicker,
        externalFiles,
        files: createFileStore('documents'),
        gpuAccess,
        imageCodec,
        imageEncoder,
        locationProvider,
        motionSensor,
        openDatabase,
        photoPicker,
        rawUnpacker,
        secrets,
        deleteDatabase,
        // Saving to the system library is a download here, which would interrupt every shot.
        settingsDefaults: { autoSaveToSystem: false },
        shareSheet,
        systemLibrary,
        typefaces,
    };
}
