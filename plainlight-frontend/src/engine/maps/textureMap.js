// A blurred luma and an edge mask, from which one read separates fine detail from edges at any resolution. An edge
// has a steady gradient, while the gradients of a texture cancel out.
import { loadMap } from '../createSource';
import { PASS_HEADER, renderPassImage } from '../gpu/passes';
import { getImageSize } from '../gpu/rasterImages';
import { createUprightMapping } from '../orientation';
import { SHADER_LIBRARY } from '../shaderLibrary';
import { loadReducedImage } from './reducedImage';

const MAP_LONG_EDGE = 768;

const SKSL = `${PASS_HEADER}
    ${SHADER_LIBRARY}
    const float EDGE_GRADIENT = 0.035;

    half4 main(float2 outputPoint) {
        float mean = 0;
        float2 gradient = float2(0);
        for (float y = -1; y <= 1; y++) {
            for (float x = -1; x <= 1; x++) {
                float luma = getLuma(readNearestPixel(getImagePoint(outputPoint) + float2(x, y)));
                mean += luma / 9;
                gradient += luma * float2(x, y) / (6 * EDGE_GRADIENT);
            }
        }
        float level = mean * 255;
        return half4(floor(level) / 255, fract(level), 1 / (1 + dot(gradient, gradient)), 1);
    }`;

/** Returns `{image}`, whose local mean luma is red + green / 255, and whose blue falls from 1 to 0 near an edge. */
export function loadTextureMap(gpu, source) {
    return loadMap(source, 'texture', function* buildMap() {
        const image = yield* loadReducedImage(gpu, source, MAP_LONG_EDGE);
        const pass = { sksl: SKSL, image, margin: 1, ...createUprightMapping(getImageSize(image), source.orientation) };
        return { image: yield* renderPassImage(gpu, pass) };
    });
}
