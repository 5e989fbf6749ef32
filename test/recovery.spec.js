import { openCamera, takePhoto } from './support/camera';
import { getButton } from './support/controls';
import { collectDownloads } from './support/exports';
import { expect, test } from './support/fixtures';
import { launchWithPhoto } from './support/launch';
import { openLibrary } from './support/photos';
import { runQuery } from './support/storage';

/** Waits for the only photo's thumbnail, and then merges `changes` into its record. */
async function patchRecord(page, changes) {
    const finishedPhotosSql = "SELECT id FROM photos WHERE NOT record ->> 'isThumbnailStale'";
    await expect.poll(() => runQuery(page, finishedPhotosSql)).toHaveLength(1);
    await runQuery(page, 'UPDATE photos SET record = json_patch(record, ?)', [JSON.stringify(changes)]);
}

test('a quarantined file is shared only after a warning', async ({ page }) => {
    await launchWithPhoto(page);
    await patchRecord(page, { state: 'quarantined', quarantineReason: 'Damaged.' });
    await page.reload();
    await openLibrary(page);
    await getButton(page, 'Review').click();
    await getButton(page, 'Share original').click();
    await expect(page.getByText('it may hold your location')).toBeVisible();

    const [file] = await collectDownloads(page, () => getButton(page, 'Share anyway').click());
    expect(file.name).toBe('original.jpg');
});

test('a launch completes an interrupted save to the system library', async ({ page }) => {
    await openCamera(page);
    await takePhoto(page);
    await patchRecord(page, { isSystemSavePending: true });
    const [file] = await collectDownloads(page, () => page.reload());
    expect(file.name).toMatch(/^Plainlight_.*\.jpg$/);
});
