// Reads the bilateral grid, for the stages that depend on a pixel's surroundings.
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

        float getGridOffset(float3 texel, float3 point) {
            return mix(texel.r, texel.g, point.z) * ${255 / OFFSET_SCALE} - ${128 / OFFSET_SCALE};
        }`,
    variables: 'float3 gridPoint = float3(0), leftGridTexel = float3(0);',
    body: `
        float level = getLuma(color) * ${LEVEL_COUNT - 1};
        float2 cell = clamp(photoPoint * gridSize, float2(0.5), gridSize - 0.5);
        gridPoint = float3(cell.x, cell.y + floor(level) * gridSize.y, level - floor(level));
        leftGridTexel = grid.eval(gridPoint.xy).rgb;`,
};

export const rightGridLookup = {
    name: 'rightGridLookup',
    isActive: (context) => clarity.isActive(context) || dehaze.isActive(context),
    variables: 'float3 rightGridTexel = float3(0);',
    body: 'rightGridTexel = grid.eval(float2(gridPoint.x + gridSize.x, gridPoint.y)).rgb;',
};
