// A brush is drawn on the CPU, because only raster images can reach the UI thread. Each image starts from a cached one
// that holds the earlier strokes, so a new stroke costs the same however many there are.
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { getLongEdge, limitSize } from '../../utilities/sizes';
import { getLatestImage } from '../createSource';
import { createRasterTarget } from '../gpu/rasterImages';
import { BlendMode, BlurStyle, PaintStyle, StrokeCap, StrokeJoin } from '../gpu/skiaEnums';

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

function drawStrokes(Skia, size, baseImage, strokes) {
    const target = createRasterTarget(Skia, size);
    try {
        if (baseImage) {
            target.writeImage(baseImage, 0, 0);
        }
        strokes.forEach((stroke) => drawStroke(Skia, target.canvas, size, stroke));
        return target.takeSnapshot();
    } finally {
        target.dispose();
    }
}

/** Returns the image of `strokes`, which `source` owns and caches under names that start with `cacheName`. */
export function getBrushImage(Skia, source, cacheName, strokes) {
    const finishedCount = Math.max(0, strokes.length - 1);
    const layers = [
        { name: `${cacheName} checkpoint`, strokeCount: finishedCount - (finishedCount % CHECKPOINT_INTERVAL) },
        { name: `${cacheName} without the last stroke`, strokeCount: finishedCount },
        { name: cacheName, strokeCount: strokes.length },
    ];

    function drawLayer(layerStrokes) {
        const prefixMaps = layers
            .map(({ name }) => source.maps.get(name))
            .filter((map) => map && isEqual(map.key, layerStrokes.slice(0, map.key.length)));
        const base = maxBy(prefixMaps, ({ key }) => key.length);
        return drawStrokes(Skia, limitSize(source, IMAGE_LONG_EDGE), base?.image, layerStrokes.slice(base?.key.length));
    }

    const images = layers.map(({ name, strokeCount }) => {
        const layerStrokes = strokes.slice(0, strokeCount);
        return getLatestImage(source, name, layerStrokes, () => drawLayer(layerStrokes));
    });
    return images.at(-1);
}
