import { getLongEdge } from '../../utilities/sizes';
import { createUprightMapping } from '../orientation';
import { PASS_HEADER } from './passes';
import { getImageSize } from './rasterImages';

// A box filter wider than one output pixel suppresses the frequencies that an exact area average would alias.
const FILTER_WIDTH = 1.5;
const MAX_TAP_COUNT = 8;

function buildReductionShader(tapCount) {
    return `${PASS_HEADER}
        half4 main(float2 outputPoint) {
            float2 tapSpacing = getImageSteps(outputPoint) * float2(${FILTER_WIDTH / tapCount});
            float2 corner = getImagePoint(outputPoint - ${FILTER_WIDTH / 2});
            float4 sum = float4(0);
            for (float row = 0.5; row < ${tapCount}; row++) {
                for (float column = 0.5; column < ${tapCount}; column++) {
                    sum += linearImage.eval(corner + tapSpacing * float2(column, row));
                }
            }
            return half4(flattenOnWhite(sum / ${tapCount * tapCount}), 1);
        }`;
}

/** Returns the pass that low-pass filters `image`, reduces it to `longEdge` and applies the EXIF `orientation`. */
export function createReductionPass(image, longEdge, orientation = 1) {
    const imageSize = getImageSize(image);
    const { width, height, matrix } = createUprightMapping(imageSize, orientation, longEdge);
    const footprint = (FILTER_WIDTH * getLongEdge(imageSize)) / Math.max(width, height);
    // One bilinear tap covers two pixels on each axis.
    const tapCount = Math.min(MAX_TAP_COUNT, Math.ceil(footprint / 2));
    return { sksl: buildReductionShader(tapCount), image, matrix, margin: footprint, width, height };
}
