import { getButton, openTab } from './support/controls';
import { editorTest as test } from './support/editor';
import { expectPreviewColor, getPreview, PATCHES } from './support/editorPreview';
import { expect } from './support/fixtures';
import { dragPointer, tapPoint } from './support/pointer';
import { expectSlider, getSlider } from './support/sliders';

const TOP_LEFT = { x: 0.02, y: 0.02 };

async function expectCroppedAspect(page, expectedAspect) {
    await openTab(page, 'Light');
    const { width, height } = await getPreview(page).boundingBox();
    expect(width / height).toBeCloseTo(expectedAspect, 2);
}

async function expectTopLeftPatch(page, patch) {
    await openTab(page, 'Light');
    await expectPreviewColor(page, TOP_LEFT, patch.color);
}

test.beforeEach(({ page }) => openTab(page, 'Crop'));

test('a ratio can be taken either way up', async ({ page }) => {
    await page.getByRole('radio', { name: '16:9' }).click();
    await getButton(page, 'Swap width and height').click();

    await expectCroppedAspect(page, 9 / 16);
});

test('dragging a corner crops the photo', async ({ page }) => {
    await dragPointer(page.getByTestId('crop-frame'), TOP_LEFT, { x: 0.8, y: 0.8 });

    await expectTopLeftPatch(page, PATCHES.blue);
});

test('a trimmed crop returns after a tilt is taken back', async ({ page }) => {
    const cropFrame = page.getByTestId('crop-frame');
    const pollCropWidth = () => expect.poll(async () => (await cropFrame.boundingBox()).width);
    const { width: fullWidth } = await cropFrame.boundingBox();
    await dragPointer(cropFrame, TOP_LEFT, { x: 0.1, y: 0.1 });
    await dragPointer(getSlider(page, 'Straighten'), { x: 0.7, y: 0.5 }, { x: 0.4, y: 0.5 });
    await pollCropWidth().toBeLessThan(0.9 * fullWidth);

    await tapPoint(getSlider(page, 'Straighten'), { x: 0.5, y: 0.5 }, 2);

    await expectSlider(page, 'Straighten', 0);
    await pollCropWidth().toBeCloseTo(0.92 * fullWidth, 0);
});

test('Rotate turns the photo clockwise', async ({ page }) => {
    await getButton(page, 'Rotate').click();

    await expectTopLeftPatch(page, PATCHES.red);
});

test('Flip mirrors the photo', async ({ page }) => {
    await getButton(page, 'Flip').click();

    await expectTopLeftPatch(page, PATCHES.light);
});
