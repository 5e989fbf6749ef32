// A development is a DNG's demosaiced picture: `{pixels, width, height, orientation, cameraProfile}`. No slider has
// acted on it, so one serves every edit. As a file it is a signature, the byte count of a JSON header, that header,
// and the pixels. No codec on a phone keeps their 10 bits, and sensor noise leaves little to compress.
import noop from 'lodash/noop';
import { createImageFromPixels } from '../../../engine/gpu/rasterImages';
import { createSensorImage } from '../../../engine/gpu/sensorImages';
import { describeSensor } from '../../../engine/raw/cameraColor';
import { yieldToEventLoop } from '../../../utilities/abort';
import { concatBytes, createView, encodeText, encodeUint32, hasText, readText } from '../../../utilities/bytes';
import { readHeader } from '../../metadata/readHeader';
import { createSampleReader } from './createSampleReader';
import { parseDng } from './parseDng';

const SIGNATURE = 'Plainlight development 1';
const HEADER_OFFSET = SIGNATURE.length + 4;
// One screen may close a photo's source before the next has opened it.
const RELEASE_DELAY_MS = 5000;

/** Resolves to the development of a DNG within `longEdge`, or to null for a kind that the app cannot read. */
export async function developDng(context, bytes, { longEdge, signal }) {
    const { orientation } = readHeader(bytes);
    // Parsing takes tens of milliseconds without a JIT, so it gets a turn of the event loop to itself.
    await yieldToEventLoop(signal);
    const negative = parseDng(bytes);
    await yieldToEventLoop(signal);
    if (!negative) {
        return null;
    }
    const { readSamples, dispose } = createSampleReader(context, negative);
    const bitmap = await context.engine.developRaw(negative, { readSamples, longEdge, signal }).finally(dispose);
    return { ...bitmap, orientation, cameraProfile: negative.cameraProfile };
}

export function encodeDevelopment({ pixels, ...header }) {
    const headerBytes = encodeText(JSON.stringify(header));
    return concatBytes([encodeText(SIGNATURE), encodeUint32(headerBytes.length), headerBytes, pixels]);
}

export function isDevelopmentFile(bytes) {
    return hasText(bytes, SIGNATURE);
}

export function parseDevelopment(bytes) {
    const headerLength = createView(bytes).getUint32(SIGNATURE.length);
    const header = JSON.parse(readText(bytes, HEADER_OFFSET, headerLength));
    // A copy, because Skia on a phone takes a view's whole buffer.
    const pixels = new Uint8Array(bytes.subarray(HEADER_OFFSET + headerLength));
    if (pixels.length !== header.width * header.height * 4) {
        throw new RangeError(`A ${header.width}×${header.height} development has ${pixels.length} bytes of pixels`);
    }
    return { ...header, pixels };
}

/** Returns the `{image, orientation, sensor?}` of an engine source. */
export function loadDevelopment(Skia, development) {
    const { orientation, cameraProfile } = development;
    return cameraProfile.isRendered
        ? { image: createImageFromPixels(Skia, development), orientation }
        : { image: createSensorImage(Skia, development), orientation, sensor: describeSensor(cameraProfile) };
}

/**
 * Keeps the latest full-size development for as long as its photo has an open working source, that is, while it is on
 * screen. Zooming in again and exporting then unpack nothing.
 */
export function createDevelopmentCache() {
    const photoIdsBySource = new Map();
    const isRetained = (photoId) => [...photoIdsBySource.values()].includes(photoId);
    let entry = null;

    function releaseUnusedEntry() {
        entry = isRetained(entry?.photoId) ? entry : null;
    }

    function retainUntilDisposed(photoId, source) {
        const disposeSource = source.dispose;
        photoIdsBySource.set(source, photoId);
        source.dispose = () => {
            disposeSource();
            photoIdsBySource.delete(source);
            if (entry?.photoId === photoId) {
                setTimeout(releaseUnusedEntry, RELEASE_DELAY_MS);
            }
        };
    }

    async function getOrCreate(photoId, createDevelopment) {
        // An unfinished development fails if the caller that started it aborts.
        const cachedDevelopment = entry?.photoId === photoId && (await entry.promise.catch(noop));
        if (cachedDevelopment) {
            return cachedDevelopment;
        }
        entry = { photoId, promise: createDevelopment() };
        return entry.promise.finally(releaseUnusedEntry);
    }

    return { getOrCreate, retainUntilDisposed };
}
