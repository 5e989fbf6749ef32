// A brush is drawn on the CPU, because only raster images can reach the UI thread. Each image starts from a cached one
// that holds the earlier strokes, so a new stroke costs the same however many there are.
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { getLongEdge, limitSize } from '../../utilities/sizes';
import { getLatestImage } from '../createSource';
import { createRasterTarget } from '../gpu/rasterImages';
import { BlendMode, BlurStyle, PaintStyle, StrokeCap, StrokeJoin } from '../gpu/skiaEnums';
import { STEP_DURATION_MS } from '../gpu/steps';

const IMAGE_LONG_EDGE = 1024;
// Undo redraws only the strokes since the last multiple of this.
const CHECKPOINT_INTERVAL = 25;
// In pixels. It keeps even a hard stroke from showing steps when it is enlarged.
const MIN_SIGMA = 0.5;

/** Coverage is the image's alpha. It falls to 0 at `radius`, over the outer `feather` percent of that. */
function drawStroke(Skia, canvas, size, { points, radius, feather, erase }) {
    const outerRadius = radius * getLongEdge(size);
    const featherWidth = (outerRadius * feather) / 100;
    // Repeating the first point makes a tap a segment of zero length, whose caps form a dot.
    const pixelPoints = [...points.slice(0, 1), ...points].map(({ x, y }) => ({
        x: x * size.width,
        y: y * size.height,
    }));
    const path = Skia.Path.Polygon(pixelPoints, false);
    const blur = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, Math.max(MIN_SIGMA, featherWidth / 4), false);
    const paint = Skia.Paint();
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(2 * outerRadius - featherWidth);
    paint.setMaskFilter(blur);
    paint.setBlendMode(erase ? BlendMode.DstOut : BlendMode.SrcOver);
    canvas.drawPath(path, paint);
    paint.dispose();
    blur.dispose();
    path.dispose();
}

function* drawStrokes(Skia, canvas, size, strokes) {
    let stepStartTime = performance.now();
    for (const stroke of strokes) {
        if (performance.now() - stepStartTime >= STEP_DURATION_MS) {
            yield;
            stepStartTime = performance.now();
        }
        drawStroke(Skia, canvas, size, stroke);
    }
}

/** Returns the image of `strokes`, which `source` owns and caches under names that start with `cacheName`. */
export function* loadBrushImage(Skia, source, cacheName, strokes) {
    const finishedCount = Math.max(0, strokes.length - 1);
    const layers = [
        { name: `${cacheName} checkpoint`, strokeCount: finishedCount - (finishedCount % CHECKPOINT_INTERVAL) },
        { name: `${cacheName} without the last stroke`, strokeCount: finishedCount },
        { name: cacheName, strokeCount: strokes.length },
    ];

    function findLongestPrefix(layerStrokes) {
        const prefixMaps = layers
            .map(({ name }) => source.maps.get(name))
            .filter((map) => map && isEqual(map.key, layerStrokes.slice(0, map.key.length)));
        return maxBy(prefixMaps, ({ key }) => key.length);
    }

    function* updateLayer(name, layerStrokes) {
        const size = limitSize(source, IMAGE_LONG_EDGE);
        const base = findLongestPrefix(layerStrokes);
        const target = createRasterTarget(Skia, size);
        try {
            if (base) {
                target.writeImage(base.image, 0, 0);
            }
            yield* drawStrokes(Skia, target.canvas, size, layerStrokes.slice(base?.key.length));
            getLatestImage(source, name, layerStrokes, target.takeSnapshot);
        } finally {
            target.dispose();
        }
    }

    for (const { name, strokeCount } of layers) {
        const layerStrokes = strokes.slice(0, strokeCount);
        if (!isEqual(source.maps.get(name)?.key, layerStrokes)) {
            yield* updateLayer(name, layerStrokes);
        }
    }
    return source.maps.get(cacheName).image;
}
