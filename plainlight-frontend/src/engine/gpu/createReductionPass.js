import { createScaleMatrix, limitSize } from '../geometry';
import { PASS_HEADER } from './passes';
import { getImageSize } from './rasterImages';

// A box filter wider than one output pixel suppresses the frequencies that an exact area average would alias.
const FILTER_WIDTH = 1.5;
const MAX_TAP_COUNT = 12;

const SKSL = `${PASS_HEADER}
    uniform float tapCount;

    half4 main(float2 outputPoint) {
        float3 sum = float3(0);
        for (float row = 0.5; row < ${MAX_TAP_COUNT}; row++) {
            if (row > tapCount) { break; }
            for (float column = 0.5; column < ${MAX_TAP_COUNT}; column++) {
                if (column > tapCount) { break; }
                float2 offset = (float2(column, row) / tapCount - 0.5) * ${FILTER_WIDTH};
                sum += readImage(getImagePoint(outputPoint + offset));
            }
        }
        return half4(sum / (tapCount * tapCount), 1);
    }`;

/** Returns the pass that low-pass filters `image` and reduces it to `longEdge`. */
export function createReductionPass(image, longEdge) {
    const imageSize = getImageSize(image);
    const { width, height } = limitSize(imageSize, longEdge);
    const matrix = createScaleMatrix(imageSize.width / width, imageSize.height / height);
    const footprint = FILTER_WIDTH * Math.max(imageSize.width / width, imageSize.height / height);
    // One bilinear tap covers two pixels on each axis.
    const tapCount = Math.min(MAX_TAP_COUNT, Math.ceil(footprint / 2));
    return { sksl: SKSL, inputs: { tapCount }, image, matrix, margin: footprint, width, height };
}
