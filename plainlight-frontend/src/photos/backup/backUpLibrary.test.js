import { createDrive, DRIVE_DIRECTORY, launchWithDrive, restoreOnNewPhone } from '../../../test/storage/backupDrives';
import * as fc from 'fast-check';
import map from 'lodash/map';
import { createImageBytes, saveExposure, setExposure } from '../../../test/storage/createTestDevice';
import { classifyFiles, getOriginalBackupPath } from './backupPaths';

const truncateFile = (bytes) => bytes.subarray(0, bytes.length / 2);

let drive;
let phone;
let library;
let photo;

async function restoreOnlyPhoto() {
    const { userData, problems } = await restoreOnNewPhone(drive);
    expect({ photoCount: userData.photos.length, problems }).toEqual({ photoCount: 1, problems: [] });
    return userData.photos[0];
}

async function purgePhoto() {
    await library.trashPhotos([photo.id]);
    await library.purgePhotos([photo.id]);
}

beforeEach(async () => {
    drive = createDrive();
    phone = await launchWithDrive(drive);
    ({ library } = phone);
    photo = await saveExposure(library, await phone.importImage('olive'), 1);
    await phone.userFiles.presets.updateValue(() => [{ id: 'warm', name: 'Warm', params: {} }]);
    await phone.backUp();
});

afterEach(() => jest.restoreAllMocks());

test('an original is stored byte for byte, under its month and name', () => {
    const [path] = drive.listFiles(/Originals/);
    expect(path).toMatch(/^drive\/Plainlight Backup\/Originals\/\d{4}-\d\d\/photo_[0-9a-f]{12}\.jpg$/);
    expect(drive.contents.get(path)).toEqual(phone.device.contents.get(photo.fileUri));
});

test('any photo name gives a portable file name that a listing recognizes', () => {
    fc.assert(
        fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 300, size: 'max' })), (name) => {
            const path = getOriginalBackupPath({ ...photo, name }, photo.contentHash);
            expect(path).toMatch(/^Originals\/[\d-]+\/[^\\/:*?"<>|.\s\p{Cc}]+\.jpg$/u);
            expect(Buffer.byteLength(path.split('/').at(-1))).toBeLessThanOrEqual(255);
            expect(classifyFiles([{ path }]).originals).toHaveLength(1);
        }),
    );
});

test('a shot that is still in the queue is backed up in its ratio', async () => {
    const { uri } = phone.device.addExternalFile(await createImageBytes({ color: 'teal' }));
    const { id } = await library.commitCapture(await library.storeCapture({ uri, aspect: '1:1' }));
    await phone.backUp();
    await library.waitUntilIdle();
    const [path] = drive.listFiles(/Originals.*Plainlight_/);
    expect(drive.contents.get(path)).toEqual(phone.device.contents.get(`photos/${id}/original-cut.jpg`));
});

describe('a later backup', () => {
    test('writes nothing if nothing has changed', async () => {
        const copyInto = jest.spyOn(phone.backupStorage, 'copyInto');
        await phone.backUp();
        expect(copyInto).not.toHaveBeenCalled();
    });

    test.each([
        ['a save', () => saveExposure(library, photo, 2)],
        ['a favorite', () => library.setFavorite([photo.id], true)],
        ['a new album', () => library.addToAlbum([photo.id], 'trip')],
        ['a deletion', () => library.trashPhotos([photo.id])],
        ['a draft', async () => library.saveDraft(setExposure(await library.loadEditStack(photo), 3))],
    ])('writes only the sidecar after %s', async (name, changePhoto) => {
        await changePhoto();
        const copyInto = jest.spyOn(phone.backupStorage, 'copyInto');
        await phone.backUp();
        expect(map(copyInto.mock.calls, 2)).toEqual([expect.stringContaining(photo.id)]);
    });

    test.each([
        ['a truncated original', /Originals/, truncateFile],
        ['a deleted original', /Originals/, () => null],
        ['a truncated sidecar', /Edits/, truncateFile],
        ['a truncated manifest', /plainlight-backup/, truncateFile],
    ])('replaces %s', async (name, pattern, transformBytes) => {
        drive.changeFiles(pattern, transformBytes);
        await phone.backUp();
        expect((await restoreOnlyPhoto()).stack.params.exposure).toBe(1);
    });

    test('keeps its copy of an original that is damaged on the phone, and names the photo', async () => {
        phone.device.contents.set(photo.fileUri, Uint8Array.of(1));
        await library.setFavorite([photo.id], true);
        const { problems } = await phone.backUp();
        expect(problems).toEqual([{ name: 'photo.jpg', reason: expect.stringContaining('damaged on this phone') }]);
        expect((await restoreOnlyPhoto()).originalHash).toBe(photo.contentHash);
    });

    test('keeps its copy of an edit that is damaged on the phone', async () => {
        phone.device.contents.set(photo.editPaths[0], Uint8Array.of(1));
        await library.setFavorite([photo.id], true);
        await phone.backUp();
        expect((await restoreOnlyPhoto()).stack.params.exposure).toBe(1);
    });

    test('keeps its copy of an edit that the phone has only partly recovered', async () => {
        const text = await phone.files.readText(photo.editPaths[0]);
        await phone.files.writeText(photo.editPaths[0], text.replaceAll('"exposure"', '"exposurf"'));
        await library.loadEditStack(photo);
        await phone.backUp();
        expect((await restoreOnlyPhoto()).stack.params.exposure).toBe(1);
    });

    test('takes an edit that was saved after the clock was set back', async () => {
        jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2020-01-01'));
        await saveExposure(library, photo, 2);
        await phone.backUp();
        expect((await restoreOnlyPhoto()).stack.params.exposure).toBe(2);
    });

    test('keeps a photo that was purged from the library, and counts it', async () => {
        await purgePhoto();
        expect(await phone.backUp()).toMatchObject({ absentCount: 1 });
        expect((await restoreOnlyPhoto()).record.id).toBe(photo.id);
    });

    test('removes only the purged photos when it is asked to', async () => {
        const keptPhoto = await phone.importImage('navy');
        await phone.backUp();
        await purgePhoto();
        await phone.backUp({ removesAbsentPhotos: true });
        expect((await restoreOnlyPhoto()).record.id).toBe(keptPhoto.id);
    });

    test('drops a preset that was deleted', async () => {
        await phone.userFiles.presets.updateValue(() => []);
        await phone.backUp();
        expect((await restoreOnNewPhone(drive)).userData.presets).toEqual([]);
    });

    test('from a new install that has the same file keeps the earlier edit and presets', async () => {
        const newInstall = await launchWithDrive(drive);
        await newInstall.importImage('olive');
        await newInstall.backUp();
        const { photos, presets } = (await restoreOnNewPhone(drive)).userData;
        expect([map(photos, 'stack.params.exposure'), map(presets, 'name')]).toEqual([[1], ['Warm']]);
    });

    test('adds no second backup if the user picks the backup itself', async () => {
        const paths = drive.listFiles();
        await phone.backup.backUpTo({ uri: 'drive/Plainlight Backup' });
        expect(drive.listFiles()).toEqual(paths);
    });

    test('that fills the drive says so, and leaves the earlier one usable', async () => {
        await saveExposure(library, photo, 2);
        drive.capacity = drive.getUsedByteCount() + 100;
        await expect(phone.backUp()).rejects.toThrow('has free space');
        expect(map((await restoreOnNewPhone(drive)).userData.photos, 'stack.params.exposure')).toEqual([1]);
    });

    test('continues where a canceled one stopped', async () => {
        await phone.importImage('navy');
        await phone.importImage('maroon');
        await expect(phone.backUp({ onProgress: phone.backup.cancelTransfer })).rejects.toThrow('aborted');
        expect(await phone.backUp()).toMatchObject({ copiedCount: 1 });
    });

    test('refuses a backup from a later version, and leaves it alone', async () => {
        drive.changeFiles(/plainlight-backup/, (bytes) => bytes.toString().replace('"backup":1', '"backup":2'));
        const paths = drive.listFiles();
        await saveExposure(library, photo, 2);
        await expect(phone.backUp()).rejects.toThrow('newer version of Plainlight');
        expect(drive.listFiles()).toEqual(paths);
    });
});

describe('after a relaunch', () => {
    const relaunchApp = () => launchWithDrive(drive, { device: phone.device });

    test('the status has the time of the last backup, and no changes', async () => {
        const { backup } = await relaunchApp();
        expect(await backup.readStatus()).toMatchObject({ finishedAt: expect.any(String), changedCount: 0 });
    });

    test('the status counts each new or changed photo once', async () => {
        await phone.importImage('navy');
        await library.setFavorite([photo.id], true);
        await saveExposure(library, photo, 2);
        expect(await (await relaunchApp()).backup.readStatus()).toMatchObject({ changedCount: 2 });
    });

    test('a directory within reach is used without the picker', async () => {
        const { backup, backupStorage } = await relaunchApp();
        expect(await backup.findDestination()).toEqual(DRIVE_DIRECTORY);
        expect(backupStorage.pickDestination).not.toHaveBeenCalled();
    });

    test('a directory out of reach opens the picker there', async () => {
        const { backup, backupStorage } = await relaunchApp();
        drive.contents.clear();
        await backup.findDestination();
        expect(backupStorage.pickDestination).toHaveBeenCalledWith(DRIVE_DIRECTORY.uri);
    });
});
