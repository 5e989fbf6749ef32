import { setImmediate as waitForQueries } from 'node:timers/promises';
import { createListedIds, createTestRecord, indexPhotos } from '../../../test/storage/indexedPhotos';
import { getListedPhoto, PAGE_SIZE, watchPhotoList } from './watchPhotoList';

const PHOTO_IDS = createListedIds(PAGE_SIZE * 6);
const LAST_INDEX = PHOTO_IDS.length - 1;

let library;
let lists;
let watcher;

beforeEach(async () => {
    ({ library } = await indexPhotos(PHOTO_IDS.map((id) => ({ id }))));
    lists = [];
    watcher = watchPhotoList(library, {}, { onList: (list) => lists.push(list) });
    await waitForQueries();
});

test('reports the first page before it has counted the rest', () => {
    expect(lists.slice(0, 2)).toMatchObject([
        { count: PAGE_SIZE, isCounted: false },
        { count: PHOTO_IDS.length, isCounted: true },
    ]);
});

test('gives each photo its own index, even with equal capture times', async () => {
    const listedIds = [];
    for (const index of PHOTO_IDS.keys()) {
        watcher.showIndex(index);
        await waitForQueries();
        listedIds.push(getListedPhoto(lists.at(-1), index).id);
    }
    expect(listedIds).toEqual(PHOTO_IDS);
});

test('holds no page that is far from the screen', async () => {
    expect(getListedPhoto(lists.at(-1), LAST_INDEX)).toBeUndefined();
    watcher.showIndex(LAST_INDEX);
    await waitForQueries();
    expect(getListedPhoto(lists.at(-1), 0)).toBeUndefined();
});

test('shows a new thumbnail without a query', async () => {
    const listPhotos = jest.spyOn(library, 'listPhotos');
    await library.updatePhotos([PHOTO_IDS[0]], () => ({ thumbnailPath: 'new.jpg' }));
    expect(getListedPhoto(lists.at(-1), 0).thumbnailPath).toBe('new.jpg');
    expect(listPhotos).not.toHaveBeenCalled();
});

test('changes its count and its pages together when a photo is added', async () => {
    lists.length = 0;
    await library.insertPhoto(createTestRecord({ id: 'new', localTime: '2026-06-01T12:00:00' }));
    await waitForQueries();
    expect(lists.map((list) => [list.count, getListedPhoto(list, 0).id])).toEqual([[PHOTO_IDS.length + 1, 'new']]);
});

test('reports nothing once it is stopped', async () => {
    lists.length = 0;
    watcher.stopWatching();
    await library.deletePhotos([PHOTO_IDS[0]]);
    await waitForQueries();
    expect(lists).toEqual([]);
});

test('reports a failed query', async () => {
    const onError = jest.fn();
    jest.spyOn(library, 'listPhotos').mockRejectedValue(new Error('disk I/O error'));
    watchPhotoList(library, {}, { onError });
    await waitForQueries();
    expect(onError).toHaveBeenCalledWith(new Error('disk I/O error'));
});
