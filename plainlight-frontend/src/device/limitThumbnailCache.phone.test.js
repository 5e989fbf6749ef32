import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { limitThumbnailCache } from './limitThumbnailCache';

jest.mock('expo-image', () => ({ Image: { configureCache: jest.fn() } }));

test('sets a memory limit on iOS only', () => {
    const expectedCallsByPlatform = { ios: [[{ maxMemoryCost: expect.any(Number) }]], android: [] };
    limitThumbnailCache();
    expect(Image.configureCache.mock.calls).toEqual(expectedCallsByPlatform[Platform.OS]);
});
