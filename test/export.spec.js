import { load as loadTags } from 'exifreader';
import sharp from 'sharp';
import { getButton, getOption } from './support/controls';
import { collectDownloads, exportWithOneTap, submitSheet } from './support/exports';
import { expect, test } from './support/fixtures';
import { createJpeg, importPhotos, openFirstPhoto, openLibrary, selectAllPhotos } from './support/photos';
import { decodePixels, expectColor } from './support/pixels';

function createLocatedJpeg() {
    const exif = {
        IFD0: { Make: 'Canon', Model: 'Canon EOS 7D' },
        IFD2: { BodySerialNumber: '0123456789' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 30/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '14/1 6/1 0/1' },
    };
    return createJpeg({ exif });
}

async function openPhoto(page, file) {
    await page.goto('/');
    await importPhotos(page, [file]);
    await openFirstPhoto(page);
}

function readLatitude({ buffer }) {
    return loadTags(buffer).GPSLatitude?.description;
}

test('Save keeps the location', async ({ page }) => {
    await openPhoto(page, await createLocatedJpeg());
    expect(readLatitude(await exportWithOneTap(page, 'Save'))).toBe(46.5);
    await expect(page.getByText('Saved to your photo library.')).toBeVisible();
});

test('Share includes the location only for the share that asks for it', async ({ page }) => {
    await openPhoto(page, await createLocatedJpeg());
    await getButton(page, 'Export options').click();
    await page.getByRole('switch', { name: 'Include location in this share' }).click();
    const [requestedFile] = await submitSheet(page, 'Share');
    expect(readLatitude(requestedFile)).toBe(46.5);
    expect(readLatitude(await exportWithOneTap(page, 'Share'))).toBeUndefined();
});

test('format and size are remembered after a restart', async ({ page }) => {
    await openPhoto(page, await createJpeg({ width: 1200, height: 200 }));
    await getButton(page, 'Export options').click();
    await getOption(page, 'PNG').click();
    await getOption(page, '1080').click();
    await expect(page.getByText('1080 × 180 px')).toBeVisible();
    await submitSheet(page, 'Share');

    await page.reload();
    await openLibrary(page);
    await openFirstPhoto(page);
    await getButton(page, 'Export options').click();
    const [{ buffer }] = await submitSheet(page, 'Share');
    expect(await sharp(buffer).metadata()).toMatchObject({ format: 'png', width: 1080, height: 180 });
});

test('a one-tap Save is full size, whatever size the last export had', async ({ page }) => {
    await openPhoto(page, await createJpeg({ width: 1200, height: 200 }));
    await getButton(page, 'Export options').click();
    await getOption(page, '1080').click();
    await submitSheet(page, 'Share');
    const { buffer } = await exportWithOneTap(page, 'Save');
    expect(await sharp(buffer).metadata()).toMatchObject({ width: 1200, height: 200 });
});

test('sharing an original lists what it holds, then hands over the same bytes', async ({ page }) => {
    const original = await createLocatedJpeg();
    await openPhoto(page, original);
    await getButton(page, 'Export options').click();
    await getOption(page, 'Original file').click();
    await getButton(page.getByRole('dialog'), 'Share').click();
    await expect(page.getByRole('dialog', { name: 'Share the original file?' })).toContainText(/Location.*Serial/);
    const [file] = await submitSheet(page, 'Share original');
    expect(file.buffer.equals(original.buffer)).toBe(true);
});

test('transparency becomes white', async ({ page }) => {
    const background = { r: 0, g: 0, b: 0, alpha: 0 };
    const buffer = await sharp({ create: { width: 64, height: 48, channels: 4, background } })
        .png()
        .toBuffer();
    await openPhoto(page, { name: 'clear.png', mimeType: 'image/png', buffer });
    const pixels = await decodePixels((await exportWithOneTap(page, 'Share')).buffer);
    expectColor(pixels.getColor(32, 24), [255, 255, 255]);
});

test('a selection is shared as one file for each photo', async ({ page }) => {
    await page.goto('/');
    await importPhotos(page, [await createJpeg({ width: 100 }), await createJpeg({ width: 200 })]);
    await selectAllPhotos(page);
    const files = await collectDownloads(page, () => getButton(page, 'Share').click(), 2);
    const images = await Promise.all(files.map((file) => decodePixels(file.buffer)));
    expect(images.map((image) => image.width).sort()).toEqual([100, 200]);
});

test('a denied permission is explained, with a way to the system settings', async ({ page }) => {
    await openPhoto(page, await createJpeg());
    await page.evaluate(() => {
        globalThis.devServices.systemLibrary.requestPermission = async () => false;
    });
    await getButton(page, 'Save').click();
    await expect(page.getByText("Plainlight isn't allowed to add to your photo library.")).toBeVisible();
    await expect(getButton(page, 'Settings')).toBeVisible();
});

test('a double tap on Save does not cancel the export', async ({ page }) => {
    await openPhoto(page, await createJpeg());
    await collectDownloads(page, () => getButton(page, 'Save').dblclick());
    await expect(page.getByText('Saved to your photo library.')).toBeVisible();
});

test('the progress sheet stays closed while a canceled export still decodes', async ({ page }) => {
    await page.clock.install();
    await openPhoto(page, await createJpeg());
    await page.evaluate(() => {
        globalThis.devServices.imageCodec.decodeImage = () => new Promise(() => (globalThis.isDecoding = true));
    });
    await getButton(page, 'Save').click();
    await page.waitForFunction(() => globalThis.isDecoding);
    const progressSheet = page.getByRole('dialog', { name: 'Saving' });
    await progressSheet.getByRole('button', { name: 'Cancel' }).click();
    await page.clock.runFor(1000);
    await expect(progressSheet).toBeHidden();
});

test('Cancel stops a batch and reports how many photos were saved', async ({ page }) => {
    await page.goto('/');
    await importPhotos(page, [await createJpeg({ width: 100 }), await createJpeg({ width: 200 })]);
    await selectAllPhotos(page);
    await page.evaluate(() => {
        globalThis.devServices.systemLibrary.saveFile = () =>
            new Promise((resolve) => {
                globalThis.finishSave = resolve;
            });
    });
    await getButton(page, 'Save').click();
    await page.waitForFunction(() => globalThis.finishSave);
    const progressSheet = page.getByRole('dialog', { name: 'Saving' });
    await progressSheet.getByRole('button', { name: 'Cancel' }).click();
    await page.evaluate(() => globalThis.finishSave());
    await expect(page.getByText('Saved 1 of 2 photos.')).toBeVisible();
});
