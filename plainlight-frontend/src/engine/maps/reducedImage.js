import { getLongEdge } from '../../utilities/sizes';
import { loadMap } from '../createSource';
import { createReductionPass } from '../gpu/createReductionPass';
import { renderPassImage } from '../gpu/passes';

/** Returns the image of `source` reduced to `longEdge`. The source owns it. */
export function* loadReducedImage(gpu, source, longEdge, onProgress) {
    if (longEdge >= getLongEdge(source)) {
        return source.image;
    }
    const map = yield* loadMap(source, `reduced to ${longEdge}`, function* buildMap() {
        return { image: yield* renderPassImage(gpu, createReductionPass(source.image, longEdge), onProgress) };
    });
    return map.image;
}
