// Grading as a curve for each ProPhoto channel: a channel's own value selects its zone.
import sum from 'lodash/sum';
import { GRADING_ZONES } from 'plainlight-params';
import { hasGradingTint } from '../grading';
import { getHueColor } from '../hueBands';

const ZONE_NAMES = Object.keys(GRADING_ZONES);
const PROPHOTO_LUMA_WEIGHTS = [0.288, 0.712, 0];
// A stronger tint would push a channel into black or white, so the other channels move instead.
const MAX_OUTWARD_TINT = 0.37;

const ZONES_SKSL = `
    uniform float zoneBias;

    // Returns each channel's position from the shadows, 0, to the highlights, 1.
    float3 getZonePositions(float3 rgb) {
        return saturate(rgb * zoneBias / (1 + rgb * (zoneBias - 1)));
    }`;

function getZoneBias({ balance }) {
    return 5 ** (balance / 100);
}

function getCenteredTint({ hue, sat }) {
    return getHueColor(hue).map((value) => (value - 0.5) * (sat / 100));
}

// `direction` is −1 for the shadows and 1 for the highlights.
function getEndTint({ hue, sat }, direction) {
    const hueColor = getHueColor(hue);
    const luma = sum(hueColor.map((value, channel) => value * PROPHOTO_LUMA_WEIGHTS[channel]));
    const tint = hueColor.map((value) => (value - luma) * (sat / 100));
    const excess = Math.max(0, ...tint.map((value) => direction * value - MAX_OUTWARD_TINT));
    return tint.map((value) => value - direction * excess);
}

/** Serves both styles. Raising the shadows lifts black, and lowering the highlights dims white. */
export const gradingLuminance = {
    name: 'gradingLuminance',
    isActive: ({ params }) => ZONE_NAMES.some((zone) => params.grading[zone].lum !== 0),
    getInputs: ({ params: { grading } }) => ({
        zoneBias: getZoneBias(grading),
        zoneLuminances: ZONE_NAMES.map((zone) => grading[zone].lum / 100),
    }),
    declarations: [ZONES_SKSL, 'uniform float4 zoneLuminances;'],
    body: `
        float3 high = getZonePositions(color);
        float3 low = 1 - high;
        float3 lowWeights = low * low * low * low;
        float3 highWeights = high * high * high * high;
        color = saturate(color +
            zoneLuminances[0] * (zoneLuminances[0] > 0 ? 0.12 * smoothstep(0.32, 1, low) : color * lowWeights) +
            zoneLuminances[1] * 22.8 * lowWeights * highWeights +
            zoneLuminances[2] * (zoneLuminances[2] < 0 ? 0.12 * smoothstep(0.32, 1, high) : (1 - color) * highWeights) +
            zoneLuminances[3] * 0.36 * color * (1 - color));`,
};

export const wideGrading = {
    name: 'wideGrading',
    isActive: ({ params }) => Boolean(params.lightroomStyle.grading) && hasGradingTint(params),
    getInputs: ({ params: { grading } }) => ({
        zoneBias: getZoneBias(grading),
        zoneExponent: 3.26 - grading.blending / 50,
        wideTints: [
            getEndTint(grading.shadows, -1),
            getCenteredTint(grading.mids),
            getEndTint(grading.highs, 1),
            getCenteredTint(grading.global),
        ].flat(),
    }),
    declarations: [ZONES_SKSL, 'uniform float zoneExponent;', 'uniform float3 wideTints[4];'],
    body: `
        float3 high = getZonePositions(color);
        float3 low = 1 - high;
        float3 endTints = wideTints[0] * pow(low, float3(zoneExponent)) + wideTints[2] * pow(high, float3(zoneExponent));
        float3 centeredTints = wideTints[1] * pow(4 * high * low, float3(zoneExponent + 0.74)) + wideTints[3];
        color = saturate(color + color * (1 - color) * (2.13 * endTints + 0.87 * centeredTints));`,
};
