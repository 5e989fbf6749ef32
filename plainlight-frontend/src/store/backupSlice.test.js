import { createDrive, launchWithDrive } from '../../test/storage/backupDrives';
import { selectAlbums } from './albumsSlice';
import { selectBackup, startBackup, startRestore } from './backupSlice';
import { createStore } from './createStore';

let drive;
let phone;
let store;

beforeEach(async () => {
    drive = createDrive();
    phone = await launchWithDrive(drive);
    store = createStore(phone);
});

test('a canceled picker shows nothing', async () => {
    phone.backupStorage.pickDestination.mockResolvedValue(null);
    await store.dispatch(startBackup());
    expect(selectBackup(store.getState())).toMatchObject({ isRunning: false, progress: null, result: null });
});

test('no restore starts while a backup runs', async () => {
    await Promise.all([store.dispatch(startBackup()), store.dispatch(startRestore())]);
    expect(phone.backupStorage.pickSource).not.toHaveBeenCalled();
});

test('a canceled backup does not count as the last one', async () => {
    phone.backupStorage.runTransfer = (transferFiles) => {
        phone.backup.cancelTransfer();
        return transferFiles();
    };
    await store.dispatch(startBackup());
    expect(selectBackup(store.getState())).toMatchObject({
        result: { wasCanceled: true },
        status: { finishedAt: undefined },
    });
});

test("a refused restore gives its cause in the user's words", async () => {
    await store.dispatch(startRestore());
    expect(selectBackup(store.getState()).result.errorMessage).toContain('There is no backup in this folder');
});

test('restored albums reach the store', async () => {
    const otherPhone = await launchWithDrive(drive);
    const albums = await otherPhone.userFiles.albums.updateValue(() => [{ id: 'trip', name: 'Trip' }]);
    await otherPhone.backUp();
    await store.dispatch(startRestore());
    expect(selectAlbums(store.getState())).toEqual(albums);
});
