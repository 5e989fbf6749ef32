import clamp from 'lodash/clamp';

/**
 * Returns what a zoomed preview shows: `frame`, the photo's visible rectangle in the container, in points; `region`,
 * the same in fractions of the output; and `magnification`, in screen pixels per output pixel. The region starts on a
 * whole pixel, so nothing is resampled at 100%. `zoomState` is ResumableZoom's.
 */
export function getZoomViewport(zoomState, outputSize, pixelRatio) {
    const { containerSize, childSize, scale, translateX, translateY } = zoomState;
    const magnification = (childSize.width * scale * pixelRatio) / outputSize.width;

    function measureAxis(dimension, translation) {
        const zoomedLength = childSize[dimension] * scale;
        const photoStart = (containerSize[dimension] - zoomedLength) / 2 + translation;
        const length = Math.round(Math.min(zoomedLength, containerSize[dimension]));
        const regionLength = Math.min(1, (length * pixelRatio) / magnification / outputSize[dimension]);
        const startPixel = Math.round((-photoStart / zoomedLength) * outputSize[dimension]);
        const regionStart = clamp(startPixel / outputSize[dimension], 0, 1 - regionLength);
        return { start: Math.max(0, Math.round(photoStart)), length, regionStart, regionLength };
    }

    const horizontal = measureAxis('width', translateX);
    const vertical = measureAxis('height', translateY);
    return {
        magnification,
        frame: { left: horizontal.start, top: vertical.start, width: horizontal.length, height: vertical.length },
        region: {
            x: horizontal.regionStart,
            y: vertical.regionStart,
            w: horizontal.regionLength,
            h: vertical.regionLength,
        },
    };
}
