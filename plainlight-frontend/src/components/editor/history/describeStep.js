import uniq from 'lodash/uniq';
import { formatParamValue, listParamChanges, PARAM_GROUPS } from 'plainlight-params';
import { formatKelvin } from '../../../edits/kelvinScale';

const TITLES_BY_KIND = {
    preset: 'Preset',
    ai: 'AI suggestion',
    imitate: 'Color imitation',
    crop: 'Crop',
    reset: 'Reset',
};

function formatStepValue(definition, value, asShotKelvin) {
    if (definition.type === 'curve') {
        return `${value.length} points`;
    }
    if (definition.isSwitch) {
        return value ? 'On' : 'Off';
    }
    const showsKelvins = asShotKelvin && definition.path === 'temperature';
    return showsKelvins ? formatKelvin(asShotKelvin, value) : formatParamValue(definition, value);
}

/** Returns `{title, detail}`, the text of an edit step in History. `asShotKelvin` is that of a RAW photo. */
export function describeStep({ kind, note, before, after }, { asShotKelvin } = {}) {
    if (kind in TITLES_BY_KIND) {
        return { title: TITLES_BY_KIND[kind], detail: note ?? '' };
    }
    const changes = listParamChanges(before, after);
    if (note || changes.length !== 1) {
        const groupLabels = uniq(changes.map(({ definition }) => PARAM_GROUPS[definition.group]));
        return { title: note ?? groupLabels.join(', '), detail: '' };
    }
    const [{ definition, after: value }] = changes;
    return { title: definition.label, detail: formatStepValue(definition, value, asShotKelvin) };
}
