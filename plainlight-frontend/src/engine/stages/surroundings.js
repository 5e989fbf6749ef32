// Reads the bilateral grid once for the stages that depend on a pixel's surroundings.
import { LEVEL_COUNT, OFFSET_SCALE } from '../maps/bilateralGrid';
import { loadSceneMap } from '../maps/sceneMap';
import { clarity } from './clarity';
import { dehaze } from './dehaze';
import { highlights } from './highlights';
import { shadows } from './shadows';

export const surroundings = {
    name: 'surroundings',
    isActive: (context) => [clarity, dehaze, highlights, shadows].some((stage) => stage.isActive(context)),
    loadMap: loadSceneMap,
    getInputs: (_, { image, gridSize }) => ({ grid: { image }, gridSize: [gridSize.width, gridSize.height] }),
    declarations: `
        uniform shader grid;
        uniform float2 gridSize;`,
    variables: `
        float baseLuma = 0;
        float localContrast = 0;
        float localDarkChannel = 0;`,
    body: `
        float luma = getLuma(color);
        float level = luma * ${LEVEL_COUNT - 1};
        float2 cell = clamp(photoPoint * gridSize, float2(0.5), gridSize - 0.5);
        cell.y += floor(level) * gridSize.y;
        float3 lowerSlice = grid.eval(cell).rgb;
        float3 upperSlice = grid.eval(float2(cell.x, cell.y + gridSize.y)).rgb;
        float3 values = mix(lowerSlice, upperSlice, fract(level));
        float2 offsets = (values.rg * 255 - 128) * (1.0 / ${OFFSET_SCALE});
        baseLuma = luma + offsets.r;
        localContrast = -offsets.g;
        localDarkChannel = values.b;`,
};
