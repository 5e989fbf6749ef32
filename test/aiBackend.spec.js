import sharp from 'sharp';
import { startTestBackend } from '../dev/backend/testing/testBackend';
import { openAiTab, sendPrompt, signIn } from './support/ai';
import { getButton, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { createJpeg } from './support/photos';
import { expectSlider, setSlider } from './support/sliders';

let backend;

test.beforeAll(async ({ baseURL }) => {
    backend = await startTestBackend({ CORS_ORIGIN: baseURL });
});
test.afterAll(() => backend?.stop());
test.beforeEach(async ({ page }) => {
    await backend.reset();
    await page.addInitScript((url) => Object.assign(globalThis, { devBackendUrl: url }), backend.url);
});

async function openSignedIn(page, file) {
    await openAiTab(page, file);
    await signIn(page, { readCode: backend.readMailedCode });
}

function listQuotaEntries() {
    return backend.database.queryRows('SELECT is_charged FROM quota_entries');
}

test('a plan applies as one step, uses one request and stays adjustable', async ({ page }) => {
    await openSignedIn(page);
    await expect(page.getByText('10 left today')).toBeVisible();

    await sendPrompt(page, 'warm sunset tones');
    await expect(page.getByRole('checkbox', { name: 'Temperature' })).toContainText('0 → +30');
    await getButton(page, 'Apply').click();
    await expect(page.getByText('9 left today')).toBeVisible();
    expect(await listQuotaEntries()).toEqual([{ is_charged: true }]);

    await getButton(page, 'Undo').click();
    await expect(getButton(page, 'Undo')).toBeDisabled();
    await getButton(page, 'Redo').click();
    await openTab(page, 'Color');
    await expectSlider(page, 'Temperature', 30);
    await setSlider(page, 'Temperature', 12);
});

test('the upload is a 1024 px JPEG without metadata', async ({ page }) => {
    await openSignedIn(page, await createJpeg({ width: 1600, height: 400, exif: { IFD0: { Model: 'X100' } } }));
    await sendPrompt(page, 'warm');
    await expect(getButton(page, 'Apply')).toBeVisible();

    const dataUrl = backend.modelServer.lastRequest.body.messages[1].content[0].image_url.url;
    const { format, width, height, exif, icc, xmp } = await sharp(
        Buffer.from(dataUrl.split(',')[1], 'base64'),
    ).metadata();
    expect({ format, width, height, exif, icc, xmp }).toEqual({ format: 'jpeg', width: 1024, height: 256 });
});

test.describe('offline', () => {
    test.use({ expectedConsoleError: /Failed to load resource/ });

    test('AI needs a connection and the quota is unchanged', async ({ page, context }) => {
        await openSignedIn(page);
        await context.setOffline(true);
        await sendPrompt(page, 'warm sunset tones');

        await expect(page.getByText('AI needs a connection')).toBeVisible();
        await expect(page.getByText('10 left today')).toBeVisible();
        expect(await listQuotaEntries()).toEqual([]);
    });
});
