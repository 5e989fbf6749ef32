import sharp from 'sharp';
import { completeSignIn, openAiTab, sendPrompt, signIn } from './support/ai';
import { chooseFiles, getButton, openTab } from './support/controls';
import { openEditor, saveEdit } from './support/editor';
import { expect, test } from './support/fixtures';
import { createJpeg } from './support/photos';
import { expectSlider } from './support/sliders';

async function isPreviewMonochrome(page) {
    const { channels } = await sharp(await page.getByTestId('preview-area').screenshot()).stats();
    const [red, , blue] = channels;
    return Math.abs(red.mean - blue.mean) < 5;
}

test('a build without an aiService says that AI is unavailable', async ({ page }) => {
    await page.addInitScript(() => {
        Object.defineProperty(globalThis, 'devServices', {
            set: (services) => Object.assign(services, { aiService: null }),
        });
    });
    await openAiTab(page);
    await expect(page.getByText('AI is unavailable')).toBeVisible();
});

test('a prompt sent while signed out is answered after the sign-in', async ({ page }) => {
    await openAiTab(page);
    await sendPrompt(page, 'cool, quiet winter morning');
    await completeSignIn(page);
    await expect(page.getByRole('checkbox', { name: 'Temperature' })).toContainText('0 → −24');
});

test('a typed prompt survives a visit to another tab', async ({ page }) => {
    await openAiTab(page);
    await page.getByLabel('The look you want').fill('soft morning');
    await openTab(page, 'Light');
    await openTab(page, 'AI');
    await expect(page.getByLabel('The look you want')).toHaveValue('soft morning');
});

test.describe('signed in', () => {
    test.beforeEach(async ({ page }) => {
        await openAiTab(page);
        await signIn(page);
    });

    test('acceptance check 12: a suggested exposure of 9 applies as 5', async ({ page }) => {
        await sendPrompt(page, '#out-of-range');
        await getButton(page, 'Apply').click();
        await openTab(page, 'Light');
        await expectSlider(page, 'Exposure', 5);
    });

    test('a plan previews on the photo until it is discarded', async ({ page }) => {
        await sendPrompt(page, 'black and white');
        await expect(getButton(page, 'Apply')).toBeVisible();
        await expect.poll(() => isPreviewMonochrome(page)).toBe(true);
        await getButton(page, 'Discard').click();
        await expect.poll(() => isPreviewMonochrome(page)).toBe(false);
    });

    test('Save keeps a plan that is being previewed', async ({ page }) => {
        await sendPrompt(page, 'warm');
        await expect(getButton(page, 'Apply')).toBeVisible();
        await saveEdit(page);
        await openEditor(page);
        await openTab(page, 'Color');
        await expectSlider(page, 'Temperature', 30);
    });

    test('a change that is switched off is not applied', async ({ page }) => {
        await sendPrompt(page, 'warm');
        await page.getByRole('checkbox', { name: 'Vibrance' }).click();
        await getButton(page, 'Apply').click();
        await openTab(page, 'Color');
        await expectSlider(page, 'Temperature', 30);
        await expectSlider(page, 'Vibrance', 0);
    });

    test('a follow-up builds on the applied plan', async ({ page }) => {
        await sendPrompt(page, 'warm');
        await getButton(page, 'Apply').click();
        await sendPrompt(page, 'a little less');
        await expect(page.getByRole('checkbox', { name: 'Temperature' })).toContainText('+30 → +20');
    });

    test('a discarded plan reopens without using quota', async ({ page }) => {
        await sendPrompt(page, 'warm');
        await getButton(page, 'Discard').click();
        await getButton(page, 'Reopen “warm”').click();
        await expect(getButton(page, 'Apply')).toBeEnabled();
        await expect(page.getByText('9 left today')).toBeVisible();
    });

    test('a request stays pending while another tab is open', async ({ page }) => {
        await sendPrompt(page, '#slow');
        await openTab(page, 'Light');
        await openTab(page, 'AI');
        await expect(page.getByText('Looking at your photo…')).toBeVisible();
    });

    test('a double tap on Try again does not cancel the retry', async ({ page }) => {
        await sendPrompt(page, '#offline');
        await getButton(page, 'Try again').dblclick({ delay: 50 });
        await expect(page.getByText('AI needs a connection')).toBeVisible();
    });

    test('an exhausted quota shows the remaining count and the member benefit', async ({ page }) => {
        await sendPrompt(page, '#quota');
        await expect(page.getByText(/^0 left today\. Resets .* Members get 200 requests a day/)).toBeVisible();
    });

    test('imitating a reference returns a fitted plan', async ({ page }) => {
        await page.getByRole('radio', { name: 'Imitate a photo' }).click();
        await chooseFiles(page, 'Choose a reference photo', await createJpeg({ color: '#a08060' }));
        await expect(getButton(page, 'Apply')).toBeEnabled();
    });
});
