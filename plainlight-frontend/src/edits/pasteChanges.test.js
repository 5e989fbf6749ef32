import { PARAM_GROUPS } from 'plainlight-params';
import { DEFAULT_EDIT, DEFAULT_GEOMETRY, getGeometry, mergeEdit } from './edit';
import { getPasteChanges } from './pasteChanges';

const PHOTO_SIZE = { width: 400, height: 300 };
const COPIED_EDIT = mergeEdit(DEFAULT_EDIT, {
    params: { exposure: 1, tint: 20 },
    cropRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 },
    flipH: true,
    presetId: 'amber',
});

function pasteGroups(groups) {
    const targetEdit = mergeEdit(DEFAULT_EDIT, { params: { contrast: 30, tint: -5 } });
    return mergeEdit(targetEdit, getPasteChanges({ edit: COPIED_EDIT, groups, photoSize: PHOTO_SIZE }, PHOTO_SIZE));
}

test('a pasted group replaces that whole group and no other', () => {
    expect(pasteGroups(['light']).params).toMatchObject({ exposure: 1, contrast: 0, tint: -5 });
});

test('geometry is unchanged without the crop group', () => {
    expect(getGeometry(pasteGroups(Object.keys(PARAM_GROUPS)))).toEqual(DEFAULT_GEOMETRY);
});

test('the crop group pastes the geometry', () => {
    expect(getGeometry(pasteGroups(['crop']))).toEqual(getGeometry(COPIED_EDIT));
});

test('the preset is pasted only with every param group', () => {
    expect(pasteGroups(Object.keys(PARAM_GROUPS)).presetId).toBe('amber');
    expect(pasteGroups(['light']).presetId).toBeNull();
});
