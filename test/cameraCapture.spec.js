import sharp from 'sharp';
import {
    getViewfinder,
    openCamera,
    readCaptureRecord,
    readOriginal,
    setCameraOption,
    setSimulatorState,
    takePhoto,
} from './support/camera';
import { getButton, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { createJpeg, importPhotos, openFirstPhoto, openLibrary } from './support/photos';

async function openNewestExif(page) {
    await openLibrary(page);
    await openFirstPhoto(page);
    await getButton(page, 'EXIF').click();
}

async function switchOnSetting(page, name) {
    await openLibrary(page);
    await openTab(page, 'Account');
    await page.getByRole('switch', { name }).click();
    await openTab(page, 'Camera');
}

function readSmallPixels(image) {
    return image.resize(24, 24, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

test.beforeEach(({ page }) => openCamera(page));

test('a 1:1 shot is a square JPEG, first in the Library, with capturedAt set', async ({ page }) => {
    await importPhotos(page, [await createJpeg()]);
    await openTab(page, 'Camera');
    const startTime = Date.now();

    await setCameraOption(page, 'Aspect ratio', '1:1');
    const photoId = await takePhoto(page);

    expect(await (await readOriginal(page, photoId)).metadata()).toMatchObject({
        format: 'jpeg',
        width: 1512,
        height: 1512,
    });
    expect(Date.parse((await readCaptureRecord(page, photoId)).capturedAt)).toBeGreaterThan(startTime);
    await openNewestExif(page);
    await expect(page.getByTestId('exif-Dimensions')).toContainText('1512 × 1512');
});

test('with location denied, the toggle turns off and a photo has no coordinates', async ({ page, context }) => {
    await context.grantPermissions([]);
    await page.getByRole('button', { name: 'Location: Off' }).click();
    await expect(page.getByText('Location is off for Plainlight')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Location: Off' })).toBeVisible();

    expect(await readCaptureRecord(page, await takePhoto(page))).toMatchObject({ lat: null, lon: null });
    await openNewestExif(page);
    await expect(page.getByTestId('exif-Coordinates')).toContainText('—');
});

test('a zoomed 16:9 photo shows what the viewfinder framed', async ({ page }) => {
    await setCameraOption(page, 'Aspect ratio', '16:9');
    await page.getByRole('radio', { name: '2×' }).click();
    const previewPixels = await readSmallPixels(sharp(await getViewfinder(page).screenshot()));

    const photoPixels = await readSmallPixels(await readOriginal(page, await takePhoto(page)));

    // The remaining fifth allows for the controls that the screenshot includes.
    const matchingValues = photoPixels.filter((value, index) => Math.abs(value - previewPixels[index]) <= 4);
    expect(matchingValues.length / photoPixels.length).toBeGreaterThan(0.8);
});

test('a photo taken with the phone on its side is cropped to a landscape ratio', async ({ page }) => {
    await setCameraOption(page, 'Aspect ratio', '16:9');
    await setSimulatorState(page, { rollDeg: -90 });
    const original = await readOriginal(page, await takePhoto(page));
    expect(await original.metadata()).toMatchObject({ width: 2016, height: 1134 });
});

test('the copy in the system library has the selected ratio', async ({ page }) => {
    await switchOnSetting(page, 'Save shots to system library');
    await setCameraOption(page, 'Aspect ratio', '1:1');
    const downloadPromise = page.waitForEvent('download', { timeout: 120_000 });
    await takePhoto(page);
    const savedImage = sharp(await (await downloadPromise).path());
    expect(await savedImage.metadata()).toMatchObject({ width: 1512, height: 1512 });
});

test('a shot has the full size of the sensor once that is switched on', async ({ page }) => {
    await switchOnSetting(page, 'Full sensor resolution');
    expect(await readCaptureRecord(page, await takePhoto(page))).toMatchObject({ width: 3024, height: 4032 });
});

test('an Ultra HDR shot keeps its gain map through the crop to 1:1', async ({ page }) => {
    await setSimulatorState(page, { hasUltraHdr: true });
    await setCameraOption(page, 'Aspect ratio', '1:1');
    const { height, gainMap } = await (await readOriginal(page, await takePhoto(page))).metadata();
    const mapSize = await sharp(gainMap.image).metadata();
    expect(height).toBe(1512);
    expect(mapSize.height).toBe(mapSize.width);
});
