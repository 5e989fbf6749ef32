import { getLongEdge } from '../../utilities/sizes';
import { loadMap } from '../createSource';
import { createReductionPass } from '../gpu/createReductionPass';
import { renderPassImage, renderPassPixels } from '../gpu/passes';
import { createSensorImage, isSensorImage } from '../gpu/sensorImages';

/** Returns the least power of two, 1 or more, that divides `samplingRatio` down to at most `maxSamplingRatio`. */
export function getReductionFactor(samplingRatio, maxSamplingRatio) {
    return 2 ** Math.max(0, Math.ceil(Math.log2(samplingRatio / maxSamplingRatio)));
}

function* reduceImage(gpu, image, longEdge, onProgress) {
    const packsSensorPixels = isSensorImage(image);
    const pass = createReductionPass(image, longEdge, 1, { packsSensorPixels });
    return packsSensorPixels
        ? createSensorImage(gpu.Skia, yield* renderPassPixels(gpu, pass))
        : yield* renderPassImage(gpu, pass, onProgress);
}

/** Returns the image of `source` reduced to `longEdge`. The source owns it. */
export function* loadReducedImage(gpu, source, longEdge, onProgress) {
    if (longEdge >= getLongEdge(source)) {
        return source.image;
    }
    const map = yield* loadMap(source, `reduced to ${longEdge}`, function* buildMap() {
        return { image: yield* reduceImage(gpu, source.image, longEdge, onProgress) };
    });
    return map.image;
}
