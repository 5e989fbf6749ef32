import { getButton, openTab } from './support/controls';
import { chooseEditorAction, openEditor, startEditing } from './support/editor';
import { expectPreviewColor, PATCHES, pollPreview } from './support/editorPreview';
import { expect, test } from './support/fixtures';
import { openFirstPhoto, openLibrary } from './support/photos';
import { expectSlider, setSlider } from './support/sliders';

test.beforeEach(async ({ page }) => {
    await startEditing(page, 'Light');
    await setSlider(page, 'Exposure', 1);
});

async function expectExposureOnReopening(page, expectedExposure) {
    await openEditor(page);
    await openTab(page, 'Light');
    await expectSlider(page, 'Exposure', expectedExposure);
}

async function expectBrightenedPreview(page) {
    await pollPreview(page, PATCHES.gray, ([red]) => red).toBeGreaterThan(140);
}

test('acceptance check 6: undo takes back contrast and leaves exposure, and redo brings it back', async ({ page }) => {
    await setSlider(page, 'Contrast', 20);

    await getButton(page, 'Undo').click();
    await expectSlider(page, 'Contrast', 0);
    await expectSlider(page, 'Exposure', 1);

    await getButton(page, 'Redo').click();
    await expectSlider(page, 'Contrast', 20);
});

test('Reset restores the original and can be undone', async ({ page }) => {
    await getButton(page, 'Reset').click();
    await expectPreviewColor(page, PATCHES.gray, PATCHES.gray.color);

    await getButton(page, 'Undo').click();
    await expectBrightenedPreview(page);
});

test('Compare shows the original only while it is held', async ({ page }) => {
    await expectBrightenedPreview(page);
    await getButton(page, 'Compare with original').hover();

    await page.mouse.down();
    await expectPreviewColor(page, PATCHES.gray, PATCHES.gray.color);

    await page.mouse.up();
    await expectBrightenedPreview(page);
});

test('only the tab that holds a change is marked', async ({ page }) => {
    await expect(page.getByRole('tab', { name: /changed$/ })).toHaveAccessibleName('Light, changed');
});

test('History goes back to the step that is tapped', async ({ page }) => {
    await setSlider(page, 'Exposure', -1);
    await setSlider(page, 'Contrast', 20);

    await chooseEditorAction(page, 'History');
    await page.getByRole('radio', { name: 'Exposure +1.00' }).click();

    await expectBrightenedPreview(page);
});

test('Paste applies the copied edit', async ({ page }) => {
    await chooseEditorAction(page, 'Copy edits');
    await getButton(page, 'Copy').click();
    await getButton(page, 'Reset').click();
    await expectSlider(page, 'Exposure', 0);

    await chooseEditorAction(page, 'Paste edits');

    await expectSlider(page, 'Exposure', 1);
});

for (const [answer, expectedExposure] of Object.entries({ 'Save changes': 1, 'Discard changes': 0 })) {
    test(`closing with unsaved changes offers "${answer}"`, async ({ page }) => {
        await getButton(page, 'Close editor').click();
        await getButton(page, answer).click();

        await expectExposureOnReopening(page, expectedExposure);
    });
}

test('closing asks nothing once every change is undone', async ({ page }) => {
    await getButton(page, 'Undo').click();
    await getButton(page, 'Close editor').click();

    await expect(getButton(page, 'EXIF')).toBeVisible();
});

test('unsaved changes survive a restart', async ({ page }) => {
    await expectBrightenedPreview(page);
    await page.reload();
    await openLibrary(page);
    await openFirstPhoto(page);

    await expectExposureOnReopening(page, 1);
});
