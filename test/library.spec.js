import { getButton, getOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchWithPhoto } from './support/launch';
import {
    createJpeg,
    deleteAllPhotos,
    getThumbnails,
    importPhotos,
    openLibrary,
    pickPhotos,
    swipeToNextPhoto,
} from './support/photos';
import { listPhotoIds, runQuery } from './support/storage';

const MILLISECONDS_PER_DAY = 86_400_000;

function createYearJpeg(year) {
    return createJpeg({ width: 64, height: 48, exif: { IFD2: { DateTimeOriginal: `${year}:05:10 10:00:00` } } });
}

test('a fresh install shows "No photos yet", and its button opens Camera', async ({ page }) => {
    await page.goto('/');
    await openLibrary(page);
    await expect(page.getByText('No photos yet')).toBeVisible();
    await getButton(page, 'Open Camera').click();
    await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('a photo 31 days in the bin is gone for good after a relaunch', async ({ page }) => {
    await launchWithPhoto(page);
    await deleteAllPhotos(page);
    await page.clock.setSystemTime(Date.now() + 31 * MILLISECONDS_PER_DAY);
    await page.reload();
    await openLibrary(page);
    await getButton(page, 'Recycle bin').click();
    await expect(page.getByText('The bin is empty')).toBeVisible();
    await expect.poll(() => listPhotoIds(page)).toEqual([]);
    await expect.poll(() => runQuery(page, 'SELECT id FROM photos')).toEqual([]);
});

// Each year has a heading and a row of its own, so the last three start below the screen.
test.describe('in a grid that is longer than the screen', () => {
    const getTile = (page, year) => page.getByLabel(`Photo from 10 May ${year}`);

    test.beforeEach(async ({ page }) => {
        await page.goto('/');
        await importPhotos(page, await Promise.all([2026, 2025, 2024, 2023, 2022, 2021, 2020].map(createYearJpeg)));
    });

    test('an import scrolls to its photo, and a change of filter returns to the top', async ({ page }) => {
        await pickPhotos(page, [await createYearJpeg(2001)]);
        await expect(getTile(page, 2001)).toBeInViewport();
        await getOption(page, 'Favorites').click();
        await expect(getThumbnails(page)).toHaveCount(0);
        await getOption(page, 'All').click();
        await expect(getTile(page, 2026).locator('img')).toBeInViewport();
        await getButton(page, 'Select photos').click();
        await expect(getTile(page, 2026)).toBeInViewport();
    });

    test('a drag after a long press selects every photo on its way, and scrolls at the edge', async ({ page }) => {
        const gridBox = await page.getByTestId('photo-grid').boundingBox();
        await getTile(page, 2025).hover();
        await page.mouse.down();
        await expect(page.getByText('1 selected')).toBeVisible();
        await page.mouse.move(gridBox.x + 70, gridBox.y + gridBox.height - 2, { steps: 5 });
        await expect(page.getByText('6 selected')).toBeVisible();
        await page.mouse.up();
        await expect(getTile(page, 2020)).toBeChecked();
    });

    test('going back shows the photo that a swipe last led to', async ({ page }) => {
        await getTile(page, 2023).click();
        for (const photoNumber of [5, 6]) {
            await swipeToNextPhoto(page);
            await expect(page.getByRole('img', { name: `Photo ${photoNumber} of 7` })).toBeVisible();
        }
        await getButton(page, 'Back').click();
        await expect(getTile(page, 2021)).toBeInViewport();
    });
});
