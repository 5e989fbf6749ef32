import { getButton, getOption, openTab } from './support/controls';
import { startEditing } from './support/editor';
import { drawPhoto, expectPreviewColor, pollPreview } from './support/editorPreview';
import { expect, test } from './support/fixtures';
import { createJpeg } from './support/photos';
import { dragPointer } from './support/pointer';
import { expectSlider, getSlider, readSlider } from './support/sliders';

const CORNERS = [0.01, 0.99].flatMap((x) => [0.01, 0.99].map((y) => ({ x, y })));

test('Auto brightens an underexposed photo', async ({ page }) => {
    const darkRamp = await drawPhoto({ width: 480, height: 360 }, (x) => Array(3).fill(10 + x / 5));
    await startEditing(page, 'Light', darkRamp);

    await getButton(page, 'Auto').click();

    await pollPreview(page, { x: 0.5, y: 0.5 }, ([, green]) => green).toBeGreaterThan(75);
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

test("Perspective's Auto makes converging pillars upright", async ({ page }) => {
    const [pillarColor, wallColor] = [
        [60, 60, 60],
        [200, 200, 200],
    ];
    // Stripes that meet 4,000 pixels above the center.
    const facade = await drawPhoto({ width: 640, height: 480 }, (x, y) =>
        Math.round((x - 320) / (1 + (y - 240) / 4000) / 80) % 2 === 0 ? pillarColor : wallColor,
    );
    await startEditing(page, 'Crop', facade);
    await getOption(page, 'Perspective').click();

    await getButton(page, 'Auto').click();

    await expect.poll(() => readSlider(page, 'Vertical')).toBeLessThan(-15);
    await openTab(page, 'Light');
    for (const y of [0.02, 0.98]) {
        await expectPreviewColor(page, { x: 0.155, y }, wallColor);
        await expectPreviewColor(page, { x: 0.18, y }, pillarColor);
    }
});
