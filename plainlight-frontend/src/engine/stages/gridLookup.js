// Reads the bilateral grid, for the stages that depend on a pixel's surroundings.
import { LEVEL_COUNT, OFFSET_SCALE } from '../maps/bilateralGrid';
import { loadSceneMap } from '../maps/sceneMap';

export const gridLookup = {
    name: 'gridLookup',
    isActive: (context) => rightGridLookup.isActive(context) || toneBase.isActive(context),
    *loadInputs({ gpu, analysisSource }) {
        const { image, gridSize } = yield* loadSceneMap(gpu, analysisSource);
        return { grid: { image }, gridSize: [gridSize.width, gridSize.height] };
    },
    declarations: `
        uniform shader grid;
        uniform float2 gridSize;

        float getGridOffset(float3 texel, float3 point) {
            return mix(texel.r, texel.g, point.z) * ${255 / OFFSET_SCALE} - ${128 / OFFSET_SCALE};
        }`,
    variables: 'float3 gridPoint = float3(0), leftGridTexel = float3(0);',
    body: `
        float level = min(getLuma(color), 1) * ${LEVEL_COUNT - 1};
        float2 cell = clamp(photoPoint * gridSize, float2(0.5), gridSize - 0.5);
        gridPoint = float3(cell.x, cell.y + floor(level) * gridSize.y, level - floor(level));
        leftGridTexel = grid.eval(gridPoint.xy).rgb;`,
};

export const rightGridLookup = {
    name: 'rightGridLookup',
    isActive: ({ isAdjusted }) => isAdjusted('clarity') || isAdjusted('dehaze'),
    variables: 'float3 rightGridTexel = float3(0);',
    body: 'rightGridTexel = grid.eval(float2(gridPoint.x + gridSize.x, gridPoint.y)).rgb;',
};

/** The luma of the area that a pixel belongs to, without its detail. Highlights and Shadows select their zones on it. */
export const toneBase = {
    name: 'toneBase',
    isActive: ({ isAdjusted }) => isAdjusted('highlights') || isAdjusted('shadows'),
    variables: 'float baseLuma = 0;',
    body: `
        float baseOffset = getGridOffset(leftGridTexel, gridPoint);
        // By luma alone, a vivid red or blue would count as a shadow.
        baseLuma = mix(getLuma(color), getChannelRange(color).y, 0.3) + baseOffset;
        // Compressing the base also flattens the forms that it follows, such as a face. Raising the detail restores them.
        float compression = max(amounts.shadows, 0) - min(amounts.highlights, 0);
        gainStops -= 1.5 * compression * baseOffset;`,
};
