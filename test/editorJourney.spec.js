import sharp from 'sharp';
import { getMaxDifference } from '../plainlight-frontend/test/levelMetrics';
import { getButton, getOption, openTab } from './support/controls';
import { openEditor, saveEdit, startEditing } from './support/editor';
import { drawChart, expectPreviewColor, getPreview, PATCHES, pollPreview } from './support/editorPreview';
import { exportWithOneTap } from './support/exports';
import { expect, test } from './support/fixtures';
import { createJpeg, getThumbnails, importPhotos, openFirstPhoto, openLibrary } from './support/photos';
import { readImageColor } from './support/pixels';
import { dragPointer } from './support/pointer';
import { expectSlider, setSlider } from './support/sliders';

const PHOTO_SIZE = { width: 4048, height: 3036 };

async function sharePhoto(page) {
    return (await exportWithOneTap(page, 'Share')).buffer;
}

/** Returns the stored original of the photo added last, in base64. Photo ids sort by time. */
function readNewestOriginal(page) {
    return page.evaluate(async () => {
        const { files } = globalThis.devServices;
        const newestPhotoId = (await files.list('photos')).sort().at(-1);
        return (await files.readBytes(`photos/${newestPhotoId}/original.jpg`)).toBase64();
    });
}

test('shoot, import, edit, save, restart and export at full size, with the original unchanged', async ({ page }) => {
    const chart = await drawChart(PHOTO_SIZE);

    await test.step('shoot and import', async () => {
        await page.goto('/');
        await getButton(page, 'Take photo').click();
        await expect(getButton(page, 'Take photo')).toBeEnabled();
        await openLibrary(page);
        await expect(getThumbnails(page)).toHaveCount(1);
        await importPhotos(page, [chart]);
        await expect(getThumbnails(page)).toHaveCount(2);
    });

    await test.step('edit and save', async () => {
        await openFirstPhoto(page);
        await openEditor(page);
        await openTab(page, 'Light');
        await setSlider(page, 'Exposure', 0.5);
        await setSlider(page, 'Shadows', 30);
        await openTab(page, 'Color');
        await setSlider(page, 'Temperature', 20);
        await saveEdit(page);
    });

    const exportedBytes = await test.step('restart and export', async () => {
        await page.reload();
        await openLibrary(page);
        await openFirstPhoto(page);
        return sharePhoto(page);
    });

    await test.step('the export has the full size and looks like the preview', async () => {
        expect(await sharp(exportedBytes).metadata()).toMatchObject({ format: 'jpeg', ...PHOTO_SIZE });
        expect(getMaxDifference(await readImageColor(exportedBytes, PATCHES.gray), PATCHES.gray.color)).toBeGreaterThan(
            15,
        );
        await openEditor(page);
        for (const patch of Object.values(PATCHES)) {
            await expectPreviewColor(page, patch, await readImageColor(exportedBytes, patch));
        }
    });

    await test.step('the edit and its undo history are still there', async () => {
        await openTab(page, 'Color');
        await expectSlider(page, 'Temperature', 20);
        await getButton(page, 'Undo').click();
        await expectSlider(page, 'Temperature', 0);
        await openTab(page, 'Light');
        await expectSlider(page, 'Exposure', 0.5);
        await expectSlider(page, 'Shadows', 30);
    });

    await test.step('the original is unchanged', async () => {
        expect(Buffer.from(await readNewestOriginal(page), 'base64').equals(chart.buffer)).toBe(true);
    });
});

test('clipping warnings show in the preview and never reach an export', async ({ page }) => {
    await startEditing(page, 'Light');
    await setSlider(page, 'Exposure', 5);
    await setSlider(page, 'Whites', 100);
    await page.getByRole('switch', { name: 'Clipping warnings' }).click();
    await pollPreview(page, PATCHES.light, ([red, green]) => red - green).toBeGreaterThan(100);
    await saveEdit(page);

    const blownColor = await readImageColor(await sharePhoto(page), PATCHES.light);

    expect(Math.min(...blownColor)).toBeGreaterThan(250);
});

test('unsaved changes and a new preset survive a restart', async ({ page }) => {
    await startEditing(page, 'Light');
    await setSlider(page, 'Contrast', 30);
    await openTab(page, 'Presets');
    await getOption(page, 'Mine').click();
    await getButton(page, 'New preset from this edit').click();
    await page.getByRole('textbox', { name: 'Preset name' }).fill('Été 写真');
    await getButton(page, 'Save preset').click();
    await expect(page.getByText('Added Été 写真 to your presets')).toBeVisible();

    await page.reload();
    await openLibrary(page);
    await openFirstPhoto(page);
    await openEditor(page);

    await test.step('the changes are back', async () => {
        await openTab(page, 'Light');
        await expectSlider(page, 'Contrast', 30);
    });

    await test.step('the preset applies', async () => {
        await getButton(page, 'Undo').click();
        await openTab(page, 'Presets');
        await getOption(page, 'Mine').click();
        await getOption(page, 'Été 写真').click();
        await openTab(page, 'Light');
        await expectSlider(page, 'Contrast', 30);
    });
});

test('a swipe saves the photo and shows the next one', async ({ page }) => {
    const center = { x: 0.5, y: 0.5 };
    await page.goto('/');
    await importPhotos(page, [await createJpeg({ color: '#406080' }), await createJpeg({ color: '#806040' })]);
    await openFirstPhoto(page);
    await openEditor(page);
    await getOption(page, 'Punch').click();

    await dragPointer(getPreview(page), { x: 0.8, y: 0.5 }, { x: 0.2, y: 0.5 });

    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await expectPreviewColor(page, center, [64, 96, 128]);
});
