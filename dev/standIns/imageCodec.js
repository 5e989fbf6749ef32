import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { SRGB } from 'plainlight-frontend/src/engine/color/colorProfiles';
import { canDecodeDirectly, SYSTEM_DECODED_FORMATS } from 'plainlight-frontend/src/photos/decoding/codecInput';
import { readHeader } from 'plainlight-frontend/src/photos/metadata/readHeader';
import { stripMetadata } from 'plainlight-frontend/src/photos/metadata/writeMetadata';
import { rejectOnAbort } from 'plainlight-frontend/src/utilities/abort';
import { createWorkerPool, waitForReply } from './workers';

const WEBASSEMBLY_FORMATS = ['heif', 'raw'];
const WORKER_FORMATS = ['jpeg', ...SYSTEM_DECODED_FORMATS];

const { acquireWorker, releaseWorker } = createWorkerPool('/imageCodecWorker.js');

async function runInWorker(request, signal) {
    const worker = acquireWorker();
    let isReusable = false;
    try {
        worker.postMessage(request);
        const reply = await rejectOnAbort(waitForReply(worker), signal);
        if (reply.error) {
            throw new Error(reply.error);
        }
        // Only terminating a worker frees its WebAssembly memory.
        isReusable = !WEBASSEMBLY_FORMATS.includes(request.format);
        return reply;
    } finally {
        if (isReusable) {
            releaseWorker(worker);
        } else {
            worker.terminate();
        }
    }
}

function decodeWithSkia({ bytes }) {
    return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

async function decodeInWorker({ bytes, format }, signal) {
    const { hasAlpha } = readHeader(bytes);
    const { buffer, width, height } = await runInWorker({ bytes, format }, signal);
    const alphaType = hasAlpha ? AlphaType.Unpremul : AlphaType.Opaque;
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType };
    const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(buffer)), width * 4);
    // Skia has copied the pixels. This frees them now rather than at the next garbage collection.
    if (buffer.resizable) {
        buffer.resize(0);
    }
    return image;
}

async function decodeImage(input, { signal } = {}) {
    if (!canDecodeDirectly({ profile: SRGB, ...input })) {
        throw new Error(`A phone's decodeImage does not take this ${input.format} input`);
    }
    const image = WORKER_FORMATS.includes(input.format) ? await decodeInWorker(input, signal) : decodeWithSkia(input);
    if (!image) {
        throw new Error(`Could not decode ${input.bytes.length} bytes of ${input.format}`);
    }
    return image;
}

async function transcodeImage({ bytes, format }, { signal, ...output }) {
    const { sensorCrop, profile } = readHeader(bytes);
    const { buffer } = await runInWorker({ bytes, format, sensorCrop, output }, signal);
    return stripMetadata(new Uint8Array(buffer), { profile });
}

export const imageCodec = {
    // The address space of 32-bit WebAssembly, where Skia keeps its images.
    memoryByteCount: 2 ** 32,
    prefersRawPreview: false,
    decodeImage,
    transcodeImage,
};
