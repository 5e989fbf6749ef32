import range from 'lodash/range';
import { convertToDegrees } from '../../../utilities/angles';

const MAX_ROTATION_DEG = 14;
const ROTATION_STEP_DEG = 0.1;
const ROTATION_COUNT = Math.round((2 * MAX_ROTATION_DEG) / ROTATION_STEP_DEG) + 1;
/** A line votes for the rotations within `MIN_SPREAD_DEG + SPREAD_DEG_PIXELS / length` of its own. */
const MIN_SPREAD_DEG = 0.7;
const SPREAD_DEG_PIXELS = 30;
/** Above 1, so that one long line outweighs the same length in fragments. */
const LENGTH_EXPONENT = 2;
/** Perspective tilts a receding horizontal line by any amount, but moves verticals only as the model below allows. */
const VERTICAL_WEIGHT = 2;
/** The change in the slope of verticals over one long edge, when the camera points up or down. */
const CONVERGENCES = range(-0.6, 0.61, 0.02);
const HALF_WEIGHT_CONVERGENCE = 0.6;

function accumulateScores(lines, getRotationTangent, longEdge) {
    const scores = new Float32Array(ROTATION_COUNT);
    for (const line of lines) {
        const rotationDeg = convertToDegrees(Math.atan(getRotationTangent(line)));
        const center = (rotationDeg + MAX_ROTATION_DEG) / ROTATION_STEP_DEG;
        const radius = (MIN_SPREAD_DEG + SPREAD_DEG_PIXELS / line.length) / ROTATION_STEP_DEG;
        const weight = (line.length / longEdge) ** LENGTH_EXPONENT;
        const endIndex = Math.min(ROTATION_COUNT, center + radius);
        for (let index = Math.max(0, Math.ceil(center - radius)); index < endIndex; index++) {
            const distance = (index - center) / radius;
            const closeness = 1 - distance * distance;
            scores[index] += weight * closeness * closeness;
        }
    }
    return scores;
}

/** Verticals meet in a vanishing point, so their slope is linear in their offset, and the roll is the slope at 0. */
async function scoreVerticals(lines, longEdge, yieldIfDue) {
    const bestScores = new Float32Array(ROTATION_COUNT);
    for (const convergence of CONVERGENCES) {
        const scores = accumulateScores(
            lines,
            ({ slope, offset }) => slope - (convergence * offset) / longEdge,
            longEdge,
        );
        const prior = 1 / (1 + Math.abs(convergence) / HALF_WEIGHT_CONVERGENCE);
        for (let index = 0; index < ROTATION_COUNT; index++) {
            bestScores[index] = Math.max(bestScores[index], prior * scores[index]);
        }
        await yieldIfDue();
    }
    return bestScores;
}

/**
 * Returns `{rotationDeg, support}` for each candidate rotation. `support` is the length, as a fraction of `longEdge`,
 * of the single horizon that would be equal evidence to all the lines that the rotation levels.
 */
export async function scoreRotations({ horizontalLines, verticalLines, longEdge }, yieldIfDue) {
    const horizontalScores = accumulateScores(horizontalLines, ({ slope }) => -slope, longEdge);
    const verticalScores = await scoreVerticals(verticalLines, longEdge, yieldIfDue);
    return range(ROTATION_COUNT).map((index) => ({
        rotationDeg: index * ROTATION_STEP_DEG - MAX_ROTATION_DEG,
        support: (horizontalScores[index] + VERTICAL_WEIGHT * verticalScores[index]) ** (1 / LENGTH_EXPONENT),
    }));
}
