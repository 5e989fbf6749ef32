import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { readHeader } from 'plainlight-frontend/src/photos/metadata/readHeader';
import { stripMetadata } from 'plainlight-frontend/src/photos/metadata/writeMetadata';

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

async function decode({ bytes, format }, { signal }) {
    const { sensorCrop } = readHeader(bytes);
    const { buffer, width, height } = await runInWorker({ bytes, format, sensorCrop }, signal);
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
    const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(buffer)), width * 4);
    // Skia has copied the pixels. Detaching the buffer frees it without waiting for the garbage collector.
    buffer.transfer(0);
    return image;
}

async function transcode({ bytes, format }, { signal, ...output }) {
    const { sensorCrop, profile } = readHeader(bytes);
    const { buffer } = await runInWorker({ bytes, format, sensorCrop, output }, signal);
    return stripMetadata(new Uint8Array(buffer), { profile });
}

export const imageCodec = {
    decodableFormats: ['jpeg', 'png', 'webp', 'heif', 'avif', 'raw'],
    // The address space of 32-bit WebAssembly, where Skia keeps its images.
    memoryByteCount: 2 ** 32,
    prefersRawPreview: false,
    decode,
    transcode,
};
