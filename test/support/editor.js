import { expect } from './fixtures';

const STEPS_PER_PAGE_KEY = 10;

/** Opens the Editor from Photo detail. */
export async function openEditor(page) {
    await page.getByRole('button', { name: 'Edit', exact: true }).click();
    await expect(page.getByRole('tab', { name: 'Light' })).toBeVisible();
}

export async function openTab(page, name) {
    await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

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

export function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

export async function chooseMenuItem(page, name) {
    await getButton(page, 'More').click();
    await page.getByRole('menuitem', { name }).click();
}

/** Saves the edit and waits for Photo detail. */
export async function saveEdit(page) {
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'EXIF')).toBeVisible();
}

async function getPagePoint(locator, { x, y }) {
    const box = await locator.boundingBox();
    return [box.x + x * box.width, box.y + y * box.height];
}

/** Presses at `start` and moves to `end`, both in fractions of `locator`, without releasing. */
export async function startDrag(locator, start, end) {
    const { mouse } = locator.page();
    const endPoint = await getPagePoint(locator, end);
    await mouse.move(...(await getPagePoint(locator, start)));
    await mouse.down();
    await mouse.move(...endPoint, { steps: 4 });
}

export async function dragPointer(locator, start, end) {
    await startDrag(locator, start, end);
    await locator.page().mouse.up();
}

export async function tapPoint(locator, point, tapCount = 1) {
    await locator.page().mouse.click(...(await getPagePoint(locator, point)), { clickCount: tapCount });
}
