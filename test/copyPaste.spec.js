import { chooseMenuItem, getButton, getOption, openTab } from './support/controls';
import { chooseEditorAction, openEditor, saveEdit } from './support/editor';
import { expect, test } from './support/fixtures';
import { createJpeg, getThumbnails, importPhotos, selectAllPhotos } from './support/photos';
import { expectSlider, setSlider } from './support/sliders';

async function openLightTab(page, photoIndex) {
    await getThumbnails(page).nth(photoIndex).click();
    await openEditor(page);
    await openTab(page, 'Light');
}

async function copyFirstPhotoEdit(page) {
    await openLightTab(page, 0);
    await setSlider(page, 'Contrast', 20);
    await setSlider(page, 'Shadows', 30);
    await chooseEditorAction(page, 'Copy edits');
    await expect(page.getByRole('checkbox', { name: 'Crop' })).not.toBeChecked();
    await getButton(page, 'Copy').click();
    await saveEdit(page);
    await getButton(page, 'Back').click();
}

async function chooseSelectionAction(page, name) {
    await selectAllPhotos(page);
    await getButton(page, 'More').click();
    await chooseMenuItem(page, name);
}

async function applyPresetToAll(page) {
    await chooseSelectionAction(page, 'Apply a preset');
    await getOption(page, 'Clean').click();
    await getButton(page, 'Apply to 2 photos').click();
    await expect(page.getByText('Edited 2 photos')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await importPhotos(page, [await createJpeg({ color: '#806040' }), await createJpeg({ color: '#406080' })]);
});

test('edits paste onto another photo in the Editor', async ({ page }) => {
    await copyFirstPhotoEdit(page);
    await openLightTab(page, 1);
    await chooseEditorAction(page, 'Paste edits');
    await expectSlider(page, 'Contrast', 20);
    await expectSlider(page, 'Shadows', 30);
});

test('edits pasted onto a selection are one undoable step in each photo', async ({ page }) => {
    await copyFirstPhotoEdit(page);
    await chooseSelectionAction(page, 'Paste edits');
    await expect(page.getByText('Edited 2 photos')).toBeVisible();
    await openLightTab(page, 1);
    await expectSlider(page, 'Contrast', 20);
    await getButton(page, 'Undo').click();
    await expectSlider(page, 'Contrast', 0);
    await expectSlider(page, 'Shadows', 0);
});

test('a preset applies to every selected photo', async ({ page }) => {
    await applyPresetToAll(page);
    await openLightTab(page, 1);
    await expectSlider(page, 'Highlights', -24);
});

test('a batch edit ends the selection', async ({ page }) => {
    await applyPresetToAll(page);
    await expect(getButton(page, 'Select photos')).toBeVisible();
});

test("the notice's Undo reverts a batch edit", async ({ page }) => {
    await applyPresetToAll(page);
    await getOption(page, 'Edited').click();
    await expect(getThumbnails(page)).toHaveCount(2);
    await getButton(page, 'Undo').click();
    await expect(page.getByText('No edited photos')).toBeVisible();
});
