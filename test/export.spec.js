import sharp from 'sharp';
import { listSecondaryImages } from '../plainlight-frontend/src/photos/metadata/gainMap/ultraHdr';
import { createUltraHdrJpeg } from '../plainlight-frontend/test/hdrFiles';
import { getButton } from './support/controls';
import { saveEdit, startEditing } from './support/editor';
import { collectDownloads, exportWithOneTap } from './support/exports';
import { expect, test } from './support/fixtures';
import { launchWithPhoto } from './support/launch';
import { importPhotos, openFirstPhoto } from './support/photos';
import { decodePixels, expectColor } from './support/pixels';
import { setSlider } from './support/sliders';

test('transparency becomes white', async ({ page }) => {
    const background = { r: 0, g: 0, b: 0, alpha: 0 };
    const buffer = await sharp({ create: { width: 64, height: 48, channels: 4, background } })
        .png()
        .toBuffer();
    await page.goto('/');
    await importPhotos(page, [{ name: 'clear.png', mimeType: 'image/png', buffer }]);
    await openFirstPhoto(page);
    const pixels = await decodePixels((await exportWithOneTap(page, 'Share')).buffer);
    expectColor(pixels.getColor(32, 24), [255, 255, 255]);
});

test('a double tap on Save does not cancel the export', async ({ page }) => {
    await launchWithPhoto(page);
    await openFirstPhoto(page);
    await collectDownloads(page, () => getButton(page, 'Save').dblclick());
    await expect(page.getByText('Saved to your photo library.')).toBeVisible();
});

test('an HDR photo glows in the Editor where its export has gain', async ({ page }) => {
    /** Tells whether the top left and the bottom right quarter of an image are bright. */
    async function findBrightQuarters(buffer) {
        const { width, height, getColor } = await decodePixels(buffer);
        return [0.25, 0.75].map((fraction) => getColor(width * fraction, height * fraction)[0] > 128);
    }

    const buffer = Buffer.from(await createUltraHdrJpeg({ size: { width: 320, height: 240 } }));
    await startEditing(page, 'Light', { name: 'hdr.jpg', mimeType: 'image/jpeg', buffer });
    await setSlider(page, 'HDR amount', 150);
    await page.getByRole('checkbox', { name: 'Show where HDR shines' }).click();
    const preview = page.getByRole('img', { name: 'Preview' });
    await expect.poll(async () => findBrightQuarters(await preview.screenshot())).toEqual([true, false]);

    await saveEdit(page);
    const [mapBytes] = listSecondaryImages((await exportWithOneTap(page, 'Share')).buffer);
    expect(await findBrightQuarters(mapBytes)).toEqual([true, false]);
});
