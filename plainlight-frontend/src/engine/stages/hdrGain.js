// An HDR photo is an SDR image and a gain map, which says how much brighter each pixel is on a display that can show
// it. These stages follow all of the edit and compare its result with the unedited pixel, so the gain follows every
// slider, curve and mask without knowing any of them. `gainMap` is `{source, metadata}`.
import { getComparisonEdit, isSameRendering, mergeEdit } from '../../edits/edit';
import { chainMatrices, createScaleMatrix } from '../../utilities/matrices';
import { getLongEdge } from '../../utilities/sizes';
import { transposeMatrix } from '../gpu/passes';
import { getReductionFactor, loadReducedImage } from '../maps/reducedImage';
import { getUprightToStoredMatrix } from '../orientation';
import { APPROXIMATE_GAMMA } from '../shaderLibrary';

// One bilinear tap covers this many map pixels per output pixel. A smaller output reads a reduced map.
const MAX_SAMPLING_RATIO = 2.5;

function* loadMapImage({ gpu, gainMap, imageLongEdge, imagePixelsPerPixel }) {
    const requiredLongEdge = imageLongEdge / imagePixelsPerPixel;
    const ratio = getLongEdge(gainMap.source) / requiredLongEdge;
    const reduction = getReductionFactor(ratio, MAX_SAMPLING_RATIO);
    return yield* loadReducedImage(gpu, gainMap.source, Math.round(getLongEdge(gainMap.source) / reduction));
}

function changesColors(edit) {
    const { sharpen, noiseReduction } = edit.params;
    const colorNeutralChanges = { hdrAmount: edit.hdrAmount, params: { sharpen, noiseReduction } };
    return !isSameRendering(edit, mergeEdit(getComparisonEdit(edit, {}), colorNeutralChanges));
}

/** Sets `hdrStops` to the gain of the edited pixel. */
export const hdrGain = {
    name: 'hdrGain',
    isActive: () => true,
    *loadInputs(context) {
        const { source, metadata } = context.gainMap;
        const image = yield* loadMapImage(context);
        const matrix = chainMatrices(
            getUprightToStoredMatrix(source.orientation),
            createScaleMatrix(image.width(), image.height()),
        );
        return {
            hdrMap: { image },
            hdrMapMatrix: transposeMatrix(matrix),
            hdrMinStops: metadata.minStops,
            hdrMaxStops: metadata.maxStops,
            hdrExponents: metadata.gamma.map((gamma) => 1 / gamma),
            hasLinearGain: metadata.hasLinearGain ? 1 : 0,
            hdrAmount: context.edit.hdrAmount / 100,
            minTintFraction: changesColors(context.edit) ? 0 : 1,
        };
    },
    declarations: `
        uniform shader hdrMap;
        uniform float3x3 hdrMapMatrix;
        uniform float3 hdrMinStops, hdrMaxStops, hdrExponents;
        uniform float hasLinearGain, hdrAmount, minTintFraction;

        float3 decodeHdrStops(float3 values) {
            if (hasLinearGain > 0) {
                // The inverse of the Rec. 709 transfer function.
                float3 fractions = mix(values / 4.5, pow((values + 0.099) / 1.099, float3(1 / 0.45)), step(0.081, values));
                return log2(mix(float3(1), exp2(hdrMaxStops), fractions));
            }
            return mix(hdrMinStops, hdrMaxStops, pow(max(values, EPSILON), hdrExponents));
        }`,
    variables: 'float3 hdrStops = float3(0);',
    body: `
        float3 stops = decodeHdrStops(hdrMap.eval(transformPoint(hdrMapMatrix, photoPoint)).rgb);
        float3 editedColor = saturate(color);

        // A three-channel map also tints the pixel. It keeps as much of that tint as the pixel keeps of its own.
        float3 sourceChroma = sourceColor - getLuma(sourceColor);
        float chromaFraction = dot(editedColor - getLuma(editedColor), sourceChroma) / (dot(sourceChroma, sourceChroma) + 0.0005);
        stops = mix(float3(getLuma(stops)), stops, clamp(chromaFraction, minTintFraction, 1));

        // The gain falls with the square of the light that the edit leaves, so one stop down keeps a quarter of it.
        float brightnessFraction = min((getBrightness(editedColor) + 0.02) / (getBrightness(sourceColor) + 0.02), 1);
        hdrStops = hdrAmount * pow(brightnessFraction, ${2 * APPROXIMATE_GAMMA}) * stops;`,
};

/** Replaces the picture by its gain map, in the range of the render option `outputMetadata`. */
export const gainMapOutput = {
    name: 'gainMapOutput',
    isActive: () => true,
    getInputs: ({ outputMetadata: { minStops, maxStops } }) => ({ outputStopRange: [minStops[0], maxStops[0]] }),
    declarations: 'uniform float2 outputStopRange;',
    body: 'color = (hdrStops - outputStopRange.x) / (outputStopRange.y - outputStopRange.x);',
};

/** Shows the gain on an SDR canvas: the picture turns dark gray, and glows from amber to white as it gains. */
export const hdrOverlay = {
    name: 'hdrOverlay',
    isActive: () => true,
    body: `
        float glow = 1 - exp2(-0.7 * max(getLuma(hdrStops), 0));
        float3 glowColor = mix(float3(1, 0.45, 0), float3(1, 0.95, 0.75), glow * glow);
        color = mix(float3(0.35 * getBrightness(color)), glowColor, saturate(1.4 * glow));`,
};
