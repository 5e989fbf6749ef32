// Locates the pixel in the bilateral grid, for the stages that depend on its surroundings.
import { LEVEL_COUNT, OFFSET_SCALE } from '../maps/bilateralGrid';
import { loadSceneMap } from '../maps/sceneMap';
import { clarity } from './clarity';
import { dehaze } from './dehaze';
import { toneBase } from './toneBase';

export const gridLookup = {
    name: 'gridLookup',
    isActive: (context) => [clarity, dehaze, toneBase].some((stage) => stage.isActive(context)),
    loadMap: loadSceneMap,
    getInputs: (_, { image, gridSize }) => ({ grid: { image }, gridSize: [gridSize.width, gridSize.height] }),
    declarations: `
        uniform shader grid;
        uniform float2 gridSize;

        float readGrid(float3 point, float layer) {
            float2 levelValues = grid.eval(float2(point.x + layer * gridSize.x, point.y)).rg;
            return mix(levelValues.r, levelValues.g, point.z);
        }

        float readGridOffset(float3 point, float layer) {
            return readGrid(point, layer) * ${255 / OFFSET_SCALE} - ${128 / OFFSET_SCALE};
        }`,
    variables: 'float3 gridPoint = float3(0);',
    body: `
        float level = getLuma(color) * ${LEVEL_COUNT - 1};
        float2 cell = clamp(photoPoint * gridSize, float2(0.5), gridSize - 0.5);
        gridPoint = float3(cell.x, cell.y + floor(level) * gridSize.y, level - floor(level));`,
};
