// Stages work in the source's own primaries. These column-major matrices convert linear light to the other space.
const MATRICES_BY_OUTPUT_SPACE = {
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
