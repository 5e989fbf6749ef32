import { appendGainMap } from 'plainlight-frontend/src/photos/metadata/gainMap/ultraHdr';
import { writeMetadata } from 'plainlight-frontend/src/photos/metadata/writeMetadata';
import { exposeFrame, renderFrame, renderGainMap } from './simulatedSensor';

const BINNED_SIZE = { width: 1512, height: 2016 };
const FULL_SIZE = { width: 3024, height: 4032 };
const FLASH_GAIN_EV = 0.5;
const GAIN_MAP_METADATA = {
    minStops: [0, 0, 0],
    maxStops: [2, 2, 2],
    gamma: [1, 1, 1],
    sdrOffset: [0, 0, 0],
    hdrOffset: [0, 0, 0],
    minHeadroom: 0,
    maxHeadroom: 2,
};

async function encodeJpeg(canvas) {
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
    return new Uint8Array(await blob.arrayBuffer());
}

async function addGainMap(bytes, frame) {
    return appendGainMap(bytes, { bytes: await encodeJpeg(renderGainMap(frame)), metadata: GAIN_MAP_METADATA });
}

function createExif({ framing, sensorValues, controls }) {
    return {
        model: 'Plainlight Camera',
        focalMm: 6 * framing.zoom,
        focal35Mm: Math.round(26 * framing.zoom),
        aperture: 1.8,
        shutterS: sensorValues.shutterS,
        iso: Math.round(sensorValues.iso),
        evBias: controls.ev,
    };
}

/** Returns the URI of an upright JPEG with EXIF, as a phone's camera does. */
export async function captureSimulatedPhoto(shot) {
    const { framing, sensorValues, controls, location } = shot;
    const quarterTurns = Math.round(framing.rollDeg / 90);
    const { width, height } = controls.isFullResolution ? FULL_SIZE : BINNED_SIZE;
    const size = quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
    const frame = renderFrame(size, { ...framing, rollDeg: framing.rollDeg - quarterTurns * 90 });
    const exposedFrame = exposeFrame(frame, sensorValues, controls.flash === 'on' ? FLASH_GAIN_EV : 0);
    const bytes = writeMetadata(await encodeJpeg(exposedFrame), {
        ...size,
        photo: { ...location, source: 'camera', capturedAt: new Date().toISOString(), exif: createExif(shot) },
        colorSpace: 'srgb',
        keepLocation: true,
    });
    const fileBytes = shot.hasUltraHdr ? await addGainMap(bytes, exposedFrame) : bytes;
    return URL.createObjectURL(new Blob([fileBytes], { type: 'image/jpeg' }));
}
