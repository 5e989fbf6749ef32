import { getLongEdge } from '../../utilities/sizes';
import { createUprightMapping } from '../orientation';
import { PASS_HEADER } from './passes';
import { getImageSize } from './rasterImages';
import { SENSOR_PACKING_SKSL } from './sensorImages';

// A box filter wider than one output pixel suppresses the frequencies that an exact area average would alias.
const FILTER_WIDTH = 1.5;
const MAX_TAP_COUNT = 8;

function buildReductionShader(tapCount, packsSensorPixels) {
    return `${PASS_HEADER}
        ${SENSOR_PACKING_SKSL}
        half4 main(float2 outputPoint) {
            float2 tapSpacing = getImageSteps(outputPoint) * float2(${FILTER_WIDTH / tapCount});
            float2 corner = getImagePoint(outputPoint - ${FILTER_WIDTH / 2});
            float4 sum = float4(0);
            for (float row = 0.5; row < ${tapCount}; row++) {
                for (float column = 0.5; column < ${tapCount}; column++) {
                    sum += linearImage.eval(corner + tapSpacing * float2(column, row));
                }
            }
            float4 mean = sum / ${tapCount * tapCount};
            return ${packsSensorPixels ? 'packSensorPixel(mean.rgb * mean.rgb, 0.5)' : 'half4(flattenOnWhite(mean), 1)'};
        }`;
}

/**
 * Returns the pass that low-pass filters `image`, reduces it to `longEdge` and applies the EXIF `orientation`. With
 * `packsSensorPixels`, both `image` and the output are sensor images.
 */
export function createReductionPass(image, longEdge, orientation = 1, { packsSensorPixels = false } = {}) {
    const imageSize = getImageSize(image);
    const { width, height, matrix } = createUprightMapping(imageSize, orientation, longEdge);
    const footprint = (FILTER_WIDTH * getLongEdge(imageSize)) / Math.max(width, height);
    // One bilinear tap covers two pixels on each axis.
    const tapCount = Math.min(MAX_TAP_COUNT, Math.ceil(footprint / 2));
    return { sksl: buildReductionShader(tapCount, packsSensorPixels), image, matrix, margin: footprint, width, height };
}
