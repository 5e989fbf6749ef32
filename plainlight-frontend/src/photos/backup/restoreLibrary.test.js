import { createDrive, describeUserData, launchWithDrive, restoreOnNewPhone } from '../../../test/storage/backupDrives';
import { millisecondsInDay } from 'date-fns/constants';
import map from 'lodash/map';
import set from 'lodash/set';
import { saveExposure, setExposure } from '../../../test/storage/createTestDevice';
import { computeChecksum } from './backupPaths';

const ORIGINAL_NAME = expect.stringMatching(/^photo_\w+\.jpg$/);

let drive;
let phone;
let photo;

const listExposures = (userData) => map(userData.photos, 'stack.params.exposure');

function advanceClock(dayCount) {
    const time = Date.now() + dayCount * millisecondsInDay;
    jest.spyOn(Date, 'now').mockReturnValue(time);
}

/** Sets one value in the sidecar, and gives it a valid checksum. */
function setSidecarValue(valuePath, value) {
    drive.changeFiles(/Edits/, (bytes) => {
        const document = JSON.parse(bytes);
        set(document.content, valuePath, value);
        return JSON.stringify({ ...document, checksum: computeChecksum(document.content) });
    });
}

beforeEach(async () => {
    drive = createDrive();
    phone = await launchWithDrive(drive);
    const { library, userFiles } = phone;
    photo = await saveExposure(library, await phone.importImage('olive'), 1);
    await library.setFavorite([photo.id], true);
    await library.addToAlbum([photo.id], 'trip');
    await userFiles.albums.updateValue(() => [{ id: 'trip', name: 'Trip' }]);
    await userFiles.presets.updateValue(() => [{ id: 'warm', name: 'Warm', params: { temperature: 20 } }]);
    await userFiles.settings.updateValue(() => ({ grid: 'golden', defaultAspect: '1:1', binDays: 7 }));
    await phone.backUp();
});

afterEach(() => jest.restoreAllMocks());

describe('into the library that was backed up, a restore', () => {
    test('changes nothing', async () => {
        const expected = await describeUserData(phone);
        expect((await phone.restore()).countsByOutcome).toEqual({ added: 0, updated: 0, unchanged: 1 });
        expect(await describeUserData(phone)).toEqual(expected);
    });

    test('keeps a later edit, even if the clock was set back before it', async () => {
        advanceClock(-400);
        await saveExposure(phone.library, photo, 2);
        await phone.restore();
        expect(listExposures(await describeUserData(phone))).toEqual([2]);
    });

    test('replaces an edit that the phone has only partly recovered', async () => {
        const text = await phone.files.readText(photo.editPaths[0]);
        await phone.files.writeText(photo.editPaths[0], text.replaceAll('"exposure"', '"exposurf"'));
        await phone.library.loadEditStack(photo);
        await phone.restore();
        expect(listExposures(await describeUserData(phone))).toEqual([1]);
    });

    test('does not bring back a draft that a later save replaced', async () => {
        await phone.library.saveDraft(setExposure(await phone.library.loadEditStack(photo), 3));
        await phone.backUp();
        await saveExposure(phone.library, photo, 2);
        await phone.library.discardDraft(photo.id);
        await phone.restore();
        expect(await phone.library.loadDraft(photo.id)).toBeNull();
    });

    test.each([
        ['original', () => photo.fileUri],
        ['edit', () => photo.editPaths[0]],
    ])('repairs a damaged %s', async (name, getPath) => {
        const expected = await describeUserData(phone);
        phone.device.contents.set(getPath(), phone.device.contents.get(getPath()).toReversed());
        await phone.restore();
        expect(await describeUserData(phone)).toEqual(expected);
    });

    test('takes a photo out of the bin', async () => {
        await phone.library.trashPhotos([photo.id]);
        await phone.restore();
        expect(await phone.library.listPhotoIds()).toEqual([photo.id]);
    });
});

describe('into a library that imported the same file, a restore', () => {
    let otherPhone;
    let otherPhoto;

    async function restoreUserData() {
        await otherPhone.restore();
        return describeUserData(otherPhone);
    }

    beforeEach(async () => {
        otherPhone = await launchWithDrive(drive);
        otherPhoto = await otherPhone.importImage('olive');
    });

    test('gives that photo the edit and the marks, and adds no copy', async () => {
        expect((await restoreUserData()).photos).toMatchObject([
            {
                record: { id: otherPhoto.id, favorite: true, albumIds: ['trip'], isEdited: true },
                stack: { photoId: otherPhoto.id, params: { exposure: 1 } },
            },
        ]);
    });

    test.each([
        ["keeps the library's edit if it is newer", 1, -1],
        ["takes the backup's edit if it is newer", -1, 1],
    ])('%s', async (name, dayCount, expectedExposure) => {
        advanceClock(dayCount);
        await saveExposure(otherPhone.library, otherPhoto, -1);
        expect(listExposures(await restoreUserData())).toEqual([expectedExposure]);
    });

    test('discards a draft without changes, which would hide the newer edit', async () => {
        await otherPhone.library.saveDraft(await otherPhone.library.loadEditStack(otherPhoto));
        expect((await restoreUserData()).photos[0].draft).toBeNull();
    });

    test('keeps a draft with unsaved changes', async () => {
        await otherPhone.library.saveDraft(setExposure(await otherPhone.library.loadEditStack(otherPhoto), 3));
        expect((await restoreUserData()).photos[0].draft.params.exposure).toBe(3);
    });

    test('joins albums of the same name', async () => {
        await otherPhone.userFiles.albums.updateValue(() => [{ id: 'local', name: 'trip' }]);
        expect(await restoreUserData()).toMatchObject({
            albums: [{ id: 'local' }],
            photos: [{ record: { albumIds: ['local'] } }],
        });
    });

    test('numbers a different preset of the same name, once', async () => {
        await otherPhone.userFiles.presets.updateValue(() => [{ id: 'local', name: 'Warm', params: {} }]);
        await otherPhone.restore();
        expect(map((await restoreUserData()).presets, 'name')).toEqual(['Warm', 'Warm 2']);
    });

    test('takes only the settings that the user has not changed there', async () => {
        await otherPhone.userFiles.settings.updateValue(() => ({ grid: 'none' }));
        expect((await restoreUserData()).settings).toEqual({ grid: 'none', defaultAspect: '1:1', binDays: 7 });
    });

    test("does not take the RAW failures of the first phone's camera", async () => {
        const rawFailures = { failedRawLensIds: ['back:1'], pendingRawLensId: 'back:2' };
        await phone.userFiles.settings.updateValue((settings) => ({ ...settings, ...rawFailures }));
        await phone.backUp();
        expect((await restoreUserData()).settings).toEqual({ grid: 'golden', defaultAspect: '1:1', binDays: 7 });
    });

    test('does not shorten the retention of a bin that holds photos', async () => {
        await otherPhone.library.trashPhotos([(await otherPhone.importImage('navy')).id]);
        expect((await restoreUserData()).settings.binDays).toBeUndefined();
    });
});

test('a trashed photo from an old backup survives the next launch', async () => {
    await phone.library.trashPhotos([photo.id]);
    await phone.backUp();
    advanceClock(100);
    const { device, restore } = await launchWithDrive(drive);
    await restore();
    expect(await (await device.launchApp()).library.listPhotoIds({ state: 'trashed' })).toEqual([photo.id]);
});

describe('from a damaged backup, a restore', () => {
    test('names an original whose hash is wrong, and takes the other photos', async () => {
        drive.changeFiles(/Originals/, (bytes) => bytes.fill(0, bytes.length - 4, bytes.length - 3));
        const otherPhoto = await phone.importImage('navy');
        await phone.backUp();
        expect(await restoreOnNewPhone(drive)).toMatchObject({
            problems: [{ name: ORIGINAL_NAME, reason: 'This file is damaged in the backup.' }],
            userData: { photos: [{ record: { id: otherPhoto.id } }] },
        });
    });

    test('names a missing original', async () => {
        drive.changeFiles(/Originals/, () => null);
        expect(map((await restoreOnNewPhone(drive)).problems, 'reason')).toEqual([
            expect.stringMatching(/photo_\w+\.jpg, is missing/),
        ]);
    });

    test('counts the photos that are missing altogether', async () => {
        drive.changeFiles(/Originals|Edits/, () => null);
        expect((await restoreOnNewPhone(drive)).problems).toEqual([
            { name: '1 photo', reason: 'Missing from the backup.' },
        ]);
    });

    test.each([
        ['has one wrong digit', (bytes) => bytes.toString().replace('"exposure":1', '"exposure":3')],
        ['is missing', () => null],
    ])('takes the original alone if its sidecar %s, and names it', async (name, transformBytes) => {
        drive.changeFiles(/Edits/, transformBytes);
        expect(await restoreOnNewPhone(drive)).toMatchObject({
            problems: [{ name: ORIGINAL_NAME, reason: expect.stringContaining('edits') }],
            userData: { photos: [{ record: { name: 'photo.jpg' }, originalHash: photo.contentHash, stack: null }] },
        });
    });

    test('takes the photos without a manifest, and names what that held', async () => {
        drive.changeFiles(/plainlight-backup/, () => '{');
        const { problems, userData } = await restoreOnNewPhone(drive);
        expect([map(problems, 'name'), listExposures(userData)]).toEqual([['Albums, presets and settings'], [1]]);
    });
});

test("a restore ignores other programs' files beside an original", async () => {
    const [path] = drive.listFiles(/Originals/);
    drive.contents.set(path.replace('photo_', '._photo_'), Uint8Array.of(1));
    drive.contents.set(path.replace('.jpg', '.xmp'), Uint8Array.of(1));
    drive.changeFiles(/Edits/, () => null);
    expect((await restoreOnNewPhone(drive)).countsByOutcome.added).toBe(1);
});

test("a restore ignores the local paths in a sidecar's record", async () => {
    setSidecarValue('edit', null);
    setSidecarValue('record.editPaths', ['../settings.json']);
    const newPhone = await launchWithDrive(drive);
    await newPhone.restore();
    expect((await newPhone.library.getPhoto(photo.id)).editPaths).toEqual([]);
});

describe('a restore refuses, with the cause,', () => {
    test.each([
        ['original.path', '../private.jpg'],
        ['original.path', '/private.jpg'],
        ['original.path', 'Originals\\..\\..\\private.jpg'],
        ['record.id', '../luts'],
        ['edit.revision', '/../../../settings'],
    ])('a sidecar whose %s is %s', async (valuePath, value) => {
        setSidecarValue(valuePath, value);
        expect(await restoreOnNewPhone(drive)).toMatchObject({
            problems: [{ reason: expect.stringContaining('outside the backup') }],
            userData: { photos: [{ stack: null }] },
        });
    });

    test.each(['backup', 'editStack', 'rendering'])('a later %s version, and adds nothing', async (name) => {
        drive.changeFiles(/plainlight-backup/, (bytes) =>
            JSON.stringify(set(JSON.parse(bytes), ['versions', name], 99)),
        );
        const { device, restore } = await launchWithDrive(drive);
        await expect(restore()).rejects.toThrow('newer version of Plainlight');
        expect([...device.contents.keys()]).toEqual([]);
    });

    test('a directory without a backup', async () => {
        await expect(restoreOnNewPhone(createDrive())).rejects.toThrow('There is no backup in this folder');
    });

    test('a phone that is full', async () => {
        const { files, restore } = await launchWithDrive(drive);
        jest.spyOn(files, 'getFreeByteCount').mockResolvedValue(0);
        await expect(restore()).rejects.toThrow('This phone is full');
    });
});
