import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { DisplayP3View } from '../../modules/display-p3';
import { createConfiguredAiService } from '../api/buildSettings';
import { appLifecycle, gpuAccess } from './appState';
import { backupStorage } from './backupStorage';
import { cameras } from './cameras';
import { deleteDatabase, openDatabase } from './database';
import { cacheFiles, externalFiles, files } from './files';
import { imageCodec } from './imageCodec';
import { imageEncoder } from './imageEncoder';
import { locationProvider } from './locationProvider';
import { motionSensor } from './motionSensor';
import { documentPicker, photoPicker } from './pickers';
import { rawUnpacker } from './rawUnpacker';
import { secrets } from './secrets';
import { shareSheet } from './shareSheet';
import { systemLibrary } from './systemLibrary';
import { typefaces } from './typefaces';

// About 120 decoded thumbnails, which is five screens of the grid.
const MAX_THUMBNAIL_CACHE_BYTE_COUNT = 96e6;

/** By default iOS keeps every decoded image until memory runs low. Android's cache has a limit, and no such setting. */
function limitThumbnailCache() {
    if (Platform.OS === 'ios') {
        Image.configureCache({ maxMemoryCost: MAX_THUMBNAIL_CACHE_BYTE_COUNT });
    }
}

/** Everything that App needs from the phone. `aiService` is null in a build without a backend address. */
export function createPhoneServices() {
    limitThumbnailCache();
    return {
        aiService: createConfiguredAiService(),
        appLifecycle,
        backupStorage,
        cacheFiles,
        cameras,
        DisplayP3View,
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
        rawUnpacker,
        secrets,
        deleteDatabase,
        shareSheet,
        systemLibrary,
        typefaces,
    };
}
