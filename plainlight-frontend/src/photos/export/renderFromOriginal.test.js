import { createTestEngine } from '../../../test/createTestEngine';
import { DEFAULT_EDIT, mergeEdit } from '../../edits/edit';
import { renderFromOriginal } from './renderFromOriginal';

const FULL_SIZE = { width: 24, height: 16 };
const SHADOWS_EDIT = mergeEdit(DEFAULT_EDIT, { params: { shadows: 50 } });

let engine;
let decoder;
let fullSource;
let workingSource;
beforeEach(async () => {
    const testEngine = await createTestEngine();
    engine = testEngine.engine;
    fullSource = testEngine.drawSource(FULL_SIZE, () => 60);
    workingSource = testEngine.drawSource({ width: 12, height: 8 }, () => 60);
    decoder = { openFullSource: async () => fullSource, openWorkingSource: async () => workingSource };
});

function renderEdit(edit) {
    return renderFromOriginal({ engine, decoder }, { photo: FULL_SIZE, edit }, {}, (source, renderOptions) =>
        engine.renderImage(source, edit, renderOptions),
    );
}

test('the full-size photo is not analyzed', async () => {
    await renderEdit(SHADOWS_EDIT);
    expect(fullSource.maps.size).toBe(0);
});

test('the working copy is disposed when the original fails to decode', async () => {
    decoder.openFullSource = () => Promise.reject(new Error('Injected decode failure'));
    await expect(renderEdit(SHADOWS_EDIT)).rejects.toThrow('Injected decode failure');
    expect(workingSource.isDisposed).toBe(true);
});
