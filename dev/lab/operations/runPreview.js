import { createImageFromPixels } from 'plainlight-frontend/src/engine/gpu/rasterImages';
import { parseJobEdit } from '../parseJobEdit';

/** Renders the working copy with the program that the Editor's canvas runs. */
export async function runPreview({ job, photo, runtime: { Skia, decoder, engine } }) {
    const source = await decoder.openWorkingSource(photo);
    let image;
    try {
        const edit = parseJobEdit(job, photo);
        image = createImageFromPixels(Skia, engine.renderPixels(source, edit, { longEdge: job.longEdge }));
        return { outputBytes: await engine.encodeImage(image, { format: 'png' }) };
    } finally {
        image?.dispose();
        source.dispose();
    }
}
