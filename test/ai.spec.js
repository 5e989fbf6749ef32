import sharp from 'sharp';
import { openAiTab, sendPrompt, signIn } from './support/ai';
import { getButton, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectSlider } from './support/sliders';

async function isPreviewMonochrome(page) {
    const { channels } = await sharp(await page.getByTestId('preview-area').screenshot()).stats();
    const [red, , blue] = channels;
    return Math.abs(red.mean - blue.mean) < 5;
}

test.beforeEach(async ({ page }) => {
    await openAiTab(page);
    await signIn(page);
});

test('a suggested exposure of 9 applies as 5', async ({ page }) => {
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

test('a double tap on Try again does not cancel the retry', async ({ page }) => {
    await sendPrompt(page, '#offline');
    await getButton(page, 'Try again').dblclick({ delay: 50 });
    await expect(page.getByText('AI needs a connection')).toBeVisible();
});
