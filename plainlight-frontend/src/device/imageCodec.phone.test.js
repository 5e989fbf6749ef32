import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { imageCodec } from './imageCodec';

const mockFiles = new Map();

jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: function (...segments) {
        const uri = segments.join('/');
        return {
            uri,
            create: () => mockFiles.set(uri, null),
            write: (bytes) => mockFiles.set(uri, bytes),
            bytes: async () => mockFiles.get(uri),
            delete: () => mockFiles.delete(uri),
        };
    },
}));

const INPUT = { bytes: Uint8Array.of(1), format: 'raw' };
const OUTPUT_BYTES = Uint8Array.of(2);
const saveAsync = jest.fn(async () => {
    mockFiles.set('file:///cache/saved', OUTPUT_BYTES);
    return { uri: 'file:///cache/saved' };
});

beforeEach(() => {
    jest.clearAllMocks();
    Image.loadAsync.mockResolvedValue({ release() {} });
    ImageManipulator.manipulate.mockReturnValue({
        renderAsync: async () => ({ saveAsync, release() {} }),
        release() {},
    });
});

test('transcodeImage returns the saved file and leaves no temporary file', async () => {
    expect(await imageCodec.transcodeImage(INPUT, { format: 'png' })).toBe(OUTPUT_BYTES);
    expect(mockFiles.size).toBe(0);
});

test('transcodeImage leaves no temporary file after a failure', async () => {
    Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));
    await expect(imageCodec.transcodeImage(INPUT, { format: 'jpeg', longEdge: 2048 })).rejects.toThrow(
        'Failed to load',
    );
    expect(mockFiles.size).toBe(0);
});

test('transcodeImage subsamples in the codec when given longEdge', async () => {
    await imageCodec.transcodeImage(INPUT, { format: 'jpeg', longEdge: 2048 });
    const expectedSource = { uri: expect.stringMatching(/\.dng$/) };
    expect(Image.loadAsync).toHaveBeenCalledWith(expectedSource, { maxWidth: 2048, maxHeight: 2048 });
});

test('transcodeImage passes quality as a fraction', async () => {
    await imageCodec.transcodeImage(INPUT, { format: 'jpeg', quality: 95 });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.95 });
});

test('transcodeImage loads a full-size DNG with its extension as the format hint', async () => {
    await imageCodec.transcodeImage(INPUT, { format: 'png' });
    expect(Image.loadAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.dng$/) }, {});
});
