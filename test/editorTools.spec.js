import { getSpread } from '../plainlight-frontend/test/levelMetrics';
import { getButton, getOption, openTab } from './support/controls';
import { chooseEditorAction, editorTest as test } from './support/editor';
import { expectPreviewColor, getPreview, PATCHES, pollPreview } from './support/editorPreview';
import { expect } from './support/fixtures';
import { readImageColor } from './support/pixels';
import { dragPointer, tapPoint } from './support/pointer';
import { expectSlider, setSlider } from './support/sliders';

const CENTER = { x: 0.5, y: 0.5 };
const getGreenLevel = ([, green]) => green;

test('the white balance picker makes the tapped area neutral', async ({ page }) => {
    await openTab(page, 'Color');

    await getButton(page, 'Pick white balance').click();
    await expectPreviewColor(page, PATCHES.warmGray, PATCHES.warmGray.color);
    await tapPoint(getPreview(page), PATCHES.warmGray);

    await pollPreview(page, PATCHES.warmGray, getSpread).toBeLessThan(5);
});

test.describe('Curves', () => {
    test.beforeEach(({ page }) => openTab(page, 'Curves'));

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
    await openTab(page, 'HSL');

    await page.getByRole('radio', { name: 'Blue' }).click();
    await setSlider(page, 'Blue saturation', -100);

    await pollPreview(page, PATCHES.blue, getSpread).toBeLessThan(30);
    await expectPreviewColor(page, PATCHES.red, PATCHES.red.color);
});

test('the shadows wheel tints the shadows with the hue that it points at', async ({ page }) => {
    await openTab(page, 'Grading');

    await dragPointer(page.getByTestId('wheel-shadows'), CENTER, { x: 0.05, y: 0.5 });

    await expectSlider(page, 'Shadows hue', 180);
    await pollPreview(page, PATCHES.dark, ([red, green, blue]) => Math.min(green, blue) - red).toBeGreaterThan(10);
});

test('a negative vignette darkens a corner', async ({ page }) => {
    await openTab(page, 'Effects');
    const corner = { x: 0.97, y: 0.04 };
    await expectPreviewColor(page, corner, PATCHES.light.color);

    await setSlider(page, 'Vignette', -100);

    await pollPreview(page, corner, getGreenLevel).toBeLessThan(160);
});

test('at strength 50 each param is halfway between its base and the preset', async ({ page }) => {
    await openTab(page, 'Color');
    await setSlider(page, 'Vibrance', 10);
    await openTab(page, 'Presets');
    await getOption(page, 'Punch').click();
    await setSlider(page, 'Strength', 50);

    // Punch sets vibrance 36, clarity 18 and dehaze 8.
    await openTab(page, 'Color');
    await expectSlider(page, 'Vibrance', 23);
    await openTab(page, 'Effects');
    await expectSlider(page, 'Clarity', 9);
    await expectSlider(page, 'Dehaze', 4);
});

test('a color preset replaces a monochrome one in the preview', async ({ page }) => {
    await openTab(page, 'Presets');
    await getOption(page, 'Mono').click();
    await getOption(page, 'Silver').click();
    await pollPreview(page, PATCHES.red, getSpread).toBeLessThan(3);
    await getOption(page, 'Everyday').click();
    await getOption(page, 'Clean').click();
    await pollPreview(page, PATCHES.red, getSpread).toBeGreaterThan(100);
});

test("a preset's thumbnail shows the photo with that preset", async ({ page }) => {
    await openTab(page, 'Presets');
    await getOption(page, 'Mono').click();
    function pollRedPatch(name, measureColor) {
        const thumbnail = getOption(page, name).locator('canvas');
        return expect.poll(async () => measureColor(await readImageColor(await thumbnail.screenshot(), PATCHES.red)));
    }
    await pollRedPatch('None', getSpread).toBeGreaterThan(100);
    // An empty tile is gray too, but darker.
    await pollRedPatch('Silver', ([red]) => red).toBeGreaterThan(60);
    await pollRedPatch('Silver', getSpread).toBeLessThan(3);
});

test('a sheet can be dragged away', async ({ page }) => {
    await chooseEditorAction(page, 'Copy edits');
    // Hovering waits until the sheet has stopped sliding.
    await page.getByRole('dialog').hover();

    await dragPointer(page.getByRole('dialog'), { x: 0.5, y: 0.05 }, { x: 0.5, y: 0.9 });

    await expect(page.getByRole('dialog')).toBeHidden();
});
