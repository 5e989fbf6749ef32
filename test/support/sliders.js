import { expect } from './fixtures';

export function getSlider(page, name) {
    return page.getByRole('slider', { name, exact: true });
}

export async function readSlider(page, name) {
    const valueText = await getSlider(page, name).getAttribute('aria-valuetext');
    return parseFloat(valueText.replace('−', '-'));
}

export async function expectSlider(page, name, expectedValue) {
    await expect.poll(() => readSlider(page, name), { message: `slider "${name}"` }).toBe(expectedValue);
}

/** Taps the number of a slider on the open tab and types `value`, which is one undo step. */
export async function setSlider(page, name, value) {
    const slider = getSlider(page, name);
    const { width } = await slider.boundingBox();
    await slider.click({ position: { x: width - 20, y: 12 } });
    const field = page.getByRole('textbox', { name, exact: true });
    await field.fill(String(value));
    await field.press('Enter');
    await expectSlider(page, name, value);
}
