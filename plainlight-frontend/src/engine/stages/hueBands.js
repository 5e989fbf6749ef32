// The eight HSL bands blend smoothly and their weights sum to 1, so no hue falls between two sliders. In the shader,
// an HSV hue is in sixths of a turn.
import clamp from 'lodash/clamp';
import { HUE_BANDS, PRIMARY_HUES } from 'plainlight-params';
import { wrapDegrees } from '../../utilities/angles';

export const HUE_SKSL = `
    float getHue(float3 rgb, float2 range) {
        float3 sectorHues = (rgb.gbr - rgb.brg) * (1 / max(range.y - range.x, EPSILON)) + float3(0, 2, 4);
        float hue = rgb.r == range.y ? sectorHues.r : rgb.g == range.y ? sectorHues.g : sectorHues.b;
        return hue < 0 ? hue + 6 : hue;
    }

    float3 getHueColor(float hue) {
        float3 distances = abs(mod(hue, 6) - float3(3, 2, 4));
        return saturate(float3(distances.r - 1, 2 - distances.gb));
    }`;

export const HUE_BANDS_SKSL = `
    uniform float4 bandCenters[2];
    uniform float4 bandInverseGaps[2];
    uniform float4 bandHueShifts[2];
    uniform float4 bandSaturations[2];
    uniform float4 bandLuminances[2];

    struct BandChanges {
        float hue, saturation, luminance;
    };

    BandChanges getBandChanges(float hue) {
        // Ramp n rises from 0 at band n to 1 at band n + 1.
        float4 lowRamps = smoothstep(0, 1, (hue - bandCenters[0]) * bandInverseGaps[0]);
        float4 highRamps = smoothstep(0, 1, (hue - bandCenters[1]) * bandInverseGaps[1]);
        float4 lowWeights = float4(1 + highRamps.w, lowRamps.xyz) - lowRamps;
        float4 highWeights = float4(lowRamps.w, highRamps.xyz) - highRamps;
        return BandChanges(
            dot(lowWeights, bandHueShifts[0]) + dot(highWeights, bandHueShifts[1]),
            dot(lowWeights, bandSaturations[0]) + dot(highWeights, bandSaturations[1]),
            dot(lowWeights, bandLuminances[0]) + dot(highWeights, bandLuminances[1]));
    }`;

/** Returns the fully saturated `[r, g, b]` of an HSV hue. */
export function getHueColor(hueDeg) {
    return Object.values(PRIMARY_HUES).map((primaryHue) =>
        clamp(2 - Math.abs(wrapDegrees(hueDeg - primaryHue)) / 60, 0, 1),
    );
}

export function hasBandAdjustment({ hsl }) {
    return Object.values(hsl).some(({ h, s, l }) => h !== 0 || s !== 0 || l !== 0);
}

/** Returns the uniforms of HUE_BANDS_SKSL. Hue ±100 covers the fraction `maxHueShift` of the gap to the next band. */
export function getBandInputs({ hsl }, { centersDeg, maxHueShift }) {
    const gaps = centersDeg.map((center, index) => ((centersDeg[index + 1] ?? 360) - center) / 60);
    const listAmounts = (component) => Object.keys(HUE_BANDS).map((band) => hsl[band][component] / 100);
    const getHueShift = (amount, index) => amount * maxHueShift * gaps.at(amount > 0 ? index : index - 1);
    return {
        bandCenters: centersDeg.map((center) => center / 60),
        bandInverseGaps: gaps.map((gap) => 1 / gap),
        bandHueShifts: listAmounts('h').map(getHueShift),
        bandSaturations: listAmounts('s'),
        bandLuminances: listAmounts('l'),
    };
}
