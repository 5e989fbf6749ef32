import sharp from 'sharp';
import { getButton, openTab } from './support/controls';
import { openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { createJpeg, importPhotos, openFirstPhoto } from './support/photos';
import { setSlider } from './support/sliders';

const CENTER = { x: 195, y: 390 };

async function readCenterColor(page) {
    const screenshot = await page.screenshot({ clip: { ...CENTER, width: 1, height: 1 } });
    const [red, green, blue] = await sharp(screenshot).raw().toBuffer();
    return { red, green, blue };
}

async function swipeToNextPhoto(page) {
    await page.mouse.move(370, CENTER.y);
    await page.mouse.down();
    await page.mouse.move(20, CENTER.y, { steps: 10 });
    await page.mouse.up();
}

test.beforeEach(({ page }) => page.goto('/'));

test('the EXIF sheet writes values as photographers do, and a dash for a missing one', async ({ page }) => {
    const exif = {
        IFD2: {
            ExposureTime: '1/250',
            FNumber: '18/10',
            FocalLength: '26/1',
            DateTimeOriginal: '2024:05:06 23:30:00',
            OffsetTimeOriginal: '-09:00',
        },
    };
    await importPhotos(page, [await createJpeg({ exif })]);
    await openFirstPhoto(page);
    await getButton(page, 'EXIF').click();
    const expectedValues = {
        Shutter: '1/250 s',
        Aperture: 'f/1.8',
        'Focal length': '26 mm',
        Date: '6 May 2024, 23:30',
        Dimensions: '320 × 240',
        Coordinates: '—',
    };
    for (const [label, value] of Object.entries(expectedValues)) {
        await expect(page.getByTestId(`exif-${label}`)).toContainText(value);
    }
});

test('going back shows the last viewed photo in the grid', async ({ page }) => {
    // Each month has a row and a heading of its own, so January starts below the screen.
    const createMonthJpeg = (month) =>
        createJpeg({ exif: { IFD2: { DateTimeOriginal: `2024:0${month}:15 12:00:00` } } });
    await importPhotos(page, await Promise.all([1, 2, 3, 4, 5, 6].map(createMonthJpeg)));
    await page.getByRole('button', { name: /15 Mar 2024/ }).click();
    for (const photoNumber of [5, 6]) {
        await page.getByRole('img', { name: `Photo ${photoNumber - 1} of 6` }).hover();
        await swipeToNextPhoto(page);
        await expect(page.getByRole('img', { name: `Photo ${photoNumber} of 6` })).toBeVisible();
    }
    await getButton(page, 'Back').click();
    await expect(page.getByRole('button', { name: /15 Jan 2024/ })).toBeInViewport();
});

test('the toggle switches between the edit and the original', async ({ page }) => {
    await importPhotos(page, [await createJpeg({ color: '#505050' })]);
    await openFirstPhoto(page);
    await openEditor(page);
    await openTab(page, 'Light');
    await setSlider(page, 'Exposure', 2);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('radiogroup', { name: 'Version' })).toBeVisible();
    await expect.poll(async () => (await readCenterColor(page)).green).toBeGreaterThan(130);
    await page.getByRole('radio', { name: 'Original' }).click();
    await expect.poll(async () => (await readCenterColor(page)).green).toBeCloseTo(0x50, -1);
});

test('a double tap zooms in, and the part in view is redrawn to fill the screen', async ({ page }) => {
    await importPhotos(page, [await createJpeg()]);
    await openFirstPhoto(page);
    const detail = page.getByTestId('zoom-detail');
    // A busy machine can stretch two clicks past the double tap's time limit.
    await expect(async () => {
        await page.mouse.dblclick(CENTER.x, CENTER.y);
        await expect(detail).toBeVisible({ timeout: 15_000 });
    }).toPass();
    const pagerBox = await page.getByRole('img', { name: 'Photo 1 of 1' }).boundingBox();
    expect((await detail.boundingBox()).height).toBeCloseTo(pagerBox.height, -1);
});

test.describe('with a red photo before a blue one', () => {
    test.beforeEach(async ({ page }) => {
        await importPhotos(page, [await createJpeg({ color: 'blue' }), await createJpeg({ color: 'red' })]);
        await openFirstPhoto(page);
        await expect.poll(async () => (await readCenterColor(page)).red).toBeGreaterThan(200);
    });

    test('a swipe shows the next photo', async ({ page }) => {
        await swipeToNextPhoto(page);
        await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
        await expect.poll(async () => (await readCenterColor(page)).blue).toBeGreaterThan(200);
    });

    test('Delete shows the next photo, and the Library after the last one', async ({ page }) => {
        await getButton(page, 'Delete').click();
        await expect.poll(async () => (await readCenterColor(page)).blue).toBeGreaterThan(200);
        await getButton(page, 'Delete').click();
        await expect(page.getByText('No photos yet')).toBeVisible();
    });
});
