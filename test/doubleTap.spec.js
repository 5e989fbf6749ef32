import { setCameraOption } from './support/camera';
import { getButton, getOption, openTab } from './support/controls';
import { openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { createJpeg, importPhotos, openFirstPhoto } from './support/photos';

// Long enough for the first tap to take effect, as it does between a person's two taps.
const DOUBLE_TAP_OPTIONS = { delay: 50 };

/** Runs in the page. Taps the center of `button` as soon as an element labeled `label` appears. */
function scheduleSecondTap(button, label) {
    const { x, y, width, height } = button.getBoundingClientRect();
    new MutationObserver((mutations, observer) => {
        if (document.querySelector(`[aria-label="${label}"]`)) {
            observer.disconnect();
            document.elementFromPoint(x + width / 2, y + height / 2).click();
        }
    }).observe(document.body, { childList: true, subtree: true });
}

test.beforeEach(({ page }) => page.goto('/'));

test("a double tap on Camera's thumbnail stays in the Library", async ({ page }) => {
    await getButton(page, 'Open Library').dblclick({ ...DOUBLE_TAP_OPTIONS, position: { x: 25, y: 45 } });
    await expect(page.getByText('No photos yet')).toBeVisible();
});

test('a double tap on the shutter leaves the timer running', async ({ page }) => {
    await setCameraOption(page, 'Timer', '10 s');
    await getButton(page, 'Take photo').dblclick(DOUBLE_TAP_OPTIONS);
    await expect(page.getByRole('timer')).toBeVisible();
});

test.describe('with a photo open', () => {
    test.beforeEach(async ({ page }) => {
        await importPhotos(page, await Promise.all([100, 110, 120].map((width) => createJpeg({ width }))));
        await openFirstPhoto(page);
    });

    test('a double tap on Export options leaves the sheet open', async ({ page }) => {
        await getButton(page, 'Export options').dblclick(DOUBLE_TAP_OPTIONS);
        await expect(page.getByRole('dialog')).toBeVisible();
    });

    test('a double tap on Close editor goes back one screen', async ({ page }) => {
        await openEditor(page);
        await getButton(page, 'Close editor').dblclick(DOUBLE_TAP_OPTIONS);
        await expect(getButton(page, 'EXIF')).toBeVisible();
    });

    for (const [tabName, optionName, buttonName] of [
        ['Presets', 'Mine', /^Import/],
        ['AI', 'Imitate a photo', 'Choose a reference'],
    ]) {
        test(`a double tap in the ${tabName} tab opens one file picker`, async ({ page }) => {
            await openEditor(page);
            await openTab(page, tabName);
            await getOption(page, optionName).click();
            // With a listener, Playwright keeps each picker open instead of cancelling it.
            page.on('filechooser', () => {});
            await getButton(page, buttonName).dblclick(DOUBLE_TAP_OPTIONS);
            await expect(page.locator('input[type=file]')).toHaveCount(1);
        });
    }

    test('a double tap on Delete deletes one photo', async ({ page }) => {
        await getButton(page, 'Delete').evaluate(scheduleSecondTap, 'Photo 1 of 2');
        await getButton(page, 'Delete').click();
        await getButton(page, 'Undo').click();
        await expect(page.getByRole('img', { name: 'Photo 1 of 3' })).toBeVisible();
    });
});
