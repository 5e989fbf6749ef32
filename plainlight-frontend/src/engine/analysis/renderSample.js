import { DEFAULT_PARAMS, mergeParams } from 'plainlight-params';
import { FULL_RECT } from '../geometry';

/** The whole photo with no adjustment. */
export const NEUTRAL_EDIT = { params: DEFAULT_PARAMS, cropRect: FULL_RECT, rotationDeg: 0, flipH: false };

/** Returns a sample, `{pixels, width, height}`: `source` rendered with the partial Params `params` on top of `edit`. */
export function renderSample(engine, source, edit, { params, longEdge }) {
    return engine.renderPixels(source, { ...edit, params: mergeParams(edit.params, params) }, { longEdge });
}
