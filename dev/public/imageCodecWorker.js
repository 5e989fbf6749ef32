// Stands in for a phone's system codecs. Every decoder here returns an upright image with its values unconverted.
const LIBHEIF_URL = `${location.origin}/vendor/libheif/libheif-bundle.mjs`;
const LIBRAW_URL = `${location.origin}/vendor/libraw/index.js`;
const STRIP_ROW_COUNT = 128;

async function decodeHeif({ bytes }) {
    const { default: loadLibheif } = await import(LIBHEIF_URL);
    const images = new (loadLibheif().HeifDecoder)().decode(bytes);
    const image = images.find((candidate) => candidate.is_primary());
    const target = new ImageData(image.get_width(), image.get_height());
    return new Promise((resolve) => image.display(target, resolve));
}

async function decodeRaw({ bytes, sensorCrop }) {
    const { default: LibRaw } = await import(LIBRAW_URL);
    const raw = new LibRaw();
    const cropbox = [sensorCrop.x, sensorCrop.y, sensorCrop.width, sensorCrop.height];
    await raw.open(bytes, { useCameraWb: true, cropbox });
    const { data, width, height, colors: channelCount } = await raw.imageData();
    const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
    for (let index = 0; index < width * height; index++) {
        for (let channel = 0; channel < 3; channel++) {
            pixels[index * 4 + channel] = data[index * channelCount + (channel % channelCount)];
        }
    }
    return new ImageData(pixels, width, height);
}

const WEBASSEMBLY_DECODERS = { heif: decodeHeif, raw: decodeRaw };

/** The result's buffer is resizable, so that its receiver can free it at once. */
async function decodeWithBrowser({ bytes }) {
    const bitmap = await createImageBitmap(new Blob([bytes]), { colorSpaceConversion: 'none' });
    const { width, height } = bitmap;
    const data = new Uint8Array(new ArrayBuffer(width * height * 4, { maxByteLength: width * height * 4 }));
    // A VideoFrame reads the bitmap without the full-size copy that a canvas makes, but not into a resizable buffer.
    const frame = new VideoFrame(bitmap, { timestamp: 0 });
    const strip = new Uint8Array(width * STRIP_ROW_COUNT * 4);
    for (let y = 0; y < height; y += STRIP_ROW_COUNT) {
        const rect = { x: 0, y, width, height: Math.min(STRIP_ROW_COUNT, height - y) };
        await frame.copyTo(strip, { format: 'RGBA', rect });
        data.set(strip.subarray(0, width * rect.height * 4), width * y * 4);
    }
    frame.close();
    bitmap.close();
    return { data, width, height };
}

async function decodeImage(request) {
    const { data, width, height } = await (WEBASSEMBLY_DECODERS[request.format] ?? decodeWithBrowser)(request);
    return { buffer: data.buffer, width, height };
}

async function transcodeImage(request, { longEdge = Infinity, format, quality = 100 }) {
    const imageData = await WEBASSEMBLY_DECODERS[request.format]?.(request);
    const bitmap = await createImageBitmap(imageData ?? new Blob([request.bytes]), { colorSpaceConversion: 'none' });
    const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [bitmap.width, bitmap.height].map((length) => Math.max(1, Math.round(length * scale)));
    const canvas = new OffscreenCanvas(width, height);
    // `willReadFrequently` keeps the bitmap in main memory, where no texture size limit applies.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
    // Frees the canvas's bitmap.
    canvas.width = 0;
    return { buffer: await blob.arrayBuffer() };
}

self.onmessage = async ({ data: request }) => {
    try {
        const result = await (request.output ? transcodeImage(request, request.output) : decodeImage(request));
        self.postMessage(result, [result.buffer]);
    } catch (error) {
        self.postMessage({ error: String(error) });
    }
};
