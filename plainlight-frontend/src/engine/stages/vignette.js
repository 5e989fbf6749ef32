// An ellipse that follows the crop.
const EDGE_WEIGHT = 'smoothstep(0.4, 1.45, length(2 * outputPoint / outputSize - 1))';

/** Darkens scene light, as a lens does, so a lamp in a corner stays bright. */
export const vignette = {
    name: 'vignette',
    isActive: ({ params, rendering }) => params.vignette < 0 && rendering.isVignetteInSceneLight,
    getInputs: ({ params }) => ({ vignetteAmount: params.vignette / 100 }),
    declarations: 'uniform float vignetteAmount;',
    body: `
        float darkening = -0.8 * vignetteAmount * ${EDGE_WEIGHT};
        // At constant hue and saturation a darker orange looks khaki, so the weaker channels of a color fall further.
        float2 range = getChannelRange(color);
        float deepening = 2.4 * darkening * (1 - range.x / max(range.y, EPSILON));
        color *= (1 - darkening) / (1 + deepening * (range.y - color));`,
};

/** Fades the displayed color toward white, or toward black where the rendering has no vignette in scene light. */
export const vignetteOverlay = {
    name: 'vignetteOverlay',
    isActive: (context) => context.params.vignette !== 0 && !vignette.isActive(context),
    getInputs: ({ params }) => ({ vignetteOverlayAmount: params.vignette / 100 }),
    declarations: 'uniform float vignetteOverlayAmount;',
    body: `
        float strength = vignetteOverlayAmount * ${EDGE_WEIGHT};
        float luma = getLuma(color);
        float darkening = min(strength, 0) * (0.87 - 0.3 * luma * luma * luma);
        color += darkening * color + 0.85 * max(strength, 0) * (1 - color);`,
};
