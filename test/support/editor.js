import { chooseMenuItem, getButton, openTab } from './controls';
import { drawChart } from './editorPreview';
import { expect } from './fixtures';
import { importPhotos, openFirstPhoto } from './photos';

/** Opens the Editor from Photo detail. */
export async function openEditor(page) {
    await getButton(page, 'Edit').click();
    await expect(page.getByRole('tab', { name: 'Light' })).toBeVisible();
}

/** Saves the edit and waits for Photo detail. */
export async function saveEdit(page) {
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'EXIF')).toBeVisible();
}

export async function chooseEditorAction(page, name) {
    await getButton(page, 'More').click();
    await chooseMenuItem(page, name);
}

/** Starts the app, imports `file` (by default the chart) and opens it on the Editor's tab `tabName`. */
export async function startEditing(page, tabName, file) {
    await page.goto('/');
    await importPhotos(page, [file ?? (await drawChart())]);
    await openFirstPhoto(page);
    await openEditor(page);
    await openTab(page, tabName);
}
