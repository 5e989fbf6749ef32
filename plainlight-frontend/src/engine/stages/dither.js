// Interleaved gradient noise hides the banding of 8-bit output. It stays under half a level, so a value that no
// stage changed rounds back to itself.
export const dither = {
    name: 'dither',
    isActive: () => true,
    body: `
        float noise = fract(52.9829189 * fract(dot(outputPoint, float2(0.06711056, 0.00583715))));
        color += (noise - 0.5) * (0.85 / 255);`,
};
