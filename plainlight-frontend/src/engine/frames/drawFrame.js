import { converter, formatHex } from 'culori';
import memoize from 'lodash/memoize';
import { ClipOp, FilterMode, MipmapMode } from '../gpu/skiaEnums';

const COLOR_CONVERTERS = { srgb: converter('rgb'), 'display-p3': converter('p3') };

/**
 * Draws a plan from `scalePlan` on `canvas`, for the preview and the export alike. Skia converts no colors here:
 * `images`, one for each cell, must already be in `colorSpace`, and the frame's own colors are converted to it.
 */
export function drawFrame(canvas, plan, { Skia, typesetter, images, colorSpace }) {
    const convertColor = memoize((cssColor) => {
        const { r, g, b } = COLOR_CONVERTERS[colorSpace](cssColor);
        return Skia.Color(formatHex({ mode: 'rgb', r, g, b }));
    });

    function createRoundedRect({ x, y, width, height, radius = 0 }) {
        return { rect: { x, y, width, height }, rx: radius, ry: radius };
    }

    function fillShape(cssColor, draw) {
        const paint = Skia.Paint();
        paint.setColor(convertColor(cssColor));
        draw(paint);
        paint.dispose();
    }

    function drawRect(shape) {
        fillShape(shape.color, (paint) => canvas.drawRRect(createRoundedRect(shape), paint));
    }

    function drawArrow({ x, y, size, color }) {
        const path = Skia.Path.MakeFromSVGString(`M${x} ${y} l${size} ${size / 2} l${-size} ${size / 2} Z`);
        fillShape(color, (paint) => canvas.drawPath(path, paint));
        path.dispose();
    }

    function drawText(line) {
        typesetter.drawLine(canvas, line, convertColor(line.color));
    }

    function drawGroup({ x, y, rotationDeg, shapes }) {
        canvas.save();
        canvas.translate(x, y);
        canvas.rotate(rotationDeg, 0, 0);
        drawShapes(shapes);
        canvas.restore();
    }

    function drawShapes(shapes) {
        const drawFunctions = { arrow: drawArrow, group: drawGroup, rect: drawRect, text: drawText };
        shapes.forEach((shape) => drawFunctions[shape.type](shape));
    }

    /** Fills `cell` with `image`. Where rounding made their ratios differ, the excess is trimmed, not stretched. */
    function drawPhoto(image, cell) {
        const scale = Math.min(image.width() / cell.width, image.height() / cell.height);
        const sourceRect = { x: 0, y: 0, width: cell.width * scale, height: cell.height * scale };
        const target = createRoundedRect(cell);
        canvas.save();
        canvas.clipRRect(target, ClipOp.Intersect, true);
        if (scale === 1) {
            // On a CPU surface, an unfiltered copy is many times faster.
            canvas.drawImage(image, cell.x, cell.y);
        } else {
            canvas.drawImageRectOptions(image, sourceRect, target.rect, FilterMode.Linear, MipmapMode.Linear, null);
        }
        canvas.restore();
    }

    drawRect({ x: 0, y: 0, width: plan.width, height: plan.height, color: plan.backgroundColor });
    canvas.save();
    canvas.scale(plan.scale, plan.scale);
    drawShapes(plan.shapes);
    canvas.restore();
    plan.cells.forEach((cell, index) => drawPhoto(images[index], cell));
}
