import { getButton, openTab } from './support/controls';
import { chooseEditorAction, editorTest as test } from './support/editor';
import { expectPreviewColor, getPreview, PATCHES, pollPreview } from './support/editorPreview';
import { expect } from './support/fixtures';
import { expectSlider, setSlider } from './support/sliders';

test.beforeEach(async ({ page }) => {
    await openTab(page, 'Light');
    await setSlider(page, 'Exposure', 1);
});

async function expectBrightenedPreview(page) {
    await pollPreview(page, PATCHES.gray, ([red]) => red).toBeGreaterThan(140);
}

test('undo takes back contrast and leaves exposure, and redo brings it back', async ({ page }) => {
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

test('History goes back to the step that is tapped', async ({ page }) => {
    await setSlider(page, 'Exposure', -1);
    await setSlider(page, 'Contrast', 20);

    await chooseEditorAction(page, 'History');
    await page.getByRole('radio', { name: 'Exposure +1.00' }).click();

    await expectBrightenedPreview(page);
});

test('holding the photo shows the original', async ({ page }) => {
    await expectBrightenedPreview(page);
    await getPreview(page).hover();

    await page.mouse.down();
    await expectPreviewColor(page, PATCHES.gray, PATCHES.gray.color);

    await page.mouse.up();
    await expectBrightenedPreview(page);
});

test('a tap on the photo hides the controls, and another shows them', async ({ page }) => {
    await getPreview(page).click();
    await expect(page.getByRole('tablist')).toBeHidden();

    await getPreview(page).click();
    await expectSlider(page, 'Exposure', 1);
});
