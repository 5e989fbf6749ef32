const GRAB_DISTANCE = 26;

/** Returns the edges of `cropRect` in a frame of the given size. */
export function getEdgePositions({ x, y, w, h }, { width, height }) {
    return { left: x * width, top: y * height, right: (x + w) * width, bottom: (y + h) * height };
}

/** Returns the names of the edges that a touch at `point` drags: none inside the crop, and null if it misses it. */
export function findTouchedEdges(point, edgePositions) {
    function findOnAxis(coordinate, startEdge, endEdge) {
        const [start, end] = [edgePositions[startEdge], edgePositions[endEdge]];
        // The middle third of even the smallest crop moves it.
        const innerDistance = Math.min(GRAB_DISTANCE, (end - start) / 3);
        if (coordinate < start - GRAB_DISTANCE || coordinate > end + GRAB_DISTANCE) {
            return null;
        }
        if (coordinate < start + innerDistance) {
            return [startEdge];
        }
        return coordinate > end - innerDistance ? [endEdge] : [];
    }
    const horizontalEdges = findOnAxis(point.x, 'left', 'right');
    const verticalEdges = findOnAxis(point.y, 'top', 'bottom');
    return horizontalEdges && verticalEdges && [...horizontalEdges, ...verticalEdges];
}
