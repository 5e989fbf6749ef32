import sharp from 'sharp';
import { openEditor, openTab } from './editor';
import { expect } from './fixtures';
import { importPhotos, openFirstPhoto } from './photos';

const COLOR_TOLERANCE = 4;

/** The patches of the test chart: each one's centre in fractions of the photo, and its colour. */
export const PATCHES = {
    dark: { x: 1 / 6, y: 1 / 4, color: [48, 48, 48] },
    grey: { x: 3 / 6, y: 1 / 4, color: [112, 112, 112] },
    light: { x: 5 / 6, y: 1 / 4, color: [208, 208, 208] },
    red: { x: 1 / 6, y: 3 / 4, color: [180, 50, 50] },
    warmGrey: { x: 3 / 6, y: 3 / 4, color: [142, 128, 112] },
    blue: { x: 5 / 6, y: 3 / 4, color: [60, 95, 200] },
};

/** Returns a JPEG for `importPhotos` whose pixel at (x, y) has the colour `getColor(x, y)`. */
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

/** Starts the app, imports `file` (by default the chart) and opens it on the Editor's tab `tabName`. */
export async function startEditing(page, tabName, file) {
    await page.goto('/');
    await importPhotos(page, [file ?? (await drawChart())]);
    await openFirstPhoto(page);
    await openEditor(page);
    await openTab(page, tabName);
}

export function getPreview(page) {
    return page.getByRole('img', { name: 'Preview', exact: true });
}

/** Returns `[red, green, blue]` at a point of an encoded image, given in fractions of its size. */
export async function readImageColor(imageBytes, { x, y }) {
    const { data, info } = await sharp(imageBytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
    const offset = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [...data.subarray(offset, offset + 3)];
}

export async function readPreviewColor(page, point) {
    return readImageColor(await getPreview(page).screenshot(), point);
}

export function getColorDistance(first, second) {
    return Math.max(...first.map((level, index) => Math.abs(level - second[index])));
}

/** Returns a retrying assertion on `measureColor([red, green, blue])` at `point` of the preview. */
export function pollPreview(page, point, measureColor) {
    return expect.poll(async () => measureColor(await readPreviewColor(page, point)));
}

export async function expectPreviewColor(page, point, expectedColor) {
    await pollPreview(page, point, (color) => getColorDistance(color, expectedColor)).toBeLessThan(COLOR_TOLERANCE);
}

/** Returns the standard deviation of the levels in a small area of `locator`, around a point given in fractions. */
export async function measureLocalContrast(locator, { x, y }) {
    const image = sharp(await locator.screenshot());
    const { width, height } = await image.metadata();
    const area = { left: Math.round(x * width) - 16, top: Math.round(y * height) - 16, width: 32, height: 32 };
    const { channels } = await sharp(await image.extract(area).toBuffer()).stats();
    return channels[1].stdev;
}
