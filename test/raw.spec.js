import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { createGainMapOpcode, createOpcodeField, photographScene } from '../plainlight-frontend/test/dngFiles';
import { getMaxDifference, getSpread } from '../plainlight-frontend/test/levelMetrics';
import { createDng } from '../plainlight-frontend/test/photoFiles';
import { getButton, openTab } from './support/controls';
import { openEditor, saveEdit, startEditing } from './support/editor';
import { expectPreviewColor, getPreview, pollPreview } from './support/editorPreview';
import { exportWithOneTap } from './support/exports';
import { expect, test } from './support/fixtures';
import { importPhotos, openFirstPhoto } from './support/photos';
import { decodePixels, expectColor, readImageColor } from './support/pixels';
import { expectSlider, getSlider, setSlider } from './support/sliders';

// Wider than the working copy, which is then a reduction.
const SIZE = { width: 2100, height: 120 };
const LEFT = { x: 0.25, y: 0.5 };
const RIGHT = { x: 0.75, y: 0.5 };
const MIDDLE_GRAY = [139, 139, 139];

function createFile(bytes) {
    return { name: 'photo.dng', mimeType: 'image/x-adobe-dng', buffer: Buffer.from(bytes) };
}

/** Its left half is four stops under 18% gray. Its right half is four stops over, and clips the green samples. */
function photographExtremes() {
    const lensTransmission = 0.5;
    const fields = [createOpcodeField([createGainMapOpcode([[1 / lensTransmission]], SIZE)])];
    const getLight = (x) => lensTransmission * 0.18 * 2 ** (x < SIZE.width / 2 ? -4 : 4);
    const tileSize = { width: 256, height: 128 };
    return createFile(photographScene(getLight, { ...SIZE, tileSize, lossless: { componentCount: 2 }, fields }));
}

test("Exposure reaches both ends of a DNG's range, in the Editor and in the export", async ({ page }) => {
    await startEditing(page, 'Light', photographExtremes());
    await setSlider(page, 'Exposure', 4);
    await expectPreviewColor(page, LEFT, MIDDLE_GRAY);
    await setSlider(page, 'Exposure', -4);
    await expectPreviewColor(page, RIGHT, MIDDLE_GRAY);
    await saveEdit(page);
    const { buffer } = await exportWithOneTap(page, 'Share');
    expectColor(await readImageColor(buffer, RIGHT), MIDDLE_GRAY);
});

test('a gradient that is raised by five stops shows no bands', async ({ page }) => {
    const size = { width: 256, height: 192 };
    const getLight = (x) => (0.18 / 32) * 2 ** (x / size.width / 2);
    await startEditing(page, 'Light', createFile(photographScene(getLight, size)));
    await setSlider(page, 'Exposure', 5);
    await pollPreview(page, LEFT, ([, green]) => green).toBeGreaterThan(MIDDLE_GRAY[1]);
    const { width, height, getColor } = await decodePixels(await getPreview(page).screenshot());
    const getColumnLevel = (x) => meanBy(range(4, height - 4), (y) => getColor(x, y)[1]);
    const levels = range(4, width - 4, 4).map(getColumnLevel);
    expect(getMaxDifference(levels.slice(1), levels.slice(0, -1))).toBeLessThan(3);
});

test('a DNG starts sharpened, and its Temperature is in kelvins', async ({ page }) => {
    await startEditing(page, 'Detail', createFile(photographScene(() => 0.18, { width: 64, height: 48 })));
    await expectSlider(page, 'Sharpening', 40);
    await openTab(page, 'Color');
    await expect(getSlider(page, 'Temperature')).toHaveAttribute('aria-valuetext', /^6[45]\d0 K$/);
    await setSlider(page, 'Temperature', 12_000);
    await pollPreview(page, LEFT, ([red, , blue]) => red - blue).toBeGreaterThan(30);
    await getButton(page, 'Undo').click();
    await pollPreview(page, LEFT, getSpread).toBeLessThan(3);
});

test('a DNG is unpacked once for all exports while it stays on screen', async ({ page }) => {
    await startEditing(page, 'Light', createFile(photographScene(() => 0.18)));
    const requests = await page.evaluateHandle(() => {
        const { rawUnpacker } = globalThis.devServices;
        const { unpackBlock } = rawUnpacker;
        const recordedRequests = [];
        rawUnpacker.unpackBlock = (request) => {
            recordedRequests.push(request);
            return unpackBlock(request);
        };
        return recordedRequests;
    });
    for (const exposure of [1, 2]) {
        await openTab(page, 'Light');
        await setSlider(page, 'Exposure', exposure);
        await saveEdit(page);
        await exportWithOneTap(page, 'Share');
        await openEditor(page);
    }
    expect(await requests.evaluate((list) => list.length)).toBe(1);
});

test('a JPEG XL DNG opens as its preview, whose size Photo detail states', async ({ page }) => {
    await page.goto('/');
    await importPhotos(page, [createFile(await createDng({ compression: 52546, orientation: 6 }))]);
    await openFirstPhoto(page);
    await expect(page.getByText('so this is its 16 × 32 preview')).toBeVisible();
});
