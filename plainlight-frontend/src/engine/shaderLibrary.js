export const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** The exponent of the pure power law that is closest to the sRGB transfer function. */
export const APPROXIMATE_GAMMA = 2.2;
/** Above its linear toe, the sRGB transfer function is a power law with this exponent and offset. */
export const TRANSFER_EXPONENT = 2.4;
export const TRANSFER_OFFSET = 0.055;

/** The part of SHADER_LIBRARY that reads no uniform. */
export const COLOR_MATH_SKSL = `
    const float EPSILON = 0.00001;

    // sRGB and Display P3 share this transfer function.
    float3 decodeTransfer(float3 rgb) {
        return mix(rgb * (1 / 12.92), pow((rgb + 0.055) * (1 / 1.055), float3(2.4)), step(0.04045, rgb));
    }

    float3 encodeTransfer(float3 rgb) {
        return min(max(rgb, 0) * 12.92, 1.055 * pow(max(rgb, 0.0031308), float3(1 / 2.4)) - 0.055);
    }

    // Returns the lowest and the highest channel.
    float2 getChannelRange(float3 rgb) {
        return float2(min(rgb.r, min(rgb.g, rgb.b)), max(rgb.r, max(rgb.g, rgb.b)));
    }`;

/** The SkSL that stages share. All arithmetic is `float`: `half` has 11 bits on phone GPUs, which bands skies. */
export const SHADER_LIBRARY = `${COLOR_MATH_SKSL}
    uniform shader nearestImage;
    uniform float maxSourceValue;
    uniform float3 sensorToneTerms;
    uniform float sensorHeadroom;

    const float3 LUMA_WEIGHTS = float3(${LUMA_WEIGHTS.join(', ')});
    const float SHOULDER_START = 0.6;

    float3 readNearestPixel(float2 point) {
        return flattenOnWhite(nearestImage.eval(point));
    }

    // A rendered photo ends at white. Sensor data does not.
    float3 clampToSourceRange(float3 rgb) {
        return clamp(rgb, 0, maxSourceValue);
    }

    float scaleBySign(float amount, float negativeScale, float positiveScale) {
        return amount * (amount > 0 ? positiveScale : negativeScale);
    }

    float getLuma(float3 rgb) {
        return dot(rgb, LUMA_WEIGHTS);
    }

    // The encoded gray of about the same luminance. Luma is too dark for saturated reds and blues.
    float getBrightness(float3 rgb) {
        return sqrt(dot(rgb * rgb, LUMA_WEIGHTS));
    }

    // Mapping only the two outer channels through a tone curve, and interpolating the third, preserves hue.
    float3 remapChannels(float3 rgb, float2 range, float2 newRange) {
        return newRange.x + (rgb - range.x) * ((newRange.y - newRange.x) / max(range.y - range.x, EPSILON));
    }

    float getShoulderCurvature(float headroom) {
        return headroom / ((1 - SHOULDER_START) * (1 - SHOULDER_START + headroom));
    }

    // Negating the curvature gives the inverse function.
    float2 bendHighlights(float2 values, float curvature) {
        float2 excess = max(values - SHOULDER_START, 0);
        return values - excess + excess / (1 + curvature * excess);
    }

    // Compresses SHOULDER_START..1 + headroom into SHOULDER_START..1. Without headroom it only clips.
    float2 applyShoulder(float2 values, float headroom) {
        return min(bendHighlights(values, getShoulderCurvature(headroom)), 1);
    }

    // Returns the scene light of encoded camera RGB.
    float3 convertSensorColor(float3 rgb, float3x3 colorMatrix) {
        return pow(max(colorMatrix * decodeTransfer(rgb), 0), float3(${1 / TRANSFER_EXPONENT}));
    }

    // The terms are the gain, toe and compression of raw/toneCurve.js.
    float2 applySensorToneCurve(float2 values) {
        float2 steepened = sensorToneTerms.x * values * sqrt(values);
        return steepened * steepened / ((steepened + sensorToneTerms.y + EPSILON) * (1 + sensorToneTerms.z * steepened));
    }

    // Adds a luma difference. It fades toward black and white, and chroma follows it in part, as under real light.
    float3 addDetail(float3 rgb, float difference) {
        float luma = getLuma(rgb);
        float change = difference * sqrt(4 * max(luma * (1 - luma), 0));
        return clampToSourceRange(rgb + change * (rgb + 0.3) / (luma + 0.3));
    }

    // Scales chroma by 1 + change at constant brightness. An increase eases off at the gamut boundary.
    float3 changeChroma(float3 rgb, float change) {
        float gray = getBrightness(rgb);
        float2 range = getChannelRange(rgb);
        float gamutFraction = max(change, 0) * (gray - range.x) / max(range.x, EPSILON);
        float scale = 1 + change * inversesqrt(1 + gamutFraction * gamutFraction);
        return (gray + (rgb - gray) * scale) * (1 / max(1, gray + (range.y - gray) * scale));
    }`;
