import { getShutter, openCamera } from './support/camera';
import { openTab } from './support/controls';
import { openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { createJpeg, importPhotos, openFirstPhoto, openLibrary } from './support/photos';
import { expectSlider, setSlider } from './support/sliders';

// In a browser, expo-linking reports the page's URL on each window message.
function openLink(page, path) {
    return page.evaluate((url) => {
        history.replaceState(null, '', url);
        window.dispatchEvent(new MessageEvent('message'));
    }, path);
}

async function openLightTab(page) {
    await openLibrary(page);
    await openFirstPhoto(page);
    await openEditor(page);
    await openTab(page, 'Light');
}

test.beforeEach(({ page }) => openCamera(page));

test('the camera link leaves the Editor without losing its unsaved edit', async ({ page }) => {
    await importPhotos(page, [await createJpeg()]);
    await openLightTab(page);
    await setSlider(page, 'Contrast', 20);

    await openLink(page, '/camera');
    await expect(getShutter(page)).toBeEnabled();

    await openLightTab(page);
    await expectSlider(page, 'Contrast', 20);
});

test('any other link is ignored', async ({ page }) => {
    await openLibrary(page);
    await openLink(page, '/cameras');
    await expect(page.getByText('No photos yet')).toBeVisible();
});
