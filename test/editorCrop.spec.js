import { getButton, openTab } from './support/controls';
import { startEditing } from './support/editor';
import { drawPhoto, expectPreviewColor, getPreview, PATCHES } from './support/editorPreview';
import { expect, test } from './support/fixtures';
import { createJpeg } from './support/photos';
import { dragPointer } from './support/pointer';
import { expectSlider, getSlider, readSlider } from './support/sliders';

const TOP_LEFT = { x: 0.02, y: 0.02 };
const CORNERS = [0.01, 0.99].flatMap((x) => [0.01, 0.99].map((y) => ({ x, y })));

async function expectCroppedAspect(page, expectedAspect) {
    await openTab(page, 'Light');
    const { width, height } = await getPreview(page).boundingBox();
    expect(width / height).toBeCloseTo(expectedAspect, 2);
}

async function expectTopLeftPatch(page, patch) {
    await openTab(page, 'Light');
    await expectPreviewColor(page, TOP_LEFT, patch.color);
}

test.describe('on the chart', () => {
    test.beforeEach(({ page }) => startEditing(page, 'Crop'));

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
});

test('turning the dial leaves no empty corner', async ({ page }) => {
    await startEditing(page, 'Crop', await createJpeg({ color: '#808080' }));

    await dragPointer(getSlider(page, 'Straighten'), { x: 0.9, y: 0.5 }, { x: 0.1, y: 0.5 });
    await expect.poll(() => readSlider(page, 'Straighten')).toBeGreaterThan(30);

    await openTab(page, 'Light');
    for (const corner of CORNERS) {
        await expectPreviewColor(page, corner, [128, 128, 128]);
    }
});

test('Auto levels a horizon that slopes by 4°', async ({ page }) => {
    const slope = Math.tan((4 * Math.PI) / 180);
    const seascape = await drawPhoto({ width: 960, height: 720 }, (x, y) =>
        y < 360 + (x - 480) * slope ? [170, 200, 235] : [30, 70, 110],
    );
    await startEditing(page, 'Crop', seascape);

    await getButton(page, 'Auto').click();

    await expect.poll(() => readSlider(page, 'Straighten')).toBeCloseTo(-4, 0);
});

test('Auto says so and turns nothing when the photo has no lines', async ({ page }) => {
    await startEditing(page, 'Crop', await createJpeg());

    await getButton(page, 'Auto').click();

    await expect(page.getByText("Nothing in this photo shows what's level")).toBeVisible();
    await expectSlider(page, 'Straighten', 0);
});
