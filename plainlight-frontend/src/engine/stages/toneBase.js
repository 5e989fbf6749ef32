// The luma of the area that a pixel belongs to, without its detail. Highlights and Shadows select their zones on it.
import { highlights } from './highlights';
import { shadows } from './shadows';

const DETAIL_STOPS_AT_100 = 1.5;

export const toneBase = {
    name: 'toneBase',
    isActive: (context) => highlights.isActive(context) || shadows.isActive(context),
    // Compressing the base also flattens the forms that it follows, such as a face. Raising the detail restores them.
    getInputs: ({ params }) => ({
        detailStops: (DETAIL_STOPS_AT_100 * (Math.max(params.shadows, 0) - Math.min(params.highlights, 0))) / 100,
    }),
    declarations: 'uniform float detailStops;',
    variables: 'float baseLuma = 0;',
    body: `
        float baseOffset = getGridOffset(leftGridTexel, gridPoint);
        // By luma alone, a vivid red or blue would count as a shadow.
        baseLuma = mix(getLuma(color), getChannelRange(color).y, 0.3) + baseOffset;
        gainStops -= detailStops * baseOffset;`,
};
