// Adds a tint of zero luma to each tonal zone. The zone weights vanish at both ends, so black and white stay neutral.
import sum from 'lodash/sum';
import { GRADING_ZONES } from 'plainlight-params';
import { LUMA_WEIGHTS } from '../shaderLibrary';
import { getHueColor } from './hueBands';

const MAX_TINT_CHROMA = 0.32;

function getTint({ hue, sat }) {
    const hueColor = getHueColor(hue);
    const luma = sum(hueColor.map((value, channel) => value * LUMA_WEIGHTS[channel]));
    return hueColor.map((value) => (value - luma) * MAX_TINT_CHROMA * (sat / 100));
}

export function hasGradingTint(params) {
    return Object.keys(GRADING_ZONES).some((zone) => params.grading[zone].sat !== 0);
}

function getInputs({ params }) {
    const { shadows, mids, highs, global, balance, blending } = params.grading;
    return {
        zoneTints: [shadows, mids, highs].flatMap(getTint),
        globalTint: getTint(global),
        highlightBias: 3 ** (balance / 100),
        zoneWidening: blending / 50 - 1,
    };
}

export const grading = {
    name: 'grading',
    isActive: ({ params }) => !params.lightroomStyle.grading && hasGradingTint(params),
    getInputs,
    declarations: `
        uniform float3x3 zoneTints;
        uniform float3 globalTint;
        uniform float highlightBias;
        uniform float zoneWidening;`,
    body: `
        float luma = getLuma(color);
        float high = luma * highlightBias / (1 + luma * (highlightBias - 1));
        float low = 1 - high;
        float middle = high * low;
        // Bernstein polynomials, each scaled to a peak of 1.
        float3 zoneWeights = middle * float3(12.2 * low * low * low, 64 * middle * middle, 12.2 * high * high * high);
        zoneWeights += zoneWidening * zoneWeights * (1 - zoneWeights);
        color = saturate(color + zoneTints * zoneWeights + globalTint * (4 * middle));`,
};
