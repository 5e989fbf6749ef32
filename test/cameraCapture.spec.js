import sharp from 'sharp';
import {
    getShutter,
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
import { createJpeg, getThumbnails, importPhotos, openFirstPhoto, openLibrary } from './support/photos';
import { listPhotoIds } from './support/storage';

async function openNewestExif(page) {
    await openLibrary(page);
    await openFirstPhoto(page);
    await getButton(page, 'EXIF').click();
}

async function enableAutoSave(page) {
    await openLibrary(page);
    await openTab(page, 'Account');
    await page.getByRole('switch', { name: 'Save shots to system library' }).click();
    await openTab(page, 'Camera');
}

function readSmallPixels(image) {
    return image.resize(24, 24, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

test.beforeEach(({ page }) => openCamera(page));

test('acceptance check 2: a 1:1 shot is a square JPEG, first in the Library, with capturedAt set', async ({ page }) => {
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

test('acceptance check 3: with location denied, the toggle turns off and a photo has no coordinates', async ({
    page,
    context,
}) => {
    await context.grantPermissions([]);
    await page.getByRole('button', { name: 'Location: Off' }).click();
    await expect(page.getByText('Location is off for Plainlight')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Location: Off' })).toBeVisible();

    expect(await readCaptureRecord(page, await takePhoto(page))).toMatchObject({ lat: null, lon: null });
    await openNewestExif(page);
    await expect(page.getByTestId('exif-Coordinates')).toContainText('—');
});

test('with location allowed, the EXIF sheet shows the coordinates', async ({ page, context }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 46.5, longitude: 7.25 });
    await page.getByRole('button', { name: 'Location: Off' }).click();
    await expect(page.getByRole('button', { name: 'Location: On' })).toBeVisible();
    // The shutter does not wait for a fix, so the test does.
    await page.evaluate(
        () =>
            new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, null, { maximumAge: Infinity })),
    );

    await takePhoto(page);
    await openNewestExif(page);
    await expect(page.getByTestId('exif-Coordinates')).toContainText(/46\.5.*7\.25/);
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

test('20 quick presses give 20 photos in order', async ({ page }) => {
    await getShutter(page).click({ clickCount: 20, timeout: 120_000 });
    await expect(getShutter(page)).toHaveAttribute('aria-busy', 'false', { timeout: 120_000 });

    const records = await Promise.all((await listPhotoIds(page)).map((photoId) => readCaptureRecord(page, photoId)));
    const captureTimes = records.map((record) => record.capturedAt);
    expect(captureTimes).toHaveLength(20);
    expect(captureTimes).toEqual([...new Set(captureTimes)].sort());
});

test('a shot taken just before opening the Library is kept', async ({ page }) => {
    await getShutter(page).click();
    await openLibrary(page);
    await expect(getThumbnails(page)).toHaveCount(1);
});

test('low storage saves nothing and frees the shutter', async ({ page }) => {
    await page.evaluate(() => {
        globalThis.devServices.files.getFreeByteCount = async () => 0;
    });
    await getShutter(page).click();

    await expect(page.getByText('Not enough space; photo not saved')).toBeVisible();
    await expect(getShutter(page)).toHaveAttribute('aria-busy', 'false');
    expect(await listPhotoIds(page)).toEqual([]);
});

test('a failed capture is reported, and the next one succeeds', async ({ page }) => {
    await setSimulatorState(page, { failsToCapture: true });
    await getShutter(page).click();
    await expect(page.getByText("Couldn't take the photo")).toBeVisible();

    await setSimulatorState(page, { failsToCapture: false });
    await takePhoto(page);
    expect(await listPhotoIds(page)).toHaveLength(1);
});

test('the timer takes a photo after its countdown', async ({ page }) => {
    await setCameraOption(page, 'Timer', '3 s');
    await getShutter(page).click();
    await expect(page.getByRole('timer')).toBeVisible();
    await expect.poll(() => listPhotoIds(page)).toHaveLength(1);
});

test('a second press cancels the timer', async ({ page }) => {
    await setCameraOption(page, 'Timer', '10 s');
    await getShutter(page).click();
    await page.getByRole('button', { name: 'Cancel timer' }).click();
    await expect(getShutter(page)).toHaveAttribute('aria-busy', 'false');
    expect(await listPhotoIds(page)).toEqual([]);
});

test('the copy in the system library has the selected ratio', async ({ page }) => {
    await enableAutoSave(page);
    await setCameraOption(page, 'Aspect ratio', '1:1');
    const downloadPromise = page.waitForEvent('download', { timeout: 120_000 });
    await takePhoto(page);
    const savedImage = sharp(await (await downloadPromise).path());
    expect(await savedImage.metadata()).toMatchObject({ width: 1512, height: 1512 });
});

test('saving to the system library turns off when access is refused', async ({ page }) => {
    await enableAutoSave(page);
    await page.evaluate(() => {
        globalThis.devServices.systemLibrary.requestPermission = async () => false;
    });
    await getShutter(page).click();
    await expect(page.getByText('new photos stay in the app only')).toBeVisible();

    await openLibrary(page);
    await openTab(page, 'Account');
    await expect(page.getByRole('switch', { name: 'Save shots to system library' })).not.toBeChecked();
});
