import noop from 'lodash/noop';
import { createListedIds, indexPhotos } from '../../test/storage/indexedPhotos';
import { createStore } from './createStore';
import {
    openSequence,
    selectCurrentPhotoId,
    selectPhotoById,
    selectSequenceIds,
    showPhoto,
    startLibrary,
} from './librarySlice';

/** Opens the favorites, which are all `count` photos, at `index`. */
async function openPhotos({ count, index }) {
    const photoIds = createListedIds(count);
    const { library } = await indexPhotos(photoIds.map((id) => ({ id, favorite: true })));
    const store = createStore({ library: { ...library, runLaunchTasks: noop, setRebuildListener: noop } });
    store.dispatch(startLibrary());
    const query = { filter: 'favorites' };
    await store.dispatch(openSequence({ query, photoId: photoIds[index], index, totalCount: count }));
    const changePhoto = (changedIndex, changes) => library.updatePhotos([photoIds[changedIndex]], () => changes);
    return { photoIds, store, changePhoto };
}

test('a record that a screen has loaded follows the library', async () => {
    const { photoIds, store, changePhoto } = await openPhotos({ count: 2, index: 0 });
    await changePhoto(0, { isEdited: true });
    expect(selectPhotoById(store.getState(), photoIds[0]).isEdited).toBe(true);
});

test('a record that no screen has loaded stays out of the store', async () => {
    const { photoIds, store, changePhoto } = await openPhotos({ count: 2, index: 0 });
    await changePhoto(1, { isEdited: true });
    expect(selectPhotoById(store.getState(), photoIds[1])).toBeUndefined();
});

describe('the sequence', () => {
    test('keeps a photo that stops matching its query', async () => {
        const { photoIds, store, changePhoto } = await openPhotos({ count: 3, index: 1 });
        await changePhoto(1, { favorite: false });
        expect(selectSequenceIds(store.getState())).toEqual(photoIds);
    });

    test.each([
        ['the next photo', 1, 2],
        ['the previous photo at the end', 2, 1],
    ])('replaces a deleted photo with %s', async (name, index, expectedIndex) => {
        const { photoIds, store, changePhoto } = await openPhotos({ count: 3, index });
        await changePhoto(index, { state: 'trashed' });
        expect(selectCurrentPhotoId(store.getState())).toBe(photoIds[expectedIndex]);
    });

    test('returns to a photo whose deletion is undone', async () => {
        const { photoIds, store, changePhoto } = await openPhotos({ count: 3, index: 1 });
        await changePhoto(1, { state: 'trashed' });
        await changePhoto(1, { state: 'active' });
        expect(selectCurrentPhotoId(store.getState())).toBe(photoIds[1]);
    });

    test('of a long list is extended when the user nears its end', async () => {
        const { photoIds, store } = await openPhotos({ count: 4100, index: 0 });
        const initialIds = selectSequenceIds(store.getState());
        expect(initialIds).not.toContain(photoIds.at(-1));
        await store.dispatch(showPhoto(initialIds.at(-2)));
        expect(selectSequenceIds(store.getState())).toContain(photoIds.at(-1));
    });
});
