import { Image } from 'expo-image';
import { Platform } from 'react-native';

// About 120 decoded thumbnails, which is five screens of the grid.
const MAX_CACHE_BYTE_COUNT = 96e6;

/** By default iOS keeps every decoded image until memory runs low. Android's cache has a limit, and no such setting. */
export function limitThumbnailCache() {
    if (Platform.OS === 'ios') {
        Image.configureCache({ maxMemoryCost: MAX_CACHE_BYTE_COUNT });
    }
}
