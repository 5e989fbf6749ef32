export function getLongEdge({ width, height }) {
    return Math.max(width, height);
}

/** Returns a whole size of at least 1 × 1. */
export function scaleSize({ width, height }, scale) {
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Scales `size` down so that its longer side is at most `longEdge`. */
export function limitSize(size, longEdge) {
    return scaleSize(size, Math.min(1, (longEdge ?? Infinity) / getLongEdge(size)));
}

/** Returns the largest whole size that has the aspect ratio of `size` and fits in `bounds`. */
export function fitSize(size, bounds) {
    return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}
