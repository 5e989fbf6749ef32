import { createImageFromPixels } from 'plainlight-frontend/src/engine/gpu/rasterImages';
import { UserError } from 'plainlight-frontend/src/utilities/UserError';
import { parseJobEdit } from '../parseJobEdit';
import { applyReferencePreset } from './runPreset';

/** Renders the working copy with the program that the Editor's canvas runs. */
async function renderWorkingCopy({ job, photo, runtime: { Skia, decoder, engine } }, edit, options) {
    await engine.loadLut(edit);
    const source = await decoder.openWorkingSource(photo, { edit });
    let image;
    try {
        image = createImageFromPixels(Skia, engine.renderPixels(source, edit, { ...options, longEdge: job.longEdge }));
        return { outputBytes: await engine.encodeImage(image, { format: 'png' }) };
    } finally {
        image?.dispose();
        source.dispose();
    }
}

export async function runPreview(context) {
    return renderWorkingCopy(context, await applyReferencePreset(context, parseJobEdit(context.job, context.photo)));
}

export function runMask(context) {
    const edit = parseJobEdit({ edit: { masks: [context.job.mask] } }, context.photo);
    if (edit.masks.length === 0) {
        throw new UserError("Couldn't read the mask");
    }
    return renderWorkingCopy(context, edit, { tintedMaskId: edit.masks[0].id, showCoverageOnly: true });
}
