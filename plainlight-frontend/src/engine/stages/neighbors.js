// Reads the four adjacent pixels once, for the stages that work in the original's pixels.
import { noiseReduction } from './noiseReduction';
import { sharpen } from './sharpen';

export const neighbors = {
    name: 'neighbors',
    isActive: (context) => [noiseReduction, sharpen].some((stage) => stage.isActive(context)),
    getInputs: ({ imagePixelsPerPixel }) => ({ neighborDistance: Math.max(1, imagePixelsPerPixel) }),
    declarations: 'uniform float neighborDistance;',
    variables: 'float3 left = float3(0), right = float3(0), above = float3(0), below = float3(0);',
    body: `
        left = readImage(imagePoint - float2(neighborDistance, 0));
        right = readImage(imagePoint + float2(neighborDistance, 0));
        above = readImage(imagePoint - float2(0, neighborDistance));
        below = readImage(imagePoint + float2(0, neighborDistance));`,
};
