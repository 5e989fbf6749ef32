import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { readHeader } from 'plainlight-frontend/src/photos/metadata/readHeader';
import { stripMetadata } from 'plainlight-frontend/src/photos/metadata/writeMetadata';

const WORKER_FORMATS = ['heif', 'raw'];

/** Each request gets its own worker, because only terminating one frees its WebAssembly memory. */
function runInWorker(request, signal) {
    const worker = new Worker('/imageCodecWorker.js', { type: 'module' });
    return new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(signal.reason));
        worker.onerror = (event) => reject(new Error(event.message));
        worker.onmessage = ({ data }) => (data.error ? reject(new Error(data.error)) : resolve(data));
        worker.postMessage(request);
    }).finally(() => worker.terminate());
}

function decodeWithSkia({ bytes }) {
    return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

async function decodeInWorker({ bytes, format }, signal) {
    const { sensorCrop, hasAlpha } = readHeader(bytes);
    const { buffer, width, height } = await runInWorker({ bytes, format, sensorCrop }, signal);
    const alphaType = hasAlpha ? AlphaType.Unpremul : AlphaType.Opaque;
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType };
    return Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(buffer)), width * 4);
}

async function decode(input, { signal }) {
    const image = WORKER_FORMATS.includes(input.format) ? await decodeInWorker(input, signal) : decodeWithSkia(input);
    if (!image) {
        throw new Error(`Could not decode ${input.bytes.length} bytes of ${input.format}`);
    }
    return image;
}

async function transcode({ bytes, format }, { signal, ...output }) {
    const { sensorCrop, profile } = readHeader(bytes);
    const { buffer } = await runInWorker({ bytes, format, sensorCrop, output }, signal);
    return stripMetadata(new Uint8Array(buffer), { profile });
}

export const imageCodec = {
    decodableFormats: ['jpeg', 'png', 'webp', ...WORKER_FORMATS],
    // The address space of 32-bit WebAssembly, where Skia keeps its images.
    memoryByteCount: 2 ** 32,
    prefersRawPreview: false,
    decode,
    transcode,
};
