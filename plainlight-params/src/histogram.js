import sum from 'lodash/sum.js';

/**
 * Locates the `quantile` (0..1) of the histogram `counts`. Returns the `binIndex` that holds it, and the `binFraction`
 * of that bin's count that lies below it.
 */
export function findQuantile(counts, quantile) {
    let remainingCount = sum(counts) * quantile;
    let binIndex = 0;
    while (remainingCount > counts[binIndex]) {
        remainingCount -= counts[binIndex];
        binIndex++;
    }
    return { binIndex, binFraction: remainingCount / counts[binIndex] };
}
