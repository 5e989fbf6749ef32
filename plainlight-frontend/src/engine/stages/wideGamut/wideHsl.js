// Lightroom-style HSL. It follows the curves, so it also moves the colors that they add.
import { getBandInputs, hasBandAdjustment, HUE_BANDS_SKSL, HUE_SKSL } from '../hueBands';

const BANDS = { centersDeg: [0, 30, 55, 95, 160, 230, 275, 330], maxHueShift: 0.91 };

export const wideHsl = {
    name: 'wideHsl',
    isActive: ({ params }) => Boolean(params.lightroomStyle.hsl) && hasBandAdjustment(params),
    getInputs: ({ params }) => getBandInputs(params, BANDS),
    declarations: [HUE_SKSL, HUE_BANDS_SKSL],
    body: `
        float3 light = undoToneCurve(decodeTransfer(color));
        float2 range = getChannelRange(light);
        float saturation = (range.y - range.x) / max(range.y, EPSILON);
        float hue = getHue(light, range);
        BandChanges changes = getBandChanges(hue);

        // Less saturation moves the outer channels toward their mean. More lowers the lowest alone.
        float2 newRange = changes.saturation < 0
            ? mix(range, range.yx, -0.5 * changes.saturation)
            : max(range.y - (range.y - range) / (1 - 0.45 * changes.saturation * sqrt(saturate(1 - saturation))), 0);
        // Luminance spares near-gray and dark pixels, whose hue is mostly noise.
        float colorfulness = saturation / (0.48 + 0.58 * saturation) * range.y / length(float2(range.y, 0.116));
        float gain = 1 + changes.luminance * colorfulness;
        light = gain * gain * mix(newRange.xxx, newRange.yyy, getHueColor(hue + changes.hue));
        color = encodeTransfer(redoToneCurve(light));`,
};
