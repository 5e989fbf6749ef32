// These journeys run the app's expo-camera adapter on Chromium's fake webcam.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { getLaunchOptions } from '../dev/scripts/chromium';
import { openCamera, readOriginal, takePhoto } from './support/camera';
import { expect, test } from './support/fixtures';
import { openLibrary } from './support/photos';

const VIDEO_PATH = path.join(os.tmpdir(), `plainlight-webcam-${process.pid}.mjpeg`);
const FRAME_SIZE = { width: 640, height: 480 };

test.use({
    launchOptions: getLaunchOptions([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ]),
    permissions: ['camera'],
});

// A red landscape frame, with a blue square in its middle.
test.beforeAll(async () => {
    const margin = (FRAME_SIZE.width - FRAME_SIZE.height) / 2;
    await sharp({ create: { width: FRAME_SIZE.height, height: FRAME_SIZE.height, channels: 3, background: 'blue' } })
        .extend({ left: margin, right: margin, background: 'red' })
        .jpeg()
        .toFile(VIDEO_PATH);
});
test.afterAll(() => fs.rmSync(VIDEO_PATH));

test('a shot is the portrait part of the frame that the viewfinder shows', async ({ page }) => {
    await openCamera(page);
    const original = await readOriginal(page, await takePhoto(page));
    expect(await original.metadata()).toMatchObject({ format: 'jpeg', width: 360, height: 480 });
    const [red, , blue] = (await original.stats()).channels;
    expect(blue.min - red.max).toBeGreaterThan(200);
});

test('the camera is released when another screen is in front', async ({ page }) => {
    await openCamera(page);
    const track = await page.locator('video').evaluateHandle((video) => video.srcObject.getVideoTracks()[0]);
    await openLibrary(page);
    await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
});
