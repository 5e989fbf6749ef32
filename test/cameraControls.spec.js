import {
    getShutter,
    getViewfinder,
    openCamera,
    readOriginal,
    setAppVisibility,
    setCameraOption,
    setSimulatorState,
    takePhoto,
} from './support/camera';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openLibrary } from './support/photos';
import { expectSlider, readSlider } from './support/sliders';

const LEFT_HALF = { left: 0, top: 0, width: 756, height: 2016 };
const RIGHT_HALF = { ...LEFT_HALF, left: 756 };

const getLockBadge = (page) => page.getByText('AE/AF LOCK');
const countSensorSubscribers = (page) => page.evaluate(() => globalThis.devServices.motionSensor.subscriberCount);

async function captureBrightness(page, region) {
    const original = await readOriginal(page, await takePhoto(page));
    const pixels = await original.extract(region).grayscale().raw().toBuffer();
    return pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
}

/** Pans half a frame toward the dark forest, and returns the brightness ratio of the part that both photos show. */
async function measureBrightnessChangeOnPan(page) {
    const brightnessBefore = await captureBrightness(page, LEFT_HALF);
    await setSimulatorState(page, { pan: -0.5 });
    return (await captureBrightness(page, RIGHT_HALF)) / brightnessBefore;
}

async function lockMetering(page) {
    await getViewfinder(page).hover();
    await page.mouse.down();
    await expect(getLockBadge(page)).toBeVisible();
    await page.mouse.up();
}

async function dragVertically(page, startY, endY) {
    await page.mouse.move(100, startY);
    await page.mouse.down();
    await page.mouse.move(100, endY, { steps: 5 });
    await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
    await openCamera(page);
    // The gestures are enabled by an effect that runs after the shutter is. The level appears after those effects.
    await expect(page.getByRole('img', { name: /^Level:/ })).toBeVisible();
    await getViewfinder(page).hover();
});

test('acceptance check 4: a long press shows AE/AF LOCK and fixes the exposure across framings', async ({ page }) => {
    await lockMetering(page);
    expect(await measureBrightnessChangeOnPan(page)).toBeCloseTo(1, 2);
    await expect(getLockBadge(page)).toBeVisible();
});

test('without a lock, exposure follows the framing', async ({ page }) => {
    expect(await measureBrightnessChangeOnPan(page)).toBeGreaterThan(1.1);
});

test('a tap releases the lock', async ({ page }) => {
    await lockMetering(page);
    await page.mouse.click(90, 200);
    await expect(getLockBadge(page)).toBeHidden();
});

test('a tap puts the reticle at that point', async ({ page }) => {
    await page.mouse.click(90, 200);
    const { x, y, width, height } = await page.getByTestId('focus-reticle').boundingBox();
    expect([x + width / 2, y + height / 2].map(Math.round)).toEqual([90, 200]);
});

test('the lock badge is cleared when the camera stops', async ({ page }) => {
    await lockMetering(page);
    await setAppVisibility(page, 'hidden');
    await setAppVisibility(page, 'visible');
    await expect(getLockBadge(page)).toBeHidden();
});

test('dragging down darkens the photo, as far as −3 EV', async ({ page }) => {
    const brightnessBefore = await captureBrightness(page, RIGHT_HALF);
    await dragVertically(page, 150, 520);
    await expectSlider(page, 'Exposure compensation', -3);
    const linearRatio = ((await captureBrightness(page, RIGHT_HALF)) / brightnessBefore) ** 2.2;
    expect(Math.log2(linearRatio)).toBeCloseTo(-3, 1);
});

test('exposure compensation stops at the last third within the range of the device', async ({ page }) => {
    await setSimulatorState(page, { capabilities: { exposureRange: { min: -1.5, max: 1.5 } } });
    await dragVertically(page, 520, 150);
    await expectSlider(page, 'Exposure compensation', 1.3);
});

test('acceptance check 5: RAW is disabled on a device without RAW', async ({ page }) => {
    await setSimulatorState(page, { capabilities: { formats: ['jpeg', 'heif'] } });
    await page.getByRole('button', { name: 'Format: JPEG' }).click();
    await expect(page.getByRole('radio', { name: 'RAW' })).toBeDisabled();
    await expect(page.getByRole('radio', { name: 'HEIF' })).toBeEnabled();
});

test('RAW falls back to HEIF on a camera that lacks it', async ({ page }) => {
    await setSimulatorState(page, { capabilities: { formats: ['jpeg', 'heif', 'raw'] } });
    await setCameraOption(page, 'Format', 'RAW');
    await setSimulatorState(page, { capabilities: { formats: ['jpeg', 'heif'] } });
    await expect(page.getByRole('button', { name: 'Format: HEIF' })).toBeVisible();
});

test('a pinch zooms and moves the slider', async ({ page, context }) => {
    const client = await context.newCDPSession(page);
    const createTouchPoints = (radius) => [195 - radius, 195 + radius].map((x, id) => ({ x, y: 250, id }));
    await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: createTouchPoints(30) });
    for (let radius = 40; radius <= 150; radius += 10) {
        await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: createTouchPoints(radius) });
    }
    await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(() => readSlider(page, 'Zoom')).toBeGreaterThan(2);
});

test('the front camera has its own lenses', async ({ page }) => {
    await getButton(page, 'Switch to front camera').click();
    await expect(page.getByRole('radiogroup', { name: 'Lens' }).getByRole('radio')).toHaveText(['1×']);
});

test('the flash is off and disabled on the front camera', async ({ page }) => {
    await setCameraOption(page, 'Flash', 'On');
    await getButton(page, 'Switch to front camera').click();
    await expect(page.getByRole('button', { name: 'Flash: Off' })).toBeDisabled();
});

test('the golden ratio guide divides the frame at 0.382', async ({ page }) => {
    await setCameraOption(page, 'Grid', 'Golden ratio');
    const frame = await getViewfinder(page).boundingBox();
    const line = await page.getByTestId('grid-column-line').first().boundingBox();
    expect((line.x - frame.x) / frame.width).toBeCloseTo(0.382, 2);
});

test('a tilted level is white and shows its angle', async ({ page }) => {
    await setSimulatorState(page, { rollDeg: 94 });
    await expect(page.getByRole('img', { name: 'Tilted: 4.0°' })).toBeVisible();
    await expect(page.getByTestId('level-line')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('the level turns green within 1°', async ({ page }) => {
    await setSimulatorState(page, { rollDeg: 90.8 });
    await expect(page.getByRole('img', { name: 'Level: 0.8°' })).toBeVisible();
    await expect(page.getByTestId('level-line')).toHaveCSS('background-color', 'rgb(61, 224, 122)');
});

test('the level is hidden while the phone lies flat', async ({ page }) => {
    await expect(page.getByTestId('level-line')).toBeVisible();
    await setSimulatorState(page, { isFlat: true });
    await expect(page.getByTestId('level-line')).toBeHidden();
});

test('the motion sensor stops when another screen is in front', async ({ page }) => {
    await expect.poll(() => countSensorSubscribers(page)).toBe(1);
    await openLibrary(page);
    await expect.poll(() => countSensorSubscribers(page)).toBe(0);
});

test('a camera that fails to start can be tried again', async ({ page }) => {
    await setSimulatorState(page, { failsToStart: true });
    await expect(page.getByText("The camera didn't start")).toBeVisible();
    await expect(getShutter(page)).toBeDisabled();

    await setSimulatorState(page, { failsToStart: false });
    await getButton(page, 'Try again').click();
    await expect(getShutter(page)).toBeEnabled();
});
