import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { DEFAULT_PARAMS } from 'plainlight-params';
import sharp from 'sharp';
import { createTestDevice, listStoredPhotos } from '../../../test/storage/createTestDevice';
import { readReleasedLibrary, RELEASED_PHOTO_IDS, UPGRADE_TIME } from '../../../test/storage/releasedLibrary';
import { assignUnownedAiRequests, listAnsweredAiRequests } from '../../database/aiRequestRecords';
import { getCurrentEdit, moveCursor } from '../../edits/editStack';
import { getStrengthChanges } from '../../edits/presets/presetChanges';
import { createStore } from '../../store/createStore';
import { loadPresets, selectUserPresets } from '../../store/presetsSlice';
import { loadSettings, selectSettings } from '../../store/settingsSlice';

const releasedLibrary = readReleasedLibrary();

let device;
let runtime;
let library;

beforeEach(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(UPGRADE_TIME);
    device = await createTestDevice(releasedLibrary);
    runtime = await device.launchApp();
    ({ library } = runtime);
});

const getPhoto = (name) => library.getPhoto(RELEASED_PHOTO_IDS[name]);
const loadStack = async (name) => library.loadEditStack(await getPhoto(name));

/** Returns the path of the newest file of `kind` that release 1.0 wrote for a photo. */
function findReleasedPath(name, kind) {
    return [...releasedLibrary.contents.keys()]
        .sort()
        .findLast((path) => path.includes(`${RELEASED_PHOTO_IDS[name]}/${kind}`));
}

describe('a library that release 1.0 stored', () => {
    test.each([
        ['favorite', { state: 'active', format: 'png', favorite: true, isEdited: false }],
        ['edited', { capturedAt: '2026-05-01T05:30:00.000Z', exif: { model: 'Test camera' }, isEdited: true }],
        ['reset', { name: 'reset.jpg', isEdited: false }],
        ['trashed', { state: 'trashed', trashedAt: '2027-01-08T23:35:27.014Z', isEdited: true }],
        ['editedDng', { format: 'raw', width: 64, height: 48, isEdited: true }],
        ['squareShot', { source: 'camera', aspect: '1:1', width: 48, height: 48, lat: 46.5, lon: 7.25 }],
        ['wideDngShot', { initialCropRect: { x: 0, y: 0.125, w: 1, h: 0.75 }, isEdited: false }],
    ])('keeps the record of its %s photo', async (name, expected) => {
        expect(await getPhoto(name)).toMatchObject(expected);
    });

    test.each([
        [{ filter: 'favorites' }, ['favorite']],
        [{ filter: 'raw' }, ['editedDng', 'wideDngShot']],
        [{ state: 'trashed' }, ['trashed']],
        [{ searchText: 'DRAFT' }, ['withDraft']],
    ])('answers the query %j', async (query, expectedNames) => {
        const photoIds = await library.listPhotoIds(query);
        expect(photoIds.sort()).toEqual(expectedNames.map((name) => RELEASED_PHOTO_IDS[name]));
    });

    test('keeps every record without its database', async () => {
        const otherDevice = await createTestDevice({ contents: device.contents });
        expect(await listStoredPhotos(await otherDevice.launchApp())).toEqual(await listStoredPhotos(runtime));
    });

    test('keeps a working copy that is intact', async () => {
        const { id, workingCopyPath } = await getPhoto('edited');
        expect(await library.waitUntilReady(id)).toMatchObject({ workingCopyPath });
    });

    test('regenerates a working copy that is damaged at its full size', async () => {
        const { id, workingCopyPath } = await getPhoto('edited');
        await device.files.writeBytes(workingCopyPath, device.contents.get(workingCopyPath).slice().fill(0));
        expect((await library.waitUntilReady(id)).workingCopyPath).not.toBe(workingCopyPath);
    });

    test('keeps every original byte for byte', async () => {
        for (const name of Object.keys(RELEASED_PHOTO_IDS)) {
            const { fileUri } = await getPhoto(name);
            expect(device.contents.get(fileUri)).toEqual(
                releasedLibrary.contents.get(findReleasedPath(name, 'original')),
            );
        }
    });

    test.each(['edited', 'withPreset', 'withDraft', 'editedDng'])(
        'renders its %s photo as the stored thumbnail shows it',
        async (name) => {
            await library.saveEditStack(await loadStack(name));
            await library.waitUntilIdle();
            const { thumbnailPath } = await getPhoto(name);
            const releasedPath = findReleasedPath(name, 'thumbnail');
            const actual = await sharp(device.contents.get(thumbnailPath)).raw().toBuffer();
            const expected = await sharp(releasedLibrary.contents.get(releasedPath)).raw().toBuffer();
            expect(thumbnailPath).not.toBe(releasedPath);
            expect(actual).toHaveLength(expected.length);
            expect(meanBy(range(actual.length), (index) => Math.abs(actual[index] - expected[index]))).toBeLessThan(
                1.5,
            );
        },
    );

    test('has no edit or draft that counts as damaged', async () => {
        for (const name of Object.keys(RELEASED_PHOTO_IDS)) {
            await loadStack(name);
            await library.loadDraft(RELEASED_PHOTO_IDS[name]);
            expect(await getPhoto(name)).not.toHaveProperty('isEditDamaged');
        }
    });

    test('keeps the current edit', async () => {
        expect(await loadStack('edited')).toMatchObject({
            params: { exposure: -0.7, shadows: 40, temperature: 25, vibrance: 15, vignette: 0 },
            cropRect: { w: expect.closeTo(0.7), h: expect.closeTo(0.94) },
            rotationDeg: -4,
            flipH: true,
        });
    });

    test.each([
        ['edited', 1],
        ['editedDng', 1],
        ['reset', 2],
        ['favorite', 2],
    ])('gives its %s photo rendering version %d', async (name, expected) => {
        expect((await loadStack(name)).renderingVersion).toBe(expected);
    });

    test('returns to rendering version 1 when its Reset is undone', async () => {
        expect(moveCursor(await loadStack('reset'), 1)).toMatchObject({
            renderingVersion: 1,
            params: { exposure: -1 },
        });
    });

    test('keeps an AI step without its prompt', async () => {
        const { steps } = await loadStack('edited');
        expect(steps.filter(({ kind }) => kind === 'ai')).toMatchObject([{ note: null, after: { temperature: 25 } }]);
    });

    test('undoes its steps back to the original', async () => {
        expect(moveCursor(await loadStack('edited'), 0)).toMatchObject({
            params: DEFAULT_PARAMS,
            cropRect: { x: 0, y: 0, w: 1, h: 1 },
            rotationDeg: 0,
            flipH: false,
        });
    });

    test('redoes the steps that were undone', async () => {
        expect(moveCursor(await loadStack('edited'), 8)).toMatchObject({ params: { vignette: -60 }, rotationDeg: 86 });
    });

    test('keeps the strength of an applied preset adjustable', async () => {
        const edit = getCurrentEdit(await loadStack('withPreset'));
        expect(edit).toMatchObject({ presetId: 'matinee', filterStrength: 50, params: { contrast: 4 } });
        expect(getStrengthChanges(edit, 0).params).toEqual({ ...DEFAULT_PARAMS, contrast: -10 });
    });

    test('keeps a draft apart from the saved edit', async () => {
        const draft = await library.loadDraft(RELEASED_PHOTO_IDS.withDraft);
        expect(draft.params).toMatchObject({ temperature: 18, highlights: -80 });
        expect((await loadStack('withDraft')).params).toMatchObject({ temperature: 18, highlights: 0 });
    });

    test('restores a trashed photo with its edit', async () => {
        await library.restorePhotos([RELEASED_PHOTO_IDS.trashed]);
        expect((await getPhoto('trashed')).state).toBe('active');
        expect((await loadStack('trashed')).params.saturation).toBe(-100);
    });

    test("keeps the user's presets", async () => {
        const store = createStore(runtime);
        await store.dispatch(loadPresets());
        expect(selectUserPresets(store.getState())).toMatchObject([
            { id: (await loadStack('withDraft')).presetId, name: 'Café évening', params: { temperature: 18 } },
            { name: 'Hard mono', params: { saturation: -100, contrast: 45, hsl: { blue: { l: -40 } } } },
        ]);
    });

    test('keeps the settings', async () => {
        const store = createStore(runtime);
        await store.dispatch(loadSettings());
        expect(selectSettings(store.getState())).toMatchObject({
            defaultAspect: '16:9',
            grid: 'golden',
            location: true,
            autoSaveToSystem: false,
            binDays: 60,
            showHistogram: false,
            exportOptions: { format: 'jpeg', quality: 80, longEdge: 2048 },
            frameOptions: { style: 'film', borderColor: 'black' },
        });
    });

    test('keeps the successful AI requests for the account that is signed in', async () => {
        await assignUnownedAiRequests(runtime.database, 'ana');
        const scope = { userId: 'ana', photoId: RELEASED_PHOTO_IDS.edited };
        expect(await listAnsweredAiRequests(runtime.database, scope)).toMatchObject([
            { prompt: 'warm sunset tones', plan: { temperature: 25, vibrance: 15 }, rationale: 'Warmer and richer.' },
        ]);
    });
});
