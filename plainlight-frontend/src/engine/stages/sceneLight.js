// The way into scene light and back to the display. Between them `color` is unclamped, and `sceneWhite` is its value
// where the source is blown out. It holds light raised to the power 1 / 2.4, as the sRGB transfer function does above
// its toe. A gain is a multiplication there as it is in linear light, so a rendered photo needs no pow() per channel.
import { APPROXIMATE_GAMMA, TRANSFER_EXPONENT, TRANSFER_OFFSET } from '../shaderLibrary';

const LIGHT_PARAM_PATHS = ['temperature', 'tint', 'exposure', 'highlights', 'shadows', 'vignette'];
// How much the default tone curve raises the encoded midtones of sensor data.
const SENSOR_MIDTONE_GAIN = 1.25;

function hasLightAdjustment({ isAdjusted }) {
    return LIGHT_PARAM_PATHS.some(isAdjusted);
}

function getExposedColorMatrix(sensor, { temperature, tint }) {
    return sensor.getColorMatrix({ temperature, tint }).map((value) => value * 2 ** sensor.exposureStops);
}

/**
 * Undoes the shoulder of a rendered photo, so that a darkened glow stays luminous and its channels spread apart. A
 * camera bleaches what it compresses, so the headroom falls away from white: a vivid red darkens as the midtones do.
 */
export const inverseShoulder = {
    name: 'inverseShoulder',
    isActive: (context) => !context.source.sensor && hasLightAdjustment(context),
    getInputs: ({ rendering }) => ({ highlightHeadroom: rendering.highlightHeadroom }),
    constantNames: ['highlightHeadroom'],
    declarations: 'uniform float highlightHeadroom;',
    variables: 'float sceneWhite = 1;',
    body: `
        float2 range = getChannelRange(color);
        float headroom = highlightHeadroom * range.x * range.y * range.y;
        color = remapChannels(color, range, bendHighlights(range, -getShoulderCurvature(headroom)));
        sceneWhite += headroom;`,
};

/** Converts sensor data from the camera's RGB, with its baseline exposure and the global white balance. */
export const sensorLight = {
    name: 'sensorLight',
    isActive: ({ source }) => Boolean(source.sensor),
    getInputs: ({ source: { sensor }, params }) => ({
        sensorMatrix: getExposedColorMatrix(sensor, params),
        sensorToneTerms: [sensor.toneCurve.gain, sensor.toneCurve.toe, sensor.toneCurve.compression],
        sensorHeadroom: sensor.toneCurve.headroom,
        sensorWhite: 2 ** (sensor.exposureStops / TRANSFER_EXPONENT),
        sensorBaseExposure: SENSOR_MIDTONE_GAIN * 2 ** (sensor.exposureStops / APPROXIMATE_GAMMA),
    }),
    declarations: `
        uniform float3x3 sensorMatrix;
        uniform float sensorWhite;
        uniform float sensorBaseExposure;`,
    body: `
        color = convertSensorColor(color, sensorMatrix);
        sceneWhite = sensorWhite;
        baseExposure = sensorBaseExposure;`,
};

/** Makes the `sourceColor` of sensor data its default rendering, which is what a rendered photo's pixels hold. */
export const sensorSourceColor = {
    name: 'sensorSourceColor',
    isActive: sensorLight.isActive,
    getInputs: ({ source }) => ({ asShotMatrix: getExposedColorMatrix(source.sensor, { temperature: 0, tint: 0 }) }),
    declarations: 'uniform float3x3 asShotMatrix;',
    body: `
        float3 light = convertSensorColor(color, asShotMatrix);
        float2 range = getChannelRange(light);
        sourceColor = remapChannels(light, range, applyShoulder(applySensorToneCurve(range), sensorHeadroom));`,
};

/** Applies `gainStops`, the default tone curve of sensor data, and the shoulder, all at constant hue. */
export const displayTransform = {
    name: 'displayTransform',
    isActive: (context) => sensorLight.isActive(context) || hasLightAdjustment(context),
    getInputs: ({ source }) => ({ isSensorData: source.sensor ? 1 : 0 }),
    constantNames: ['isSensorData'],
    declarations: `
        uniform float isSensorData;

        // The sRGB transfer function has an offset, which fades out in its linear toe.
        float2 scaleEncodedValues(float2 values, float scale) {
            float2 scaled = values * scale;
            float2 toe = min(scaled * ${0.5 / TRANSFER_OFFSET}, 1);
            return scaled + (scale - 1) * ${TRANSFER_OFFSET} * toe * (2 - toe);
        }`,
    // Exposure, Highlights and Shadows add to this.
    variables: 'float gainStops = 0;',
    body: `
        float scale = exp2(gainStops * ${1 / TRANSFER_EXPONENT});
        float2 range = getChannelRange(color);
        float2 newRange;
        float headroom;
        if (isSensorData > 0) {
            newRange = applySensorToneCurve(range * scale);
            headroom = sensorHeadroom;
        } else {
            newRange = scaleEncodedValues(range, scale);
            // The shoulder absorbs only part of a large gain, so an overexposed photo turns white rather than gray.
            float overshoot = max(scale - 1, 0) * ${1 + TRANSFER_OFFSET};
            headroom = sceneWhite * (1 + overshoot / (1 + 0.3 * overshoot)) - 1;
        }
        color = remapChannels(color, range, applyShoulder(newRange, headroom));`,
};
