import { getSpread } from '../plainlight-frontend/test/levelMetrics';
import { getButton } from './support/controls';
import { chooseEditorAction, startEditing } from './support/editor';
import { drawPhoto, expectPreviewColor, getPreview, PATCHES, pollPreview } from './support/editorPreview';
import { expect, test } from './support/fixtures';
import { measureLocalContrast, readImageColor } from './support/pixels';
import { dragPointer, startDrag, tapPoint } from './support/pointer';
import { expectSlider, getSlider, setSlider } from './support/sliders';

const CENTER = { x: 0.5, y: 0.5 };
const getGreenLevel = ([, green]) => green;

test('Auto brightens an underexposed photo', async ({ page }) => {
    const darkRamp = await drawPhoto({ width: 480, height: 360 }, (x) => Array(3).fill(10 + x / 5));
    await startEditing(page, 'Light', darkRamp);

    await getButton(page, 'Auto').click();

    await pollPreview(page, CENTER, getGreenLevel).toBeGreaterThan(75);
});

test('the white balance picker makes the tapped area neutral', async ({ page }) => {
    await startEditing(page, 'Color');

    await getButton(page, 'Pick white balance').click();
    await expectPreviewColor(page, PATCHES.warmGray, PATCHES.warmGray.color);
    await tapPoint(getPreview(page), PATCHES.warmGray);

    await pollPreview(page, PATCHES.warmGray, getSpread).toBeLessThan(5);
});

test.describe('Curves', () => {
    test.beforeEach(({ page }) => startEditing(page, 'Curves'));

    test('raising the red curve reddens a gray', async ({ page }) => {
        await page.getByRole('radio', { name: 'Red' }).click();
        await dragPointer(page.getByTestId('curve-graph'), CENTER, { x: 0.5, y: 0.25 });

        await pollPreview(page, PATCHES.gray, ([red, green]) => red - green).toBeGreaterThan(40);
    });

    test('a double tap removes a point', async ({ page }) => {
        const points = page.getByRole('slider', { name: /^Point/ });
        await getButton(page, 'Add point').click();
        await expect(points).toHaveCount(3);

        await tapPoint(points.nth(1), CENTER, 2);

        await expect(points).toHaveCount(2);
    });
});

test('HSL changes the chosen band and no other', async ({ page }) => {
    await startEditing(page, 'HSL');

    await page.getByRole('radio', { name: 'Blue' }).click();
    await setSlider(page, 'Blue saturation', -100);

    await pollPreview(page, PATCHES.blue, getSpread).toBeLessThan(30);
    await expectPreviewColor(page, PATCHES.red, PATCHES.red.color);
});

test('the shadows wheel tints the shadows with the hue that it points at', async ({ page }) => {
    await startEditing(page, 'Grading');

    await dragPointer(page.getByTestId('wheel-shadows'), CENTER, { x: 0.05, y: 0.5 });

    await expectSlider(page, 'Shadows hue', 180);
    await pollPreview(page, PATCHES.dark, ([red, green, blue]) => Math.min(green, blue) - red).toBeGreaterThan(10);
});

test('a negative vignette darkens a corner', async ({ page }) => {
    await startEditing(page, 'Effects');
    const corner = { x: 0.97, y: 0.04 };
    await expectPreviewColor(page, corner, PATCHES.light.color);

    await setSlider(page, 'Vignette', -100);

    await pollPreview(page, corner, getGreenLevel).toBeLessThan(160);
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

test.describe('the histogram', () => {
    const getHistogram = (page) => page.getByRole('img', { name: 'Histogram' });

    test.beforeEach(({ page }) => startEditing(page, 'Light'));

    test('follows a drag before it is released', async ({ page }) => {
        const pollBrightestBin = () =>
            expect.poll(async () =>
                getGreenLevel(
                    await readImageColor(await getHistogram(page).locator('canvas').screenshot(), { x: 0.995, y: 0.9 }),
                ),
            );
        await pollBrightestBin().toBeLessThan(50);

        await startDrag(getSlider(page, 'Exposure'), CENTER, { x: 0.99, y: 0.5 });

        await pollBrightestBin().toBeGreaterThan(100);
    });

    test('can be hidden', async ({ page }) => {
        await expect(getHistogram(page)).toBeVisible();

        await chooseEditorAction(page, 'Hide histogram');

        await expect(getHistogram(page)).toBeHidden();
    });
});
