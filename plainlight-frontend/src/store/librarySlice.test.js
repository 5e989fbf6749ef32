import { configureStore } from '@reduxjs/toolkit';
import { createTestDevice } from '../../test/storage/createTestDevice';
import libraryReducer, { loadLibrary, selectActivePhotos, selectAllPhotos, selectLibraryStatus } from './librarySlice';
import settingsReducer from './settingsSlice';

let device;
let library;
let store;

beforeEach(async () => {
    device = await createTestDevice();
    ({ library } = device.createTestRuntime());
    store = configureStore({
        reducer: { library: libraryReducer, settings: settingsReducer },
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: { library } } }),
    });
});

test('the store holds the same records as the database after each kind of change', async () => {
    await store.dispatch(loadLibrary());
    const firstPhoto = await device.importImage(library, { color: 'red' });
    const secondPhoto = await device.importImage(library, { color: 'green' });
    await device.importImage(library, { color: 'blue' });
    await library.setFavorite([firstPhoto.id], true);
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

test('the status reports a failed load', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(library, 'listPhotos').mockRejectedValue(new Error('disk I/O error'));
    await store.dispatch(loadLibrary());
    expect(selectLibraryStatus(store.getState())).toBe('failed');
});
