import { millisecondsInDay } from 'date-fns/constants';
import { createFaultInjector } from '../../../test/storage/createFaultInjector';
import { createImageBytes, createTestDevice, saveExposure } from '../../../test/storage/createTestDevice';
import { UserError } from '../../utilities/UserError';

let device;
let database;
let library;

beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    device = await createTestDevice();
    ({ database, library } = await device.launchApp());
});

afterEach(async () => {
    await library.waitUntilIdle();
    jest.restoreAllMocks();
});

async function relaunchApp() {
    ({ database, library } = await device.launchApp());
    return library.listPhotos();
}

describe('the bin at launch', () => {
    async function relaunchAfterDaysInBin(dayCount) {
        await library.trashPhotos([(await device.importImage(library)).id]);
        const launchTime = Date.now() + dayCount * millisecondsInDay;
        jest.spyOn(Date, 'now').mockReturnValue(launchTime);
        return relaunchApp();
    }

    test('keeps a photo until binDays have passed', async () => {
        expect(await relaunchAfterDaysInBin(29.9)).toMatchObject([{ state: 'trashed' }]);
    });

    test('removes the record and files of a photo after binDays', async () => {
        expect(await relaunchAfterDaysInBin(30)).toEqual([]);
        expect(device.contents.size).toBe(0);
    });

    test('keeps an expired photo that is restored after the records were listed', async () => {
        const { id, fileUri } = await device.importImage(library);
        await library.trashPhotos([id]);
        jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 31 * millisecondsInDay);
        ({ library } = device.createTestRuntime());
        const listedPhotos = await library.listPhotos();
        await library.restorePhotos([id]);
        library.runLaunchTasks(listedPhotos, { binDays: 30 });
        await library.waitUntilIdle();
        expect(await library.listPhotos()).toMatchObject([{ id, state: 'active' }]);
        expect(device.contents.has(fileUri)).toBe(true);
    });
});

describe('recovery', () => {
    test('takes back an original without a record, with its edit', async () => {
        const { id } = await saveExposure(library, await device.importImage(library), 1);
        await database.runAsync('DELETE FROM photos');
        const [photo] = await relaunchApp();
        expect(photo).toMatchObject({ id, state: 'active', name: 'photo.jpg', isEdited: true });
        expect((await library.loadEditStack(photo)).params.exposure).toBe(1);
    });

    test('takes back an original that is alone in its directory', async () => {
        await device.files.writeBytes('photos/orphan/original.jpg', await createImageBytes());
        expect(await relaunchApp()).toMatchObject([{ state: 'active', aspect: '4:3', exif: { model: 'Test camera' } }]);
    });

    test('quarantines an unreadable original instead of removing it', async () => {
        await device.files.writeText('photos/orphan/original.jpg', 'not an image');
        expect(await relaunchApp()).toMatchObject([{ state: 'quarantined' }]);
        expect(await device.files.readText('photos/orphan/original.jpg')).toBe('not an image');
    });

    test('quarantines a recovered original that the decoder refuses', async () => {
        await device.files.writeBytes('photos/orphan/original.jpg', await createImageBytes());
        const createWorkingCopy = () => Promise.reject(new UserError('Damaged'));
        await device.launchApp({ decoderOverrides: { createWorkingCopy } });
        expect(await relaunchApp()).toMatchObject([{ state: 'quarantined', quarantineReason: 'Damaged' }]);
    });

    test.each(['{"id": "trunc', '{"state": "active"}', 'null'])('rebuilds the damaged record %s', async (record) => {
        const damagedPhoto = await device.importImage(library, { color: 'red' });
        const otherPhoto = await device.importImage(library, { color: 'blue' });
        await database.runAsync('UPDATE photos SET record = ? WHERE id = ?', [record, damagedPhoto.id]);
        expect(await library.listPhotos()).toEqual([otherPhoto]);
        expect(await relaunchApp()).toMatchObject([{ id: damagedPhoto.id, state: 'active' }, otherPhoto]);
    });

    test('rebuilds a truncated working copy when the photo is opened', async () => {
        const { id, workingCopyPath } = await device.importImage(library);
        const expectedBytes = device.contents.get(workingCopyPath);
        await device.files.writeBytes(workingCopyPath, []);
        expect(device.contents.get((await library.waitUntilReady(id)).workingCopyPath)).toEqual(expectedBytes);
    });

    test('leaves alone a shot that is taken after the records were listed', async () => {
        ({ library } = device.createTestRuntime());
        const listedPhotos = await library.listPhotos();
        const photo = await library.storeCapture({
            uri: device.addExternalFile(await createImageBytes()).uri,
            aspect: '4:3',
        });
        const { id } = await library.commitCapture(photo);
        await library.setFavorite([id], true);
        library.runLaunchTasks(listedPhotos, { binDays: 30 });
        await library.waitUntilIdle();
        expect(await library.listPhotos()).toMatchObject([{ id, favorite: true }]);
    });

    test.each([0, 1, 2, 3])('migrates a database whose first migration stopped at operation %i', async (faultIndex) => {
        device = await createTestDevice();
        const faultInjector = createFaultInjector({ mode: 'stop', faultIndex });
        device.launchApp({ faultInjector });
        await faultInjector.waitUntilStopped();
        expect(await relaunchApp()).toEqual([]);
    });
});

describe('a file whose decoding kills the process', () => {
    /** Resolves to whether the decoder was called, in which case that process never continues. */
    function launchWithFatalDecoder(runAction = () => {}) {
        return new Promise((resolve) => {
            const createWorkingCopy = () => new Promise(() => resolve(true));
            device
                .launchApp({ decoderOverrides: { createWorkingCopy } })
                .then(runAction)
                .then(() => resolve(false));
        });
    }

    beforeEach(async () => {
        const pickedFile = device.addExternalFile(await createImageBytes(), 'fatal.jpg');
        await launchWithFatalDecoder((runtime) => runtime.library.importFile(pickedFile));
    });

    test('is tried at only one more launch', async () => {
        const attempts = [
            await launchWithFatalDecoder(),
            await launchWithFatalDecoder(),
            await launchWithFatalDecoder(),
        ];
        expect(attempts).toEqual([true, false, false]);
    });

    test('is quarantined under its name', async () => {
        await launchWithFatalDecoder();
        expect(await relaunchApp()).toMatchObject([{ state: 'quarantined', name: 'fatal.jpg' }]);
    });

    test('returns to the library when a retry succeeds', async () => {
        await launchWithFatalDecoder();
        const [{ id }] = await relaunchApp();
        expect(await library.retryPhoto(id)).toMatchObject({ state: 'active' });
    });
});
