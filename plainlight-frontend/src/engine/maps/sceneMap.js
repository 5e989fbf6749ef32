import { limitSize } from '../../utilities/sizes';
import { loadMap } from '../createSource';
import { createReductionPass } from '../gpu/createReductionPass';
import { renderPassPixels } from '../gpu/passes';
import { createImageFromPixels } from '../gpu/rasterImages';
import { computeBilateralGrid } from './bilateralGrid';
import { estimateHaze } from './estimateHaze';

const THUMBNAIL_LONG_EDGE = 192;
const GRID_LONG_EDGE = 32;

/**
 * Returns the large-scale analysis of `source`: `{image, gridSize}` of its bilateral grid, `airlight` and `darkFloor`.
 */
export function loadSceneMap(gpu, source) {
    return loadMap(source, 'scene', function* buildMap() {
        const thumbnail = yield* renderPassPixels(
            gpu,
            createReductionPass(source.image, THUMBNAIL_LONG_EDGE, source.orientation),
        );
        const gridSize = limitSize(thumbnail, GRID_LONG_EDGE);
        const image = createImageFromPixels(gpu.Skia, computeBilateralGrid(thumbnail, gridSize));
        return { image, gridSize, ...estimateHaze(thumbnail) };
    });
}
