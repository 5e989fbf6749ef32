import { getOutputSize } from '../../edits/geometry';
import { composeFrame } from '../../engine/frames/composeFrame';
import { mapProgress } from '../../utilities/progress';
import { getLongEdge } from '../../utilities/sizes';
import { renderFromOriginal } from './renderFromOriginal';

const PROGRESS = { rendered: 0.65, composed: 0.75 };

/** One Display P3 photo makes the frame Display P3, which holds the sRGB photos beside it without clipping either. */
export async function chooseColorSpace(decoder, entries) {
    const colorSpaces = await Promise.all(entries.map(({ photo, edit }) => decoder.readColorSpace(photo, { edit })));
    return colorSpaces.includes('display-p3') ? 'display-p3' : 'srgb';
}

function renderCell(services, entry, cell, options) {
    const size = getOutputSize(entry.photo, entry.edit);
    const longEdge = Math.round(getLongEdge(size) * Math.max(cell.width / size.width, cell.height / size.height));
    return renderFromOriginal(services, entry, { ...options, longEdge }, (source, renderOptions) =>
        services.engine.renderImage(source, entry.edit, renderOptions),
    );
}

/** Renders the photos one at a time, so that each decoded original is released before the frame is allocated. */
async function renderFrameImage(services, entries, plan, { colorSpace, signal, onProgress }) {
    const typesetter = await services.loadTypesetter();
    const progressPerCell = PROGRESS.rendered / entries.length;
    const images = [];
    try {
        for (const [index, entry] of entries.entries()) {
            const reportProgress = mapProgress(onProgress, index * progressPerCell, (index + 1) * progressPerCell);
            const renderOptions = { colorSpace, signal, onProgress: reportProgress };
            images.push(await renderCell(services, entry, plan.cells[index], renderOptions));
        }
        const reportProgress = mapProgress(onProgress, PROGRESS.rendered, PROGRESS.composed);
        const drawOptions = { Skia: services.Skia, typesetter, images, colorSpace };
        return await composeFrame(plan, drawOptions, { signal, onProgress: reportProgress });
    } finally {
        images.forEach((image) => image.dispose());
    }
}

/** Renders `entries` into the cells of `plan` and encodes the result: `{bytes, width, height, colorSpace}`. */
export async function renderFrame(services, entries, plan, { format, quality, signal, onProgress }) {
    const colorSpace = await chooseColorSpace(services.decoder, entries);
    const image = await renderFrameImage(services, entries, plan, { colorSpace, signal, onProgress });
    const encodeOptions = { format, quality, onProgress: mapProgress(onProgress, PROGRESS.composed, 1) };
    const bytes = await services.engine.encodeImage(image, encodeOptions).finally(() => image.dispose());
    return { bytes, width: plan.width, height: plan.height, colorSpace };
}
