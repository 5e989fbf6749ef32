import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import { DEFAULT_EDIT } from '../../edits/edit';
import { yieldToEventLoop } from '../../utilities/abort';
import { computeLuma } from './luma';
import { findEdgePoints } from './tilt/findEdgePoints';
import { findLines } from './tilt/findLines';
import { scoreRotations } from './tilt/scoreRotations';

const SAMPLE_LONG_EDGE = 512;
const MAX_ROTATION_DEG = 10;
/** Lines that are steeper than this are more likely a hillside or perspective than a tilted camera. */
const MAX_PLAUSIBLE_TILT_DEG = 11;
/** The best rotation must exceed, by this margin and this ratio, the support of all that are this far from it. */
const MIN_SUPPORT_MARGIN = 0.05;
const MIN_SUPPORT_RATIO = 1.2;
const MIN_SEPARATION_DEG = 3;

async function findLinesAlong(luma, axis) {
    await yieldToEventLoop();
    return findLines(findEdgePoints(luma, axis), axis);
}

function selectRotation(candidates) {
    const best = maxBy(candidates, 'support');
    const distantCandidates = candidates.filter(
        ({ rotationDeg }) => Math.abs(rotationDeg - best.rotationDeg) >= MIN_SEPARATION_DEG,
    );
    const secondBest = maxBy(distantCandidates, 'support');
    const requiredSupport = Math.max(secondBest.support + MIN_SUPPORT_MARGIN, secondBest.support * MIN_SUPPORT_RATIO);
    if (best.support < requiredSupport || Math.abs(best.rotationDeg) > MAX_PLAUSIBLE_TILT_DEG) {
        return null;
    }
    return clamp(round(best.rotationDeg, 1), -MAX_ROTATION_DEG, MAX_ROTATION_DEG);
}

/** Returns the `rotationDeg` that levels the unflipped photo, or null where its lines are too short or disagree. */
export async function detectTilt(engine, source) {
    const { pixels, width, height } = engine.renderPixels(source, DEFAULT_EDIT, { longEdge: SAMPLE_LONG_EDGE });
    const luma = computeLuma(pixels);
    const horizontalAxis = { alongSize: width, alongStride: 1, acrossSize: height, acrossStride: width };
    const verticalAxis = { alongSize: height, alongStride: width, acrossSize: width, acrossStride: 1 };
    const horizontalLines = await findLinesAlong(luma, horizontalAxis);
    const verticalLines = await findLinesAlong(luma, verticalAxis);
    return selectRotation(scoreRotations({ horizontalLines, verticalLines, longEdge: Math.max(width, height) }));
}
