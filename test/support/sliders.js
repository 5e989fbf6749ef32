import { expect } from './fixtures';

const STEPS_PER_PAGE_KEY = 10;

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

async function repeatKeyDown(page, key, repeatCount) {
    for (let index = 0; index < repeatCount; index++) {
        await page.keyboard.down(key);
    }
}

/** Sets a slider on the open tab by keyboard. No key is released before the end, so the change is one undo step. */
export async function setSlider(page, name, value) {
    const slider = getSlider(page, name);
    await slider.focus();

    // `aria-valuenow` counts steps, so any non-zero value gives the step size.
    await page.keyboard.down('Delete');
    await page.keyboard.down('ArrowUp');
    const startValue = await readSlider(page, name);
    const step = startValue / Number(await slider.getAttribute('aria-valuenow'));

    const stepCount = Math.round(Math.abs(value - startValue) / step);
    const [pageKey, arrowKey] = value > startValue ? ['PageUp', 'ArrowRight'] : ['PageDown', 'ArrowLeft'];
    await repeatKeyDown(page, pageKey, Math.floor(stepCount / STEPS_PER_PAGE_KEY));
    await repeatKeyDown(page, arrowKey, stepCount % STEPS_PER_PAGE_KEY);
    for (const key of ['Delete', 'ArrowUp', pageKey, arrowKey]) {
        await page.keyboard.up(key);
    }
    await expectSlider(page, name, value);
}
