import { writeMetadata } from 'plainlight-frontend/src/photos/metadata/writeMetadata';
import { exposeFrame, renderFrame } from './simulatedSensor';

const PORTRAIT_SIZE = { width: 1512, height: 2016 };
const LANDSCAPE_SIZE = { width: 2016, height: 1512 };

function createExif({ framing, exposureEv, evBias }) {
    return {
        model: 'Plainlight Camera',
        focalMm: 6 * framing.zoom,
        focal35Mm: Math.round(26 * framing.zoom),
        aperture: 1.8,
        shutterS: 1 / Math.round(250 / 2 ** exposureEv),
        iso: 50,
        evBias,
    };
}

/** Returns the URI of an upright JPEG with EXIF, as a phone's camera does. */
export async function captureSimulatedPhoto(shot) {
    const { framing, exposureEv, location } = shot;
    const quarterTurns = Math.round(framing.rollDeg / 90);
    const size = quarterTurns % 2 === 0 ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
    const frame = renderFrame(size, { ...framing, rollDeg: framing.rollDeg - quarterTurns * 90 });
    const blob = await exposeFrame(frame, exposureEv).convertToBlob({ type: 'image/jpeg', quality: 0.95 });
    const bytes = writeMetadata(new Uint8Array(await blob.arrayBuffer()), {
        ...size,
        photo: { ...location, source: 'camera', capturedAt: new Date().toISOString(), exif: createExif(shot) },
        colorSpace: 'srgb',
        keepLocation: true,
    });
    return URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
}
