import sharp from 'sharp';
import { getMaxDifference } from '../../plainlight-frontend/test/levelMetrics';
import { expect } from './fixtures';
import { readImageColor } from './pixels';

const COLOR_TOLERANCE = 4;

/** The patches of the test chart: each one's center in fractions of the photo, and its color. */
export const PATCHES = {
    dark: { x: 1 / 6, y: 1 / 4, color: [48, 48, 48] },
    gray: { x: 3 / 6, y: 1 / 4, color: [112, 112, 112] },
    light: { x: 5 / 6, y: 1 / 4, color: [208, 208, 208] },
    red: { x: 1 / 6, y: 3 / 4, color: [180, 50, 50] },
    warmGray: { x: 3 / 6, y: 3 / 4, color: [142, 128, 112] },
    blue: { x: 5 / 6, y: 3 / 4, color: [60, 95, 200] },
};

/** Returns a JPEG for `importPhotos` whose pixel at (x, y) has the color `getColor(x, y)`. */
export async function drawPhoto({ width, height }, getColor) {
    const pixels = Buffer.alloc(width * height * 3);
    for (let index = 0; index < width * height; index++) {
        pixels.set(getColor(index % width, Math.floor(index / width)), index * 3);
    }
    const image = sharp(pixels, { raw: { width, height, channels: 3 } });
    const buffer = await image.jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();
    return { name: 'drawn.jpg', mimeType: 'image/jpeg', buffer };
}

export function drawChart(size = { width: 480, height: 360 }) {
    const patches = Object.values(PATCHES);
    return drawPhoto(
        size,
        (x, y) => patches[3 * Math.floor((2 * y) / size.height) + Math.floor((3 * x) / size.width)].color,
    );
}

export function getPreview(page) {
    return page.getByRole('img', { name: 'Preview', exact: true });
}

async function readPreviewColor(page, point) {
    return readImageColor(await getPreview(page).screenshot(), point);
}

/** Returns a retrying assertion on `measureColor([red, green, blue])` at `point` of the preview. */
export function pollPreview(page, point, measureColor) {
    return expect.poll(async () => measureColor(await readPreviewColor(page, point)));
}

export async function expectPreviewColor(page, point, expectedColor) {
    await pollPreview(page, point, (color) => getMaxDifference(color, expectedColor)).toBeLessThan(COLOR_TOLERANCE);
}
