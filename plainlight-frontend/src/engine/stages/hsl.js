// Every change is proportional to chroma, because the hue of a near-gray pixel is mostly noise and would show as
// blotches.
import { HUE_BANDS } from 'plainlight-params';
import { getBandInputs, hasBandAdjustment, HUE_BANDS_SKSL, HUE_SKSL } from './hueBands';

// With a shift above 2/3, hues would change order.
const BANDS = { centersDeg: Object.values(HUE_BANDS), maxHueShift: 0.65 };

export const hsl = {
    name: 'hsl',
    isSlowerThanTable: true,
    isActive: ({ params }) => !params.lightroomStyle.hsl && hasBandAdjustment(params),
    getInputs: ({ params }) => getBandInputs(params, BANDS),
    declarations: [HUE_SKSL, HUE_BANDS_SKSL],
    body: `
        float2 range = getChannelRange(color);
        float chroma = range.y - range.x;
        float hue = getHue(color, range);
        BandChanges changes = getBandChanges(hue);

        float lift = changes.luminance * chroma * chroma / ((chroma + 0.04) * (chroma + 0.25));
        float2 newRange = range + lift * range * (lift > 0 ? 1.25 * (1 - range) : float2(0.6));
        color = changeChroma(mix(newRange.xxx, newRange.yyy, getHueColor(hue + changes.hue)), changes.saturation);`,
};
