import sharp from 'sharp';
import { getMaxDifference } from '../plainlight-frontend/test/levelMetrics';
import {
    createDng,
    createQuadrants,
    encodeFile,
    QUADRANT_COLORS,
    readQuadrantColors,
} from '../plainlight-frontend/test/photoFiles';
import { expect, test } from './support/fixtures';
import { getThumbnails, importPhotos } from './support/photos';

const [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT] = QUADRANT_COLORS;
const CLOCKWISE_ORIENTATION = 6;
const CLOCKWISE_COLORS = [BOTTOM_LEFT, TOP_LEFT, BOTTOM_RIGHT, TOP_RIGHT];

/** Imports `bytes` under a misleading name, and waits for its thumbnail to show CLOCKWISE_COLORS. */
async function expectUprightThumbnail(page, bytes, tolerance) {
    await page.goto('/');
    await importPhotos(page, [{ name: 'photo.jpeg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) }]);
    await expect
        .poll(async () => {
            const screenshot = await getThumbnails(page).first().screenshot();
            const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
            return getMaxDifference(readQuadrantColors({ pixels: data, ...info }), CLOCKWISE_COLORS);
        })
        .toBeLessThanOrEqual(tolerance);
}

for (const format of ['jpeg', 'webp', 'avif']) {
    test(`a rotated Display P3 ${format} appears upright and in its true colors`, async ({ page }) => {
        const image = createQuadrants({ width: 2200, height: 400 })
            .withMetadata({ orientation: CLOCKWISE_ORIENTATION, icc: 'p3' })
            .toFormat(format, { quality: 95, effort: 0 });
        await expectUprightThumbnail(page, await encodeFile(image), 6);
    });
}

test('a rotated DNG is developed from its sensor data', async ({ page }) => {
    const bytes = await createDng({ width: 64, height: 64, orientation: CLOCKWISE_ORIENTATION });
    // Without its end marker the preview is unusable, so the thumbnail can come only from the sensor data.
    bytes.fill(0, -2);
    // LibRaw applies its own brightness and tone curve. Any two quadrants differ by 110 or more.
    await expectUprightThumbnail(page, bytes, 70);
});
