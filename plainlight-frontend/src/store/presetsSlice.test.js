import { formatCube } from '../../test/cubeFiles';
import { encodeDng } from '../../test/dngFiles';
import { createMemoryDatabase } from '../../test/storage/createMemoryDatabase';
import { createMemoryFiles } from '../../test/storage/createMemoryFiles';
import { createDatabase } from '../database/createDatabase';
import { formatXmpPreset } from '../edits/xmp/formatXmpPreset';
import { TAGS } from '../photos/metadata/containers/dngTags';
import { createUserFiles } from '../photos/storage/createUserFiles';
import { createLutFiles, getLutPath } from '../photos/storage/lutFiles';
import { createStore } from './createStore';
import { deletePreset, importPreset, loadPresets, selectUserPresets } from './presetsSlice';

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm, bytes) => require('node:crypto').createHash(algorithm).update(bytes).digest(),
}));

const PRESET = { name: '夕暮れ 🌇', params: { exposure: 0.5 } };

let storage;
let lutFiles;
let store;

beforeEach(async () => {
    storage = createMemoryFiles();
    const database = createDatabase(await createMemoryDatabase());
    lutFiles = createLutFiles(storage);
    store = createStore({ ...storage, lutFiles, userFiles: createUserFiles({ ...storage, database }) });
});

function formatPreset(overrides) {
    return formatXmpPreset({ id: '1', ...PRESET, ...overrides });
}

function importContent(content, fileName = 'preset.xmp') {
    return store.dispatch(importPreset(storage.addExternalFile(Buffer.from(content), fileName)));
}

test('imports UTF-8 with a byte order mark', async () => {
    await importContent(`\ufeff${formatPreset()}`);
    expect(selectUserPresets(store.getState())).toMatchObject([PRESET]);
});

test("stores that a Lightroom preset's Exposure is scaled", async () => {
    await importContent(formatPreset({ hasScaledExposure: true }));
    await store.dispatch(loadPresets());
    expect(selectUserPresets(store.getState())).toMatchObject([{ hasScaledExposure: true }]);
});

test('rejects another encoding with the cause', async () => {
    const { errorMessage } = await importContent(Buffer.from(`\ufeff${formatPreset()}`, 'utf16le'));
    expect(errorMessage).toContain('UTF-8');
});

test.each(['<b>R&D</b> "1"', '&amp; &#65;', "'); DROP TABLE presets; --", '007'])(
    'keeps the name %s through sharing and importing',
    async (name) => {
        expect(await importContent(formatPreset({ name }))).toMatchObject({ name, ignored: [] });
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
    expect(await importContent(formatPreset())).toMatchObject({ name: PRESET.name, ignored: [] });
});

describe('a .dng preset', () => {
    function encodeDngPreset(xmpText, fields = []) {
        return encodeDng(() => 0, { fields: [[TAGS.xmp, 'byte', [...Buffer.from(xmpText)]], ...fields] });
    }

    test('imports although the photo is over the limit for an .xmp preset', async () => {
        await importContent(Buffer.concat([encodeDngPreset(formatPreset()), Buffer.alloc(6e6)]), 'mobile.dng');
        expect(selectUserPresets(store.getState())).toMatchObject([PRESET]);
    });

    test.each([
        ['without settings', encodeDng(() => 0), 'no Lightroom settings'],
        ['that is truncated', encodeDng(() => 0).subarray(0, 6), 'cut off'],
    ])('%s is rejected with the cause', async (_, bytes, expectedMessage) => {
        expect((await importContent(bytes, 'mobile.dng')).errorMessage).toContain(expectedMessage);
    });
});

describe('a .cube LUT', () => {
    async function importLut(fileName = 'Teal.CUBE') {
        await importContent(formatCube(2), fileName);
        return selectUserPresets(store.getState())[0];
    }

    test.each(['Teal.CUBE', 'Teal.cube.txt'])('in %s becomes a preset named after its file', async (fileName) => {
        expect(await importLut(fileName)).toMatchObject({ name: 'Teal', lut: { strength: 100 } });
    });

    test('is the same after a reload', async () => {
        const preset = await importLut();
        await store.dispatch(loadPresets());
        expect(selectUserPresets(store.getState())).toEqual([preset]);
    });

    test('adds no copy when it is imported again', async () => {
        await importLut();
        await importLut();
        expect(selectUserPresets(store.getState())).toHaveLength(1);
    });

    test('is kept beside a different LUT of the same name', async () => {
        await importLut();
        expect(await importContent(formatCube(3), 'Teal.cube')).toMatchObject({ name: 'Teal 2' });
    });

    test('stays readable after its preset is deleted', async () => {
        const { id, lut } = await importLut();
        const expectedBytes = await lutFiles.readLut(lut.id);
        await store.dispatch(deletePreset(id));
        expect(await lutFiles.readLut(lut.id)).toEqual(expectedBytes);
    });

    test('whose stored file is damaged is refused until it is imported again', async () => {
        const { lut } = await importLut();
        await storage.files.writeBytes(getLutPath(lut.id), new Uint8Array(5));
        await expect(lutFiles.readLut(lut.id)).rejects.toThrow('missing or damaged');
        await importLut();
        await expect(lutFiles.readLut(lut.id)).resolves.toHaveLength(72);
    });

    test('over 25 MB is rejected by its size', async () => {
        storage.externalFiles.getSize = async () => 26e6;
        expect((await importContent(formatCube(2), 'large.cube')).errorMessage).toContain('25 MB limit for a LUT');
    });
});
