import { computeLuma } from '../luma';

/**
 * Returns the share (0..1) of the contrast of `sample` that is not a linear function of `originalLuma`. It rises as
 * an edit crushes one part of the tonal range or reorders the brightness of colors.
 */
export function measureToneDistortion(originalLuma, sample) {
    const luma = computeLuma(sample.pixels);
    const count = luma.length;
    let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
    for (let index = 0; index < count; index++) {
        const x = originalLuma[index];
        const y = luma[index];
        sumX += x;
        sumY += y;
        sumXX += x * x;
        sumYY += y * y;
        sumXY += x * y;
    }
    const varianceProduct = (count * sumXX - sumX * sumX) * (count * sumYY - sumY * sumY);
    const squaredCorrelation = varianceProduct > 0 ? (count * sumXY - sumX * sumY) ** 2 / varianceProduct : 1;
    return Math.sqrt(Math.max(0, 1 - squaredCorrelation));
}
