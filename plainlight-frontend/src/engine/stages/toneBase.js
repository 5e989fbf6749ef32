// The luma of the area that a pixel belongs to, without its detail. Highlights and Shadows select their zones on it.
import { GRID_LAYERS } from '../maps/bilateralGrid';
import { highlights } from './highlights';
import { shadows } from './shadows';

export const toneBase = {
    name: 'toneBase',
    isActive: (context) => highlights.isActive(context) || shadows.isActive(context),
    variables: 'float baseLuma = 0;',
    // By luma alone, a vivid red or blue would count as a shadow.
    body: `
        baseLuma = mix(getLuma(color), getChannelRange(color).y, 0.3) + readGridOffset(gridPoint, ${GRID_LAYERS.base});`,
};
