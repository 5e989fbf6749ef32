import { getButton, openTab } from './support/controls';
import { editorTest as test } from './support/editor';
import { PATCHES, pollPreview } from './support/editorPreview';
import { expect } from './support/fixtures';
import { setSlider } from './support/sliders';

test('expanding Calibration scrolls its first slider into view', async ({ page }) => {
    await openTab(page, 'Color');

    await getButton(page, 'Calibration').click();

    await expect(page.getByRole('slider', { name: 'Red primary hue' })).toBeInViewport({ ratio: 1 });
});

test('the parametric darks brighten gray', async ({ page }) => {
    await openTab(page, 'Curves');
    await getButton(page, 'Parametric curve').click();

    await setSlider(page, 'Curve darks', 100);

    await pollPreview(page, PATCHES.gray, ([, green]) => green).toBeGreaterThan(PATCHES.gray.color[1] + 25);
});
