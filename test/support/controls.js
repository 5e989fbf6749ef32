import { expect } from './fixtures';

/** `scope` is a page or a locator. */
export function getButton(scope, name) {
    return scope.getByRole('button', { name, exact: true });
}

export function getOption(page, name) {
    return page.getByRole('radio', { name, exact: true });
}

export async function openTab(page, name) {
    await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** The action sheet ignores presses while it slides in, so this presses again until it closes. */
export async function chooseMenuItem(page, name) {
    const item = getButton(page, name);
    await expect(item).toBeVisible();
    await expect(async () => {
        await item.evaluateAll((elements) => elements[0]?.click());
        await expect(item).toBeHidden({ timeout: 500 });
    }).toPass();
}

/** Presses the button `buttonName` and answers its file chooser with `files`. */
export async function chooseFiles(page, buttonName, files) {
    const chooserPromise = page.waitForEvent('filechooser');
    await getButton(page, buttonName).click();
    await (await chooserPromise).setFiles(files);
}
