import { millisecondsInDay } from 'date-fns/constants';
import { createFaultInjector } from '../../../test/storage/createFaultInjector';
import {
    createImageBytes,
    createTestDevice,
    listStoredPhotos,
    saveExposure,
} from '../../../test/storage/createTestDevice';
import { createListedIds, createTestRecord } from '../../../test/storage/indexedPhotos';
import { writePhotoRows } from '../../database/photoRows';
import { UserError } from '../../utilities/UserError';
import { getInitialRecordPath, getRecordPath } from '../storage/photoFiles';
import { createPhotoRecord } from './createPhotoRecord';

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
    return listStoredPhotos({ database });
}

function shiftClock(dayCount) {
    const time = Date.now() + dayCount * millisecondsInDay;
    jest.spyOn(Date, 'now').mockReturnValue(time);
}

describe('the bin at launch', () => {
    async function relaunchAfterDaysInBin(dayCount) {
        await library.trashPhotos([(await device.importImage(library)).id]);
        shiftClock(dayCount);
        return relaunchApp();
    }

    test('keeps a photo until binDays have passed', async () => {
        expect(await relaunchAfterDaysInBin(29.9)).toMatchObject([{ state: 'trashed' }]);
    });

    test('removes the record and files of a photo after binDays', async () => {
        expect(await relaunchAfterDaysInBin(30)).toEqual([]);
        expect(device.contents.size).toBe(0);
    });

    test('keeps an expired photo that is restored before its purge commits', async () => {
        const { id, fileUri } = await device.importImage(library);
        await library.trashPhotos([id]);
        shiftClock(31);
        const expiredIds = await library.listExpiredIds(30);
        await Promise.all([library.restorePhotos([id]), library.purgePhotos(expiredIds)]);
        expect(await library.listPhotos()).toMatchObject([{ id, state: 'active' }]);
        expect(device.contents.has(fileUri)).toBe(true);
    });

    describe('after a photo was deleted while the clock was a year slow', () => {
        beforeEach(async () => {
            const { id } = await device.importImage(library);
            shiftClock(-365);
            await relaunchApp();
            await library.trashPhotos([id]);
            shiftClock(365);
        });

        test('keeps it when the clock is corrected', async () => {
            expect(await relaunchApp()).toMatchObject([{ state: 'trashed' }]);
        });

        test('removes it binDays after the correction', async () => {
            await relaunchApp();
            shiftClock(30);
            expect(await relaunchApp()).toEqual([]);
        });
    });

    test('removes a photo after binDays although the clock was once a year fast', async () => {
        shiftClock(365);
        await relaunchApp();
        shiftClock(-365);
        expect(await relaunchAfterDaysInBin(30)).toEqual([]);
    });
});

describe('in a large library', () => {
    beforeEach(async () => {
        const photos = createListedIds(1000).map((id) => createTestRecord({ id }));
        await writePhotoRows(database, photos, { isFileCurrent: true });
        jest.spyOn(device.files, 'list');
    });

    test('a launch does not list the photos directory', async () => {
        await relaunchApp();
        expect(device.files.list).not.toHaveBeenCalledWith('photos');
    });

    test('a launch recovers a shot that was stored but not committed', async () => {
        const { uri } = device.addExternalFile(await createImageBytes());
        const { id } = await library.storeCapture({ uri, aspect: '4:3' });
        await relaunchApp();
        expect(await library.getPhoto(id)).toMatchObject({ state: 'active', source: 'camera' });
    });

    test('a launch after a week takes back an original without a record', async () => {
        await device.files.writeBytes('photos/orphan/original.jpg', await createImageBytes());
        shiftClock(7);
        await relaunchApp();
        expect(await library.getPhoto('orphan')).toMatchObject({ state: 'active' });
    });
});

describe('recovery', () => {
    test('takes back a photo that has only an initial record, with its edit', async () => {
        const { id, fileUri, name } = await saveExposure(library, await device.importImage(library), 1);
        const initialRecord = createPhotoRecord({ id, fileUri, name, state: 'importing' });
        await device.files.writeText(getInitialRecordPath(id), JSON.stringify(initialRecord));
        await device.files.remove(getRecordPath(id));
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

    test('takes the newest edit of a photo without a record file, although the clock was set back', async () => {
        const photo = await saveExposure(library, await device.importImage(library), 1);
        shiftClock(-365);
        await saveExposure(library, photo, 2);
        await database.runAsync('DELETE FROM photos');
        await device.files.remove(getRecordPath(photo.id));
        await relaunchApp();
        expect((await library.loadEditStack(photo)).params.exposure).toBe(2);
    });

    test.each(['{"state": "active"}', 'null'])('replaces the damaged row %s from its record file', async (record) => {
        const damagedPhoto = await device.importImage(library, { color: 'red' });
        const otherPhoto = await device.importImage(library, { color: 'blue' });
        await database.runAsync('UPDATE photos SET record = ? WHERE id = ?', [record, damagedPhoto.id]);
        expect(await library.listPhotos()).toEqual([otherPhoto, damagedPhoto]);
    });

    test('remakes a working copy that is damaged at its full size when a later launch opens the photo', async () => {
        const { id, workingCopyPath } = await device.importImage(library);
        const expectedBytes = device.contents.get(workingCopyPath);
        await device.files.writeBytes(workingCopyPath, expectedBytes.slice().fill(0, -20, -10));
        await relaunchApp();
        expect(device.contents.get((await library.waitUntilReady(id)).workingCopyPath)).toEqual(expectedBytes);
    });

    test('remakes a working copy that was truncated since it was checked', async () => {
        const { id, workingCopyPath } = await device.importImage(library);
        const expectedBytes = device.contents.get(workingCopyPath);
        await device.files.writeBytes(workingCopyPath, expectedBytes.slice(0, -10));
        expect(device.contents.get((await library.waitUntilReady(id)).workingCopyPath)).toEqual(expectedBytes);
    });

    test('reads a working copy for its check only once a launch', async () => {
        const { id, workingCopyPath } = await device.importImage(library);
        jest.spyOn(device.files, 'readBytes');
        await relaunchApp();
        await library.waitUntilReady(id);
        await library.waitUntilReady(id);
        expect(device.files.readBytes.mock.calls).toEqual([[workingCopyPath]]);
    });

    test('remakes a thumbnail that failed to load', async () => {
        const photo = await device.importImage(library);
        const expectedBytes = device.contents.get(photo.thumbnailPath);
        await device.files.remove(photo.thumbnailPath);
        await library.remakeThumbnail(photo);
        await library.waitUntilIdle();
        expect(device.contents.get((await library.getPhoto(photo.id)).thumbnailPath)).toEqual(expectedBytes);
    });

    test('leaves alone a shot that is being stored while the launch tasks run', async () => {
        ({ database, library } = device.createTestRuntime());
        await library.storeCapture({ uri: device.addExternalFile(await createImageBytes()).uri, aspect: '4:3' });
        library.runLaunchTasks(() => ({ binDays: 30 }));
        await library.waitUntilIdle();
        expect(await listStoredPhotos({ database })).toEqual([]);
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
