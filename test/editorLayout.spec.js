import { AxeBuilder } from '@axe-core/playwright';
import { getButton, openTab } from './support/controls';
import { startEditing } from './support/editor';
import { expect, test } from './support/fixtures';

const TOOLBAR_BUTTON_NAMES = ['Close editor', 'Undo', 'Redo', 'Reset', 'Compare with original', 'More', 'Save'];
const MANUAL_TAB_NAMES = ['Light', 'Color', 'Curves', 'HSL', 'Grading', 'Detail', 'Effects', 'Crop'];

test.use({ viewport: { width: 320, height: 568 } });
test.beforeEach(({ page }) => startEditing(page, 'Light'));

test('the toolbar fits the smallest phone with full touch targets', async ({ page }) => {
    for (const name of TOOLBAR_BUTTON_NAMES) {
        await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
        const { width, height } = await getButton(page, name).boundingBox();
        expect(Math.min(width, height), name).toBeGreaterThanOrEqual(44);
    }
});

test('axe finds nothing serious on the manual tabs', async ({ page }) => {
    for (const name of MANUAL_TAB_NAMES) {
        await openTab(page, name);
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(
            violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)),
            name,
        ).toEqual([]);
    }
});
