import { getButton, openTab } from './support/controls';
import { editorTest as test } from './support/editor';
import { PATCHES, pollPreview } from './support/editorPreview';
import { expect } from './support/fixtures';
import { readImageColor } from './support/pixels';
import { dragPointer, startDrag, tapPoint } from './support/pointer';
import { expectSlider, getSlider, readSlider, setSlider } from './support/sliders';

const TRACK_CENTER = { x: 0.5, y: 0.7 };
const TRACK_RIGHT = { x: 0.75, y: 0.7 };

const getExposureText = (page) => getSlider(page, 'Exposure').getByTestId('slider-value');

test.beforeEach(({ page }) => openTab(page, 'Light'));

test('the photo follows a drag before it is released', async ({ page }) => {
    await startDrag(getSlider(page, 'Exposure'), TRACK_CENTER, TRACK_RIGHT);

    await pollPreview(page, PATCHES.gray, ([red]) => red).toBeGreaterThan(180);
    await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('the number follows a drag before it is released', async ({ page }) => {
    await startDrag(getSlider(page, 'Exposure'), TRACK_CENTER, TRACK_RIGHT);

    await expect(getExposureText(page)).toHaveValue(/^\+2\.\d\d$/);
});

test('Undo after a drag restores the number', async ({ page }) => {
    await dragPointer(getSlider(page, 'Exposure'), TRACK_CENTER, TRACK_RIGHT);
    await getButton(page, 'Undo').click();

    await expect(getExposureText(page)).toHaveValue('0');
});

test('a typed value after a drag updates the number', async ({ page }) => {
    await dragPointer(getSlider(page, 'Exposure'), TRACK_CENTER, TRACK_RIGHT);
    await setSlider(page, 'Exposure', -5);

    await expect(getExposureText(page)).toHaveValue('−5.00');
});

test('a drag is one undo step', async ({ page }) => {
    await dragPointer(getSlider(page, 'Exposure'), TRACK_CENTER, TRACK_RIGHT);
    await getButton(page, 'Undo').click();

    await expectSlider(page, 'Exposure', 0);
});

test('a tap on the track moves the thumb there', async ({ page }) => {
    await tapPoint(getSlider(page, 'Exposure'), TRACK_RIGHT);

    await expect.poll(() => readSlider(page, 'Exposure')).toBeCloseTo(2.5, 0);
});

test('a double tap restores the default', async ({ page }) => {
    await setSlider(page, 'Exposure', 1);
    await tapPoint(getSlider(page, 'Exposure'), TRACK_RIGHT, 2);

    await expectSlider(page, 'Exposure', 0);
});

test('the histogram follows a drag before it is released', async ({ page }) => {
    const plot = page.getByRole('img', { name: 'Histogram' }).locator('canvas');
    const pollBrightestBin = () =>
        expect.poll(async () => (await readImageColor(await plot.screenshot(), { x: 0.995, y: 0.9 }))[1]);
    await pollBrightestBin().toBeLessThan(50);

    await startDrag(getSlider(page, 'Exposure'), TRACK_CENTER, { x: 0.99, y: 0.7 });

    await pollBrightestBin().toBeGreaterThan(100);
});
