// The GPU condenses each 3 × 3 pixels of a reduced photo into a cell. JavaScript then loops over only a thumbnail, and
// still knows how sharp each part is.
import range from 'lodash/range';
import { createScaleMatrix } from '../../utilities/matrices';
import { scaleSize } from '../../utilities/sizes';
import { loadMap } from '../createSource';
import { PASS_HEADER, renderPassImage, renderPassPixels } from '../gpu/passes';
import { getImageSize } from '../gpu/rasterImages';
import { SHADER_LIBRARY } from '../shaderLibrary';

const IMAGE_LONG_EDGE = 768;
const CELL_EDGE = 3;
const PLANE_COUNT = 4;

// The planes lie one below the other: the mean, the lightest and the darkest color, then detail, slope and luma.
const SKSL = `${PASS_HEADER}
    ${SHADER_LIBRARY}
    uniform float planeHeight;

    half4 main(float2 outputPoint) {
        float plane = floor(outputPoint.y / planeHeight);
        float2 center = getImagePoint(outputPoint - float2(0, plane * planeHeight));
        float3 mean = float3(0);
        float3 lightest = float3(0);
        float3 darkest = float3(1);
        float3 detail = float3(0);
        float3 slope = float3(0);
        for (float y = -1; y <= 1; y++) {
            for (float x = -1; x <= 1; x++) {
                float2 point = center + float2(x, y);
                float3 color = readNearestPixel(point);
                mean += color / 9;
                lightest = getLuma(color) > getLuma(lightest) ? color : lightest;
                darkest = getLuma(color) < getLuma(darkest) ? color : darkest;
                if (plane == 3) {
                    const float2 unit = float2(1, 0);
                    detail += abs(readNearestPixel(point - unit) + readNearestPixel(point + unit) - 2 * color) / 9;
                    detail += abs(readNearestPixel(point - unit.yx) + readNearestPixel(point + unit.yx) - 2 * color) / 9;
                    slope += (readNearestPixel(point + 3 * unit) - readNearestPixel(point - 3 * unit)) / 9;
                }
            }
        }
        if (plane < 3) {
            return half4(plane == 0 ? mean : plane == 1 ? lightest : darkest, 1);
        }
        // The strongest channel counts the most. A cloud differs little from a blue sky in blue, and a roof a lot.
        float3 weights = pow(darkest + 0.1, float3(3));
        weights /= dot(weights, float3(1));
        return half4(sqrt(saturate(dot(detail, weights))), dot(abs(slope), weights), getLuma(mean), 1);
    }`;

/** Returns the grid that cellGrid.js describes, from the pixels of the four planes. */
export function unpackCells({ pixels, width, height }) {
    const cellCount = (width * height) / PLANE_COUNT;
    const [colors, lightest, darkest, features] = range(PLANE_COUNT).map((plane) =>
        pixels.subarray(plane * cellCount * 4, (plane + 1) * cellCount * 4),
    );
    const detail = new Float32Array(cellCount);
    const slope = new Uint8Array(cellCount);
    const luma = new Uint8Array(cellCount);
    for (let index = 0, offset = 0; index < cellCount; index++, offset += 4) {
        detail[index] = (features[offset] * features[offset]) / 255;
        slope[index] = features[offset + 1];
        luma[index] = features[offset + 2];
    }
    return { width, height: height / PLANE_COUNT, colors, lightest, darkest, detail, slope, luma };
}

function* renderCells({ gpu, createUneditedPass }) {
    const image = yield* renderPassImage(gpu, yield* createUneditedPass(IMAGE_LONG_EDGE));
    const { width, height } = scaleSize(getImageSize(image), 1 / CELL_EDGE);
    try {
        const planes = yield* renderPassPixels(gpu, {
            sksl: SKSL,
            inputs: { planeHeight: height },
            image,
            matrix: createScaleMatrix(image.width() / width, image.height() / height),
            margin: 2 * CELL_EDGE,
            width,
            height: PLANE_COUNT * height,
        });
        return unpackCells(planes);
    } finally {
        image.dispose();
    }
}

// An export or a thumbnail opens the Editor's working copy again, as another source, so the last cells outlive theirs.
let latestMap = null;

/** Returns the cells of the unedited, uncropped photo. */
export function* loadCells(context) {
    const { contentHash } = context.analysisSource;
    latestMap = yield* loadMap(context.analysisSource, 'cells', function* buildMap() {
        const isCached = contentHash && contentHash === latestMap?.contentHash;
        return isCached ? latestMap : { contentHash, cells: yield* renderCells(context) };
    });
    return latestMap.cells;
}
