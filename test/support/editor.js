import { test as baseTest } from '@playwright/test';
import { chooseMenuItem, getButton, openTab } from './controls';
import { drawChart } from './editorPreview';
import { expect, runWithErrorCheck } from './fixtures';
import { launchWithPhoto } from './launch';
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

/** Starts the app and opens `file`, by default the chart, on the Editor's tab `tabName`. */
export async function startEditing(page, tabName, file) {
    if (file) {
        await page.goto('/');
        await importPhotos(page, [file]);
    } else {
        await launchWithPhoto(page, drawChart);
    }
    await openFirstPhoto(page);
    await openEditor(page);
    await openTab(page, tabName);
}

async function discardAndReopen(page) {
    await page.mouse.up();
    await getButton(page, 'Close editor').click();
    const discardButton = getButton(page, 'Discard changes');
    await expect(discardButton.or(getButton(page, 'EXIF'))).toBeVisible();
    if (await discardButton.isVisible()) {
        await discardButton.click();
    }
    await openEditor(page);
}

/**
 * A `test` whose page is the Editor on the unedited chart. A worker's tests share one running app, because a launch
 * costs several times as much as most tests. They must therefore save nothing and change no setting.
 */
export const editorTest = baseTest.extend({
    editorPage: [
        async ({ browser }, runTests, { project }) => {
            const { baseURL, viewport } = project.use;
            const page = await browser.newPage({ baseURL, viewport });
            await runWithErrorCheck(page, () => startEditing(page, 'Presets'));
            await runTests(page);
            await page.close();
        },
        { scope: 'worker' },
    ],
    async page({ editorPage }, runTest) {
        await runWithErrorCheck(editorPage, runTest);
        await discardAndReopen(editorPage);
    },
});
