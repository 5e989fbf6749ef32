import fs from 'node:fs/promises';
import sharp from 'sharp';
import { expect } from './fixtures';

export function clickButton(scope, name) {
    return scope.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page, name) {
    return page.getByRole('radio', { name, exact: true }).click();
}

export async function selectAllPhotos(page) {
    await clickButton(page, 'Select photos');
    await clickButton(page, 'Select all');
}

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
    return collectDownloads(page, () => clickButton(page.getByRole('dialog'), buttonName), fileCount);
}

/** Decodes `buffer` without applying its profile. `getColor(x, y)` returns `[r, g, b]`. */
export async function decodePixels(buffer) {
    const { data, info } = await sharp(buffer, { ignoreIcc: true })
        .removeAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    function getColor(x, y) {
        const offset = (Math.floor(y) * info.width + Math.floor(x)) * 3;
        return [...data.subarray(offset, offset + 3)];
    }
    return { width: info.width, height: info.height, getColor };
}

export function expectColor(actualColor, expectedColor, tolerance = 3) {
    const difference = Math.max(...actualColor.map((level, channel) => Math.abs(level - expectedColor[channel])));
    expect(difference, `difference between ${actualColor} and ${expectedColor}`).toBeLessThanOrEqual(tolerance);
}
