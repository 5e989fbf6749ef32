import clamp from 'lodash/clamp';

function getVisibleRange(containerLength, scaledLength, translation) {
    const length = Math.min(1, containerLength / scaledLength);
    const center = 0.5 - translation / scaledLength;
    return [clamp(center - length / 2, 0, 1 - length), length];
}

/** Takes the zoom toolkit's state and returns the part of the photo on screen as `{x, y, w, h}`, in fractions. */
export function getVisibleRegion({ containerSize, childSize, scale, translateX, translateY }) {
    const [x, w] = getVisibleRange(containerSize.width, childSize.width * scale, translateX);
    const [y, h] = getVisibleRange(containerSize.height, childSize.height * scale, translateY);
    return { x, y, w, h };
}
