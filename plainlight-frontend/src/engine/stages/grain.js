// Monochrome gradient noise, strongest in the midtones as on film. It is a function of the position in the photo,
// so every render, tile and crop shows the same grain.
const CELLS_PER_LONG_EDGE = 1600;
const MIN_CELL_PIXELS = 1.4;
const MAX_AMPLITUDE = 0.36;

function getInputs({ params, source, originalPixelsPerPixel }) {
    const cellSize = Math.max(source.fullWidth, source.fullHeight) / CELLS_PER_LONG_EDGE;
    // Grain finer than a pixel would alias. It is drawn coarser and fainter, as reducing a full-size render leaves it.
    const drawnCellSize = Math.max(cellSize, MIN_CELL_PIXELS * Math.max(1, originalPixelsPerPixel));
    return {
        grainAmplitude: MAX_AMPLITUDE * (params.grain / 100) * (cellSize / drawnCellSize) ** 0.75,
        grainCellCounts: [source.fullWidth / drawnCellSize, source.fullHeight / drawnCellSize],
    };
}

export const grain = {
    name: 'grain',
    isActive: ({ params }) => params.grain !== 0,
    getInputs,
    declarations: `
        uniform float grainAmplitude;
        uniform float2 grainCellCounts;

        // Rotating the lattice keeps its rows from lining up with the pixels.
        const float2x2 LATTICE_ROTATION = float2x2(0.857, 0.515, -0.515, 0.857);

        // Hashes four lattice points without sin(), whose precision differs between GPUs.
        float4 hashCorners(float4 x, float4 y) {
            float4 first = fract(x * 0.103171);
            float4 second = fract(y * 0.097313);
            float4 product = (first + 33.33) * (second + 2 * first) + second * 31.7;
            return fract((first + second + 2 * product) * (first + product) * 0.37);
        }

        float getGradientNoise(float2 point) {
            float2 cell = floor(point);
            float4 x = cell.x + float4(0, 1, 0, 1);
            float4 y = cell.y + float4(0, 0, 1, 1);
            float4 hashes = hashCorners(x, y);
            // Gradients alone form worm-like ridges. A random offset at each point adds the clumps of film.
            float4 values = (hashes - 0.5) * (point.x - x) + (fract(hashes * 13) - 0.5) * (point.y - y) +
                0.5 * (fract(hashes * 97) - 0.5);
            float2 blend = smoothstep(0, 1, point - cell);
            float2 columns = mix(values.xy, values.zw, blend.y);
            return mix(columns.x, columns.y, blend.x);
        }`,
    body: `
        float luma = getLuma(color);
        float noise = getGradientNoise(LATTICE_ROTATION * (photoPoint * grainCellCounts));
        color = saturate(color + grainAmplitude * noise * (0.2 + 3.2 * luma * (1 - luma)));`,
};
