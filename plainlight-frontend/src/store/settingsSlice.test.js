import { createMemoryDatabase } from '../../test/storage/createMemoryDatabase';
import { createMemoryFiles } from '../../test/storage/createMemoryFiles';
import { createDatabase } from '../database/createDatabase';
import { createUserFiles } from '../photos/storage/createUserFiles';
import { createStore } from './createStore';
import { loadSettings, selectSettings, updateSettings } from './settingsSlice';

let database;
let files;

beforeEach(async () => {
    database = createDatabase(await createMemoryDatabase());
    ({ files } = createMemoryFiles());
});

async function loadStore(settingsDefaults) {
    const store = createStore({ settingsDefaults, userFiles: createUserFiles({ database, files }) });
    await store.dispatch(loadSettings());
    return { dispatch: store.dispatch, getSettings: () => selectSettings(store.getState()) };
}

test("a stored setting outranks the entry point's default", async () => {
    await (await loadStore()).dispatch(updateSettings({ grid: 'golden' }));
    expect((await loadStore({ grid: 'off', binDays: 7 })).getSettings()).toMatchObject({ grid: 'golden', binDays: 7 });
});

test('a damaged file loses only the last change', async () => {
    const { dispatch } = await loadStore();
    await dispatch(updateSettings({ binDays: 90 }));
    await dispatch(updateSettings({ grid: 'golden' }));
    await files.writeText('settings.json', '{"binDays": 9');
    expect((await loadStore()).getSettings()).toMatchObject({ grid: 'thirds', binDays: 90 });
});

test('two changes at the same time are both stored', async () => {
    const { dispatch } = await loadStore();
    await Promise.all([dispatch(updateSettings({ binDays: 90 })), dispatch(updateSettings({ grid: 'golden' }))]);
    expect((await loadStore()).getSettings()).toMatchObject({ grid: 'golden', binDays: 90 });
});

test('a change that cannot be stored is reverted', async () => {
    const { dispatch, getSettings } = await loadStore();
    jest.spyOn(files, 'writeText').mockRejectedValue(new Error('No space left'));
    await expect(dispatch(updateSettings({ binDays: 7 }))).rejects.toThrow('No space left');
    expect(getSettings().binDays).toBe(30);
});
