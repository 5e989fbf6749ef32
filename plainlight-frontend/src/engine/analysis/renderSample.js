import { mergeParams } from 'plainlight-params';

/** Returns a sample, `{pixels, width, height}`: `source` rendered with the partial Params `params` on top of `edit`. */
export function renderSample(engine, source, edit, { params, longEdge }) {
    return engine.renderPixels(source, { ...edit, params: mergeParams(edit.params, params) }, { longEdge });
}
