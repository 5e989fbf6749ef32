import sharp from 'sharp';
import { getMaxDifference } from '../plainlight-frontend/test/levelMetrics';
import {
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
