import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { getButton, getOption, openTab } from './support/controls';
import { openEditor } from './support/editor';
import { submitSheet } from './support/exports';
import { expect, test } from './support/fixtures';
import { createJpeg, importPhotos, openFirstPhoto, selectAllPhotos } from './support/photos';
import { decodePixels, expectColor } from './support/pixels';
import { setSlider } from './support/sliders';

const WHITE = [255, 255, 255];
const EXIF = {
    IFD0: { Make: 'Canon', Model: 'Canon EOS 7D' },
    IFD2: { FNumber: '28/10', ExposureTime: '1/250', FocalLength: '50/1', DateTimeOriginal: '2018:07:25 14:32:10' },
};

function computeHash(buffer) {
    return createHash('sha256').update(buffer).digest('hex');
}

async function countDarkPixels(buffer, region) {
    const levels = await sharp(buffer).extract(region).grayscale().raw().toBuffer();
    return levels.filter((level) => level < 128).length;
}

async function openFrameScreen(page, files) {
    await page.goto('/');
    await importPhotos(page, files);
    await selectAllPhotos(page);
    await getButton(page, 'More').click();
    await getButton(page, 'Frame').click();
    await expect(page.getByRole('img', { name: 'Frame preview' })).toBeVisible();
}

async function exportFrames(page) {
    await getButton(page, 'Export').click();
    return submitSheet(page, 'Save');
}

test('an edited photo exports with a border and a caption, and its original is unchanged', async ({ page }) => {
    const original = await createJpeg({ width: 800, height: 600, color: '#606060', exif: EXIF });
    await page.goto('/');
    await importPhotos(page, [original]);
    await openFirstPhoto(page);
    await openEditor(page);
    await openTab(page, 'Light');
    await setSlider(page, 'Exposure', 1);
    await getButton(page, 'Save').click();
    await getButton(page, 'Frame').click();
    await getOption(page, 'EXIF caption').click();
    const [{ buffer }] = await exportFrames(page);

    // The default border is 4% of 600 px.
    const border = 24;
    const { width, height, getColor } = await decodePixels(buffer);
    expect(width).toBe(800 + 2 * border);
    [getColor(8, 300), getColor(width - 8, 300), getColor(400, 8), getColor(400, height - 8)].forEach((color) =>
        expectColor(color, WHITE),
    );
    // One stop above level 96 is level 133.
    expectColor(getColor(400, 300), [133, 133, 133], 8);
    const captionHalf = { top: border + 604, width: width / 2, height: height - border - 604 };
    expect(await countDarkPixels(buffer, { ...captionHalf, left: 0 })).toBeGreaterThan(200);
    expect(await countDarkPixels(buffer, { ...captionHalf, left: width / 2 })).toBeGreaterThan(200);

    await getButton(page, 'Back').click();
    await getButton(page, 'Export options').click();
    await getOption(page, 'Original file').click();
    const [storedOriginal] = await submitSheet(page, 'Save');
    expect(computeHash(storedOriginal.buffer)).toBe(computeHash(original.buffer));
});

test('a pair of a Display P3 and an sRGB photo keeps the color of each', async ({ page }) => {
    const srgbFile = await createJpeg({ color: '#e02020' });
    const p3Buffer = await sharp(srgbFile.buffer).withIccProfile('p3').jpeg({ quality: 95 }).toBuffer();
    await openFrameScreen(page, [srgbFile, { ...srgbFile, name: 'wide.jpg', buffer: p3Buffer }]);
    const [{ buffer }] = await exportFrames(page);

    const expectedP3Color = (await decodePixels(p3Buffer)).getColor(0, 0);
    const { width, height, getColor } = await decodePixels(buffer);
    expectColor(getColor(width / 2, height * 0.25), expectedP3Color);
    expectColor(getColor(width / 2, height * 0.75), expectedP3Color);
    const convertedToSrgb = await decodePixels(await sharp(buffer).png().toBuffer());
    expectColor(convertedToSrgb.getColor(width / 2, height * 0.25), [224, 32, 32], 5);
});

test('a panorama wider than a GPU surface is framed at full size', async ({ page }) => {
    await openFrameScreen(page, [await createJpeg({ width: 9000, height: 500, color: '#808080' })]);
    await getOption(page, 'Black').click();
    const [{ buffer }] = await exportFrames(page);

    const { width, getColor } = await decodePixels(buffer);
    expect(width).toBe(9040);
    expectColor(getColor(9000, 500), [128, 128, 128]);
    expectColor(getColor(9032, 500), [0, 0, 0]);
});
