// Stages work in the source's own primaries. These column-major matrices convert linear light to the other space.
export const MATRICES_BY_OUTPUT_SPACE = {
    srgb: [1.22494, -0.042057, -0.019638, -0.22494, 1.042057, -0.078636, 0, 0, 1.098274],
    'display-p3': [0.822462, 0.033194, 0.017083, 0.177538, 0.966806, 0.072397, 0, 0, 0.91052],
};

export const outputColorSpace = {
    name: 'outputColorSpace',
    isActive: ({ source, colorSpace }) => source.colorSpace !== colorSpace,
    getInputs: ({ colorSpace }) => ({ gamutMatrix: MATRICES_BY_OUTPUT_SPACE[colorSpace] }),
    declarations: 'uniform float3x3 gamutMatrix;',
    body: 'color = encodeTransfer(saturate(gamutMatrix * decodeTransfer(color)));',
};

// Interleaved gradient noise hides the banding of 8-bit output. It stays under half a level, so a value that no
// stage changed rounds back to itself.
export const dither = {
    name: 'dither',
    isActive: () => true,
    // The pattern starts at the uncropped frame's corner, so cropping changes no pixel.
    getInputs: ({ edit: { cropRect }, size }) => ({
        cropOrigin: [(cropRect.x / cropRect.w) * size.width, (cropRect.y / cropRect.h) * size.height].map(Math.round),
    }),
    declarations: 'uniform float2 cropOrigin;',
    body: `
        float noise = fract(52.9829189 * fract(dot(outputPoint + cropOrigin, float2(0.06711056, 0.00583715))));
        color += (noise - 0.5) * (0.85 / 255);`,
};

// Marks pixels with a clipped channel in red, and pure black in blue.
export const clippingOverlay = {
    name: 'clippingOverlay',
    isActive: ({ showClipping }) => Boolean(showClipping),
    body: `
        float highestLevel = getChannelRange(color).y * 255;
        color = highestLevel >= 254.5 ? float3(1, 0.1, 0.1) : highestLevel < 0.5 ? float3(0.1, 0.35, 1) : color;`,
};
