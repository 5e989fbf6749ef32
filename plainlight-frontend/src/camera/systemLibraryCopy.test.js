import noop from 'lodash/noop';
import sharp from 'sharp';
import { createImageBytes, createTestDevice } from '../../test/storage/createTestDevice';
import { createExporter } from '../photos/export/createExporter';
import { UserError } from '../utilities/UserError';
import { createCaptureService } from './createCaptureService';

let device;
let library;
let savedFiles;
let systemLibrary;

beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    device = await createTestDevice();
    savedFiles = [];
    systemLibrary = {
        requestPermission: jest.fn(async () => true),
        saveFile: async ({ uri }) => savedFiles.push(Buffer.from(device.contents.get(uri))),
    };
});

afterEach(() => library.waitUntilIdle());

/** Starts a new process, and resolves to its capture service on the real library and exporter. */
async function launchCaptureService(options) {
    ({ library } = await device.launchApp(options));
    const { files } = device;
    const exporter = createExporter({ library, files, cacheFiles: files, systemLibrary });
    return createCaptureService({ exporter, externalFiles: device.externalFiles, library });
}

async function takePhoto(captureService, { aspect = '4:3', shouldSaveToSystem = true } = {}) {
    const { uri } = device.addExternalFile(await createImageBytes());
    return captureService.takePhoto(async () => uri, aspect, { shouldSaveToSystem });
}

async function relaunchAndResume() {
    await library.waitUntilIdle();
    const captureService = await launchCaptureService();
    await captureService.resumeSystemLibrarySaves();
}

test('saves the cropped file', async () => {
    const captureService = await launchCaptureService();
    await captureService.saveToSystemLibrary(await takePhoto(captureService, { aspect: '1:1' }));
    expect(await sharp(savedFiles[0]).metadata()).toMatchObject({ width: 12, height: 12 });
});

test('saves a shot that the decoder refuses', async () => {
    const createWorkingCopy = () => Promise.reject(new UserError('Damaged'));
    const captureService = await launchCaptureService({ decoderOverrides: { createWorkingCopy } });
    await captureService.saveToSystemLibrary(await takePhoto(captureService));
    expect(savedFiles).toEqual([await createImageBytes()]);
});

test('completes an interrupted save at the next launch, and at no later one', async () => {
    await takePhoto(await launchCaptureService());
    await relaunchAndResume();
    await relaunchAndResume();
    expect(savedFiles).toHaveLength(1);
});

test('saves once a shot that is taken while the library loads', async () => {
    const captureService = await launchCaptureService();
    const photo = await takePhoto(captureService);
    await Promise.all([captureService.saveToSystemLibrary(photo), captureService.resumeSystemLibrarySaves([photo])]);
    expect(savedFiles).toHaveLength(1);
});

describe('the next launch does not save a shot', () => {
    test('that was taken with the setting off', async () => {
        await takePhoto(await launchCaptureService(), { shouldSaveToSystem: false });
        await relaunchAndResume();
        expect(savedFiles).toEqual([]);
    });

    test('that is in the bin', async () => {
        const { id } = await takePhoto(await launchCaptureService());
        await library.trashPhotos([id]);
        await relaunchAndResume();
        expect(savedFiles).toEqual([]);
    });

    test('for which access was refused', async () => {
        const captureService = await launchCaptureService();
        systemLibrary.requestPermission.mockResolvedValueOnce(false);
        await captureService.saveToSystemLibrary(await takePhoto(captureService)).catch(noop);
        await relaunchAndResume();
        expect(savedFiles).toEqual([]);
    });
});
