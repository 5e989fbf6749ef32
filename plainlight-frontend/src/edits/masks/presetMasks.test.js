import times from 'lodash/times';
import { sanitizeMasks } from 'plainlight-params';
import { DEFAULT_EDIT, mergeEdit } from '../edit';
import { editSchema } from '../editSchema';
import { getPresetChanges, getStrengthChanges, NO_PRESET } from '../presets/presetChanges';
import { updateMask } from './maskChanges';
import { applyPresetMasks } from './presetMasks';

const FACE_MASK = { name: 'Face', params: { exposure: 0.5 }, components: [{ type: 'area', points: [] }] };
const SKY_PRESET = {
    id: 'dark sky',
    params: {},
    masks: sanitizeMasks([{ params: { exposure: -2 }, components: [{ type: 'sky' }] }]),
};
const FACE_EDIT = { ...DEFAULT_EDIT, masks: sanitizeMasks([FACE_MASK]) };

function applyPreset(edit, preset) {
    return mergeEdit(edit, getPresetChanges(edit, preset));
}

function setStrength(edit, strength) {
    return mergeEdit(edit, getStrengthChanges(edit, strength));
}

function listExposures({ masks }) {
    return masks.map(({ name, params }) => `${name} ${params.exposure}`);
}

test("a preset's masks join the photo's own", () => {
    expect(listExposures(applyPreset(FACE_EDIT, SKY_PRESET))).toEqual(['Face 0.5', 'Sky -2']);
});

test("Strength scales only the preset's masks, also after it was stored at 0", () => {
    const storedEdit = editSchema.parse(JSON.parse(JSON.stringify(setStrength(applyPreset(FACE_EDIT, SKY_PRESET), 0))));
    expect(listExposures(setStrength(storedEdit, 50))).toEqual(['Face 0.5', 'Sky -1']);
});

test.each([NO_PRESET, { id: 'other', name: 'another preset', params: {} }])(
    '$name removes the masks of the previous preset',
    (preset) => {
        expect(applyPreset(applyPreset(FACE_EDIT, SKY_PRESET), preset).masks).toEqual(FACE_EDIT.masks);
    },
);

test("a preset's mask that the user has changed stays", () => {
    const edit = applyPreset(DEFAULT_EDIT, SKY_PRESET);
    const changedEdit = { ...edit, masks: updateMask(edit.masks, 1, { params: { exposure: -3 } }) };
    expect(listExposures(applyPreset(changedEdit, NO_PRESET))).toEqual(['Sky -3']);
});

test('a preset does not duplicate the masks of the photo that it was made from', () => {
    expect(listExposures(applyPreset({ ...DEFAULT_EDIT, masks: SKY_PRESET.masks }, SKY_PRESET))).toEqual(['Sky -2']);
});

test("a preset's mask that would exceed the limit is counted as omitted", () => {
    const fullEdit = { ...DEFAULT_EDIT, masks: sanitizeMasks(times(8, () => FACE_MASK)) };
    expect(applyPresetMasks(fullEdit, SKY_PRESET)).toMatchObject({ masks: fullEdit.masks, omittedCount: 1 });
});
