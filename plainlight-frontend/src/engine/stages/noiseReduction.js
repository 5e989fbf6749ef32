// A bilateral filter on opponent colours. Chroma is averaged widely, luma only with close matches, and both decide
// what an edge is. The two outer rings read between pixels, so twelve taps average 37 pixels.
const MAX_NOISE_SIGMA = 16 / 255;

function getInputs({ params, originalPixelsPerPixel }) {
    // Reducing a photo averages most of its noise away.
    const noiseSigma = (MAX_NOISE_SIGMA * params.noiseReduction) / 100 / Math.max(1, originalPixelsPerPixel);
    return { inverseNoiseVariance: 1 / noiseSigma ** 2 };
}

export const noiseReduction = {
    name: 'noiseReduction',
    isActive: ({ params }) => params.noiseReduction !== 0,
    getInputs,
    declarations: `
        uniform float inverseNoiseVariance;

        // An orthonormal basis: luma, red against blue, and magenta against green.
        const float3x3 OPPONENT_AXES = float3x3(
            0.57735, 0.57735, 0.57735,
            0.70711, 0, -0.70711,
            0.40825, -0.8165, 0.40825);

        // Differences are in opponent colours, relative to the centre pixel.
        struct NoiseFilter {
            float3 center;
            float3 guide;
            float3 differenceSum;
            float2 weightSums;
        };

        // A ring is the luma weight, the chroma weight and the selectivity of its four taps.
        const float3 INNER_RING = float3(1, 0.7, 0.033);
        const float3 MIDDLE_RING = float3(1.1, 4, 0.133);
        const float3 OUTER_RING = float3(1.3, 3, 0.133);

        // Returns the luma weight of the tap.
        float addTap(inout NoiseFilter state, float3 rgb, float3 ring) {
            float3 difference = (rgb - state.center) * OPPONENT_AXES;
            float3 error = difference - state.guide;
            float2 distances = error.x * error.x * float2(1, 0.05) + 0.6 * dot(error.yz, error.yz);
            float2 similarity = max(1 - ring.z * inverseNoiseVariance * distances, 0);
            float2 weights = ring.xy * similarity * similarity;
            state.differenceSum += weights.xyy * difference;
            state.weightSums += weights;
            return weights.x;
        }

        void addRing(inout NoiseFilter state, float2 point, float2 offset, float3 ring) {
            addTap(state, readImage(point + offset), ring);
            addTap(state, readImage(point - offset), ring);
            addTap(state, readImage(point + float2(-offset.y, offset.x)), ring);
            addTap(state, readImage(point - float2(-offset.y, offset.x)), ring);
        }`,
    body: `
        // Taps are compared with a smoothed centre, and a centre among busy neighbours keeps more weight.
        float3 guide = (left + right + above + below - 4 * color) * OPPONENT_AXES * float3(0.08, 0.2, 0.2);
        float3 lumaAxis = OPPONENT_AXES[0];
        float4 lumas = float4(dot(left, lumaAxis), dot(right, lumaAxis), dot(above, lumaAxis), dot(below, lumaAxis));
        float4 deviations = lumas - dot(lumas, float4(0.25));
        float centerWeight = 1 + 0.166 * inverseNoiseVariance * dot(deviations, deviations);
        NoiseFilter state = NoiseFilter(color, guide, float3(0), float2(centerWeight, 1));

        float4 noiseShares = 0.8 * float4(
            addTap(state, left, INNER_RING),
            addTap(state, right, INNER_RING),
            addTap(state, above, INNER_RING),
            addTap(state, below, INNER_RING));
        addRing(state, imagePoint, float2(1.5, 1.5) * neighborDistance, MIDDLE_RING);
        addRing(state, imagePoint, float2(3.5, 0.5) * neighborDistance, OUTER_RING);
        color = saturate(color + OPPONENT_AXES * (state.differenceSum / state.weightSums.xyy));

        // Sharpening must not take the removed noise for detail.
        left = mix(left, color, noiseShares.x);
        right = mix(right, color, noiseShares.y);
        above = mix(above, color, noiseShares.z);
        below = mix(below, color, noiseShares.w);`,
};
