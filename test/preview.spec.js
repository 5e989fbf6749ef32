import sharp from 'sharp';
import { getMaxDifference } from '../plainlight-frontend/test/levelMetrics';
import { startEditing } from './support/editor';
import { getPreview } from './support/editorPreview';
import { expect, test } from './support/fixtures';
import { setSlider } from './support/sliders';

const MAX_LEVEL_ERROR = 4;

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
