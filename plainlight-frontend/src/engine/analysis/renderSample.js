import { mergeParams } from 'plainlight-params';
import { DEFAULT_EDIT, getGeometry } from '../../edits/edit';

/** Returns `edit` with only its geometry and rendering version. */
export function removeAdjustments(edit) {
    return { ...DEFAULT_EDIT, ...getGeometry(edit), renderingVersion: edit.renderingVersion };
}

/** Returns a sample, `{pixels, width, height}`: `source` rendered with the partial Params `params` on top of `edit`. */
export function renderSample(engine, source, edit, { params, longEdge }) {
    return engine.renderPixels(source, { ...edit, params: mergeParams(edit.params, params) }, { longEdge });
}
