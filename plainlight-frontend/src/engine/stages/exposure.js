import { APPROXIMATE_GAMMA } from '../shaderLibrary';

export const exposure = {
    name: 'exposure',
    isActive: ({ params }) => params.exposure !== 0,
    getInputs: ({ params }) => ({
        exposureStops: params.exposure,
        encodedExposureGain: 2 ** (params.exposure / APPROXIMATE_GAMMA),
    }),
    declarations: `
        uniform float exposureStops;
        uniform float encodedExposureGain;`,
    // Highlights and Shadows select their zones on `baseLuma * baseExposure`: the photo as it is exposed.
    variables: 'float baseExposure = 1;',
    body: `
        gainStops += exposureStops;
        baseExposure = encodedExposureGain;`,
};
