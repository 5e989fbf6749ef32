export const CHANNEL_COLORS = { r: '#FF5C5C', g: '#52D976', b: '#5C9BFF' };

/**
 * Returns the count that fills the plot's height. It skips the end bins, whose clipped pixels would flatten the rest.
 */
export function getPeakCount(...channelCounts) {
    return Math.max(1, ...channelCounts.flatMap((counts) => Array.from(counts).slice(1, -1)));
}

/** Returns the SVG path of the area under one channel's `counts`. */
export function buildHistogramPath(counts, peakCount, { width, height }) {
    const vertices = Array.from(counts, (count, index) => {
        const x = (index / (counts.length - 1)) * width;
        const y = (1 - Math.min(1, count / peakCount)) * height;
        return `L${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M0 ${height} ${vertices.join(' ')} L${width} ${height} Z`;
}
