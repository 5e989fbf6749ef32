import { exposeFrame, renderFrame } from './simulatedSensor';

const PORTRAIT_SIZE = { width: 1512, height: 2016 };
const LANDSCAPE_SIZE = { width: 2016, height: 1512 };

/** Returns the URI of an upright JPEG with EXIF, like a phone's camera. */
export async function captureSimulatedPhoto({ framing, exposureEv }) {
    const quarterTurns = Math.round(framing.rollDeg / 90);
    const size = quarterTurns % 2 === 0 ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
    const frame = renderFrame(size, { ...framing, rollDeg: framing.rollDeg - quarterTurns * 90 });
    const blob = await exposeFrame(frame, exposureEv).convertToBlob({ type: 'image/jpeg', quality: 0.95 });
    return URL.createObjectURL(blob);
}
