import chunk from 'lodash/chunk';
import mean from 'lodash/mean';
import times from 'lodash/times';
import { arrangeRow, getMeanOrientation, getPadding, justifyRows } from './arrangePhotos';
import { LAYOUTS } from './frameOptions';
import { planBottomEdgePrint, planTopEdgePrint } from './planEdgePrint';

const BASE_COLOR = '#17120F';
const HOLE_COLOR = '#FFFFFF';

// The dimensions of 35 mm film, in millimetres. The rebate is the margin on each side of the picture.
const PICTURE_HEIGHT = 24;
const PICTURE_GAP = 1.6;
const PICTURE_CORNER_RADIUS = 0.3;
const REBATE_HEIGHT = 5.5;
const HOLE = { width: 1.98, height: 2.79, radius: 0.5, pitch: 4.75, edgeDistance: 2 };
// Bounds the number of holes and barcodes beside a very thin photo.
const MAX_FILM_LENGTH = 1000;

/** The pitch is stretched to a whole number of holes, so that the strip is cut between two of them. */
function planHoles(strip, mm) {
    const holeCount = Math.round(strip.width / (HOLE.pitch * mm));
    const pitch = strip.width / holeCount;
    const hole = { type: 'rect', width: HOLE.width * mm, height: HOLE.height * mm, radius: HOLE.radius * mm };
    const rowOffsets = [HOLE.edgeDistance * mm, strip.height - HOLE.edgeDistance * mm - hole.height];
    return rowOffsets.flatMap((offset) =>
        times(holeCount, (index) => ({
            ...hole,
            x: (index + 0.5) * pitch - hole.width / 2,
            y: strip.y + offset,
            color: HOLE_COLOR,
        })),
    );
}

/** Each strip has its own picture height, so that photos of any shapes fill strips of one length. */
function planHorizontalStrips(rows, frame, typesetter) {
    const gapless = justifyRows(rows, 0);
    const mm = Math.max(mean(gapless.rowHeights) / PICTURE_HEIGHT, (rows.length * gapless.width) / MAX_FILM_LENGTH);
    const gap = Math.round(PICTURE_GAP * mm);
    const rebateHeight = Math.round(REBATE_HEIGHT * mm);
    const { width: rowWidth, rowHeights } = justifyRows(rows, gap);
    const width = rowWidth + 2 * gap;

    const cells = [];
    const shapes = [];
    let height = -gap;
    for (const [index, row] of rows.entries()) {
        const strip = { index, x: 0, y: height + gap, width, height: rowHeights[index] + 2 * rebateHeight };
        const boxes = arrangeRow(row, { x: gap, y: strip.y + rebateHeight, height: rowHeights[index], gap });
        const rowCells = boxes.map(({ item, ...box }) => ({ ...box, photo: item, radius: PICTURE_CORNER_RADIUS * mm }));
        cells.push(...rowCells);
        shapes.push(
            { ...strip, type: 'rect', color: BASE_COLOR },
            ...planHoles(strip, mm),
            ...planBottomEdgePrint(strip, mm),
            ...planTopEdgePrint(strip, rowCells, { title: index === 0 ? frame.title : '', mm, typesetter }),
        );
        height = strip.y + strip.height;
    }
    return { width, height, padding: getPadding({ width, height }, frame), cells, shapes };
}

function swapDimensions(box) {
    return { ...box, width: box.height, height: box.width };
}

/** Plans the content of the 'film' style. The film runs along the photos' long edges; a grid is two strips. */
export function planFilm(photos, frame, typesetter) {
    const photosPerStrip = LAYOUTS[frame.layout].columnCount ?? photos.length;
    const isPortrait = getMeanOrientation(photos) < 0;
    if (isPortrait === frame.isTransposed) {
        return planHorizontalStrips(chunk(photos, photosPerStrip), frame, typesetter);
    }

    // Vertical film is horizontal film turned clockwise, which moves the last strip to the left.
    const rows = chunk(photos.map(swapDimensions), photosPerStrip).reverse();
    const content = planHorizontalStrips(rows, frame, typesetter);
    const cells = content.cells.map((cell) => ({
        ...swapDimensions(cell),
        x: content.height - cell.y - cell.height,
        y: cell.x,
    }));
    const group = { type: 'group', x: content.height, y: 0, rotationDeg: 90, shapes: content.shapes };
    return { ...swapDimensions(content), cells, shapes: [group] };
}
