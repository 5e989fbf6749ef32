import { TEST_LOGINS } from '../dev/standIns/testLogins';
import { submitAddress } from './support/ai';
import { getButton, getOption } from './support/controls';
import { chooseEditorAction, startEditing } from './support/editor';
import { expect, test } from './support/fixtures';
import { launchAccount, launchWithPhoto } from './support/launch';
import { createJpeg, importPhotos, openFirstPhoto } from './support/photos';
import { getSlider } from './support/sliders';

const SCREEN_SIZE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 260;
const MIN_TARGET_SIZE = 44;
const TOOLBAR_BUTTON_NAMES = ['Close editor', 'Undo', 'Redo', 'Reset', 'Compare with original', 'More', 'Save'];
const BAND_NAMES = ['Red', 'Orange', 'Yellow', 'Green', 'Aqua', 'Blue', 'Purple', 'Magenta'];

async function expectFullTarget(locator) {
    await expect(locator).toBeInViewport({ ratio: 0.99 });
    const { width, height } = await locator.boundingBox();
    expect(Math.min(width, height), `short edge of ${locator}`).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
}

async function expectAbove(upperLocator, lowerLocator) {
    const { y, height } = await upperLocator.boundingBox();
    expect(y + height).toBeLessThan((await lowerLocator.boundingBox()).y);
}

/** A browser has no on-screen keyboard, so this takes its height from the viewport. */
function emulateKeyboard(page) {
    return page.setViewportSize({ ...SCREEN_SIZE, height: SCREEN_SIZE.height - KEYBOARD_HEIGHT });
}

async function launchFrame(page) {
    await launchWithPhoto(page);
    await openFirstPhoto(page);
    await getButton(page, 'Frame').click();
}

test.use({ viewport: SCREEN_SIZE });

test.describe('touch targets', () => {
    test("the Editor's toolbar and pinned tabs fit", async ({ page }) => {
        await startEditing(page, 'Light');
        for (const name of TOOLBAR_BUTTON_NAMES) {
            await expectFullTarget(getButton(page, name));
        }
        for (const name of ['Crop', 'Masks', 'AI']) {
            await expectFullTarget(page.getByRole('tab', { name, exact: true }));
        }
    });

    test('all eight HSL bands fit without scrolling', async ({ page }) => {
        await startEditing(page, 'HSL');
        for (const name of BAND_NAMES) {
            await expectFullTarget(getOption(page, name));
        }
    });

    test('a selected chip scrolls fully into view', async ({ page }) => {
        await launchFrame(page);
        // `click` would scroll the chip into view by itself.
        await getOption(page, 'EXIF caption').dispatchEvent('click');
        await expectFullTarget(getOption(page, 'EXIF caption'));
    });

    test("a press on a setting's label toggles its switch", async ({ page }) => {
        await launchAccount(page);
        await page.getByText('Save shots to system library').click({ force: true });
        await expect(page.getByRole('switch', { name: 'Save shots to system library' })).toBeChecked();
    });
});

test.describe('a notice leaves clear', () => {
    test("the Library's import button", async ({ page }) => {
        await page.goto('/');
        await importPhotos(page, [await createJpeg()]);
        await expectAbove(page.getByText('Imported 1 photo'), getButton(page, 'Import photos'));
    });

    test("the Editor's sliders", async ({ page }) => {
        await startEditing(page, 'Detail');
        await chooseEditorAction(page, 'Copy edits');
        await getButton(page, 'Copy').click();
        await expectAbove(page.getByText('Edits copied'), getSlider(page, 'Sharpening'));
    });
});

test.describe('the keyboard leaves visible', () => {
    test('the address field and Send code, with an error between them', async ({ page }) => {
        await launchAccount(page);
        await getButton(page, 'Sign in').click();
        await submitAddress(page, 'ana');
        await page.getByLabel('Email or phone number').focus();
        await emulateKeyboard(page);
        await expectFullTarget(getButton(page, 'Send code'));
        await expectFullTarget(page.getByLabel('Email or phone number'));
    });

    test('the code field and Sign in', async ({ page }) => {
        await launchAccount(page);
        await getButton(page, 'Sign in').click();
        await emulateKeyboard(page);
        await submitAddress(page, TEST_LOGINS.free);
        await expectFullTarget(getButton(page, 'Sign in'));
        await expectFullTarget(page.getByLabel('Code', { exact: true }));
    });

    test('the AI prompt and Send', async ({ page }) => {
        await startEditing(page, 'AI');
        await page.getByLabel('The look you want').fill('warm');
        await emulateKeyboard(page);
        await expectFullTarget(getButton(page, 'Send'));
        await expectFullTarget(page.getByLabel('The look you want'));
    });

    test("a new preset's name and Save preset", async ({ page }) => {
        await startEditing(page, 'Presets');
        await getOption(page, 'Amber').click();
        await getOption(page, 'Mine').click();
        await getButton(page, 'New preset from this edit').click();
        await emulateKeyboard(page);
        await expectFullTarget(getButton(page, 'Save preset'));
        await expectFullTarget(page.getByLabel('Preset name'));
    });

    test("a frame's title and Export", async ({ page }) => {
        await launchFrame(page);
        await page.getByLabel('Your own line').focus();
        await emulateKeyboard(page);
        await expectFullTarget(page.getByLabel('Your own line'));
        await expectFullTarget(getButton(page, 'Export'));
    });
});
