// The eight bands blend smoothly and their weights sum to 1, so no hue falls between two sliders. Every change is
// proportional to chroma, because the hue of a near-gray pixel is mostly noise and would show as blotches.
import { HUE_BANDS } from 'plainlight-params';

const BAND_NAMES = Object.keys(HUE_BANDS);
// In sixths of a turn, the unit of HSV hue in the shader. Red is repeated at the end.
const BAND_CENTERS = [...Object.values(HUE_BANDS), 360].map((degrees) => degrees / 60);
const BAND_GAPS = BAND_NAMES.map((_, index) => BAND_CENTERS[index + 1] - BAND_CENTERS[index]);
// The share of the gap to the adjacent band that hue ±100 covers. Above 2/3, hues would change order.
const MAX_HUE_SHIFT = 0.65;

function getHueShift(amount, bandIndex) {
    return amount * MAX_HUE_SHIFT * BAND_GAPS.at(amount > 0 ? bandIndex : bandIndex - 1);
}

function getInputs({ params }) {
    const listAmounts = (component) => BAND_NAMES.map((name) => params.hsl[name][component] / 100);
    return {
        bandCenters: BAND_CENTERS.slice(0, -1),
        bandInverseGaps: BAND_GAPS.map((gap) => 1 / gap),
        bandHueShifts: listAmounts('h').map(getHueShift),
        bandSaturations: listAmounts('s'),
        bandLuminances: listAmounts('l'),
    };
}

export const hsl = {
    name: 'hsl',
    isSlowerThanTable: true,
    isActive: ({ params }) => Object.values(params.hsl).some(({ h, s, l }) => h !== 0 || s !== 0 || l !== 0),
    getInputs,
    declarations: `
        uniform float4 bandCenters[2];
        uniform float4 bandInverseGaps[2];
        uniform float4 bandHueShifts[2];
        uniform float4 bandSaturations[2];
        uniform float4 bandLuminances[2];

        float getHue(float3 rgb, float2 range) {
            float3 sectorHues = (rgb.gbr - rgb.brg) * (1 / max(range.y - range.x, EPSILON)) + float3(0, 2, 4);
            float hue = rgb.r == range.y ? sectorHues.r : rgb.g == range.y ? sectorHues.g : sectorHues.b;
            return hue < 0 ? hue + 6 : hue;
        }

        float3 getHueColor(float hue) {
            float3 distances = abs(mod(hue, 6) - float3(3, 2, 4));
            return saturate(float3(distances.r - 1, 2 - distances.gb));
        }`,
    body: `
        float2 range = getChannelRange(color);
        float chroma = range.y - range.x;
        float hue = getHue(color, range);

        // Ramp n rises from 0 at band n to 1 at band n + 1.
        float4 lowRamps = smoothstep(0, 1, (hue - bandCenters[0]) * bandInverseGaps[0]);
        float4 highRamps = smoothstep(0, 1, (hue - bandCenters[1]) * bandInverseGaps[1]);
        float4 lowWeights = float4(1 + highRamps.w, lowRamps.xyz) - lowRamps;
        float4 highWeights = float4(lowRamps.w, highRamps.xyz) - highRamps;
        float hueShift = dot(lowWeights, bandHueShifts[0]) + dot(highWeights, bandHueShifts[1]);
        float chromaChange = dot(lowWeights, bandSaturations[0]) + dot(highWeights, bandSaturations[1]);
        float luminanceChange = dot(lowWeights, bandLuminances[0]) + dot(highWeights, bandLuminances[1]);

        float lift = luminanceChange * chroma * chroma / ((chroma + 0.04) * (chroma + 0.25));
        float2 newRange = range + lift * range * (lift > 0 ? 1.25 * (1 - range) : float2(0.6));
        color = changeChroma(mix(newRange.xxx, newRange.yyy, getHueColor(hue + hueShift)), chromaChange);`,
};
