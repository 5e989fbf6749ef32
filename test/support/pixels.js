import sharp from 'sharp';
import { getMaxDifference } from '../../plainlight-frontend/test/levelMetrics';
import { expect } from './fixtures';

/** Decodes `buffer` without applying its profile, unless `ignoreIcc` is false. `getColor(x, y)` returns `[r, g, b]`. */
export async function decodePixels(buffer, { ignoreIcc = true } = {}) {
    const { data, info } = await sharp(buffer, { ignoreIcc }).removeAlpha().raw().toBuffer({ resolveWithObject: true });
    function getColor(x, y) {
        const offset = (Math.floor(y) * info.width + Math.floor(x)) * 3;
        return [...data.subarray(offset, offset + 3)];
    }
    return { width: info.width, height: info.height, getColor };
}

/** Returns the sRGB `[r, g, b]` at a point of an encoded image, given in fractions of its size. */
export async function readImageColor(buffer, { x, y }) {
    const { width, height, getColor } = await decodePixels(buffer, { ignoreIcc: false });
    return getColor(x * width, y * height);
}

export function expectColor(actualColor, expectedColor, tolerance = 3) {
    const distance = getMaxDifference(actualColor, expectedColor);
    expect(distance, `distance between ${actualColor} and ${expectedColor}`).toBeLessThanOrEqual(tolerance);
}

/** Returns the standard deviation of the levels in a small area of `locator`, around a point given in fractions. */
export async function measureLocalContrast(locator, { x, y }) {
    const image = sharp(await locator.screenshot());
    const { width, height } = await image.metadata();
    const area = { left: Math.round(x * width) - 16, top: Math.round(y * height) - 16, width: 32, height: 32 };
    const { channels } = await sharp(await image.extract(area).toBuffer()).stats();
    return channels[1].stdev;
}
