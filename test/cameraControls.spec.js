import sharp from 'sharp';
import {
    getViewfinder,
    openCamera,
    readCaptureRecord,
    readOriginal,
    setSimulatorState,
    takePhoto,
} from './support/camera';
import { getButton, getOption, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectSlider, getSlider, readSlider } from './support/sliders';

const LEFT_HALF = { left: 0, top: 0, width: 756, height: 2016 };
const RIGHT_HALF = { ...LEFT_HALF, left: 756 };

const getLockBadge = (page) => page.getByText('AE/AF LOCK');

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

test('a long press shows AE/AF LOCK and fixes the exposure across framings', async ({ page }) => {
    await lockMetering(page);
    expect(await measureBrightnessChangeOnPan(page)).toBeCloseTo(1, 2);
    await expect(getLockBadge(page)).toBeVisible();
});

test('without a lock, exposure follows the framing', async ({ page }) => {
    expect(await measureBrightnessChangeOnPan(page)).toBeGreaterThan(1.1);
});

test('a tap puts the reticle at that point', async ({ page }) => {
    await page.mouse.click(90, 200);
    const { x, y, width, height } = await page.getByTestId('focus-reticle').boundingBox();
    expect([x + width / 2, y + height / 2].map(Math.round)).toEqual([90, 200]);
});

test('a touch on the viewfinder closes an open menu', async ({ page }) => {
    await getButton(page, 'Timer: Off').click();
    await dragVertically(page, 300, 340);
    await expect(getOption(page, '10 s')).toBeHidden();
});

test('dragging down darkens the photo, as far as −3 EV', async ({ page }) => {
    const brightnessBefore = await captureBrightness(page, RIGHT_HALF);
    await dragVertically(page, 150, 520);
    await expectSlider(page, 'Exposure compensation', -3);
    const linearRatio = ((await captureBrightness(page, RIGHT_HALF)) / brightnessBefore) ** 2.2;
    expect(Math.log2(linearRatio)).toBeCloseTo(-3, 1);
});

test('RAW is disabled on a device without RAW', async ({ page }) => {
    await setSimulatorState(page, { capabilities: { formats: ['jpeg', 'heif'] } });
    await page.getByRole('button', { name: 'Format: JPEG' }).click();
    await expect(page.getByRole('radio', { name: 'RAW' })).toBeDisabled();
    await expect(page.getByRole('radio', { name: 'HEIF' })).toBeEnabled();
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

test.describe('the manual controls', () => {
    /** Taps the track of a dial at `fraction` of its length, and returns the text of its new value. */
    async function setDial(page, name, fraction) {
        await openTab(page, name);
        const slider = getSlider(page, name);
        const { width, height } = await slider.boundingBox();
        await slider.click({ position: { x: width * fraction, y: height - 10 } });
        await expect(page.getByRole('switch', { name: `Auto ${name}` })).not.toBeChecked();
        return slider.getAttribute('aria-valuetext');
    }

    async function captureStatistics(page) {
        const photoId = await takePhoto(page);
        const original = await readOriginal(page, photoId);
        const { channels, sharpness } = await sharp(await original.resize(378).toBuffer()).stats();
        const [red, green, blue] = channels.map(({ mean }) => mean);
        const { exif } = await readCaptureRecord(page, photoId);
        return { exif, sharpness, brightness: green ** 2.2, warmth: red / blue };
    }

    test.beforeEach(({ page }) => getButton(page, 'Manual').click());

    test('shutter speed and ISO set the brightness and the EXIF of a shot', async ({ page }) => {
        const auto = await captureStatistics(page);
        const shutterText = await setDial(page, 'Shutter speed', 0.1);
        const isoText = await setDial(page, 'ISO', 0.3);
        const { exif, brightness } = await captureStatistics(page);

        expect([`1/${Math.round(1 / exif.shutterS)} s`, String(exif.iso)]).toEqual([shutterText, isoText]);
        const expectedEv = Math.log2((exif.shutterS * exif.iso) / (auto.exif.shutterS * auto.exif.iso));
        expect(expectedEv).toBeLessThan(-1);
        expect(Math.log2(brightness / auto.brightness)).toBeCloseTo(expectedEv, 0);
    });

    test('a near focus blurs a shot, and a high white balance warms it', async ({ page }) => {
        const auto = await captureStatistics(page);
        await setDial(page, 'Focus', 0.1);
        await setDial(page, 'White balance', 0.9);
        const { sharpness, warmth } = await captureStatistics(page);

        expect(sharpness).toBeLessThan(auto.sharpness / 3);
        expect(warmth).toBeGreaterThan(auto.warmth * 1.3);
    });
});
