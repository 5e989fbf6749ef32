import { composeFrame } from '../../engine/frames/composeFrame';
import { getLongEdge, getOutputSize } from '../../engine/geometry';
import { renderFromOriginal } from './renderFromOriginal';

// Shares of the progress; encoding takes the rest.
const RENDERING_PROGRESS = 0.75;
const COMPOSING_PROGRESS = 0.15;

/** One Display P3 photo makes the frame Display P3, which holds the sRGB photos beside it without clipping either. */
async function chooseColorSpace(decoder, entries) {
    const colorSpaces = [];
    for (const { photo } of entries) {
        const source = await decoder.openWorkingSource(photo);
        colorSpaces.push(source.colorSpace);
        source.dispose();
    }
    return colorSpaces.includes('display-p3') ? 'display-p3' : 'srgb';
}

function renderCell(services, entry, cell, renderOptions) {
    return renderFromOriginal(services, entry, renderOptions, (source, analysisSource) => {
        const size = getOutputSize(source, entry.edit);
        const longEdge = Math.round(getLongEdge(size) * Math.max(cell.width / size.width, cell.height / size.height));
        return services.engine.renderImage(source, entry.edit, { ...renderOptions, analysisSource, longEdge });
    });
}

/** Renders the photos one at a time, so that each decoded original is released before the frame is allocated. */
async function renderFrameImage(services, entries, plan, { colorSpace, signal, onProgress }) {
    const typesetter = await services.loadTypesetter();
    const images = [];
    try {
        for (const [index, entry] of entries.entries()) {
            const reportProgress = (fraction) =>
                onProgress?.((RENDERING_PROGRESS * (index + fraction)) / entries.length);
            const renderOptions = { colorSpace, signal, onProgress: reportProgress };
            images.push(await renderCell(services, entry, plan.cells[index], renderOptions));
        }
        const reportProgress = (fraction) => onProgress?.(RENDERING_PROGRESS + COMPOSING_PROGRESS * fraction);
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
    const bytes = await services.engine.encodeImage(image, { format, quality }).finally(() => image.dispose());
    return { bytes, width: plan.width, height: plan.height, colorSpace };
}
