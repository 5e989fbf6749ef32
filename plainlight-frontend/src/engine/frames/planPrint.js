import chunk from 'lodash/chunk';
import minBy from 'lodash/minBy';
import sum from 'lodash/sum';
import { arrangeRow, getMeanOrientation, getPadding, justifyRows } from './arrangePhotos';
import { BORDER_PALETTES, LAYOUTS } from './frameOptions';
import { planCaptions } from './planCaptions';

// Sizing text by area gives a portrait and a landscape of one camera the same caption.
const FONT_SIZE_PER_ROOT_AREA = 0.025;
const MAX_FONT_SIZE_PER_WIDTH = 0.032;
// Keeps a collage's captions legible in an export of 1080 pixels.
const MIN_FONT_SIZE_PER_LONG_EDGE = 0.014;
// A thinner photo would leave no width for its own caption, or for those of its row.
const MAX_SLOT_ELONGATION = 16 / 9;

/** A pair or strip of landscapes is stacked and any other lies side by side, which keeps the frame near a square. */
function getColumnCount(photos, frame) {
    const isStacked = getMeanOrientation(photos) > 0;
    return LAYOUTS[frame.layout].columnCount ?? (isStacked === frame.isTransposed ? photos.length : 1);
}

/** Returns the space that `photo` takes in its row: its own size, padded where captions need the room. */
function createSlot(photo, { hasCellCaptions, isSideBySide }) {
    const { width, height } = photo;
    return {
        photo,
        width: hasCellCaptions ? Math.max(width, height / MAX_SLOT_ELONGATION) : width,
        height: hasCellCaptions && isSideBySide ? Math.max(height, width / MAX_SLOT_ELONGATION) : height,
    };
}

/** Returns the cell of a slot's photo: centered at the bottom of `box`, next to its caption. */
function placePhoto(box) {
    const { photo } = box.item;
    const scale = box.height / box.item.height;
    const [width, height] = [photo.width * scale, photo.height * scale];
    return { photo, x: box.x + (box.width - width) / 2, y: box.y + box.height - height, width, height };
}

/** A single photo's caption includes the title. A collage has a caption for each cell, and the title at its foot. */
function planCellCaptions(boxes, frame, { area, padding, ...captionOptions }) {
    const { title } = frame;
    const isCollage = boxes.length > 1;
    const frameLongEdge = Math.max(area.width, area.height) + 2 * padding;
    const minFontSize = isCollage ? MIN_FONT_SIZE_PER_LONG_EDGE * frameLongEdge : 0;
    const style = { ...captionOptions, minFontSize, palette: BORDER_PALETTES[frame.borderColor] };
    const getFontSize = (width) =>
        Math.min(FONT_SIZE_PER_ROOT_AREA * Math.sqrt(area.width * area.height), MAX_FONT_SIZE_PER_WIDTH * width);

    const cellCaptions = planCaptions(
        boxes.map(({ item, width }) => ({ details: { ...item.photo.details, title: isCollage ? '' : title }, width })),
        { ...style, preferredFontSize: getFontSize(minBy(boxes, 'width').width) },
    );
    const [footer] = planCaptions([{ details: { title: isCollage ? title : '' }, width: area.width }], {
        ...style,
        preferredFontSize: getFontSize(area.width),
    });
    return { cellCaptions, footer };
}

function positionLines(caption, x, y) {
    return caption.lines.map((line) => ({ ...line, type: 'text', x: x + line.x, baseline: y + line.baseline }));
}

/** Plans the content of the 'white' and 'exif' styles: rows of uncropped photos, each above its caption. */
export function planPrint(photos, frame, typesetter) {
    const columnCount = getColumnCount(photos, frame);
    const isSideBySide = columnCount > 1;
    const hasCellCaptions = photos.length > 1 && photos.some(({ details }) => Object.values(details).some(Boolean));
    const slots = photos.map((photo) => createSlot(photo, { hasCellCaptions, isSideBySide }));
    const rows = chunk(slots, columnCount);
    const gapless = justifyRows(rows, 0);
    const area = { width: gapless.width, height: sum(gapless.rowHeights) };
    const padding = getPadding(area, frame);
    const gap = Math.round(padding / 2);
    const { width, rowHeights } = justifyRows(rows, gap);
    const boxRows = rows.map((row, index) => arrangeRow(row, { x: 0, y: 0, height: rowHeights[index], gap }));
    const captionOptions = { area, padding, isSideBySide, spacing: isSideBySide ? gap : padding, typesetter };
    const { cellCaptions, footer } = planCellCaptions(boxRows.flat(), frame, captionOptions);

    const cells = [];
    const shapes = [];
    // With only the gap below it, a caption would be nearer to the next photo than to its own.
    const rowGap = cellCaptions.some((caption) => caption.height > 0) ? padding + gap : gap;
    let bottom = -rowGap;
    for (const row of boxRows) {
        const y = bottom + rowGap;
        for (const box of row) {
            const caption = cellCaptions[cells.length];
            cells.push(placePhoto({ ...box, y }));
            shapes.push(...positionLines(caption, box.x, y + box.height));
            bottom = Math.max(bottom, y + box.height + caption.height);
        }
    }
    shapes.push(...positionLines(footer, 0, bottom));
    return { width, height: bottom + footer.height, padding, cells, shapes };
}
