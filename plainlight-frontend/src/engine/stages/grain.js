// Monochrome gradient noise in two octaves, strongest in the midtones as on film. It is a function of the position in
// the photo, so every render, tile and crop shows the same grain.
import { DEFAULT_PARAMS } from 'plainlight-params';

const MIN_CELL_PIXELS = 1.4;
const CLUMP_SCALE = 1.8;
const SIZE_STEPS_PER_DOUBLING = 75;

const NOISE_SKSL = `
    // Rotating the lattice keeps its rows from lining up with the pixels.
    const float2x2 LATTICE_ROTATION = float2x2(0.857, 0.515, -0.515, 0.857);

    // Hashes four lattice points without sin(), whose precision differs between GPUs.
    float4 hashCorners(float4 x, float4 y) {
        float4 first = fract(x * 0.103171);
        float4 second = fract(y * 0.097313);
        float4 product = (first + 33.33) * (second + 2 * first) + second * 31.7;
        return fract((first + second + 2 * product) * (first + product) * 0.37);
    }

    float getGradientNoise(float2 point, float roughness) {
        float2 cell = floor(point);
        float4 x = cell.x + float4(0, 1, 0, 1);
        float4 y = cell.y + float4(0, 0, 1, 1);
        float4 hashes = hashCorners(x, y);
        // Gradients alone form worm-like ridges. A random offset at each point adds the clumps of film.
        float4 values = (hashes - 0.5) * (point.x - x) + (fract(hashes * 13) - 0.5) * (point.y - y) +
            roughness * (fract(hashes * 97) - 0.5);
        float2 blend = smoothstep(0, 1, point - cell);
        float2 columns = mix(values.xy, values.zw, blend.y);
        return mix(columns.x, columns.y, blend.x);
    }`;

// Returns the octave's cell counts across and down the photo, its roughness and its amplitude.
function getOctave({ params, source, rendering, originalPixelsPerPixel }, scale, weight) {
    const { cellCount, amplitude, exponent } = rendering.grain;
    const sizeScale = 2 ** ((params.grainSize - DEFAULT_PARAMS.grainSize) / SIZE_STEPS_PER_DOUBLING);
    const cellSize = (scale * sizeScale * Math.max(source.fullWidth, source.fullHeight)) / cellCount;
    // Grain finer than a pixel would alias. It is drawn coarser and fainter, as reducing a full-size render leaves it.
    const drawnCellSize = Math.max(cellSize, MIN_CELL_PIXELS * Math.max(1, originalPixelsPerPixel));
    return [
        source.fullWidth / drawnCellSize,
        source.fullHeight / drawnCellSize,
        params.grainRoughness / 100,
        weight * amplitude * (params.grain / 100) ** exponent * (cellSize / drawnCellSize) ** 0.75,
    ];
}

function getClumpWeight({ params, rendering }) {
    return (rendering.grain.clumpWeight * params.grainRoughness) / DEFAULT_PARAMS.grainRoughness;
}

export const grainClumps = {
    name: 'grainClumps',
    isActive: (context) => grain.isActive(context) && getClumpWeight(context) > 0,
    getInputs: (context) => ({ clumpOctave: getOctave(context, CLUMP_SCALE, getClumpWeight(context)) }),
    declarations: [NOISE_SKSL, 'uniform float4 clumpOctave;'],
    variables: 'float clumpNoise = 0;',
    // The opposite rotation decorrelates the octaves.
    body: `
        float2 point = (photoPoint * clumpOctave.xy) * LATTICE_ROTATION;
        clumpNoise = clumpOctave.w * getGradientNoise(point, clumpOctave.z);`,
};

export const grain = {
    name: 'grain',
    isActive: ({ params }) => params.grain !== 0,
    getInputs: (context) => ({ grainOctave: getOctave(context, 1, 1) }),
    declarations: [NOISE_SKSL, 'uniform float4 grainOctave;'],
    body: `
        float luma = getLuma(color);
        float2 point = LATTICE_ROTATION * (photoPoint * grainOctave.xy);
        float noise = clumpNoise + grainOctave.w * getGradientNoise(point, grainOctave.z);
        color = saturate(color + noise * (0.2 + 3.2 * luma * (1 - luma)));`,
};
