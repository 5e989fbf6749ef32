import noop from 'lodash/noop';
import range from 'lodash/range';
import { createFaultInjector } from '../../../test/storage/createFaultInjector';
import { createTestDevice, listStoredPhotos, saveExposure, setExposure } from '../../../test/storage/createTestDevice';
import { readReleasedLibrary, UPGRADE_TIME } from '../../../test/storage/releasedLibrary';

const PAGE_SIZE = 4096;
const PAGE_DAMAGES = {
    zeroed: (page) => page.fill(0),
    'filled with noise': (page) => page.set(page.map((_, index) => (index * 2_654_435_761) >>> 13)),
    // A page's rows are at its end, and its header stays valid.
    'zeroed in its second half': (page) => page.fill(0, PAGE_SIZE / 2),
};

/** Returns `{contents, databaseBytes}` of a library with one of everything that a user can make. */
async function createFullLibrary() {
    const device = await createTestDevice();
    const { library, userFiles } = await device.launchApp();
    const photos = [];
    for (const color of ['olive', 'navy', 'maroon', 'teal', 'gray', 'white']) {
        photos.push(await device.importImage(library, { color }));
    }
    const [editedPhoto, favoritePhoto, trashedPhoto] = photos;
    await saveExposure(library, editedPhoto, 1);
    await saveExposure(library, editedPhoto, 2);
    await library.saveDraft(setExposure(await library.loadEditStack(favoritePhoto), -1));
    await library.setFavorite([favoritePhoto.id], true);
    await userFiles.albums.updateValue(() => [{ id: 'trip', name: 'Trip' }]);
    await library.addToAlbum([editedPhoto.id, trashedPhoto.id], 'trip');
    await library.trashPhotos([trashedPhoto.id]);
    await userFiles.presets.updateValue(() => [{ id: 'warm', name: 'Warm', params: { temperature: 20 } }]);
    await userFiles.settings.updateValue(() => ({ grid: 'golden' }));
    await library.waitUntilIdle();
    return { contents: device.contents, databaseBytes: device.exportDatabase() };
}

/** Returns everything that the screens can read. */
async function describeLibrary(runtime) {
    const { library, userFiles } = runtime;
    const queries = [{}, { state: 'trashed' }, { filter: 'favorites' }, { albumId: 'trip' }, { searchText: 'camera' }];
    const lists = await Promise.all(queries.map((query) => library.listPhotos(query)));
    const photos = await listStoredPhotos(runtime);
    return {
        lists,
        dates: await library.countPhotosByDate({}),
        stacks: await Promise.all(photos.filter((photo) => photo.isEdited).map(library.loadEditStack)),
        drafts: await Promise.all(photos.map((photo) => library.loadDraft(photo.id))),
        userFiles: await Promise.all(Object.values(userFiles).map((file) => file.readValue())),
    };
}

function damagePage({ contents, databaseBytes }, pageIndex, damage = PAGE_DAMAGES.zeroed) {
    const damagedBytes = databaseBytes.slice();
    damage(damagedBytes.subarray(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE));
    return { contents, databaseBytes: damagedBytes };
}

async function describeAfterLaunch(storage) {
    return describeLibrary(await (await createTestDevice(storage)).launchApp());
}

/** Disrupts each operation of a launch on `storage` in turn, and expects the next launch to give the usual result. */
async function expectLaunchToSurviveFaults(storage, mode) {
    const counter = createFaultInjector();
    await (await createTestDevice(storage)).launchApp({ faultInjector: counter });
    const expected = await describeAfterLaunch(storage);
    for (const faultIndex of range(counter.getOperationCount())) {
        const device = await createTestDevice(storage);
        const faultInjector = createFaultInjector({ mode, faultIndex });
        await Promise.race([device.launchApp({ faultInjector }), faultInjector.waitUntilStopped()]);
        expect({ faultIndex, ...(await describeLibrary(await device.launchApp())) }).toEqual({
            faultIndex,
            ...expected,
        });
    }
}

let fullLibrary;
let expectedState;

beforeAll(async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    jest.spyOn(Date, 'now').mockReturnValue(UPGRADE_TIME);
    fullLibrary = await createFullLibrary();
    expectedState = await describeAfterLaunch(fullLibrary);
});

test.each(Object.entries(PAGE_DAMAGES))('nothing is lost when any one page is %s', async (name, damage) => {
    for (const pageIndex of range(fullLibrary.databaseBytes.length / PAGE_SIZE)) {
        const state = await describeAfterLaunch(damagePage(fullLibrary, pageIndex, damage));
        expect({ pageIndex, ...state }).toEqual({ pageIndex, ...expectedState });
    }
});

test('a change succeeds even if it is the first query to meet any one zeroed page', async () => {
    const [[photo]] = expectedState.lists;
    for (const pageIndex of range(fullLibrary.databaseBytes.length / PAGE_SIZE)) {
        const device = await createTestDevice(damagePage(fullLibrary, pageIndex));
        const { library } = device.createTestRuntime();
        await library.trashPhotos([photo.id]);
        expect({ pageIndex, ids: await library.listPhotoIds({ state: 'trashed' }) }).toEqual({
            pageIndex,
            ids: expect.arrayContaining([photo.id]),
        });
    }
});

test('nothing is lost when the database is deleted', async () => {
    expect(await describeAfterLaunch({ contents: fullLibrary.contents })).toEqual(expectedState);
});

test('a rebuild reports its progress, so that the user is told', async () => {
    const { library } = (await createTestDevice(damagePage(fullLibrary, 0))).createTestRuntime();
    const onProgress = jest.fn();
    library.setRebuildListener(onProgress);
    await library.listPhotos();
    expect(onProgress.mock.calls).toEqual([[0], [1]]);
});

test('a fresh install reports no rebuild', async () => {
    const { library } = (await createTestDevice()).createTestRuntime();
    const onProgress = jest.fn();
    library.setRebuildListener(onProgress);
    await library.listPhotos();
    expect(onProgress).not.toHaveBeenCalled();
});

test('the settings, which Camera waits for, load without a rebuild', async () => {
    const device = await createTestDevice(damagePage(fullLibrary, 0));
    const listDirectory = jest.spyOn(device.files, 'list');
    expect(await device.createTestRuntime().userFiles.settings.readValue()).toEqual({ grid: 'golden' });
    expect(listDirectory).not.toHaveBeenCalled();
});

test('a query that fails on an intact database does not delete it', async () => {
    const { database } = await (await createTestDevice(fullLibrary)).launchApp();
    await database.runAsync('CREATE TABLE marker (id)');
    await expect(database.runAsync('SELECT * FROM missing')).rejects.toThrow('no such table');
    expect(await database.getAllAsync('SELECT * FROM marker')).toEqual([]);
});

describe.each(['stop', 'fail'])('when each storage operation in turn is made to %s', (mode) => {
    test('a rebuild completes at the next launch', () => expectLaunchToSurviveFaults(damagePage(fullLibrary, 0), mode));

    test('the upgrade from release 1.0 completes at the next launch', () =>
        expectLaunchToSurviveFaults(readReleasedLibrary(), mode));
});
