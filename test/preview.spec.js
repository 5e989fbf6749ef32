import sharp from 'sharp';
import { getMaxDifference } from '../plainlight-frontend/test/levelMetrics';
import { getButton, openTab } from './support/controls';
import { startEditing } from './support/editor';
import { drawPhoto, getPreview } from './support/editorPreview';
import { expect, test } from './support/fixtures';
import { createJpeg } from './support/photos';
import { measureLocalContrast } from './support/pixels';
import { tapPoint } from './support/pointer';
import { getSlider, setSlider } from './support/sliders';

const MAX_LEVEL_ERROR = 4;
const CENTER = { x: 0.5, y: 0.5 };

/** Opens the Editor on a photo of one sRGB color, stored in the ICC profile `profileName`. */
async function editFlatPhoto(page, [r, g, b], profileName) {
    const image = sharp({ create: { width: 320, height: 240, channels: 3, background: { r, g, b } } });
    const buffer = await image.withIccProfile(profileName).jpeg({ quality: 100 }).toBuffer();
    await startEditing(page, 'Light', { name: 'flat.jpg', mimeType: 'image/jpeg', buffer });
}

async function expectMeanPreviewColor(page, expectedColor) {
    async function measureLevelError() {
        const screenshot = await getPreview(page).screenshot();
        const { channels } = await sharp(screenshot).stats();
        const meanColor = channels.map(({ mean }) => mean);
        return getMaxDifference(expectedColor, meanColor);
    }
    await expect.poll(measureLevelError).toBeLessThanOrEqual(MAX_LEVEL_ERROR);
}

test('the preview shows a Display P3 photo in its true color', async ({ page }) => {
    await editFlatPhoto(page, [220, 60, 50], 'p3');
    await expectMeanPreviewColor(page, [220, 60, 50]);
});

test('exposure +1 doubles the light in the preview', async ({ page }) => {
    await editFlatPhoto(page, [100, 100, 100], 'srgb');
    await setSlider(page, 'Exposure', 1);
    await expectMeanPreviewColor(page, [138, 138, 138]);
});

test('a 2:3 portrait covers 45% of the screen on Presets and the slider tabs', async ({ page }) => {
    await startEditing(page, 'Presets', await createJpeg({ width: 200, height: 300 }));
    const screenSize = page.viewportSize();
    for (const name of ['Presets', 'Light', 'Color', 'HSL', 'Grading', 'Detail', 'Effects']) {
        await openTab(page, name);
        await expect(async () => {
            const { width, height } = await getPreview(page).boundingBox();
            expect((width * height) / (screenSize.width * screenSize.height), name).toBeGreaterThanOrEqual(0.45);
        }).toPass();
    }
});

test.describe('at 100%', () => {
    // One-pixel stripes average to flat gray in the working copy, so only the original shows them.
    const STRIPE_AMPLITUDE = 20;
    const pollStripeAmplitude = (page) =>
        expect.poll(() => measureLocalContrast(page.getByTestId('preview-area'), CENTER));

    test.beforeEach(async ({ page }) => {
        const stripeColors = [Array(3).fill(128 - STRIPE_AMPLITUDE), Array(3).fill(128 + STRIPE_AMPLITUDE)];
        await startEditing(page, 'Detail', await drawPhoto({ width: 4800, height: 600 }, (x) => stripeColors[x % 2]));
        await tapPoint(getPreview(page), { x: 0.43, y: 0.5 }, 2);
        await expect(page.getByText('100%', { exact: true })).toBeVisible();
    });

    test("the preview shows the original's pixels unresampled", async ({ page }) => {
        await pollStripeAmplitude(page).toBeCloseTo(STRIPE_AMPLITUDE, 0);
    });

    test('sharpening is visible', async ({ page }) => {
        await setSlider(page, 'Sharpening', 150);

        await pollStripeAmplitude(page).toBeGreaterThan(STRIPE_AMPLITUDE + 2);
    });
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('a vertical swipe on a slider scrolls the list and changes no value', async ({ page }) => {
        await startEditing(page, 'Light');
        const { x, y } = await getSlider(page, 'Contrast').boundingBox();
        const session = await page.context().newCDPSession(page);
        for (let index = 0; index <= 10; index++) {
            const touchPoints = [{ x: x + 100 + index, y: y + 30 - 20 * index }];
            await session.send('Input.dispatchTouchEvent', {
                type: index === 0 ? 'touchStart' : 'touchMove',
                touchPoints,
            });
        }
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

        await expect(getSlider(page, 'Blacks')).toBeInViewport();
        await expect(getButton(page, 'Undo')).toBeDisabled();
    });
});
