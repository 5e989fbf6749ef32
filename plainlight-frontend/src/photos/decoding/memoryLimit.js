// iOS terminates an app that uses about half of the device's memory.
const USABLE_MEMORY_FRACTION = 0.4;
// An export holds the decoded photo and the rendered one at 4 bytes a pixel each, plus both encoded files.
const EXPORT_BYTES_PER_PIXEL = 10;
// The system's codecs hold a decoded copy and a rotated one, which iOS makes at 16 bits for wide color, plus the PNG.
const TRANSCODE_BYTES_PER_PIXEL = 16;

/** Returns the long edge of the largest version of a photo that can be decoded and exported in `memoryByteCount`. */
export function getLongEdgeLimit({ width, height }, { memoryByteCount, needsTranscoding }) {
    const bytesPerPixel = needsTranscoding ? TRANSCODE_BYTES_PER_PIXEL : EXPORT_BYTES_PER_PIXEL;
    const maxPixelCount = (memoryByteCount * USABLE_MEMORY_FRACTION) / bytesPerPixel;
    return Math.floor(Math.max(width, height) * Math.min(1, Math.sqrt(maxPixelCount / (width * height))));
}
