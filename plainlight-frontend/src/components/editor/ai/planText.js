import { formatParamValue } from 'plainlight-params';
import { findLargestCurveChange } from '../../../ai/planRows';

const TONE_NAMES = ['Blacks', 'Shadows', 'Midtones', 'Highlights', 'Whites'];
const LEVELS_PER_TONE = 64;

export function formatRequestTitle({ kind, prompt }) {
    return kind === 'imitate' ? 'Imitated photo' : `“${prompt}”`;
}

/** Returns a URI for the reference of an imitation, or null for an AiRequest without one. */
export function getReferenceUri({ referenceImage }) {
    return referenceImage ? `data:image/jpeg;base64,${referenceImage}` : null;
}

function formatValues(change) {
    if (change.definition.type === 'curve') {
        const { inputLevel, before, after } = findLargestCurveChange(change);
        return { prefix: `${TONE_NAMES[Math.round(inputLevel / LEVELS_PER_TONE)]} `, before, after };
    }
    const [before, after] = [change.before, change.after].map((value) => formatParamValue(change.definition, value));
    return { prefix: '', before, after };
}

/**
 * Returns `{text, spokenText, afterText}` for a change of a plan, such as "0 → +30". A curve shows the level that
 * changes most, as in "Blacks 0 → 22". A change that a low strength rounds away shows its one value.
 */
export function formatChange(change) {
    const { prefix, before, after } = formatValues(change);
    const afterText = `${prefix}${after}`;
    return before === after
        ? { text: afterText, spokenText: `stays at ${afterText}`, afterText }
        : { text: `${prefix}${before} → ${after}`, spokenText: `${prefix}from ${before} to ${after}`, afterText };
}
