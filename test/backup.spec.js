import { chooseFiles, getButton, openTab } from './support/controls';
import { saveEdit, startEditing } from './support/editor';
import { collectDownloads, exportWithOneTap } from './support/exports';
import { expect, runWithErrorCheck, test } from './support/fixtures';
import { getThumbnails, openFirstPhoto, openLibrary } from './support/photos';
import { setSlider } from './support/sliders';

test('a backup that is restored in another profile exports the same file', async ({ page, browser }) => {
    await startEditing(page, 'Light');
    await setSlider(page, 'Exposure', 1);
    await saveEdit(page);
    const expectedExport = await exportWithOneTap(page, 'Share');
    await getButton(page, 'Back').click();
    await openTab(page, 'Account');
    const [archive] = await collectDownloads(page, () => getButton(page, 'Back up now').click());
    await expect(page.getByRole('dialog', { name: 'Backup finished' })).toContainText('1 photo backed up');

    const otherProfile = await browser.newContext();
    await runWithErrorCheck(await otherProfile.newPage(), async (otherPage) => {
        await otherPage.goto('/');
        await openLibrary(otherPage);
        await chooseFiles(otherPage, 'Restore a backup', { ...archive, mimeType: 'application/zip' });
        await expect(otherPage.getByRole('dialog', { name: 'Restore finished' })).toContainText('1 photo restored');
        await getButton(otherPage, 'Done').click();
        await expect(getThumbnails(otherPage).locator('img')).toBeVisible();
        await openFirstPhoto(otherPage);
        expect(await exportWithOneTap(otherPage, 'Share')).toEqual(expectedExport);
    });
    await otherProfile.close();
});
