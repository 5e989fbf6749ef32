import { createConfiguredAiService } from '../api/configuredAiService';
import { cameras } from './cameras';
import { openDatabase } from './database';
import { documentPicker } from './documentPicker';
import { cacheFiles, externalFiles, files } from './files';
import { gpuAccess } from './gpuAccess';
import { imageCodec } from './imageCodec';
import { imageEncoder } from './imageEncoder';
import { limitThumbnailCache } from './limitThumbnailCache';
import { locationProvider } from './locationProvider';
import { motionSensor } from './motionSensor';
import { photoPicker } from './photoPicker';
import { secrets } from './secrets';
import { shareSheet } from './shareSheet';
import { systemLibrary } from './systemLibrary';
import { typefaces } from './typefaces';

/** Everything that App needs from the phone. `aiService` is null in a build without a backend address. */
export function createPhoneServices() {
    limitThumbnailCache();
    return {
        aiService: createConfiguredAiService(),
        cacheFiles,
        cameras,
        documentPicker,
        externalFiles,
        files,
        gpuAccess,
        imageCodec,
        imageEncoder,
        locationProvider,
        motionSensor,
        openDatabase,
        photoPicker,
        secrets,
        shareSheet,
        systemLibrary,
        typefaces,
    };
}
