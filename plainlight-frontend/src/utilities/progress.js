const REPORT_INTERVAL_MS = 250;
const EXPECTED_CODEC_MS_PER_MEGAPIXEL = 20;

/** Returns a callback for a part of the work, which reports its 0..1 to `onProgress` as `start`..`end`. */
export function mapProgress(onProgress, start, end) {
    return onProgress && ((fraction) => onProgress(start + (end - start) * fraction));
}

/**
 * Settles as `promise` does, which decodes or encodes a picture of `size`. Codecs report no progress, so meanwhile
 * `onProgress` gets an estimate from the elapsed time, which approaches 1 and never reaches it.
 */
export function estimateCodecProgress(promise, { width, height }, onProgress) {
    if (!onProgress) {
        return promise;
    }
    const expectedMs = (EXPECTED_CODEC_MS_PER_MEGAPIXEL * width * height) / 1e6;
    let elapsedMs = 0;
    const intervalId = setInterval(() => {
        elapsedMs += REPORT_INTERVAL_MS;
        onProgress(elapsedMs / Math.hypot(elapsedMs, expectedMs));
    }, REPORT_INTERVAL_MS);
    return promise.finally(() => clearInterval(intervalId));
}
