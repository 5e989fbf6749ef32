import { formatCube } from '../plainlight-frontend/test/cubeFiles';
import { getMaxDifference } from '../plainlight-frontend/test/levelMetrics';
import { chooseFiles, chooseMenuItem, getButton, getOption } from './support/controls';
import { openEditor, saveEdit, startEditing } from './support/editor';
import { expectPreviewColor, PATCHES } from './support/editorPreview';
import { exportWithOneTap } from './support/exports';
import { expect, test } from './support/fixtures';
import { getThumbnails, openFirstPhoto, openLibrary } from './support/photos';
import { expectColor, readImageColor } from './support/pixels';
import { setSlider } from './support/sliders';

const swapRedAndBlue = (color) => color.toReversed();
const HALF_SWAPPED_RED = [115, 50, 115];

function createTextFile(name, text) {
    return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

async function expectRedPatch(locator, expectedColor) {
    const readColor = async () => readImageColor(await locator.screenshot(), { x: 0.15, y: 0.6 });
    await expect.poll(async () => getMaxDifference(await readColor(), expectedColor)).toBeLessThan(6);
}

test('a photo keeps its LUT after the preset is deleted and the app restarts', async ({ page }) => {
    await startEditing(page, 'Presets');

    await test.step('import two files at once', async () => {
        await getOption(page, 'Mine').click();
        await chooseFiles(page, 'Import presets and LUTs', [
            createTextFile('Swap.cube', formatCube(17, swapRedAndBlue)),
            createTextFile('Gamma.cube', 'LUT_1D_SIZE 2\n0 0 0\n1 1 1'),
        ]);
        await expect(page.getByText('Imported with every setting.')).toBeVisible();
        await expect(page.getByText('This LUT has a 1D table.')).toBeVisible();
        await getButton(page, 'Done').click();
    });

    await test.step('the tile and the preview show the LUT', async () => {
        await expectRedPatch(getOption(page, 'Swap').locator('canvas'), swapRedAndBlue(PATCHES.red.color));
        await getOption(page, 'Swap').click();
        await setSlider(page, 'Strength', 50);
        await expectPreviewColor(page, PATCHES.red, HALF_SWAPPED_RED);
    });

    await test.step('delete the preset, save and restart', async () => {
        await getButton(page, 'Options for Swap').click();
        await chooseMenuItem(page, 'Delete');
        await expect(getOption(page, 'Swap')).toBeHidden();
        await saveEdit(page);
        await page.reload();
        await openLibrary(page);
    });

    await test.step('the thumbnail, the export and the preview keep the look', async () => {
        await expectRedPatch(getThumbnails(page), HALF_SWAPPED_RED);
        await openFirstPhoto(page);
        const { buffer } = await exportWithOneTap(page, 'Share');
        expectColor(await readImageColor(buffer, PATCHES.red), HALF_SWAPPED_RED);
        await openEditor(page);
        await expectPreviewColor(page, PATCHES.red, HALF_SWAPPED_RED);
    });
});
