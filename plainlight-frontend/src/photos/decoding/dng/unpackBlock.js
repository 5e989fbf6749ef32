// The only loops over a DNG's samples. They run on a worklet runtime, or in a browser on a worker.
import { decodeLosslessJpeg } from './losslessJpeg';

/** Samples are packed most significant bit first, and each row starts on a byte. */
function unpackBits(bytes, samples, { rowLength, bitDepth }) {
    'worklet';
    const mask = (1 << bitDepth) - 1;
    let byteOffset = 0;
    for (let rowStart = 0; rowStart < samples.length; rowStart += rowLength) {
        const rowEnd = rowStart + rowLength;
        let buffer = 0;
        let bitCount = 0;
        for (let index = rowStart; index < rowEnd; index++) {
            while (bitCount < bitDepth) {
                buffer = (buffer << 8) | bytes[byteOffset++];
                bitCount += 8;
            }
            bitCount -= bitDepth;
            samples[index] = (buffer >> bitCount) & mask;
        }
    }
}

function unpackRgba(bytes, samples, channelCount) {
    'worklet';
    const sampleCount = samples.length;
    for (let channel = 0; channel < channelCount; channel++) {
        for (let index = channel, offset = channel; index < sampleCount; index += channelCount, offset += 4) {
            samples[index] = bytes[offset];
        }
    }
}

/**
 * Returns an ArrayBuffer of `rowCount` rows of `rowLength` 16-bit samples. For the `encoding` 'lossy', `buffer` holds
 * the decoded RGBA8 pixels. For 'lossless', `losslessHeader` is its parsed header.
 */
export function unpackBlock(request) {
    'worklet';
    const { buffer, encoding, rowLength, rowCount } = request;
    // Every supported CPU is little-endian.
    if (encoding === 'uncompressed' && request.bitDepth === 16 && request.isLittleEndian) {
        return buffer.slice(0, 2 * rowLength * rowCount);
    }
    const bytes = new Uint8Array(buffer);
    const samples = new Uint16Array(rowLength * rowCount);
    if (encoding === 'lossless') {
        decodeLosslessJpeg(bytes, request.losslessHeader, samples);
    } else if (encoding === 'lossy') {
        unpackRgba(bytes, samples, request.channelCount);
    } else {
        unpackBits(bytes, samples, request);
    }
    return samples.buffer;
}
