import { APPROXIMATE_GAMMA } from '../shaderLibrary';

export const exposure = {
    name: 'exposure',
    isActive: ({ isAdjusted }) => isAdjusted('exposure'),
    // Highlights and Shadows select their zones on `baseLuma * baseExposure`: the photo as it is exposed.
    variables: 'float baseExposure = 1;',
    body: `
        gainStops += amounts.exposure;
        baseExposure *= exp2(amounts.exposure * ${1 / APPROXIMATE_GAMMA});`,
};
