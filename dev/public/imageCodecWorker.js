// Stands in for a phone's system codecs. Every decoder here returns an upright image with its values unconverted.
const LIBHEIF_URL = '/vendor/libheif/libheif-bundle.mjs';
const LIBRAW_URL = '/vendor/libraw/index.js';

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

const DECODERS = { heif: decodeHeif, raw: decodeRaw };

async function decode(request) {
    const { data, width, height } = await DECODERS[request.format](request);
    return { buffer: data.buffer, width, height };
}

async function transcode(request, { longEdge = Infinity, format, quality = 100 }) {
    const source = request.format in DECODERS ? await DECODERS[request.format](request) : new Blob([request.bytes]);
    const bitmap = await createImageBitmap(source, { colorSpaceConversion: 'none' });
    const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [bitmap.width, bitmap.height].map((length) => Math.max(1, Math.round(length * scale)));
    const canvas = new OffscreenCanvas(width, height);
    // `willReadFrequently` keeps the bitmap in main memory, where no texture size limit applies.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
    return { buffer: await blob.arrayBuffer() };
}

self.onmessage = async ({ data: request }) => {
    try {
        const result = await (request.output ? transcode(request, request.output) : decode(request));
        self.postMessage(result, [result.buffer]);
    } catch (error) {
        self.postMessage({ error: String(error) });
    }
};
