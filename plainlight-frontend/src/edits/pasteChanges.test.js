import { sanitizeMasks } from 'plainlight-params';
import { DEFAULT_EDIT, DEFAULT_GEOMETRY, getGeometry, getInitialEdit, mergeEdit } from './edit';
import { createCopiedEdit, getPasteChanges } from './pasteChanges';
import { getPresetChanges, getStrengthChanges } from './presets/presetChanges';

const PHOTO = { width: 400, height: 300 };
const HDR_PHOTO = { ...PHOTO, isHdr: true };
const RAW_PHOTO = { ...PHOTO, asShotWhiteBalance: { kelvin: 5000, tint: 0 } };
const AMBER = { id: 'amber', params: { exposure: 0.1, temperature: 28 } };
const SILVER = { id: 'silver', params: { saturation: -100 } };
const SKY_MASKS = sanitizeMasks([{ params: { exposure: -1 }, components: [{ type: 'sky' }] }]);

const createEdit = (changes) => mergeEdit(DEFAULT_EDIT, changes);
const applyPreset = (edit, preset) => mergeEdit(edit, getPresetChanges(edit, preset));

function pasteEdit(sourceEdit, targetEdit, copyOptions) {
    const copiedEdit = { ...createCopiedEdit(PHOTO, sourceEdit), ...copyOptions };
    return mergeEdit(targetEdit, getPasteChanges(copiedEdit, PHOTO, targetEdit));
}

test('a pasted group replaces that whole group and no other', () => {
    const sourceEdit = createEdit({ params: { exposure: 1, tint: 20 } });
    const targetEdit = createEdit({ params: { contrast: 30, tint: -5 } });
    const { params } = pasteEdit(sourceEdit, targetEdit, { groups: ['light'] });
    expect(params).toMatchObject({ exposure: 1, contrast: 0, tint: -5 });
});

test.each([
    [true, 50],
    [false, 100],
])('a photo whose isHdr is %s gets the HDR amount %i from an edit with 50', (isHdr, expectedAmount) => {
    const copiedEdit = createCopiedEdit(HDR_PHOTO, createEdit({ hdrAmount: 50 }));
    expect(getPasteChanges(copiedEdit, { ...PHOTO, isHdr }, DEFAULT_EDIT).hdrAmount).toBe(expectedAmount);
});

test("a paste from a photo without HDR keeps the other photo's HDR amount", () => {
    const copiedEdit = createCopiedEdit(PHOTO, DEFAULT_EDIT);
    expect(getPasteChanges(copiedEdit, HDR_PHOTO, createEdit({ hdrAmount: 0 })).hdrAmount).toBe(0);
});

describe('geometry', () => {
    const sourceEdit = createEdit({ cropRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 }, flipH: true });

    test('is not pasted by default', () => {
        expect(getGeometry(pasteEdit(sourceEdit, DEFAULT_EDIT))).toEqual(DEFAULT_GEOMETRY);
    });

    test('is pasted with the crop group', () => {
        expect(getGeometry(pasteEdit(sourceEdit, DEFAULT_EDIT, { groups: ['crop'] }))).toEqual(getGeometry(sourceEdit));
    });
});

describe('by default', () => {
    test('masks are pasted', () => {
        expect(pasteEdit(createEdit({ masks: SKY_MASKS }), DEFAULT_EDIT).masks).toEqual(SKY_MASKS);
    });

    test("an edit without masks leaves the other photo's masks", () => {
        expect(pasteEdit(DEFAULT_EDIT, createEdit({ masks: SKY_MASKS })).masks).toEqual(SKY_MASKS);
    });
});

test("a paste that replaces a preset removes its masks and keeps the photo's own", () => {
    const presetMasks = sanitizeMasks([{ params: { dehaze: 30 }, components: [{ type: 'sky' }] }]);
    const targetEdit = applyPreset(createEdit({ masks: SKY_MASKS }), { ...SILVER, masks: presetMasks });
    expect(pasteEdit(applyPreset(DEFAULT_EDIT, AMBER), targetEdit).masks).toEqual(SKY_MASKS);
});

describe('a partial paste onto a preset', () => {
    const sourceEdit = applyPreset(createEdit({ params: { sharpen: 60 } }), AMBER);
    const pasted = pasteEdit(sourceEdit, applyPreset(DEFAULT_EDIT, SILVER), { groups: ['detail'] });

    test('keeps that preset selected', () => {
        expect(pasted.presetId).toBe('silver');
    });

    test('stays when another preset replaces it', () => {
        expect(applyPreset(pasted, AMBER).params).toMatchObject({ saturation: 0, sharpen: 60 });
    });
});

describe('a paste of every param group', () => {
    const sourceEdit = applyPreset(createEdit({ params: { exposure: 2 } }), AMBER);
    const pasted = pasteEdit(sourceEdit, createEdit({ params: { exposure: -0.5 }, renderingVersion: 1 }));

    test('brings the preset and the Params', () => {
        expect(pasted).toMatchObject({ presetId: 'amber', params: sourceEdit.params });
    });

    test("blends the preset from the other photo's own Params", () => {
        expect(getStrengthChanges(pasted, 50).params).toMatchObject({ exposure: -0.2, temperature: 14 });
    });

    test('brings a later rendering version', () => {
        expect(pasted.renderingVersion).toBe(2);
    });

    test('never brings an earlier rendering version', () => {
        expect(pasteEdit({ ...sourceEdit, renderingVersion: 1 }, DEFAULT_EDIT).renderingVersion).toBe(2);
    });
});

test("a RAW's initial sharpening is not pasted onto a JPEG", () => {
    expect(pasteEdit(getInitialEdit(RAW_PHOTO), DEFAULT_EDIT, { photo: RAW_PHOTO }).params.sharpen).toBe(0);
});
