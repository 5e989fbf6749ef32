import { TEST_LOGINS } from '../dev/standIns/testLogins';
import { signIn, submitAddress } from './support/ai';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchAccount } from './support/launch';

test.beforeEach(({ page }) => launchAccount(page));

test("a member's session and quota survive a relaunch", async ({ page }) => {
    await signIn(page, { address: TEST_LOGINS.member });
    await launchAccount(page);
    await expect(page.getByRole('heading', { name: 'Member' })).toBeVisible();
    await expect(page.getByText('0 of 200 AI requests used')).toBeVisible();
});

test('an invalid address shows an error beside the field', async ({ page }) => {
    await getButton(page, 'Sign in').click();
    await submitAddress(page, 'ana');
    await expect(page.getByRole('alert')).toContainText('Enter an email address');
});

test('signing out returns to the sign-in offer', async ({ page }) => {
    await signIn(page);
    await getButton(page, 'Sign out').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a confirmed account deletion signs out', async ({ page }) => {
    await signIn(page);
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
});
