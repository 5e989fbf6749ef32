import { chooseMenuItem, getButton, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { createJpeg, deleteAllPhotos, getThumbnails, importPhotos, openLibrary, pickPhotos } from './support/photos';
import { listPhotoIds, runQuery } from './support/storage';

function createDatedJpeg(dateTime) {
    return createJpeg({ width: 64, height: 48, exif: { IFD2: { DateTimeOriginal: dateTime } } });
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 1: a fresh install shows "No photos yet", and its button opens Camera', async ({ page }) => {
    await openLibrary(page);
    await expect(page.getByText('No photos yet')).toBeVisible();
    await getButton(page, 'Open Camera').click();
    await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('photos are listed newest first under date headings after a relaunch', async ({ page }) => {
    await importPhotos(page, [
        await createDatedJpeg('2019:03:02 10:00:00'),
        await createJpeg(),
        await createDatedJpeg('2021:07:15 10:00:00'),
    ]);
    await page.reload();
    await openLibrary(page);
    await expect(page.getByTestId('photo-grid').getByRole('heading')).toHaveText(['Today', 'July 2021', 'March 2019']);
    await expect(getThumbnails(page).locator('img')).toHaveCount(3);
});

test('the import summary names each skipped file and why', async ({ page }) => {
    const emptyFile = { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) };
    await pickPhotos(page, [emptyFile, await createJpeg(), await createJpeg({ name: 'copy.jpg' })]);
    const summary = page.getByRole('dialog', { name: 'Import finished' });
    await expect(summary).toContainText('1 imported, 2 skipped');
    await expect(summary).toContainText(/empty\.jpg\s*This file is empty/);
    await expect(summary).toContainText(/copy\.jpg\s*Already in your library/);
});

test('the grid scrolls to an imported photo that is older than the rest', async ({ page }) => {
    const years = [2021, 2022, 2023, 2024, 2025, 2026];
    await importPhotos(page, await Promise.all(years.map((year) => createDatedJpeg(`${year}:01:10 10:00:00`))));
    await pickPhotos(page, [await createDatedJpeg('2001:05:10 10:00:00')]);
    await expect(page.getByRole('button', { name: 'Photo from 10 May 2001' })).toBeInViewport();
});

test('Undo brings back a deleted selection', async ({ page }) => {
    await importPhotos(page, [await createJpeg({ color: 'red' }), await createJpeg({ color: 'blue' })]);
    await deleteAllPhotos(page);
    await getButton(page, 'Undo').click();
    await expect(getThumbnails(page)).toHaveCount(2);
});

test('the Favorites filter shows only the photos marked in a selection', async ({ page }) => {
    await importPhotos(page, [await createJpeg(), await createDatedJpeg('2019:03:02 10:00:00')]);
    await getButton(page, 'Select photos').click();
    await page.getByRole('button', { name: 'Select March 2019' }).click();
    await getButton(page, 'More').click();
    await chooseMenuItem(page, 'Add to favorites');
    await page.getByRole('radio', { name: 'Favorites' }).click();
    await expect(getThumbnails(page)).toHaveCount(1);
    await expect(getThumbnails(page)).toHaveAccessibleName(/2 Mar 2019.*favorite/);
});

test('Statistics counts shots but not imports', async ({ page }) => {
    await importPhotos(page, [await createJpeg()]);
    await openTab(page, 'Statistics');
    await expect(page.getByText('Take your first photo')).toBeVisible();
    await getButton(page, 'Open Camera').click();
    await getButton(page, 'Take photo').click();
    await expect.poll(() => listPhotoIds(page)).toHaveLength(2);
    await openLibrary(page);
    await openTab(page, 'Statistics');
    await expect(page.getByRole('img', { name: 'JPEG: 1 shot' })).toBeVisible();
});

test('a default chosen in the settings reaches Camera after a relaunch', async ({ page }) => {
    await openLibrary(page);
    await openTab(page, 'Account');
    await page.getByRole('button', { name: 'Aspect ratio: 4:3' }).click();
    await chooseMenuItem(page, '16:9');
    await expect.poll(() => runQuery(page, 'SELECT value FROM settings')).toContainEqual({ value: '"16:9"' });
    await page.reload();
    await expect(page.getByRole('button', { name: 'Aspect ratio: 16:9' })).toBeVisible();
});

test('no record names the documents directory, which iOS moves on an update', async ({ page }) => {
    await importPhotos(page, [await createJpeg()]);
    await expect(getThumbnails(page).locator('img')).toHaveAttribute('src', /\/documents\//);
    expect(await runQuery(page, 'SELECT record FROM photos')).toEqual([
        { record: expect.not.stringContaining('documents') },
    ]);
});
