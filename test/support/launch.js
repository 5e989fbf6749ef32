import { openTab } from './controls';
import { createJpeg, importPhotos, openLibrary } from './photos';

export async function launchAccount(page) {
    await page.goto('/');
    await openLibrary(page);
    await openTab(page, 'Account');
}

/** Starts the app and leaves it in the Library, with one imported photo. */
export async function launchWithPhoto(page) {
    await page.goto('/');
    await importPhotos(page, [await createJpeg()]);
}
