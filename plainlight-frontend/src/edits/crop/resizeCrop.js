import meanBy from 'lodash/meanBy';
import { advanceBox, convertRectToBox, getBoxCenter, getBoxSize, getFrame } from './cropBox';
import { setCropBox } from './cropGeometry';

/** The shortest side that a drag leaves, as a fraction of the frame's shorter side. */
const MIN_SIDE_FRACTION = 0.1;
const EDGES = {
    left: { axis: 'x', dimension: 'width', opposite: 'right', direction: -1 },
    right: { axis: 'x', dimension: 'width', opposite: 'left', direction: 1 },
    top: { axis: 'y', dimension: 'height', opposite: 'bottom', direction: -1 },
    bottom: { axis: 'y', dimension: 'height', opposite: 'top', direction: 1 },
};

function getMinSide(frame) {
    return MIN_SIDE_FRACTION * Math.min(frame.width, frame.height);
}

/** Returns the distance between `edge` and its opposite edge once `edge` has moved by `translation`. */
function getDraggedLength(box, edge, translation, frame) {
    const { axis, dimension, direction } = EDGES[edge];
    return getBoxSize(box)[dimension] + direction * translation[axis] * frame[dimension];
}

function resizeFreely(box, { edges, translation }, frame) {
    const targetBox = { ...box };
    for (const edge of edges) {
        const { dimension, opposite, direction } = EDGES[edge];
        const minLength = Math.min(getBoxSize(box)[dimension], getMinSide(frame));
        targetBox[edge] =
            box[opposite] + direction * Math.max(minLength, getDraggedLength(box, edge, translation, frame));
    }
    // After a corner meets the boundary, each of its edges may still be able to advance alone.
    return edges.reduce(
        (currentBox, edge) => advanceBox(currentBox, { ...currentBox, [edge]: targetBox[edge] }, frame),
        advanceBox(box, targetBox, frame),
    );
}

function resizeProportionally(box, { edges, translation }, frame) {
    const size = getBoxSize(box);
    const draggedScale = meanBy(
        edges,
        (edge) => getDraggedLength(box, edge, translation, frame) / size[EDGES[edge].dimension],
    );
    const scale = Math.max(draggedScale, Math.min(1, getMinSide(frame) / Math.min(size.width, size.height)));
    const anchor = getBoxCenter(box);
    for (const edge of edges) {
        anchor[EDGES[edge].axis] = box[EDGES[edge].opposite];
    }
    const targetEntries = Object.entries(EDGES).map(([edge, { axis }]) => [
        edge,
        anchor[axis] + (box[edge] - anchor[axis]) * scale,
    ]);
    return advanceBox(box, Object.fromEntries(targetEntries), frame);
}

/**
 * Drags a handle of the crop as far as it stays valid. `drag` is `{edges, translation, isAspectLocked}`: one edge name
 * for a side or two for a corner, and the movement in fractions of the frame.
 */
export function resizeCrop(geometry, photoSize, drag) {
    const frame = getFrame(photoSize, geometry);
    const resizeBox = drag.isAspectLocked ? resizeProportionally : resizeFreely;
    const box = resizeBox(convertRectToBox(geometry.cropRect, frame), drag, frame);
    return setCropBox(geometry, box, frame);
}
