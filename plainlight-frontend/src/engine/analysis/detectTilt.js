import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import { DEFAULT_EDIT } from '../../edits/edit';
import { createTimeSlicer } from '../../utilities/abort';
import { getLongEdge } from '../../utilities/sizes';
import { createLumaImage, findLines } from './lines/findLines';
import { scoreRotations } from './lines/scoreRotations';

const SAMPLE_LONG_EDGE = 512;
const MAX_ROTATION_DEG = 10;
/** About 20°: the largest tilt, plus as much again for verticals that converge. */
const MAX_SLOPE = 0.36;
/** Lines that are steeper than this are more likely a hillside or perspective than a tilted camera. */
const MAX_PLAUSIBLE_TILT_DEG = 11;
/** The best rotation must exceed, by this margin and this ratio, the support of all that are this far from it. */
const MIN_SUPPORT_MARGIN = 0.05;
const MIN_SUPPORT_RATIO = 1.2;
const MIN_SEPARATION_DEG = 3;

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
export async function detectTilt(engine, source, { signal } = {}) {
    const yieldIfDue = createTimeSlicer(signal);
    const sample = engine.renderPixels(source, DEFAULT_EDIT, { longEdge: SAMPLE_LONG_EDGE });
    const image = await createLumaImage(sample, yieldIfDue);
    const horizontalLines = await findLines(image, { direction: 'horizontal', maxSlope: MAX_SLOPE }, yieldIfDue);
    const verticalLines = await findLines(image, { direction: 'vertical', maxSlope: MAX_SLOPE }, yieldIfDue);
    const longEdge = getLongEdge(image);
    return selectRotation(await scoreRotations({ horizontalLines, verticalLines, longEdge }, yieldIfDue));
}
