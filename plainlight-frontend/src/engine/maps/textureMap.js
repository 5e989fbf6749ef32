// A blurred luma and an edge mask, from which one read separates fine detail from edges at any resolution. An edge
// has a steady gradient, while the gradients of a texture cancel out.
import { loadMap } from '../createSource';
import { PASS_HEADER, renderPassImage } from '../gpu/passes';
import { getImageSize } from '../gpu/rasterImages';
import { createUprightMapping } from '../orientation';
import { SHADER_LIBRARY } from '../shaderLibrary';
import { loadReducedImage } from './reducedImage';

const SKSL = `${PASS_HEADER}
    ${SHADER_LIBRARY}
    uniform float edgeGradient;

    half4 main(float2 outputPoint) {
        float mean = 0;
        float2 gradient = float2(0);
        for (float y = -1; y <= 1; y++) {
            for (float x = -1; x <= 1; x++) {
                float luma = getLuma(readNearestPixel(getImagePoint(outputPoint) + float2(x, y)));
                mean += luma / 9;
                gradient += luma * float2(x, y) / (6 * edgeGradient);
            }
        }
        float level = mean * 255;
        return half4(floor(level) / 255, fract(level), 1 / (1 + dot(gradient, gradient)), 1);
    }`;

/** Returns `{image}`, whose local mean luma is red + green / 255, and whose blue falls from 1 to 0 near an edge. */
export function loadTextureMap(gpu, source, { mapLongEdge, edgeGradient }) {
    return loadMap(source, `texture at ${mapLongEdge}`, function* buildMap() {
        const image = yield* loadReducedImage(gpu, source, mapLongEdge);
        const mapping = createUprightMapping(getImageSize(image), source.orientation);
        const pass = { sksl: SKSL, inputs: { edgeGradient }, image, margin: 1, ...mapping };
        return { image: yield* renderPassImage(gpu, pass) };
    });
}
