import sharp from 'sharp';
import { getButton, getOption } from './controls';
import { expect } from './fixtures';
import { listPhotoIds } from './storage';

export const getShutter = (page) => getButton(page, 'Take photo');
export const getViewfinder = (page) => page.getByRole('img', { name: 'Viewfinder' });

export async function openCamera(page) {
    await page.goto('/');
    await expect(getShutter(page)).toBeEnabled();
}

/** `changes` are fields of the state in dev/standIns/cameras/simulator.js. */
export function setSimulatorState(page, changes) {
    return page.evaluate((state) => globalThis.devServices.cameras.simulator.setState(state), changes);
}

/** Opens the top bar's menu `menuLabel` and selects `choiceLabel`. */
export async function setCameraOption(page, menuLabel, choiceLabel) {
    await page.getByRole('button', { name: `${menuLabel}:` }).click();
    await getOption(page, choiceLabel).click();
}

/** Presses the shutter, and returns the photo's id once its original is stored. */
export async function takePhoto(page) {
    const photoCount = (await listPhotoIds(page)).length;
    await getShutter(page).click();
    await expect.poll(() => listPhotoIds(page)).toHaveLength(photoCount + 1);
    await expect(getShutter(page)).toHaveAttribute('aria-busy', 'false');
    return (await listPhotoIds(page)).at(-1);
}

/** Returns the record in a photo's directory. */
export async function readCaptureRecord(page, photoId) {
    const path = `photos/${photoId}/record.json`;
    return JSON.parse(await page.evaluate((recordPath) => globalThis.devServices.files.readText(recordPath), path));
}

/** Returns a photo's original as a sharp image, after its ratio crop. */
export async function readOriginal(page, photoId) {
    const directory = `photos/${photoId}`;
    const listFileNames = () => page.evaluate((path) => globalThis.devServices.files.list(path), directory);
    await expect.poll(listFileNames, { timeout: 120_000 }).toContainEqual(expect.stringMatching(/^thumbnail/));
    const [fileName] = (await listFileNames()).filter((name) => name.startsWith('original')).sort();
    const base64 = await page.evaluate(
        async (path) => (await globalThis.devServices.files.readBytes(path)).toBase64(),
        `${directory}/${fileName}`,
    );
    return sharp(Buffer.from(base64, 'base64'));
}
