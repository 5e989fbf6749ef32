import clamp from 'lodash/clamp';
import once from 'lodash/once';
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

/** Returns the CSS filter that exposes a frame by `ev`. */
export function getExposureFilter(ev) {
    return `brightness(${2 ** (ev / DISPLAY_GAMMA)})`;
}

/** Returns a copy of `frame` that is exposed by `ev`. */
export function exposeFrame(frame, ev) {
    const context = createContext(frame);
    context.filter = getExposureFilter(ev);
    context.drawImage(frame, 0, 0);
    return context.canvas;
}
