import { AxeBuilder } from '@axe-core/playwright';
import { TEST_LOGINS } from '../dev/standIns/testLogins';
import { openAiTab, sendPrompt, signIn, submitAddress } from './support/ai';
import { openCamera, setSimulatorState, takePhoto } from './support/camera';
import { chooseMenuItem, getButton, getOption, openTab } from './support/controls';
import { chooseEditorAction, startEditing } from './support/editor';
import { expect, test } from './support/fixtures';
import { launchAccount, launchWithPhoto } from './support/launch';
import {
    createJpeg,
    deleteAllPhotos,
    openFirstPhoto,
    openLibrary,
    pickPhotos,
    selectAllPhotos,
} from './support/photos';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const ADJUSTMENT_TAB_NAMES = ['Light', 'Color', 'Curves', 'HSL', 'Grading', 'Detail', 'Effects', 'Crop'];

async function listSeriousViolations(page) {
    // Legacy mode skips the extra page that axe opens for cross-origin frames, of which the app has none.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
        .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Waits for `locator`, then scans its page. It retries, because a fading sheet or notice fails the contrast rule. */
async function expectNoViolations(locator) {
    await expect(locator).toBeVisible();
    await expect.poll(() => listSeriousViolations(locator.page()), { message: `axe at ${locator}` }).toEqual([]);
}

test.describe('axe finds nothing serious', () => {
    test('in Camera, its menu and its failure state', async ({ page }) => {
        await openCamera(page);
        await getButton(page, 'Format: JPEG').click();
        await expectNoViolations(getOption(page, 'RAW'));
        await setSimulatorState(page, { failsToStart: true });
        await expectNoViolations(getButton(page, 'Try again'));
    });

    test('in the Library, empty, after an import and during a selection', async ({ page }) => {
        await page.goto('/');
        await openLibrary(page);
        await expectNoViolations(page.getByText('No photos yet'));
        const photo = await createJpeg();
        await pickPhotos(page, [photo, { ...photo, name: 'duplicate.jpg' }]);
        await expectNoViolations(page.getByRole('dialog', { name: 'Import finished' }));
        await getButton(page, 'Done').click();
        await expectNoViolations(getButton(page, 'Import photos'));
        await selectAllPhotos(page);
        await expectNoViolations(getButton(page, 'More'));
        await getButton(page, 'More').click();
        await expectNoViolations(getButton(page, 'Apply a preset'));
        await chooseMenuItem(page, 'Apply a preset');
        await expectNoViolations(getOption(page, 'Amber'));
    });

    test('in the recycle bin and its confirmation', async ({ page }) => {
        await launchWithPhoto(page);
        await deleteAllPhotos(page);
        await getButton(page, 'Recycle bin').click();
        await expectNoViolations(page.getByText('30 days left'));
        await getButton(page, 'Empty bin').click();
        await expectNoViolations(page.getByRole('dialog'));
    });

    test('in Statistics', async ({ page }) => {
        await openCamera(page);
        await takePhoto(page);
        await openLibrary(page);
        await openTab(page, 'Statistics');
        await expectNoViolations(page.getByText('By month'));
    });

    test('in Account, signed out and signed in', async ({ page }) => {
        await launchAccount(page);
        await expectNoViolations(getButton(page, 'Sign in'));
        await signIn(page);
        await expectNoViolations(getButton(page, 'Sign out'));
    });

    test('in both steps of Sign in', async ({ page }) => {
        await launchAccount(page);
        await getButton(page, 'Sign in').click();
        await submitAddress(page, 'ana');
        await expectNoViolations(page.getByRole('alert'));
        await submitAddress(page, TEST_LOGINS.free);
        await expectNoViolations(getButton(page, 'Resend code'));
    });

    test('in Photo detail and its sheets', async ({ page }) => {
        await launchWithPhoto(page);
        await openFirstPhoto(page);
        await expectNoViolations(getButton(page, 'EXIF'));
        for (const buttonName of ['EXIF', 'Export options']) {
            await getButton(page, buttonName).click();
            await expectNoViolations(page.getByRole('dialog'));
            await getButton(page, 'Close').click();
        }
    });

    test('in Frame', async ({ page }) => {
        await launchWithPhoto(page);
        await openFirstPhoto(page);
        await getButton(page, 'Frame').click();
        await expectNoViolations(page.getByRole('img', { name: 'Frame preview' }));
    });

    test("in the Editor's adjustment tabs", async ({ page }) => {
        await startEditing(page, 'Light');
        for (const name of ADJUSTMENT_TAB_NAMES) {
            await openTab(page, name);
            await expectNoViolations(page.getByRole('tab', { name, selected: true }));
        }
    });

    test("in the Editor's presets, history and sheets", async ({ page }) => {
        await startEditing(page, 'Presets');
        await getOption(page, 'Amber').click();
        await expectNoViolations(page.getByRole('slider', { name: 'Strength' }));
        await getOption(page, 'Mine').click();
        await getButton(page, 'New preset from this edit').click();
        await expectNoViolations(page.getByLabel('Preset name'));
        await getButton(page, 'Close').click();
        await chooseEditorAction(page, 'History');
        await expectNoViolations(getButton(page, 'Close history'));
        await chooseEditorAction(page, 'Copy edits');
        await expectNoViolations(getButton(page, 'Copy'));
    });

    test('in the AI tab, signed out, busy, failed and with a plan', async ({ page }) => {
        await openAiTab(page);
        await expectNoViolations(getButton(page, 'Sign in'));
        await signIn(page);
        await sendPrompt(page, '#slow');
        await expectNoViolations(getButton(page, 'Cancel'));
        await getButton(page, 'Cancel').click();
        await sendPrompt(page, '#offline');
        await expectNoViolations(getButton(page, 'Try again'));
        await sendPrompt(page, 'warm');
        await expectNoViolations(getButton(page, 'Apply'));
    });
});
