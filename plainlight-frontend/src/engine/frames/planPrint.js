import chunk from 'lodash/chunk';
import minBy from 'lodash/minBy';
import sum from 'lodash/sum';
import { arrangeRow, getMeanOrientation, getPadding, justifyRows } from './arrangePhotos';
import { BORDER_PALETTES, LAYOUTS } from './frameOptions';
import { planCaptions } from './planCaptions';

// Sizing text by area gives a portrait and a landscape of one camera the same caption.
const FONT_SIZE_PER_ROOT_AREA = 0.025;
const MAX_FONT_SIZE_PER_WIDTH = 0.032;

/** A pair or strip of landscapes is stacked and any other lies side by side, which keeps the frame near a square. */
function getColumnCount(photos, frame) {
    const isStacked = getMeanOrientation(photos) > 0;
    return LAYOUTS[frame.layout].columnCount ?? (isStacked === frame.isTransposed ? photos.length : 1);
}

/** A single photo's caption includes the title. A collage has a caption for each cell, and the title at its foot. */
function planCellCaptions(cells, frame, { area, ...captionOptions }) {
    const { title } = frame;
    const isCollage = cells.length > 1;
    const style = { ...captionOptions, palette: BORDER_PALETTES[frame.borderColor] };
    const getFontSize = (width) =>
        Math.min(FONT_SIZE_PER_ROOT_AREA * Math.sqrt(area.width * area.height), MAX_FONT_SIZE_PER_WIDTH * width);

    const cellCaptions = planCaptions(
        cells.map(({ photo, width }) => ({
            details: { ...photo.details, title: isCollage ? '' : title },
            width,
        })),
        { ...style, preferredFontSize: getFontSize(minBy(cells, 'width').width) },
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
    const rows = chunk(photos, getColumnCount(photos, frame));
    const gapless = justifyRows(rows, 0);
    const area = { width: gapless.width, height: sum(gapless.rowHeights) };
    const padding = getPadding(area, frame);
    const gap = Math.round(padding / 2);
    const { width, rowHeights } = justifyRows(rows, gap);
    const cellRows = rows.map((row, index) => arrangeRow(row, { x: 0, y: 0, height: rowHeights[index], gap }));
    const isSideBySide = rows[0].length > 1;
    const captionOptions = { area, isSideBySide, spacing: isSideBySide ? gap : padding, typesetter };
    const { cellCaptions, footer } = planCellCaptions(cellRows.flat(), frame, captionOptions);

    const cells = [];
    const shapes = [];
    // With only the gap below it, a caption would be nearer to the next photo than to its own.
    const rowGap = cellCaptions.some((caption) => caption.height > 0) ? padding + gap : gap;
    let bottom = -rowGap;
    for (const row of cellRows) {
        const y = bottom + rowGap;
        for (const cell of row) {
            const caption = cellCaptions[cells.length];
            cells.push({ ...cell, y });
            shapes.push(...positionLines(caption, cell.x, y + cell.height));
            bottom = Math.max(bottom, y + cell.height + caption.height);
        }
    }
    shapes.push(...positionLines(footer, 0, bottom));
    return { width, height: bottom + footer.height, padding, cells, shapes };
}
