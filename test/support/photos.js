import sharp from 'sharp';
import { chooseFiles, getButton } from './controls';
import { expect } from './fixtures';

/**
 * Returns a JPEG of one color as a file for `importPhotos`. `exif` is sharp's, such as `{IFD0: {Model: 'X100'}}`.
 * Calls with the same options, `name` aside, give the same bytes, which the library imports only once.
 */
export async function createJpeg({ name = 'photo.jpg', width = 320, height = 240, color = '#6080a0', exif } = {}) {
    const image = sharp({ create: { width, height, channels: 3, background: color } });
    const buffer = await (exif ? image.withExif(exif) : image).jpeg({ quality: 95 }).toBuffer();
    return { name, mimeType: 'image/jpeg', buffer };
}

/** Returns the locator of the visible grid's thumbnails, newest first. */
export function getThumbnails(page) {
    return page.getByTestId('photo-tile').filter({ visible: true });
}

/** Opens the Library from Camera, unless it is already open. */
export async function openLibrary(page) {
    const heading = page.getByRole('heading', { name: 'Library', exact: true });
    const cameraThumbnail = page.getByRole('button', { name: 'Open Library' });
    await expect(heading.or(cameraThumbnail)).toBeVisible();
    if (await cameraThumbnail.isVisible()) {
        await cameraThumbnail.click();
    }
    await expect(heading).toBeVisible();
}

/** Picks `files` (paths, or results of `createJpeg`) in the Library, without waiting for the import. */
export async function pickPhotos(page, files) {
    await openLibrary(page);
    await chooseFiles(page, 'Import photos', files);
}

/** Imports `files`, all of which must be new and valid, starting from Camera or the Library. */
export async function importPhotos(page, files) {
    await pickPhotos(page, files);
    await expect(page.getByText(/^Imported \d+ photos?$/)).toBeVisible({ timeout: 120_000 });
    await expect(page.getByRole('dialog', { name: 'Importing' })).toBeHidden({ timeout: 120_000 });
}

/** Opens Photo detail on the Library's newest photo. */
export async function openFirstPhoto(page) {
    await getThumbnails(page).first().click();
    await expect(getButton(page, 'EXIF')).toBeVisible();
}

/** Swipes across Photo detail. */
export async function swipeToNextPhoto(page) {
    await page.getByRole('img', { name: /^Photo \d+ of/ }).hover({ position: { x: 370, y: 330 } });
    await page.mouse.down();
    await page.mouse.move(20, 390, { steps: 10 });
    await page.mouse.up();
}

export async function selectAllPhotos(page) {
    await getButton(page, 'Select photos').click();
    await getButton(page, 'Select all').click();
}

/** Moves every photo in the Library to the recycle bin. */
export async function deleteAllPhotos(page) {
    await selectAllPhotos(page);
    await getButton(page, 'Delete').click();
    await expect(page.getByText('No photos yet')).toBeVisible();
}
