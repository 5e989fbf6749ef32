import range from 'lodash/range';
import mean from 'lodash/mean';
import { computeLuma } from './luma';
import { NEUTRAL_EDIT } from './renderSample';
import { findEdgePoints } from './tilt/findEdgePoints';

const SAMPLE_LONG_EDGE = 512;
const ANGLES_DEG = range(-10, 10.1, 0.25);
const MIN_PEAK_RATIO = 1.8;

function scoreAngle(points, angleDeg) {
    const slope = Math.tan((angleDeg * Math.PI) / 180);
    const votes = new Float32Array(2 * SAMPLE_LONG_EDGE);
    for (const { along, across, weight } of points) {
        votes[Math.round(across - slope * along + SAMPLE_LONG_EDGE)] += weight;
    }
    return votes.reduce((total, vote) => total + vote ** 4, 0);
}

/** Returns the `rotationDeg` that levels the unflipped photo, or null where nothing in it shows what level is. */
export async function detectTilt(engine, source) {
    const { pixels, width, height } = engine.renderPixels(source, NEUTRAL_EDIT, { longEdge: SAMPLE_LONG_EDGE });
    const luma = computeLuma(pixels);
    const horizontalPoints = findEdgePoints(luma, {
        alongSize: width,
        alongStride: 1,
        acrossSize: height,
        acrossStride: width,
    });
    const verticalPoints = findEdgePoints(luma, {
        alongSize: height,
        alongStride: width,
        acrossSize: width,
        acrossStride: 1,
    });
    const scores = ANGLES_DEG.map(
        (angleDeg) => scoreAngle(horizontalPoints, -angleDeg) + scoreAngle(verticalPoints, angleDeg),
    );
    const bestScore = Math.max(...scores);
    return bestScore > MIN_PEAK_RATIO * mean(scores) ? ANGLES_DEG[scores.indexOf(bestScore)] : null;
}
