import * as fc from 'fast-check';
import { indexPhotos } from '../../test/storage/indexedPhotos';
import { countChangedPhotos } from './backupQueries';
import * as launchQueries from './launchQueries';
import { createPhotoQueries } from './photoQueries';

describe('search', () => {
    const PHOTOS = [
        {
            id: 'lake',
            name: 'IMG_2048.HEIC',
            localTime: '2024-03-12T10:00:00',
            exif: { make: 'Apple', model: 'iPhone 15', caption: 'Café by the Zürichsee', keywords: ['Ελλάδα', '東京'] },
        },
        {
            id: 'portrait',
            name: 'DSCF0007.JPG',
            localTime: '2024-03-01T10:00:00',
            favorite: true,
            exif: { make: 'FUJIFILM', model: 'X-T3', lens: 'XF35mmF1.4 R', title: 'May’s 100% day' },
        },
        { id: 'fjord', localTime: '2023-05-12T10:00:00', exif: { place: { city: 'Tromsø' }, keywords: ['Straße'] } },
    ];
    let library;
    beforeAll(async () => ({ library } = await indexPhotos(PHOTOS)));
    afterEach(() => jest.useRealTimers());

    test.each([
        ['fujifilm', ['portrait']],
        ['xt3', ['portrait']],
        ['IPHONE 15', ['lake']],
        ['35 mm', ['portrait']],
        ['img_2048.heic', ['lake']],
        ['2048', ['lake']],
        ['cafe ZURICH', ['lake']],
        ['Cafe\u0301', ['lake']],
        ['ΕΛΛΑΔΑ', ['lake']],
        ['東京', ['lake']],
        ['tromso, strasse', ['fjord']],
        ["may's", ['portrait']],
        ['%', ['portrait']],
        ['apple fujifilm', []],
    ])('finds the text "%s"', async (searchText, expectedIds) => {
        expect(await library.listPhotoIds({ searchText })).toEqual(expectedIds);
    });

    test.each([
        ['2024', ['lake', 'portrait']],
        ['March 2024', ['lake', 'portrait']],
        ['1 mar', ['portrait']],
        ['March 1st, 2024', ['portrait']],
        ['2024-03-12', ['lake']],
        ['12.5.2023', ['fjord']],
        ['5/12/2023', ['fjord']],
        ['2023-05', ['fjord']],
        ['apple march', ['lake']],
        ['may', ['portrait', 'fjord']],
    ])('finds the date "%s"', async (searchText, expectedIds) => {
        expect(await library.listPhotoIds({ searchText })).toEqual(expectedIds);
    });

    test('finds "yesterday" by the current date', async () => {
        jest.useFakeTimers({ now: new Date(2024, 2, 13, 9) });
        expect(await library.listPhotoIds({ searchText: 'Yesterday' })).toEqual(['lake']);
    });

    test('combines with a filter', async () => {
        expect(await library.listPhotoIds({ searchText: '2024', filter: 'favorites' })).toEqual(['portrait']);
    });

    test('finds a photo by any caption, typed as it is stored', async () => {
        const { library: otherLibrary } = await indexPhotos([{ id: 'photo' }]);
        await fc.assert(
            fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (caption) => {
                await otherLibrary.updatePhotos(['photo'], () => ({ exif: { caption } }));
                expect(await otherLibrary.listPhotoIds({ searchText: caption })).toEqual(['photo']);
            }),
        );
    });
});

describe("a photo whose own date differs from the phone's", () => {
    const TOKYO_SHOT = { id: 'tokyo', source: 'camera', localTime: '2026-03-01T07:00:00', utcOffset: '+09:00' };

    test('is listed under its own date, ahead of a later photo of the day before', async () => {
        const newYorkPhoto = { id: 'newYork', localTime: '2026-02-28T20:00:00', utcOffset: '-05:00' };
        const { library } = await indexPhotos([TOKYO_SHOT, newYorkPhoto]);
        expect(await library.listPhotoIds()).toEqual(['tokyo', 'newYork']);
        expect(await library.countPhotosByDate({})).toEqual([
            { date: '2026-03-01', count: 1 },
            { date: '2026-02-28', count: 1 },
        ]);
    });

    test('is counted in its own month', async () => {
        const { library } = await indexPhotos([TOKYO_SHOT]);
        expect(await library.countShots()).toMatchObject([{ month: '2026-03' }]);
    });
});

test('countShots counts active and trashed shots, but no imports', async () => {
    const shots = ['active', 'trashed', 'purging'].map((state) => ({ id: state, state, source: 'camera' }));
    const { library } = await indexPhotos([...shots, { id: 'import' }]);
    expect(await library.countShots()).toMatchObject([{ aspect: '4:3', format: 'jpeg', count: 2 }]);
});

test('the bin lists the most recently deleted photo first', async () => {
    const { library } = await indexPhotos([
        { id: 'a', state: 'trashed', trashedAt: '2027-01-02T00:00:00.000Z' },
        { id: 'b', state: 'trashed', trashedAt: '2027-01-01T00:00:00.000Z' },
    ]);
    expect(await library.listPhotoIds({ state: 'trashed' })).toEqual(['a', 'b']);
});

test('findPhotoIndex counts only the photos of the query', async () => {
    const { library } = await indexPhotos([{ id: 'c', favorite: true }, { id: 'b' }, { id: 'a', favorite: true }]);
    expect(await library.findPhotoIndex({ filter: 'favorites' }, await library.getPhoto('a'))).toBe(1);
});

test("an album's summary counts its active photos, and has the newest as its cover", async () => {
    const { library } = await indexPhotos([
        { id: 'new', albumIds: ['trip'], localTime: '2026-02-01T00:00:00' },
        { id: 'old', albumIds: ['best', 'trip'] },
        { id: 'trashed', albumIds: ['trip'], state: 'trashed' },
    ]);
    expect(await library.summarizeAlbums()).toMatchObject([
        { albumId: 'best', count: 1, coverPhotoId: 'old' },
        { albumId: 'trip', count: 2, coverPhotoId: 'new' },
    ]);
});

test.each([
    ['a page', 'photos_in_library', (database) => createPhotoQueries(database).listPhotos({ searchText: 'may x' })],
    ['the search text', 'photos_in_library', (database) => createPhotoQueries(database).preloadSearchText()],
    [
        'the dates of a search',
        'photos_in_library',
        (database) => createPhotoQueries(database).countPhotosByDate({ searchText: 'x' }),
    ],
    ['the dates', 'photos_by_date', (database) => createPhotoQueries(database).countPhotosByDate({ filter: 'raw' })],
    [
        'the newest photo',
        'photos_in_library',
        (database) => createPhotoQueries(database).findNewestPhotoWithThumbnail(),
    ],
    ['an album', 'photos_in_albums', (database) => createPhotoQueries(database).listPhotos({ albumId: 'trip' })],
    ['the bin', 'photos_in_bin', (database) => createPhotoQueries(database).listPhotos({ state: 'trashed' })],
    [
        'the quarantine',
        'photos_in_quarantine',
        (database) => createPhotoQueries(database).listPhotos({ state: 'quarantined' }),
    ],
    ['the statistics', 'shots_by_statistics', (database) => createPhotoQueries(database).countShots()],
    ['pending saves', 'photos_with_pending_saves', (database) => createPhotoQueries(database).listPendingSystemSaves()],
    [
        'damaged edits',
        'photos_with_damaged_edits',
        (database) => createPhotoQueries(database).listPhotosWithDamagedEdits(),
    ],
    ['expired photos', 'photos_in_bin', (database) => launchQueries.listIdsTrashedBy(database, '2027')],
    ['slow clocks', 'photos_in_bin', (database) => launchQueries.listIdsTrashedUnderSlowClock(database, '2027')],
    ['changes since a backup', 'photos_changed_since_backup', countChangedPhotos],
    ['unfinished purges', 'photos_being_purged', launchQueries.listPurgingIds],
    ['stale thumbnails', 'photos_with_stale_thumbnails', launchQueries.listIdsWithStaleThumbnails],
    ['stale record files', 'photos_with_stale_files', launchQueries.listIdsWithStaleFiles],
    [
        'old metadata',
        'photos_by_metadata_version',
        (database) => launchQueries.listIdsBelowMetadataVersion(database, 2),
    ],
])('the query for %s reads the index %s, and sorts nothing', async (name, indexName, runQuery) => {
    const { database } = await indexPhotos([]);
    const steps = [];
    const explainAndRun = (methodName) => async (sql, parameters) => {
        steps.push(...(await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
        return database[methodName](sql, parameters);
    };
    const connection = { getAllAsync: explainAndRun('getAllAsync'), getFirstAsync: explainAndRun('getFirstAsync') };
    await runQuery({ ...connection, runQuery: (query) => query(connection) });
    const plan = steps.map((step) => step.detail).join('\n');
    expect(plan).toContain(`INDEX ${indexName}`);
    expect(plan).not.toContain('TEMP B-TREE');
});
