import uniq from 'lodash/uniq';
import { formatParamValue, listParamChanges, PARAM_GROUPS } from 'plainlight-params';

const TITLES_BY_KIND = {
    preset: 'Preset',
    ai: 'AI suggestion',
    imitate: 'Color imitation',
    crop: 'Crop',
    reset: 'Reset',
};

/** Returns `{title, detail}`, the text of an edit step in History. */
export function describeStep({ kind, note, before, after }) {
    if (kind in TITLES_BY_KIND) {
        return { title: TITLES_BY_KIND[kind], detail: note ?? '' };
    }
    const changes = listParamChanges(before, after);
    if (note || changes.length !== 1) {
        const groupLabels = uniq(changes.map(({ definition }) => PARAM_GROUPS[definition.group]));
        return { title: note ?? groupLabels.join(', '), detail: '' };
    }
    const [{ definition, after: value }] = changes;
    return {
        title: definition.label,
        detail: definition.type === 'curve' ? `${value.length} points` : formatParamValue(definition, value),
    };
}
