import { expect } from './fixtures';

/** The action sheet ignores presses while it slides in, so this presses again until it closes. */
export async function chooseMenuItem(page, name) {
    const item = page.getByRole('button', { name, exact: true });
    await expect(item).toBeVisible();
    await expect(async () => {
        await item.evaluateAll((elements) => elements[0]?.click());
        await expect(item).toBeHidden({ timeout: 500 });
    }).toPass();
}
