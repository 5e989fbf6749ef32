import { createMemoryDatabase } from '../../test/storage/createMemoryDatabase';
import { createDatabase } from '../database/createDatabase';
import { createStore } from './createStore';
import { loadSettings, selectSettings, updateSettings } from './settingsSlice';

let database;

beforeEach(async () => {
    database = createDatabase(await createMemoryDatabase());
});

async function loadStore(settingsDefaults) {
    const store = createStore({ database, settingsDefaults });
    await store.dispatch(loadSettings());
    return { dispatch: store.dispatch, getSettings: () => selectSettings(store.getState()) };
}

test("a stored setting outranks the entry point's default", async () => {
    await (await loadStore()).dispatch(updateSettings({ grid: 'golden' }));
    expect((await loadStore({ grid: 'off', binDays: 7 })).getSettings()).toMatchObject({ grid: 'golden', binDays: 7 });
});

test('a damaged setting takes its default and spares the others', async () => {
    await (await loadStore()).dispatch(updateSettings({ grid: 'golden', binDays: 90 }));
    await database.runAsync(`UPDATE settings SET value = '"gol' WHERE key = 'grid'`);
    expect((await loadStore()).getSettings()).toMatchObject({ grid: 'thirds', binDays: 90 });
});

test('a change that cannot be stored is reverted', async () => {
    const { dispatch, getSettings } = await loadStore();
    await database.runAsync('PRAGMA query_only = ON');
    await expect(dispatch(updateSettings({ binDays: 7 }))).rejects.toThrow('readonly');
    expect(getSettings().binDays).toBe(30);
});
