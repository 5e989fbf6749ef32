import { openCamera, takePhoto } from './support/camera';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createJpeg, importPhotos, openLibrary } from './support/photos';
import { runQuery } from './support/storage';

/** Waits for the only photo's thumbnail, and then merges `changes` into its record. */
async function patchRecord(page, changes) {
    await expect.poll(() => runQuery(page, "SELECT id FROM photos WHERE record ->> 'isThumbnailStale'")).toEqual([]);
    await runQuery(page, 'UPDATE photos SET record = json_patch(record, ?)', [JSON.stringify(changes)]);
}

test('a quarantined file is shared only after a warning', async ({ page }) => {
    await page.goto('/');
    await importPhotos(page, [await createJpeg()]);
    await patchRecord(page, { state: 'quarantined', quarantineReason: 'Damaged.' });
    await page.reload();
    await openLibrary(page);
    await getButton(page, 'Review').click();
    await getButton(page, 'Share original').click();
    await expect(page.getByText('it may hold your location')).toBeVisible();

    const downloadPromise = page.waitForEvent('download');
    await getButton(page, 'Share anyway').click();
    expect((await downloadPromise).suggestedFilename()).toBe('original.jpg');
});

test('a launch completes an interrupted save to the system library', async ({ page }) => {
    await openCamera(page);
    await takePhoto(page);
    await patchRecord(page, { isSystemSavePending: true });
    const downloadPromise = page.waitForEvent('download');
    await page.reload();
    expect((await downloadPromise).suggestedFilename()).toMatch(/^Plainlight_.*\.jpg$/);
});
