import { openTab } from './controls';
import { expect } from './fixtures';
import { createJpeg, getThumbnails, importPhotos, openLibrary } from './photos';

// A document of the app's origin that does not start the app, which locks its database.
const INERT_PAGE_URL = '/source-hash.txt';

const storageByPhotoFactory = new Map();

/** Runs in the page. Returns `[path, base64]` for each file in the origin private file system. */
async function readStorage() {
    async function readEntry(handle, path) {
        if (handle.kind === 'file') {
            return [[path, (await (await handle.getFile()).bytes()).toBase64()]];
        }
        return (await Array.fromAsync(handle.values(), (child) => readEntry(child, [...path, child.name]))).flat();
    }
    return readEntry(await navigator.storage.getDirectory(), []);
}

/** Runs in the page. */
async function writeStorage(entries) {
    for (const [path, base64] of entries) {
        let directory = await navigator.storage.getDirectory();
        for (const name of path.slice(0, -1)) {
            directory = await directory.getDirectoryHandle(name, { create: true });
        }
        const stream = await (await directory.getFileHandle(path.at(-1), { create: true })).createWritable();
        await stream.write(Uint8Array.fromBase64(base64));
        await stream.close();
    }
}

/** Only a worker's first call for each `createPhoto` imports through the screens. Later calls copy its storage. */
async function seedLibrary(page, createPhoto) {
    if (storageByPhotoFactory.has(createPhoto)) {
        await page.goto(INERT_PAGE_URL);
        await page.evaluate(writeStorage, storageByPhotoFactory.get(createPhoto));
        return;
    }
    await page.goto('/');
    await importPhotos(page, [await createPhoto()]);
    await expect(getThumbnails(page).locator('img')).toBeVisible();
    await page.goto(INERT_PAGE_URL);
    storageByPhotoFactory.set(createPhoto, await page.evaluate(readStorage));
}

/** Starts the app and leaves it in the Library, which holds the one photo that `createPhoto()` resolves to. */
export async function launchWithPhoto(page, createPhoto = createJpeg) {
    await seedLibrary(page, createPhoto);
    await page.goto('/');
    await openLibrary(page);
    await expect(getThumbnails(page)).toHaveCount(1);
}

export async function launchAccount(page) {
    await page.goto('/');
    await openLibrary(page);
    await openTab(page, 'Account');
}
