import { sanitizeMasks } from 'plainlight-params';
import {
    DEFAULT_EDIT,
    getComparisonEdit,
    getDevelopAnewChanges,
    getInitialEdit,
    isEdited,
    listEditedGroups,
    mergeEdit,
    pickPresetParams,
} from './edit';
import { getPresetChanges, NO_PRESET } from './presets/presetChanges';

const PHOTO = { width: 400, height: 300 };
const RAW_SHOT = {
    ...PHOTO,
    asShotWhiteBalance: { kelvin: 5000, tint: 0 },
    initialCropRect: { x: 0.125, y: 0, w: 0.75, h: 1 },
};
const MASKS = sanitizeMasks([{ params: { exposure: -1 }, components: [{ type: 'sky' }] }]);

describe.each([
    ['light', { params: { exposure: 1 } }],
    ['masks', { masks: MASKS }],
    ['crop', { perspective: { vertical: -20, horizontal: 0, focal35Mm: 28 } }],
])('a change in the %s group', (group, changes) => {
    const edit = mergeEdit(DEFAULT_EDIT, changes);

    test('makes the photo edited', () => {
        expect(isEdited(edit, PHOTO)).toBe(true);
    });

    test('marks only that group', () => {
        expect(listEditedGroups(edit, PHOTO)).toEqual([group]);
    });
});

test("a tool's own state does not make the photo edited", () => {
    expect(isEdited({ ...DEFAULT_EDIT, presetId: 'amber', filterStrength: 0 }, PHOTO)).toBe(false);
});

test("a RAW shot's initial crop and sharpening are not an edit", () => {
    const edit = getInitialEdit(RAW_SHOT);
    expect(edit).toMatchObject({ params: { sharpen: 40 }, cropRect: RAW_SHOT.initialCropRect });
    expect(listEditedGroups(edit, RAW_SHOT)).toEqual([]);
});

test('an earlier rendering version alone is not an edit', () => {
    expect(isEdited({ ...DEFAULT_EDIT, cropRect: RAW_SHOT.initialCropRect, renderingVersion: 1 }, RAW_SHOT)).toBe(
        false,
    );
});

test('Compare keeps the geometry and no adjustment', () => {
    const edit = mergeEdit(DEFAULT_EDIT, { params: { exposure: 1 }, masks: MASKS, rotationDeg: 90 });
    expect(getComparisonEdit(edit, PHOTO)).toEqual({ ...DEFAULT_EDIT, rotationDeg: 90 });
});

describe('a RAW photo that is developed anew under a preset', () => {
    const CRISP = { id: 'crisp', params: { sharpen: 70 } };
    const WARM = { id: 'warm', params: { temperature: 20 } };
    const applyPreset = (edit, preset) => mergeEdit(edit, getPresetChanges(edit, preset, RAW_SHOT));

    function developUnderPreset(preset) {
        const edit = applyPreset(getInitialEdit(RAW_SHOT, 1), preset);
        return mergeEdit(edit, getDevelopAnewChanges(RAW_SHOT, edit));
    }

    test('is untouched once the preset is taken off', () => {
        expect(applyPreset(developUnderPreset(CRISP), NO_PRESET)).toEqual(getInitialEdit(RAW_SHOT));
    });

    test("takes the next preset's sharpening", () => {
        expect(applyPreset(developUnderPreset(WARM), CRISP).params.sharpen).toBe(70);
    });
});

describe.each([
    ['JPEG', PHOTO],
    ['RAW', RAW_SHOT],
])('a Detail preset that is saved from a %s photo', (_, photo) => {
    const pickDetailParams = (params) =>
        pickPresetParams(mergeEdit(getInitialEdit(photo), { params }), photo, ['detail']);

    test("leaves out that photo's initial sharpening", () => {
        expect(pickDetailParams({ noiseReduction: 20 })).not.toHaveProperty('sharpen');
    });

    test('holds a sharpening that was moved', () => {
        expect(pickDetailParams({ sharpen: 10 })).toHaveProperty('sharpen', 10);
    });
});
