import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

function getAspectRatio({ width, height }) {
    return width / height;
}

/** Returns 1 if the photos are landscape on average, -1 if they are portrait, and 0 if they are square. */
export function getMeanOrientation(photos) {
    return Math.sign(sumBy(photos, ({ width, height }) => Math.sign(width - height)));
}

/** Returns the greatest row height at which none of `photos` is enlarged. */
export function getMaxRowHeight(photos) {
    return minBy(photos, 'height').height;
}

export function getRowWidth(photos, height, gap) {
    return sumBy(photos, getAspectRatio) * height + gap * (photos.length - 1);
}

/** Places `photos` side by side from `x`, uncropped, and returns a cell `{photo, x, y, width, height}` for each. */
export function arrangeRow(photos, { x, y, height, gap }) {
    return photos.map((photo, index) => ({
        photo,
        x: x + getRowWidth(photos.slice(0, index), height, gap) + gap,
        y,
        width: getAspectRatio(photo) * height,
        height,
    }));
}

/** Scales each of `rows` to the greatest common width that enlarges no photo. Returns `{width, rowHeights}`. */
export function justifyRows(rows, gap) {
    const width = Math.min(...rows.map((row) => getRowWidth(row, getMaxRowHeight(row), gap)));
    const rowHeights = rows.map((row) => (width - gap * (row.length - 1)) / sumBy(row, getAspectRatio));
    return { width, rowHeights };
}

/** Returns the border width in whole pixels for a photo area of `size`. */
export function getPadding(size, { paddingPct }) {
    return Math.round((Math.min(size.width, size.height) * paddingPct) / 100);
}
