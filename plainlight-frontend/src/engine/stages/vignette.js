// An ellipse that follows the crop. Darkening is a gain, as in a lens, and it spares the brightest highlights.
export const vignette = {
    name: 'vignette',
    isActive: ({ params }) => params.vignette !== 0,
    getInputs: ({ params, size }) => ({
        vignetteAmount: params.vignette / 100,
        inverseHalfSize: [2 / size.width, 2 / size.height],
    }),
    declarations: `
        uniform float vignetteAmount;
        uniform float2 inverseHalfSize;`,
    body: `
        float strength = vignetteAmount * smoothstep(0.4, 1.45, length(outputPoint * inverseHalfSize - 1));
        float luma = getLuma(color);
        float darkening = min(strength, 0) * (0.87 - 0.3 * luma * luma * luma);
        color += darkening * color + 0.85 * max(strength, 0) * (1 - color);`,
};
