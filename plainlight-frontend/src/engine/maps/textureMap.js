// The coefficients of a fast guided filter (He and Sun, 2015), which separates fine detail from edges in one read.
import { loadMap } from '../createSource';
import { createScaleMatrix } from '../geometry';
import { PASS_HEADER, renderPassImage } from '../gpu/passes';
import { getImageSize } from '../gpu/rasterImages';
import { SHADER_LIBRARY } from '../shaderLibrary';
import { loadOverview } from './reducedImage';

const SKSL = `${PASS_HEADER}
    ${SHADER_LIBRARY}
    const float EDGE_VARIANCE = 0.004;

    half4 main(float2 outputPoint) {
        float2 moments = float2(0);
        for (float y = -1; y <= 1; y++) {
            for (float x = -1; x <= 1; x++) {
                float luma = getLuma(readNearestPixel(getImagePoint(outputPoint) + float2(x, y)));
                moments += float2(luma, luma * luma) / 9;
            }
        }
        float variance = moments.y - moments.x * moments.x;
        float level = moments.x * 255;
        return half4(floor(level) / 255, fract(level), EDGE_VARIANCE / (variance + EDGE_VARIANCE), 1);
    }`;

/** Returns `{image}`, whose local mean luma is red + green / 255, and whose blue falls from 1 to 0 near an edge. */
export function loadTextureMap(gpu, source) {
    return loadMap(source, 'texture', function* buildMap() {
        const image = yield* loadOverview(gpu, source);
        const pass = { sksl: SKSL, image, matrix: createScaleMatrix(1, 1), margin: 1, ...getImageSize(image) };
        return { image: yield* renderPassImage(gpu, pass) };
    });
}
