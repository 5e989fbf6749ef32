import { chainMatrices, createScaleMatrix } from '../utilities/matrices';
import { createEditShading } from './createEditShading';
import { getImageSize } from './gpu/rasterImages';
import { scaleProgress } from './gpu/steps';
import { loadReducedImage } from './maps/reducedImage';
import { getUprightToStoredMatrix } from './orientation';

/** Returns the pass that renders `edit` of `source`. It takes the options of `createEditShading`. */
export function* createEditPass(gpu, source, edit, options) {
    const shadingSteps = createEditShading(gpu, source, edit, options);
    const { imageLongEdge, photoMatrix, ...shading } = yield* scaleProgress(shadingSteps, 0, 0.5);
    const image = yield* scaleProgress(loadReducedImage(gpu, source, imageLongEdge), 0.5, 1);
    const { width, height } = getImageSize(image);
    const matrix = chainMatrices(
        photoMatrix,
        getUprightToStoredMatrix(source.orientation),
        createScaleMatrix(width, height),
    );
    return { ...options.size, ...shading, image, matrix };
}
