// These journeys run the app's expo-camera adapter on Chromium's fake webcam.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getLaunchOptions } from '../dev/scripts/chromium';
import { getShutter, getViewfinder, openCamera, readOriginal, setAppVisibility, takePhoto } from './support/camera';
import { expect, test } from './support/fixtures';
import { createJpeg, openLibrary } from './support/photos';
import { getSlider } from './support/sliders';

const VIDEO_PATH = path.join(os.tmpdir(), `plainlight-webcam-${process.pid}.mjpeg`);
const FRAME_SIZE = { width: 3024, height: 4032 };

test.use({
    launchOptions: getLaunchOptions([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ]),
    permissions: ['camera'],
});

test.beforeAll(async () => {
    const { buffer } = await createJpeg({ ...FRAME_SIZE, color: 'red' });
    fs.writeFileSync(VIDEO_PATH, buffer);
});
test.afterAll(() => fs.rmSync(VIDEO_PATH));

test('expo-camera stores a 12 MP frame as a JPEG', async ({ page }) => {
    await openCamera(page);
    const photoId = await takePhoto(page);
    await openLibrary(page);

    const original = await readOriginal(page, photoId);
    expect(await original.metadata()).toMatchObject({ format: 'jpeg', ...FRAME_SIZE });
    const [red, green] = (await original.stats()).channels;
    expect(red.mean - green.mean).toBeGreaterThan(200);
});

test('controls that expo-camera lacks are disabled', async ({ page }) => {
    await openCamera(page);
    await getViewfinder(page).click({ delay: 800 });
    await expect(page.getByText('AE/AF LOCK')).toBeHidden();
    await expect(getSlider(page, 'Exposure compensation')).toBeDisabled();
});

test('the camera is released when another screen is in front', async ({ page }) => {
    await openCamera(page);
    const track = await page.locator('video').evaluateHandle((video) => video.srcObject.getVideoTracks()[0]);
    await openLibrary(page);
    await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
});

test('a denied camera shows the panel, and recovers on return from the settings', async ({ page, context }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await expect(getShutter(page)).toBeDisabled();

    await setAppVisibility(page, 'hidden');
    await context.grantPermissions(['camera']);
    await setAppVisibility(page, 'visible');
    await expect(getShutter(page)).toBeEnabled();
});
