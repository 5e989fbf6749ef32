// A bilateral filter applied to four widening rings of four taps, each guided by the previous result. Chroma is
// averaged more freely than luma. The outer rings read between pixels, so each of their taps averages four.
import clamp from 'lodash/clamp';

const MAX_NOISE_SIGMA = 16 / 255;
// Keeps the inverse variance finite as a 32-bit float.
const MIN_NOISE_SIGMA = 1e-6;
// The two widest rings fade in between these amounts.
const COARSE_AMOUNTS = { start: 30, full: 55 };

function getInputs({ params, originalPixelsPerPixel }) {
    // Reducing a photo averages most of its noise away.
    const noiseSigma = (MAX_NOISE_SIGMA * params.noiseReduction) / 100 / Math.max(1, originalPixelsPerPixel);
    return { inverseNoiseVariance: 1 / Math.max(noiseSigma, MIN_NOISE_SIGMA) ** 2 };
}

export const noiseReduction = {
    name: 'noiseReduction',
    isActive: ({ params }) => params.noiseReduction !== 0,
    getInputs,
    declarations: `
        uniform float inverseNoiseVariance;

        struct Ring {
            float selectivity;
            float centerLumaWeight;
            float centerChromaWeight;
        };

        // Returns the filtered center. Each float4 holds one value for each of the taps a, b, c and d.
        float3 filterRing(Ring ring, float3 center, float3 a, float3 b, float3 c, float3 d) {
            float4 red = float4(a.r, b.r, c.r, d.r) - center.r;
            float4 green = float4(a.g, b.g, c.g, d.g) - center.g;
            float4 blue = float4(a.b, b.b, c.b, d.b) - center.b;
            float4 luma = (red + green + blue) * (1.0 / 3);
            float4 warmth = red - blue;
            float4 greenness = green - luma;

            float scale = ring.selectivity * inverseNoiseVariance;
            float4 chromaWeights = max(1 - 0.25 * scale * (warmth * warmth + 3 * greenness * greenness), 0);
            float4 lumaWeights = max(chromaWeights - 3 * scale * luma * luma, 0);
            chromaWeights *= chromaWeights;
            lumaWeights *= lumaWeights;

            float lumaChange = dot(lumaWeights, luma) / (ring.centerLumaWeight + dot(lumaWeights, float4(1)));
            float2 chromaChange = float2(dot(chromaWeights, warmth), dot(chromaWeights, greenness)) *
                (0.5 / (ring.centerChromaWeight + dot(chromaWeights, float4(1))));
            return center + lumaChange + chromaChange.x * float3(1, 0, -1) + chromaChange.y * float3(-1, 2, -1);
        }

        float3 filterOuterRing(Ring ring, float3 center, float2 point, float2 offset) {
            float2 normal = float2(-offset.y, offset.x);
            return clampToSourceRange(filterRing(ring, center, readImage(point + offset), readImage(point - offset),
                readImage(point + normal), readImage(point - normal)));
        }`,
    body: `
        color = filterRing(Ring(0.02, 2.4, 0.9), color, left, right, above, below);
        color = filterOuterRing(Ring(0.15, 5, 2), color, imagePoint, float2(1.5, 1.5) * neighborDistance);`,
};

export const coarseNoiseReduction = {
    name: 'coarseNoiseReduction',
    isActive: ({ params }) => params.noiseReduction > COARSE_AMOUNTS.start,
    getInputs: ({ params }) => ({
        coarseFraction: clamp(
            (params.noiseReduction - COARSE_AMOUNTS.start) / (COARSE_AMOUNTS.full - COARSE_AMOUNTS.start),
            0,
            1,
        ),
    }),
    declarations: 'uniform float coarseFraction;',
    body: `
        float3 filtered = filterOuterRing(Ring(0.22, 4.2, 5), color, imagePoint, float2(2.5, -0.5) * neighborDistance);
        filtered = filterOuterRing(Ring(0.34, 6, 6), filtered, imagePoint, float2(4.5, 2.5) * neighborDistance);
        color = mix(color, filtered, coarseFraction);`,
};
