// Reads the four adjacent pixels once, for the stages that work in the original's pixels.
import { noiseReduction } from './noiseReduction';
import { sharpen } from './sharpen';

/** With `isPixelAligned`, the taps fall on pixel centers, and so need no filtering. */
export function createNeighborsStage({ isPixelAligned }) {
    const readerName = isPixelAligned ? 'readNearestPixel' : 'readImage';
    return {
        name: 'neighbors',
        isActive: (context) => [noiseReduction, sharpen].some((stage) => stage.isActive(context)),
        getInputs: ({ imagePixelsPerPixel }) => ({ neighborDistance: Math.max(1, imagePixelsPerPixel) }),
        constantNames: isPixelAligned ? ['neighborDistance'] : [],
        declarations: 'uniform float neighborDistance;',
        variables: 'float3 left = float3(0), right = float3(0), above = float3(0), below = float3(0);',
        body: `
            left = ${readerName}(imagePoint - float2(neighborDistance, 0));
            right = ${readerName}(imagePoint + float2(neighborDistance, 0));
            above = ${readerName}(imagePoint - float2(0, neighborDistance));
            below = ${readerName}(imagePoint + float2(0, neighborDistance));`,
    };
}
