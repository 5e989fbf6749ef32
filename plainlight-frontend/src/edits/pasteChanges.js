import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { PARAM_GROUPS } from 'plainlight-params';
import { transferGeometry } from './crop/cropGeometry';
import { DEFAULT_PRESET_STATE, getGeometry } from './edit';
import { pickGroups } from './paramGroups';

export const COPY_GROUPS = { ...PARAM_GROUPS, crop: 'Crop' };

// The preset and its strength travel only with the whole look. A partial paste leaves neither photo's preset intact.
function getPresetState({ edit, groups }) {
    const hasAllParams = Object.keys(PARAM_GROUPS).every((group) => groups.includes(group));
    return hasAllParams ? pick(edit, Object.keys(DEFAULT_PRESET_STATE)) : DEFAULT_PRESET_STATE;
}

/** Returns the partial edit that pastes `copiedEdit`, which is `{edit, groups, photoSize}`, onto `photo`. */
export function getPasteChanges(copiedEdit, photo) {
    const { edit, groups, photoSize } = copiedEdit;
    const params = pickGroups(edit.params, groups);
    return {
        ...(!isEmpty(params) && { params, ...getPresetState(copiedEdit) }),
        ...(groups.includes('crop') && transferGeometry(getGeometry(edit), photoSize, photo)),
    };
}
