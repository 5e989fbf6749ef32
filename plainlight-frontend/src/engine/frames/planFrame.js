import sortBy from 'lodash/sortBy';
import { BORDER_PALETTES, LAYOUTS } from './frameOptions';
import { planFilm } from './planFilm';
import { planPrint } from './planPrint';

function padToAspectRatio({ width, height }, aspectRatio = width / height) {
    return {
        width: Math.round(Math.max(width, height * aspectRatio)),
        height: Math.round(Math.max(height, width / aspectRatio)),
    };
}

function planContent(photos, frame, typesetter) {
    const printablePhotos = photos.map((photo, index) => {
        const camera = typesetter.removeUnprintable(photo.details.camera ?? '');
        const lens = typesetter.removeUnprintable(photo.details.lens ?? '');
        const details = frame.showExif ? { ...photo.details, camera, lens } : {};
        return { ...photo, index, details };
    });
    const title = typesetter.removeUnprintable(frame.title);
    const isTransposed = frame.isTransposed && Boolean(LAYOUTS[frame.layout].canTranspose);
    const planStyle = frame.style === 'film' ? planFilm : planPrint;
    return planStyle(printablePhotos, { ...frame, title, isTransposed }, typesetter);
}

/**
 * Lays out `frame` around `photos`, a list of `{width, height, details: {camera, lens, exposure, date}}`, at the
 * greatest size that enlarges no photo. The plan holds a cell for each photo, in order, and the shapes behind them.
 */
export function planFrame(photos, frame, typesetter) {
    const content = planContent(photos, frame, typesetter);
    const { width, height } = padToAspectRatio(
        { width: content.width + 2 * content.padding, height: content.height + 2 * content.padding },
        LAYOUTS[frame.layout].aspectRatio,
    );
    const x = Math.round((width - content.width) / 2);
    const y = Math.round((height - content.height) / 2);
    return {
        width,
        height,
        backgroundColor: BORDER_PALETTES[frame.borderColor].background,
        cells: sortBy(content.cells, 'photo.index').map((cell) => ({ ...cell, x: x + cell.x, y: y + cell.y })),
        shapes: [{ type: 'group', x, y, rotationDeg: 0, shapes: content.shapes }],
    };
}

/** Scales `plan` for drawing. Cell edges are rounded, so that photos are copied without resampling or seams. */
export function scalePlan(plan, scale) {
    function scaleBox({ x = 0, y = 0, width, height, radius = 0 }) {
        const [left, top, right, bottom] = [x, y, x + width, y + height].map((edge) => Math.round(edge * scale));
        return {
            x: left,
            y: top,
            width: Math.max(1, right - left),
            height: Math.max(1, bottom - top),
            radius: radius * scale,
        };
    }
    return { ...plan, ...scaleBox(plan), scale, cells: plan.cells.map(scaleBox) };
}
