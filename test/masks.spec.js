import { getButton, getOption, openTab } from './support/controls';
import { editorTest, saveEdit, startEditing } from './support/editor';
import { drawPhoto, expectPreviewColor, getPreview, PATCHES, pollPreview } from './support/editorPreview';
import { exportWithOneTap } from './support/exports';
import { expect, test } from './support/fixtures';
import { decodePixels, expectColor } from './support/pixels';
import { dragPointer, startDrag, tapPoint } from './support/pointer';
import { getSlider, setSlider } from './support/sliders';

const SKY_COLOR = [140, 178, 235];
const SEA_COLOR = [70, 110, 170];
const HORIZON_ROW = 151;
const SKY_POINT = { x: 0.5, y: 0.2 };

function getRed([red]) {
    return red;
}

test('three gestures darken the sky of an export, and leave the sea', async ({ page }) => {
    const seascape = await drawPhoto({ width: 480, height: 360 }, (x, y) => (y < HORIZON_ROW ? SKY_COLOR : SEA_COLOR));
    await startEditing(page, 'Masks', seascape);
    await getButton(page, 'Sky').click();
    // The tint is red. It must leave before the slider is released.
    await pollPreview(page, SKY_POINT, getRed).toBeGreaterThan(200);
    await startDrag(getSlider(page, 'Exposure'), { x: 0.5, y: 0.7 }, { x: 0.35, y: 0.7 });
    await pollPreview(page, SKY_POINT, getRed).toBeLessThan(110);
    await page.mouse.up();

    await saveEdit(page);
    const { getColor } = await decodePixels((await exportWithOneTap(page, 'Share')).buffer);
    expect(getRed(getColor(240, HORIZON_ROW - 3))).toBeLessThan(110);
    expectColor(getColor(240, HORIZON_ROW + 3), SEA_COLOR);
});

editorTest('Area selects the tapped patch of a flipped photo', async ({ page }) => {
    await openTab(page, 'Crop');
    await page.getByRole('button', { name: /^Flip/ }).click();
    await openTab(page, 'Masks');
    await getButton(page, 'Area').click();
    await tapPoint(getPreview(page), PATCHES.blue);
    await expect(page.getByText('Tap to add more')).toBeVisible();
    await setSlider(page, 'Exposure', -2);
    await pollPreview(page, PATCHES.blue, getRed).toBeLessThan(110);
    await expectPreviewColor(page, PATCHES.red, PATCHES.blue.color);
});

editorTest('the eraser takes back part of a stroke, and Undo restores it', async ({ page }) => {
    await openTab(page, 'Masks');
    await getButton(page, 'Brush').click();
    await dragPointer(getPreview(page), PATCHES.dark, PATCHES.light);
    await getOption(page, 'Erase').click();
    await tapPoint(getPreview(page), PATCHES.gray);
    await openTab(page, 'Adjust');
    await setSlider(page, 'Exposure', -2);
    await pollPreview(page, PATCHES.light, getRed).toBeLessThan(150);
    await expectPreviewColor(page, PATCHES.gray, PATCHES.gray.color);

    await getButton(page, 'Undo').click();
    await getButton(page, 'Undo').click();
    await pollPreview(page, PATCHES.gray, getRed).toBeGreaterThan(170);
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('a second finger turns a stroke into a pinch, and the brush then paints under the finger', async ({
        page,
    }) => {
        await startEditing(page, 'Masks');
        await getButton(page, 'Brush').click();
        const box = await getPreview(page).boundingBox();
        const y = box.y + box.height * PATCHES.gray.y;
        const session = await page.context().newCDPSession(page);
        const sendTouches = (type, ...xs) =>
            session.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y, id })) });
        const pollRed = (x) =>
            expect.poll(async () => getRed((await decodePixels(await page.screenshot())).getColor(x, y)));

        await sendTouches('touchStart', 195);
        await sendTouches('touchMove', 170);
        await sendTouches('touchStart', 170, 220);
        for (const spread of [35, 50, 70, 90]) {
            await sendTouches('touchMove', 195 - spread, 195 + spread);
        }
        await sendTouches('touchEnd');
        await expect(page.getByRole('status').filter({ hasText: '%' })).toBeVisible();

        await sendTouches('touchStart', 260);
        await sendTouches('touchMove', 290);
        await sendTouches('touchEnd');
        await pollRed(275).toBeGreaterThan(170);
        await pollRed(190).toBeLessThan(PATCHES.gray.color[0] + 4);
    });
});
