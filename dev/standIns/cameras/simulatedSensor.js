import clamp from 'lodash/clamp';
import once from 'lodash/once';
import { getDialRange, hasManualExposure, resolveManualExposure } from 'plainlight-frontend/src/camera/manualControls';
import { drawScene } from './scene/drawScene';

/** The width of the portrait 1× frame in scene units. */
const FRAME_WIDTH = 900;
/** The part of the scene that any framing can reach, in scene units. */
const PANORAMA = { width: 5200, height: 3000, pixelsPerUnit: 0.25 };
const METER_SIZE = { width: 60, height: 80 };
const SPOT_SIZE = 12;
const SPOT_WEIGHT = 0.6;
/** The mean 8-bit value that auto exposure aims for, and the share of the difference that it corrects. */
const TARGET_BRIGHTNESS = 145;
const CORRECTION_WEIGHT = 0.7;
const DISPLAY_GAMMA = 2.2;
/** The product of shutter speed and ISO, the focus and the white balance that record the scene as it is drawn. */
const SCENE = { exposureProduct: 50 / 250, focus: 0.8, kelvin: 5200 };
const AUTO_ISO = 50;
const WHITE_BALANCE_EXPONENT = 0.35;
const MAX_STEADY_SHUTTER_S = 1 / 30;
/** Blur radii, in fractions of the frame's width. */
const MAX_DEFOCUS_FRACTION = 0.015;
const SHAKE_FRACTION_PER_S = 0.02;

export const MANUAL_RANGES = {
    shutterS: getDialRange('shutterS'),
    iso: { min: 25, max: 3200 },
    focus: getDialRange('focus'),
    kelvin: getDialRange('kelvin'),
};

function createContext({ width, height }) {
    // `willReadFrequently` selects the CPU rasterizer, which is faster than an emulated GPU.
    return new OffscreenCanvas(width, height).getContext('2d', { alpha: false, willReadFrequently: true });
}

const getPanorama = once(() => {
    const { width, height, pixelsPerUnit } = PANORAMA;
    const context = createContext({ width: width * pixelsPerUnit, height: height * pixelsPerUnit });
    context.scale(pixelsPerUnit, pixelsPerUnit);
    context.translate(width / 2, height / 2);
    drawScene(context);
    return context.canvas;
});

function createFramedContext(size, { pan, zoom, rollDeg }) {
    const context = createContext(size);
    const scale = (zoom * Math.min(size.width, size.height)) / FRAME_WIDTH;
    context.translate(size.width / 2, size.height / 2);
    context.rotate((-rollDeg * Math.PI) / 180);
    context.scale(scale, scale);
    context.translate(-pan * FRAME_WIDTH, 0);
    return context;
}

/** Returns an OffscreenCanvas of `size` with the scene as framed by `framing`, which is `{pan, zoom, rollDeg}`. */
export function renderFrame(size, framing) {
    const context = createFramedContext(size, framing);
    drawScene(context);
    return context.canvas;
}

/** Like `renderFrame`, but from a low-resolution cache, which is fast enough to follow a drag. */
export function renderDraftFrame(size, framing) {
    const { width, height } = PANORAMA;
    const context = createFramedContext(size, framing);
    context.drawImage(getPanorama(), -width / 2, -height / 2, width, height);
    return context.canvas;
}

function getMeanBrightness({ data }) {
    const colorSum = data.reduce((sum, value, index) => (index % 4 === 3 ? sum : sum + value), 0);
    return colorSum / (data.length * 0.75);
}

/** Returns the exposure in EV that auto exposure selects. `spot` is an optional point in fractions of the frame. */
export function meterScene(framing, spot) {
    const { width, height } = METER_SIZE;
    const context = renderDraftFrame(METER_SIZE, framing).getContext('2d');
    let brightness = getMeanBrightness(context.getImageData(0, 0, width, height));
    if (spot) {
        const left = Math.round(spot.x * (width - SPOT_SIZE));
        const top = Math.round(spot.y * (height - SPOT_SIZE));
        const spotBrightness = getMeanBrightness(context.getImageData(left, top, SPOT_SIZE, SPOT_SIZE));
        brightness += (spotBrightness - brightness) * SPOT_WEIGHT;
    }
    return clamp(CORRECTION_WEIGHT * DISPLAY_GAMMA * Math.log2(TARGET_BRIGHTNESS / brightness), -3, 3);
}

/** Returns the `{shutterS, iso, focus, kelvin}` of a shot that auto exposure would take at `ev`. */
export function getSensorValues(ev, manual) {
    const meteredProduct = SCENE.exposureProduct * 2 ** ev;
    const exposure = hasManualExposure(manual)
        ? resolveManualExposure(manual, meteredProduct, MANUAL_RANGES)
        : { shutterS: meteredProduct / AUTO_ISO, iso: AUTO_ISO };
    return { ...exposure, focus: manual?.focus ?? SCENE.focus, kelvin: manual?.kelvin ?? SCENE.kelvin };
}

/** Returns the CSS filter for the brightness and the blur of a frame that is `frameWidth` pixels wide. */
export function getSensorFilter({ shutterS, iso, focus }, { frameWidth, flashEv = 0 }) {
    const gain = ((shutterS * iso) / SCENE.exposureProduct) * 2 ** flashEv;
    const defocus = Math.abs(focus - SCENE.focus) * MAX_DEFOCUS_FRACTION;
    const shake = Math.max(0, shutterS - MAX_STEADY_SHUTTER_S) * SHAKE_FRACTION_PER_S;
    return `brightness(${gain ** (1 / DISPLAY_GAMMA)}) blur(${Math.hypot(defocus, shake) * frameWidth}px)`;
}

/** Returns the CSS color to multiply a frame by. A setting above the scene's temperature warms it. */
export function getWhiteBalanceColor({ kelvin }) {
    const warmth = (kelvin / SCENE.kelvin) ** WHITE_BALANCE_EXPONENT;
    const gains = [warmth, 1, 1 / warmth];
    return `rgb(${gains.map((gain) => (255 * gain) / Math.max(...gains)).join(' ')})`;
}

/** Returns a copy of `frame` as the sensor records it. */
export function exposeFrame(frame, sensorValues, flashEv) {
    const context = createContext(frame);
    // The blur makes the edges translucent, so the sharp frame lies beneath them.
    context.drawImage(frame, 0, 0);
    context.filter = getSensorFilter(sensorValues, { frameWidth: Math.min(frame.width, frame.height), flashEv });
    context.drawImage(frame, 0, 0);
    context.filter = 'none';
    context.globalCompositeOperation = 'multiply';
    context.fillStyle = getWhiteBalanceColor(sensorValues);
    context.fillRect(0, 0, frame.width, frame.height);
    return context.canvas;
}

/** Returns a quarter-size gray map of the highlights of `frame`. */
export function renderGainMap(frame) {
    const size = { width: frame.width / 4, height: frame.height / 4 };
    const context = createContext(size);
    context.filter = 'grayscale(1) brightness(0.6) contrast(5)';
    context.drawImage(frame, 0, 0, size.width, size.height);
    return context.canvas;
}
