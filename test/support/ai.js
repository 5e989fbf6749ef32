import { TEST_LOGINS } from '../../dev/standIns/testLogins';
import { getButton } from './controls';
import { startEditing } from './editor';
import { expect } from './fixtures';
import { createJpeg } from './photos';

export async function openAiTab(page, file) {
    await startEditing(page, 'AI', file ?? (await createJpeg()));
}

async function readBannerCode(page) {
    const bannerText = await page.getByText(/^Sign-in code for/).textContent();
    return bannerText.match(/\d+$/)[0];
}

export async function submitAddress(page, address) {
    await page.getByLabel('Email or phone number').fill(address);
    await getButton(page, 'Send code').click();
}

/** Signs in from the AI tab or from Account. `readCode()` defaults to the banner of the canned aiService. */
export async function signIn(page, { address = TEST_LOGINS.free, readCode = () => readBannerCode(page) } = {}) {
    const codeField = page.getByLabel('Code', { exact: true });
    await getButton(page, 'Sign in').click();
    await submitAddress(page, address);
    await expect(codeField).toBeVisible();
    await codeField.fill(await readCode(address));
    await getButton(page, 'Sign in').click();
    await expect(codeField).toBeHidden();
}

export async function sendPrompt(page, prompt) {
    await page.getByLabel('The look you want').fill(prompt);
    await getButton(page, 'Send').click();
}
