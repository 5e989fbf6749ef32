import { drawFrame } from '../../engine/frames/drawFrame';
import { getOutputSize } from '../../engine/geometry';
import { yieldToEventLoop } from '../../utilities/abort';
import { UserError } from '../../utilities/UserError';
import { getLongEdge } from './planExport';

// The share of the progress that rendering the photos takes; composing and encoding take the rest.
const RENDERING_PROGRESS = 0.8;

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

async function renderCell({ engine, decoder }, { photo, edit }, cell, renderOptions) {
    const source = await decoder.openFullSource(photo, { signal: renderOptions.signal });
    try {
        const size = getOutputSize(source, edit);
        const longEdge = Math.round(getLongEdge(size) * Math.max(cell.width / size.width, cell.height / size.height));
        return await engine.renderImage(source, edit, { ...renderOptions, longEdge });
    } finally {
        source.dispose();
    }
}

/**
 * Returns a surface that holds the finished frame. It is a CPU surface, which has no 8,192 px limit, and it is
 * allocated only after each decoded original has been released.
 */
async function composeFrame(services, entries, plan, { colorSpace, signal, onProgress }) {
    const { Skia } = services;
    const typesetter = await services.loadTypesetter();
    const images = [];
    try {
        for (const [index, entry] of entries.entries()) {
            const reportProgress = (fraction) =>
                onProgress?.((RENDERING_PROGRESS * (index + fraction)) / entries.length);
            const renderOptions = { colorSpace, signal, onProgress: reportProgress };
            images.push(await renderCell(services, entry, plan.cells[index], renderOptions));
        }
        const surface = Skia.Surface.Make(plan.width, plan.height);
        if (!surface) {
            throw new UserError('There isn’t enough memory for this frame. Choose a smaller size.');
        }
        drawFrame(surface.getCanvas(), plan, { Skia, typesetter, images, colorSpace });
        return surface;
    } finally {
        images.forEach((image) => image.dispose());
    }
}

/** Renders `entries` into the cells of `plan` and encodes the result: `{bytes, width, height, colorSpace}`. */
export async function renderFrame(services, entries, plan, { format, quality, signal, onProgress }) {
    const colorSpace = await chooseColorSpace(services.decoder, entries);
    const surface = await composeFrame(services, entries, plan, { colorSpace, signal, onProgress });
    const image = surface.makeImageSnapshot();
    surface.dispose();
    try {
        await yieldToEventLoop(signal);
        const bytes = await services.engine.encodeImage(image, { format, quality });
        return { bytes, width: plan.width, height: plan.height, colorSpace };
    } finally {
        image.dispose();
    }
}
