import { getButton, openTab } from './support/controls';
import { editorTest as test } from './support/editor';
import { expectPreviewColor, getPreview, PATCHES } from './support/editorPreview';
import { expect } from './support/fixtures';
import { dragPointer } from './support/pointer';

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

test('Rotate turns the photo clockwise', async ({ page }) => {
    await getButton(page, 'Rotate').click();

    await expectTopLeftPatch(page, PATCHES.red);
});

test('Flip mirrors the photo', async ({ page }) => {
    await getButton(page, 'Flip').click();

    await expectTopLeftPatch(page, PATCHES.light);
});
