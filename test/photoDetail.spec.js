import sharp from 'sharp';
import { getButton, openTab } from './support/controls';
import { openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { createJpeg, importPhotos, openFirstPhoto, swipeToNextPhoto } from './support/photos';
import { setSlider } from './support/sliders';

const CENTER = { x: 195, y: 390 };

async function readCenterColor(page) {
    const screenshot = await page.screenshot({ clip: { ...CENTER, width: 1, height: 1 } });
    const [red, green, blue] = await sharp(screenshot).raw().toBuffer();
    return { red, green, blue };
}

test.beforeEach(({ page }) => page.goto('/'));

test('the toggle switches between the edit and the original', async ({ page }) => {
    await importPhotos(page, [await createJpeg({ color: '#505050' })]);
    await openFirstPhoto(page);
    await openEditor(page);
    await openTab(page, 'Light');
    await setSlider(page, 'Exposure', 2);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('radiogroup', { name: 'Version' })).toBeVisible();
    await expect.poll(async () => (await readCenterColor(page)).green).toBeGreaterThan(130);
    await page.getByRole('radio', { name: 'Original' }).click();
    await expect.poll(async () => (await readCenterColor(page)).green).toBeCloseTo(0x50, -1);
});

test('a double tap zooms in, and the part in view is redrawn to fill the screen', async ({ page }) => {
    await importPhotos(page, [await createJpeg()]);
    await openFirstPhoto(page);
    const detail = page.getByTestId('zoom-detail');
    // A busy machine can stretch two clicks past the double tap's time limit.
    await expect(async () => {
        await page.mouse.dblclick(CENTER.x, CENTER.y);
        await expect(detail).toBeVisible({ timeout: 15_000 });
    }).toPass();
    const pagerBox = await page.getByRole('img', { name: 'Photo 1 of 1' }).boundingBox();
    expect((await detail.boundingBox()).height).toBeCloseTo(pagerBox.height, -1);
});

test('a swipe shows the next photo, and Delete the remaining one', async ({ page }) => {
    await importPhotos(page, [await createJpeg({ color: 'blue' }), await createJpeg({ color: 'red' })]);
    await openFirstPhoto(page);
    await expect.poll(async () => (await readCenterColor(page)).red).toBeGreaterThan(200);
    await swipeToNextPhoto(page);
    await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
    await expect.poll(async () => (await readCenterColor(page)).blue).toBeGreaterThan(200);
    await getButton(page, 'Delete').click();
    await expect.poll(async () => (await readCenterColor(page)).red).toBeGreaterThan(200);
});
