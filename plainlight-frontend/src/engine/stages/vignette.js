// An ellipse that follows the crop. Roundness turns it into a circle, or into a squircle that hugs the frame.
const SHAPE_SKSL = `
    uniform float vignetteAmount;
    uniform float2 vignetteScale;
    uniform float vignetteSquareness;
    uniform float2 vignetteRadii;

    float getVignetteStrength(float2 outputPoint) {
        float2 offset = (outputPoint - 0.5 * outputSize) * vignetteScale;
        float2 squares = offset * offset;
        float radius = sqrt(squares.x + squares.y - vignetteSquareness * squares.x * squares.y);
        return vignetteAmount * smoothstep(vignetteRadii.x, vignetteRadii.y, radius);
    }`;

function getInputs({ params, size: { width, height } }) {
    // A radius of 1 touches the middle of each edge.
    const midpointRadius = 0.475 + 0.9 * (params.vignetteMidpoint / 100);
    const featherRadius = Math.max(0.005, 1.05 * (params.vignetteFeather / 100));
    const stretch = (width / height) ** (Math.max(0, params.vignetteRoundness) / 200);
    return {
        vignetteAmount: params.vignette / 100,
        vignetteScale: [(2 * stretch) / width, 2 / stretch / height],
        vignetteSquareness: Math.max(0, -params.vignetteRoundness / 100),
        vignetteRadii: [Math.max(0, midpointRadius - featherRadius), midpointRadius + featherRadius],
    };
}

/** Darkens scene light, as a lens does, so a lamp in a corner stays bright. */
export const vignette = {
    name: 'vignette',
    isActive: ({ params, rendering }) => params.vignette < 0 && rendering.isVignetteInSceneLight,
    getInputs,
    declarations: SHAPE_SKSL,
    body: `
        float darkening = -0.8 * getVignetteStrength(outputPoint);
        // At constant hue and saturation a darker orange looks khaki, so the weaker channels of a color fall further.
        float2 range = getChannelRange(color);
        float deepening = 2.4 * darkening * (1 - range.x / max(range.y, EPSILON));
        color *= (1 - darkening) / (1 + deepening * (range.y - color));`,
};

/** Fades the displayed color toward white, or toward black where the rendering has no vignette in scene light. */
export const vignetteOverlay = {
    name: 'vignetteOverlay',
    isActive: (context) => context.params.vignette !== 0 && !vignette.isActive(context),
    getInputs,
    declarations: SHAPE_SKSL,
    body: `
        float strength = getVignetteStrength(outputPoint);
        float luma = getLuma(color);
        float darkening = min(strength, 0) * (0.87 - 0.3 * luma * luma * luma);
        color += darkening * color + 0.85 * max(strength, 0) * (1 - color);`,
};
