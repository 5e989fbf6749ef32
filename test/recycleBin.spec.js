import { chooseMenuItem, getButton, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchWithPhoto } from './support/launch';
import { deleteAllPhotos, getThumbnails, openLibrary } from './support/photos';
import { listPhotoIds, runQuery } from './support/storage';

const MILLISECONDS_PER_DAY = 86_400_000;

async function relaunchAfterDaysInBin(page, dayCount) {
    const trashedAt = new Date(Date.now() - dayCount * MILLISECONDS_PER_DAY).toISOString();
    await runQuery(page, "UPDATE photos SET record = json_set(record, '$.trashedAt', ?)", [trashedAt]);
    await page.reload();
    await openLibrary(page);
}

function openRecycleBin(page) {
    return page.getByRole('button', { name: 'Recycle bin' }).click();
}

test.beforeEach(async ({ page }) => {
    await launchWithPhoto(page);
    await expect(getThumbnails(page).locator('img')).toBeVisible();
    await deleteAllPhotos(page);
});

test('acceptance check 10: a photo 31 days in the bin is gone for good after a relaunch', async ({ page }) => {
    await relaunchAfterDaysInBin(page, 31);
    await openRecycleBin(page);
    await expect(page.getByText('The bin is empty')).toBeVisible();
    await expect.poll(() => listPhotoIds(page)).toEqual([]);
    await expect.poll(() => runQuery(page, 'SELECT id FROM photos')).toEqual([]);
});

test('a photo shows the days it has left', async ({ page }) => {
    await relaunchAfterDaysInBin(page, 12);
    await openRecycleBin(page);
    await expect(getThumbnails(page)).toHaveText('18 days left');
});

test('Restore returns a photo to the Library', async ({ page }) => {
    await openRecycleBin(page);
    await getThumbnails(page).click();
    await getButton(page, 'Restore').click();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('Empty bin deletes only after confirmation', async ({ page }) => {
    await openRecycleBin(page);
    await page.getByRole('button', { name: 'Empty bin' }).click();
    await expect(page.getByRole('dialog', { name: 'Empty the bin?' })).toBeVisible();
    expect(await listPhotoIds(page)).toHaveLength(1);
    await page.getByRole('button', { name: 'Delete 1 photo' }).click();
    await expect.poll(() => listPhotoIds(page)).toEqual([]);
});

test('a shorter retention says how many photos it removes, then removes them', async ({ page }) => {
    await relaunchAfterDaysInBin(page, 12);
    await openTab(page, 'Account');
    await page.getByRole('button', { name: 'Keep in recycle bin' }).click();
    await chooseMenuItem(page, '7 days');
    await expect(page.getByText('This permanently deletes 1 photo')).toBeVisible();
    await page.getByRole('button', { name: 'Change and delete' }).click();
    await expect.poll(() => listPhotoIds(page)).toEqual([]);
});
