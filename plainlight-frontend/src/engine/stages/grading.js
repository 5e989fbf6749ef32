// Adds a tint of zero luma to each tonal zone. The zone weights vanish at both ends, so black and white stay neutral.
import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import { GRADING_ZONES } from 'plainlight-params';
import { wrapDegrees } from '../../utilities/angles';
import { LUMA_WEIGHTS } from '../shaderLibrary';

const ZONE_NAMES = Object.keys(GRADING_ZONES);
const MAX_TINT_CHROMA = 0.32;
const PRIMARY_HUES = [0, 120, 240];

function getTint({ hue, sat }) {
    const hueColor = PRIMARY_HUES.map((primaryHue) => {
        const distanceDeg = Math.abs(wrapDegrees(hue - primaryHue));
        return clamp(2 - distanceDeg / 60, 0, 1);
    });
    const luma = sum(hueColor.map((value, channel) => value * LUMA_WEIGHTS[channel]));
    return hueColor.map((value) => (value - luma) * MAX_TINT_CHROMA * (sat / 100));
}

export const grading = {
    name: 'grading',
    isActive: ({ params }) => ZONE_NAMES.some((zone) => params.grading[zone].sat !== 0),
    getInputs: ({ params }) => ({
        zoneTints: ZONE_NAMES.flatMap((zone) => getTint(params.grading[zone])),
        highlightBias: 3 ** (params.grading.balance / 100),
    }),
    declarations: `
        uniform float3x3 zoneTints;
        uniform float highlightBias;`,
    body: `
        float luma = getLuma(color);
        float high = luma * highlightBias / (1 + luma * (highlightBias - 1));
        float low = 1 - high;
        float middle = high * low;
        // Bernstein polynomials, each scaled to a peak of 1.
        float3 zoneWeights = middle * float3(12.2 * low * low * low, 64 * middle * middle, 12.2 * high * high * high);
        color = saturate(color + zoneTints * zoneWeights);`,
};
