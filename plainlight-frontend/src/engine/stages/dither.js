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
