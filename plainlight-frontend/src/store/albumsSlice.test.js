import { createTestDevice } from '../../test/storage/createTestDevice';
import { deleteAlbum, loadAlbums, saveAlbum, selectAlbums } from './albumsSlice';
import { createStore } from './createStore';

let device;
let library;
let store;
let album;

beforeEach(async () => {
    device = await createTestDevice();
    const runtime = await device.launchApp();
    ({ library } = runtime);
    store = createStore(runtime);
    album = await store.dispatch(saveAlbum({ name: ' Summer   trip ' }));
});

test('albums are listed by name after a relaunch', async () => {
    await store.dispatch(saveAlbum({ name: 'birds' }));
    store = createStore(await device.launchApp());
    await store.dispatch(loadAlbums());
    expect(selectAlbums(store.getState()).map(({ name }) => name)).toEqual(['birds', 'Summer trip']);
});

test.each([
    ['  ', 'Give the album a name.'],
    ['summer TRIP', 'You already have an album with this name.'],
])('the name "%s" is refused', async (name, expectedMessage) => {
    await expect(store.dispatch(saveAlbum({ name }))).rejects.toThrow(expectedMessage);
});

describe('an album with a photo', () => {
    let photoId;
    const listAlbumIds = () => library.listPhotoIds({ albumId: album.id });

    beforeEach(async () => {
        photoId = (await device.importImage(library)).id;
        await library.addToAlbum([photoId], album.id);
    });

    test('holds it once after it is added twice', async () => {
        await library.addToAlbum([photoId], album.id);
        expect(await library.summarizeAlbums()).toMatchObject([{ count: 1 }]);
    });

    test('keeps it through a rename', async () => {
        album = await store.dispatch(saveAlbum({ ...album, name: 'SUMMER TRIP' }));
        expect(await listAlbumIds()).toEqual([photoId]);
    });

    test('hides it while it is in the bin, and has it back once it is restored', async () => {
        await library.trashPhotos([photoId]);
        expect(await listAlbumIds()).toEqual([]);
        await library.restorePhotos([photoId]);
        expect(await listAlbumIds()).toEqual([photoId]);
    });

    test('leaves it in the library when the album is deleted', async () => {
        await store.dispatch(deleteAlbum(album.id));
        expect(selectAlbums(store.getState())).toEqual([]);
        expect(await library.listPhotoIds()).toEqual([photoId]);
    });
});
