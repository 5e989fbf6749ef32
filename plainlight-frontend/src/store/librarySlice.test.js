import { createTestDevice } from '../../test/storage/createTestDevice';
import { createPhotoRecords } from '../database/photoRecords';
import { createPhotoRecord } from '../photos/library/createPhotoRecord';
import { createStore } from './createStore';
import { loadLibrary, selectActivePhotos, selectAllPhotos, selectLibraryStatus } from './librarySlice';

let device;
let database;
let library;
let store;

beforeEach(async () => {
    device = await createTestDevice();
    ({ database, library } = device.createTestRuntime());
    store = createStore({ library });
});

test('the store holds the same records as the database after each kind of change', async () => {
    await store.dispatch(loadLibrary());
    const firstPhoto = await device.importImage(library, { color: 'red' });
    const secondPhoto = await device.importImage(library, { color: 'green' });
    await device.importImage(library, { color: 'blue' });
    await library.setFavorite([firstPhoto.id], true);
    await library.trashPhotos([secondPhoto.id]);
    await library.purgePhotos([secondPhoto.id]);
    expect(selectAllPhotos(store.getState())).toEqual(await library.listPhotos());
});

test('a restored photo returns to its position, newest first', async () => {
    await store.dispatch(loadLibrary());
    const olderPhoto = await device.importImage(library, { color: 'red' });
    const newerPhoto = await device.importImage(library, { color: 'blue' });
    await library.trashPhotos([olderPhoto.id]);
    await library.restorePhotos([olderPhoto.id]);
    expect(selectActivePhotos(store.getState())).toEqual([newerPhoto, olderPhoto]);
});

test('a library of several pages loads whole and in order, even with equal capture times', async () => {
    const fields = { state: 'active', fileUri: 'unused', capturedAt: '2026-01-01', isThumbnailStale: false };
    const photoIds = Array.from({ length: 1100 }, (_, index) => String(index).padStart(4, '0'));
    const records = createPhotoRecords(database);
    await Promise.all(photoIds.map((id) => records.insertPhoto(createPhotoRecord({ ...fields, id }))));
    await store.dispatch(loadLibrary());
    expect(selectAllPhotos(store.getState()).map((photo) => photo.id)).toEqual(photoIds);
});

test('the status reports a failed load', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(library, 'listPhotos').mockRejectedValue(new Error('disk I/O error'));
    await store.dispatch(loadLibrary());
    expect(selectLibraryStatus(store.getState())).toBe('failed');
});
