import { createMemoryDatabase } from '../../test/storage/createMemoryDatabase';
import { createMemoryFiles } from '../../test/storage/createMemoryFiles';
import { createDatabase } from '../database/createDatabase';
import { formatXmpPreset } from '../edits/xmp/formatXmpPreset';
import { createUserFiles } from '../photos/storage/createUserFiles';
import { createStore } from './createStore';
import { importPreset, selectUserPresets } from './presetsSlice';

const PRESET = { name: '夕暮れ 🌇', params: { exposure: 0.5 } };

let storage;
let store;

beforeEach(async () => {
    storage = createMemoryFiles();
    const database = createDatabase(await createMemoryDatabase());
    store = createStore({ ...storage, userFiles: createUserFiles({ ...storage, database }) });
});

function formatPreset(overrides) {
    return formatXmpPreset({ id: '1', ...PRESET, ...overrides });
}

function importContent(content) {
    return store.dispatch(importPreset(storage.addExternalFile(Buffer.from(content), 'preset.xmp')));
}

test('imports UTF-8 with a byte order mark', async () => {
    await importContent(`\ufeff${formatPreset()}`);
    expect(selectUserPresets(store.getState())).toMatchObject([PRESET]);
});

test('rejects another encoding with the cause', async () => {
    const { errorMessage } = await importContent(Buffer.from(`\ufeff${formatPreset()}`, 'utf16le'));
    expect(errorMessage).toContain('UTF-8');
});

test.each(['<b>R&D</b> "1"', '&amp; &#65;', "'); DROP TABLE presets; --", '007'])(
    'keeps the name %s through sharing and importing',
    async (name) => {
        expect(await importContent(formatPreset({ name }))).toEqual({ name, ignored: [] });
    },
);

test('adds no copy of a preset whose name was shortened', async () => {
    const text = formatPreset({ name: 'Long  name '.repeat(10) });
    await importContent(text);
    await importContent(text);
    expect(selectUserPresets(store.getState())).toHaveLength(1);
});

test('adds no copy of a preset whose name was numbered', async () => {
    await importContent(formatPreset({ params: { contrast: 10 } }));
    await importContent(formatPreset());
    await importContent(formatPreset());
    expect(selectUserPresets(store.getState())).toHaveLength(2);
});

test("reports success when the picker's copy cannot be removed", async () => {
    storage.externalFiles.release = () => Promise.reject(new Error('Injected failure of release'));
    expect(await importContent(formatPreset())).toEqual({ name: PRESET.name, ignored: [] });
});
