import fs from 'node:fs/promises';
import { getButton } from './controls';
import { expect } from './fixtures';

/** Runs `startExport` and returns the `{name, buffer}` of the `fileCount` downloads that it causes. */
export async function collectDownloads(page, startExport, fileCount = 1) {
    const downloads = [];
    const addDownload = (download) => downloads.push(download);
    page.on('download', addDownload);
    await startExport();
    await expect.poll(() => downloads.length, { timeout: 120_000 }).toBe(fileCount);
    page.off('download', addDownload);
    return Promise.all(
        downloads.map(async (download) => ({
            name: download.suggestedFilename(),
            buffer: await fs.readFile(await download.path()),
        })),
    );
}

/** Presses `buttonName` in the open sheet and returns the downloads. */
export function submitSheet(page, buttonName, fileCount) {
    return collectDownloads(page, () => getButton(page.getByRole('dialog'), buttonName).click(), fileCount);
}

/** Presses Share or Save on Photo detail and returns the download. */
export async function exportWithOneTap(page, buttonName) {
    const [file] = await collectDownloads(page, () => getButton(page, buttonName).click());
    return file;
}
