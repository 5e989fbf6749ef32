// Stands in for a phone's codecs. Every decoder here returns an upright ImageBitmap with its values unconverted.
const LIBHEIF_URL = '/vendor/libheif/libheif-bundle.mjs';
const LIBRAW_URL = '/vendor/libraw/index.js';
const STRIP_PIXEL_COUNT = 2 ** 19;

async function decodeHeif({ bytes }) {
    const { default: loadLibheif } = await import(LIBHEIF_URL);
    const images = new (loadLibheif().HeifDecoder)().decode(bytes);
    const image = images.find((candidate) => candidate.is_primary());
    const target = new ImageData(image.get_width(), image.get_height());
    return createImageBitmap(await new Promise((resolve) => image.display(target, resolve)));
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
    return createImageBitmap(new ImageData(pixels, width, height));
}

function decodeWithBrowser({ bytes }) {
    return createImageBitmap(new Blob([bytes]), { colorSpaceConversion: 'none' });
}

function createContext(width, height) {
    return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
}

/** Reads RGBA pixels, with transparency on white. Going strip by strip avoids two more copies of the whole image. */
function readPixels(bitmap) {
    const { width, height } = bitmap;
    const stripHeight = Math.min(height, Math.ceil(STRIP_PIXEL_COUNT / width));
    const context = createContext(width, stripHeight);
    context.imageSmoothingEnabled = false;
    context.fillStyle = 'white';
    const pixels = new Uint8ClampedArray(width * height * 4);
    for (let top = 0; top < height; top += stripHeight) {
        context.fillRect(0, 0, width, stripHeight);
        context.drawImage(bitmap, 0, -top);
        const strip = context.getImageData(0, 0, width, Math.min(stripHeight, height - top));
        pixels.set(strip.data, top * width * 4);
        strip.data.buffer.transfer(0);
    }
    return { buffer: pixels.buffer, width, height };
}

async function encodeBitmap(bitmap, { longEdge = Infinity, format, quality = 100 }) {
    const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [bitmap.width, bitmap.height].map((length) => Math.max(1, Math.round(length * scale)));
    const context = createContext(width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await context.canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
    return { buffer: await blob.arrayBuffer() };
}

const DECODERS = { heif: decodeHeif, raw: decodeRaw };

self.onmessage = async ({ data: request }) => {
    try {
        const bitmap = await (DECODERS[request.format] ?? decodeWithBrowser)(request);
        const result = request.output ? await encodeBitmap(bitmap, request.output) : readPixels(bitmap);
        bitmap.close();
        self.postMessage(result, [result.buffer]);
    } catch (error) {
        self.postMessage({ error: String(error) });
    }
};
