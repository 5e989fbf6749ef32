import sharp from 'sharp';
import { openTab } from './support/controls';
import { openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { importPhotos, openFirstPhoto } from './support/photos';
import { setSlider } from './support/sliders';

const MAX_LEVEL_ERROR = 4;

/** Opens the Editor on a photo of one sRGB colour, stored in the ICC profile `profileName`. */
async function editFlatPhoto(page, [r, g, b], profileName) {
    const image = sharp({ create: { width: 320, height: 240, channels: 3, background: { r, g, b } } });
    const buffer = await image.withIccProfile(profileName).jpeg({ quality: 100 }).toBuffer();
    await page.goto('/');
    await importPhotos(page, [{ name: 'flat.jpg', mimeType: 'image/jpeg', buffer }]);
    await openFirstPhoto(page);
    await openEditor(page);
}

async function expectPreviewColor(page, expectedColor) {
    async function measureLevelError() {
        const screenshot = await page.locator('canvas').filter({ visible: true }).last().screenshot();
        const { channels } = await sharp(screenshot).stats();
        return Math.max(...expectedColor.map((level, index) => Math.abs(channels[index].mean - level)));
    }
    await expect.poll(measureLevelError).toBeLessThanOrEqual(MAX_LEVEL_ERROR);
}

test('the preview shows a Display P3 photo in its true colour', async ({ page }) => {
    await editFlatPhoto(page, [220, 60, 50], 'p3');
    await expectPreviewColor(page, [220, 60, 50]);
});

test('exposure +1 doubles the light in the preview', async ({ page }) => {
    await editFlatPhoto(page, [100, 100, 100], 'srgb');
    await openTab(page, 'Light');
    await setSlider(page, 'Exposure', 1);
    await expectPreviewColor(page, [138, 138, 138]);
});
