import { expect, test } from './support/fixtures';

test('a second tab says that the app is open elsewhere, and starts once the first closes', async ({ page }) => {
    const firstPage = await page.context().newPage();
    await firstPage.goto('/');
    await expect(firstPage.getByRole('button', { name: 'Open Library' })).toBeVisible();

    await page.goto('/');
    await expect(page.getByText('Plainlight is open in another tab')).toBeVisible();
    await firstPage.close();
    await expect(page.getByRole('button', { name: 'Open Library' })).toBeVisible();
});
