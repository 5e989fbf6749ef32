import clamp from 'lodash/clamp';

/** Returns the zoomed photo's rectangle in its container, in points. `zoomState` is react-native-zoom-toolkit's. */
export function getPhotoRect({ containerSize, childSize, scale, translateX, translateY }) {
    'worklet';
    const width = childSize.width * scale;
    const height = childSize.height * scale;
    const left = (containerSize.width - width) / 2 + translateX;
    const top = (containerSize.height - height) / 2 + translateY;
    return { left, top, width, height };
}

/**
 * Returns what a zoomed preview shows: `frame`, the photo's visible rectangle in the container, in points; `region`,
 * the same in fractions of the output; and `magnification`, in screen pixels per output pixel. The region starts on a
 * whole pixel, so nothing is resampled at 100%.
 */
export function getZoomViewport(zoomState, outputSize, pixelRatio) {
    const photoRect = getPhotoRect(zoomState);
    const magnification = (photoRect.width * pixelRatio) / outputSize.width;

    function measureAxis(dimension, photoStart) {
        const zoomedLength = photoRect[dimension];
        const length = Math.round(Math.min(zoomedLength, zoomState.containerSize[dimension]));
        const regionLength = Math.min(1, (length * pixelRatio) / magnification / outputSize[dimension]);
        const startPixel = Math.round((-photoStart / zoomedLength) * outputSize[dimension]);
        const regionStart = clamp(startPixel / outputSize[dimension], 0, 1 - regionLength);
        return { start: Math.max(0, Math.round(photoStart)), length, regionStart, regionLength };
    }

    const horizontal = measureAxis('width', photoRect.left);
    const vertical = measureAxis('height', photoRect.top);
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
