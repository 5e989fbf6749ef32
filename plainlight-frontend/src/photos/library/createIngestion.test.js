import { load as loadTags } from 'exifreader';
import sharp from 'sharp';
import { createUltraHdrJpeg } from '../../../test/hdrFiles';
import { createImageBytes, createTestDevice, listStoredPhotos } from '../../../test/storage/createTestDevice';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { importBatch } from './importBatch';

let device;
let runtime;
let library;

beforeEach(async () => {
    device = await createTestDevice();
    runtime = await device.launchApp();
    library = runtime.library;
});

afterEach(() => library.waitUntilIdle());

const readOriginal = (photo) => Buffer.from(device.contents.get(photo.fileUri));

describe('import', () => {
    test('keeps the file byte for byte', async () => {
        const photo = await device.importImage(library);
        expect(readOriginal(photo)).toEqual(await createImageBytes());
    });

    test('stores no absolute path, because iOS moves the documents directory on an update', async () => {
        device.files.getUri = (path) => `file:///documents/${path}`;
        ({ library } = await device.launchApp());
        expect(JSON.stringify(await device.importImage(library))).not.toContain('file:');
    });

    test('gives one photo for the same bytes under two names, even at the same time', async () => {
        const bytes = await createImageBytes();
        const results = await Promise.all(
            ['a.jpg', 'b.jpg'].map((name) => library.importFile(device.addExternalFile(bytes, name))),
        );
        expect(results.map(({ outcome }) => outcome)).toEqual(['imported', 'duplicate']);
        expect(await listStoredPhotos(runtime)).toHaveLength(1);
    });

    test('gives two photos for different bytes under one name', async () => {
        await device.importImage(library, { color: 'red' });
        await device.importImage(library, { color: 'blue' });
        expect(await listStoredPhotos(runtime)).toHaveLength(2);
    });

    test('restores a photo that is in the bin', async () => {
        const { id } = await device.importImage(library);
        await library.trashPhotos([id]);
        const result = await library.importFile(device.addExternalFile(await createImageBytes()));
        expect(result).toMatchObject({ outcome: 'restored', photo: { id, state: 'active', trashedAt: null } });
    });

    test.each([
        ['truncated', () => []],
        ['damaged', (bytes) => bytes.slice().fill(0, 100, 200)],
    ])('repairs a %s original instead of reporting a duplicate', async (name, damageBytes) => {
        const photo = await device.importImage(library);
        await device.files.writeBytes(photo.fileUri, damageBytes(device.contents.get(photo.fileUri)));
        const { outcome } = await library.importFile(device.addExternalFile(await createImageBytes()));
        expect(outcome).toBe('repaired');
        expect(readOriginal(photo)).toEqual(await createImageBytes());
    });

    test('refuses a PNG whose pixel data fails its checksum', async () => {
        const bytes = await createImageBytes({ format: 'png' });
        const dataOffset = bytes.indexOf('IDAT') + 4;
        const pickedFile = device.addExternalFile(bytes.fill(0, dataOffset + 4, dataOffset + 12));
        await expect(library.importFile(pickedFile)).rejects.toThrow('This photo is damaged');
    });

    test('accepts a JPEG that lacks only its end marker', async () => {
        const pickedFile = device.addExternalFile((await createImageBytes()).subarray(0, -2));
        expect((await library.importFile(pickedFile)).outcome).toBe('imported');
    });

    test('leaves nothing behind when the pixels cannot be decoded', async () => {
        const createWorkingCopy = () => Promise.reject(new Error('Invalid scan'));
        ({ library } = await device.launchApp({ decoderOverrides: { createWorkingCopy } }));
        await expect(device.importImage(library)).rejects.toThrow('Invalid scan');
        expect(await listStoredPhotos(runtime)).toEqual([]);
        expect(device.contents.size).toBe(0);
    });
});

describe('batch import', () => {
    test('names each skipped file with its reason, and goes on', async () => {
        const bytes = await createImageBytes();
        const pickedFiles = [
            device.addExternalFile([], 'empty.jpg'),
            device.addExternalFile(bytes, 'first.jpg'),
            device.addExternalFile(bytes, 'copy.jpg'),
        ];
        const summary = await importBatch(runtime, pickedFiles, {
            signal: new AbortController().signal,
            onFileStart() {},
        });
        expect(summary.idsByOutcome.imported).toHaveLength(1);
        expect(summary.skippedFiles).toEqual([
            { name: 'empty.jpg', reason: 'This file is empty.' },
            { name: 'copy.jpg', reason: 'Already in your library.' },
        ]);
    });

    test('stops after the current file when aborted, and names the rest', async () => {
        const controller = new AbortController();
        const pickedFiles = [
            device.addExternalFile(await createImageBytes({ color: 'red' })),
            device.addExternalFile(await createImageBytes({ color: 'blue' }), 'blue.jpg'),
        ];
        const summary = await importBatch(runtime, pickedFiles, {
            signal: controller.signal,
            onFileStart: () => controller.abort(),
        });
        expect(summary).toMatchObject({ wasCanceled: true, skippedFiles: [{ name: 'blue.jpg' }] });
        expect(await listStoredPhotos(runtime)).toHaveLength(1);
    });
});

describe('capture', () => {
    async function addCapture(capture) {
        return library.commitCapture(await library.storeCapture(capture));
    }

    async function capturePhoto(bytes, options) {
        const { id } = await addCapture({ uri: device.addExternalFile(bytes).uri, ...options });
        return library.waitUntilReady(id);
    }

    test('keeps a JPEG that fits the ratio byte for byte', async () => {
        const bytes = await createImageBytes();
        expect(readOriginal(await capturePhoto(bytes, { aspect: '4:3' }))).toEqual(bytes);
    });

    test.each([
        ['1:1', { width: 32, height: 24 }, { width: 24, height: 24 }],
        ['16:9', { width: 32, height: 24 }, { width: 32, height: 18 }],
        ['16:9', { width: 24, height: 32 }, { width: 18, height: 32 }],
    ])('crops to %s a JPEG of %j', async (aspect, size, expectedSize) => {
        const photo = await capturePhoto(await createImageBytes(size), { aspect });
        expect(photo).toMatchObject({ ...expectedSize, aspect });
        expect(await sharp(readOriginal(photo)).metadata()).toMatchObject(expectedSize);
    });

    test("a cropped shot keeps the camera's EXIF and gain map", async () => {
        const bytes = await createUltraHdrJpeg({ exif: { IFD2: { BodySerialNumber: '0123456' } }, orientation: 6 });
        const croppedBytes = readOriginal(await capturePhoto(bytes, { aspect: '1:1' }));
        expect(loadTags(croppedBytes).BodySerialNumber.description).toBe('0123456');
        expect(inspectPhoto(croppedBytes)).toMatchObject({ width: 16, height: 16, isHdr: true });
    });

    test('a cropped shot from a camera that writes no EXIF gets the location', async () => {
        const bytes = await sharp(await createImageBytes()).toBuffer();
        const photo = await capturePhoto(bytes, { aspect: '1:1', location: { lat: 48.5, lon: -3.25 } });
        expect(inspectPhoto(readOriginal(photo))).toMatchObject({ lat: 48.5, lon: -3.25 });
    });

    test('gives another format its ratio as an initial crop, which is not an edit', async () => {
        const photo = await capturePhoto(await createImageBytes({ format: 'png' }), { aspect: '1:1' });
        const [savedPhoto] = await library.saveEditStack(await library.loadEditStack(photo));
        expect(savedPhoto).toMatchObject({
            width: 16,
            initialCropRect: { x: 0.125, y: 0, w: 0.75, h: 1 },
            isEdited: false,
        });
    });

    test('gives the initial crop to a stack that is loaded before the shot is prepared', async () => {
        const { uri } = device.addExternalFile(await createImageBytes({ format: 'png' }));
        const stack = await library.loadEditStack(await addCapture({ uri, aspect: '1:1' }));
        expect(stack.cropRect).toEqual({ x: 0.125, y: 0, w: 0.75, h: 1 });
    });

    test('computes a batch edit from the size after the crop', async () => {
        const { uri } = device.addExternalFile(await createImageBytes());
        const { id } = await addCapture({ uri, aspect: '1:1' });
        const transformStack = jest.fn((stack) => stack);
        await library.updateEditStacks([id], transformStack);
        expect(transformStack.mock.calls[0][1]).toMatchObject({ width: 12, height: 12 });
    });

    test('does not crop a JPEG that memory cannot hold at full size', async () => {
        ({ library } = await device.launchApp({ decoderOverrides: { getMaxLongEdge: () => 8 } }));
        const photo = await capturePhoto(await createImageBytes(), { aspect: '1:1' });
        expect(photo).toMatchObject({ width: 16, initialCropRect: { w: 0.75 } });
    });

    test.each([
        ['does not decode', async () => null],
        ['throws an error', () => Promise.reject(new Error('Out of memory'))],
    ])('does not crop an HDR shot whose gain map %s', async (_, openGainMap) => {
        ({ library } = await device.launchApp({ decoderOverrides: { openGainMap } }));
        const bytes = await createUltraHdrJpeg();
        const photo = await capturePhoto(bytes, { aspect: '1:1' });
        expect(readOriginal(photo)).toEqual(Buffer.from(bytes));
        expect(photo).toMatchObject({ isHdr: true, initialCropRect: { x: 0.25, y: 0, w: 0.5, h: 1 } });
    });

    test('recovers a shot whose copy also failed at the next launch', async () => {
        const { uri } = device.addExternalFile(await createImageBytes());
        const photo = await library.storeCapture({ uri, aspect: '4:3' });
        await device.files.remove(photo.fileUri);
        const spies = [
            jest.spyOn(device.files, 'copyFrom').mockRejectedValue(new Error('ENOSPC')),
            jest.spyOn(console, 'warn').mockImplementation(),
        ];
        await device.launchApp();
        spies.forEach((spy) => spy.mockRestore());
        ({ library } = await device.launchApp());
        expect(await library.getPhoto(photo.id)).toMatchObject({ state: 'active' });
    });

    test('keeps two shots with identical bytes', async () => {
        const bytes = await createImageBytes();
        await capturePhoto(bytes, { aspect: '4:3' });
        await capturePhoto(bytes, { aspect: '4:3' });
        expect(await listStoredPhotos(runtime)).toHaveLength(2);
    });

    test('recovers at the next launch a shot that was stored but not committed', async () => {
        const { uri } = device.addExternalFile(await createImageBytes());
        const photo = await library.storeCapture({ uri, aspect: '1:1', location: { lat: 48.5, lon: -3.25 } });
        ({ library } = await device.launchApp());
        expect(await listStoredPhotos(runtime)).toMatchObject([
            { id: photo.id, capturedAt: photo.capturedAt, state: 'active', source: 'camera', width: 12, lat: 48.5 },
        ]);
    });

    describe('that is killed while it copies the file', () => {
        let bytes;
        let uri;

        beforeEach(async () => {
            bytes = await createImageBytes();
            ({ uri } = device.addExternalFile(bytes));
            await new Promise((resolve) => {
                jest.spyOn(device.files, 'copyFrom').mockImplementationOnce(() => new Promise(() => resolve()));
                device.createTestRuntime().library.storeCapture({ uri, aspect: '4:3' });
            });
        });

        test("is completed from the camera's file at the next launch", async () => {
            const [photo] = await listStoredPhotos(await device.launchApp());
            expect(readOriginal(photo)).toEqual(bytes);
        });

        test("leaves no files if the camera's file is gone", async () => {
            await device.externalFiles.release(uri);
            await device.launchApp();
            expect(device.contents.size).toBe(0);
        });
    });

    test('sets aside a file that cannot be read, and says so', async () => {
        const bytes = Buffer.from('an unknown container');
        const { uri } = device.addExternalFile(bytes, 'shot.heic');
        await expect(addCapture({ uri, aspect: '1:1' })).rejects.toThrow('set aside');
        const [photo] = await library.listPhotos({ state: 'quarantined' });
        expect([photo.format, readOriginal(photo)]).toEqual(['heif', bytes]);
    });

    test('says that the photo is saved when only its commit fails', async () => {
        const runtime = await device.launchApp();
        ({ library } = runtime);
        await runtime.database.runAsync('PRAGMA query_only = ON');
        await expect(capturePhoto(await createImageBytes(), { aspect: '4:3' })).rejects.toThrow('The photo is saved');
    });

    test('is refused when storage is low', async () => {
        device.files.getFreeByteCount = async () => 1000;
        ({ library } = await device.launchApp());
        await expect(capturePhoto(await createImageBytes(), { aspect: '4:3' })).rejects.toThrow(
            'Not enough space; photo not saved',
        );
    });
});
