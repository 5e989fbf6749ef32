import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

function getAspectRatio({ width, height }) {
    return width / height;
}

/** Returns 1 if the photos are landscape on average, -1 if they are portrait, and 0 if they are square. */
export function getMeanOrientation(photos) {
    return Math.sign(sumBy(photos, ({ width, height }) => Math.sign(width - height)));
}

function getRowWidth(items, height, gap) {
    return sumBy(items, getAspectRatio) * height + gap * (items.length - 1);
}

/** Places `items` side by side from `x`, uncropped, and returns a box `{item, x, y, width, height}` for each. */
export function arrangeRow(items, { x, y, height, gap }) {
    return items.map((item, index) => ({
        item,
        x: x + getRowWidth(items.slice(0, index), height, gap) + gap,
        y,
        width: getAspectRatio(item) * height,
        height,
    }));
}

/** Scales each of `rows` to the greatest common width that enlarges no photo. Returns `{width, rowHeights}`. */
export function justifyRows(rows, gap) {
    const width = Math.min(...rows.map((row) => getRowWidth(row, minBy(row, 'height').height, gap)));
    const rowHeights = rows.map((row) => (width - gap * (row.length - 1)) / sumBy(row, getAspectRatio));
    return { width, rowHeights };
}

/** Returns the border width in whole pixels for a photo area of `size`. */
export function getPadding(size, { paddingPct }) {
    return Math.round((Math.min(size.width, size.height) * paddingPct) / 100);
}
