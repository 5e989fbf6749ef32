// Lines that are vertical in the world meet in one vanishing point, so slope = lean − convergence × offset for each.
// Every pair of long lines proposes such a fit, and the best supported one is refined by reweighted least squares.
// Offsets and lengths are in long edges of the photo.
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { DEFAULT_EDIT } from '../../edits/edit';
import { getOrientation } from '../../edits/geometry';
import { createTimeSlicer } from '../../utilities/abort';
import { getLongEdge } from '../../utilities/sizes';
import { createLumaImage, findLines } from './lines/findLines';

const SAMPLE_LONG_EDGE = 640;
/** About 29°, which a wall at the side of a wide-angle photo can reach. */
const MAX_SLOPE = 0.56;
const PROPOSING_LINE_COUNT = 20;
const REFINEMENT_COUNT = 10;
/** A line agrees with a fit within a slope that grows from this minimum as the line gets shorter. */
const MIN_SLOPE_TOLERANCE = 0.025;
const ENDPOINT_TOLERANCE = 0.002;
/** Above 1, so that one long line outweighs the same length in fragments. */
const LENGTH_EXPONENT = 1.5;
/** Lines that lean or converge more than this are more likely a road or a pier than walls. */
const MAX_LEAN = 0.27;
const MAX_CONVERGENCE = 1.2;
/** The standard deviation of offsets below which lines, such as the sides of one pole, do not show convergence. */
const MIN_OFFSET_SPREAD = 0.06;
/** The agreeing lines need this share of all the lines' length, and this product of that share and their length. */
const MIN_SUPPORT_SHARE = 0.35;
const MIN_EVIDENCE = 0.45;

function getSlopeTolerance({ length }) {
    return Math.hypot(MIN_SLOPE_TOLERANCE, ENDPOINT_TOLERANCE / length);
}

/** Returns Tukey's biweight: 1 for a line through the fit's vanishing point, and 0 for an outlier. */
function measureAgreement(line, { lean, convergence }) {
    const error = (line.slope - lean + convergence * line.offset) / getSlopeTolerance(line);
    return Math.abs(error) < 1 ? (1 - error ** 2) ** 2 : 0;
}

function fitLines(lines, weights) {
    const computeMean = (getValue) => sum(lines.map((line, index) => weights[index] * getValue(line))) / sum(weights);
    const meanOffset = computeMean(({ offset }) => offset);
    const offsetVariance = computeMean(({ offset }) => (offset - meanOffset) ** 2);
    const convergence = -computeMean(({ offset, slope }) => (offset - meanOffset) * slope) / offsetVariance;
    const lean = computeMean(({ slope }) => slope) + convergence * meanOffset;
    return { lean, convergence, offsetSpread: Math.sqrt(offsetVariance) };
}

function isPlausible({ lean, convergence, offsetSpread }) {
    return Math.abs(lean) <= MAX_LEAN && Math.abs(convergence) <= MAX_CONVERGENCE && offsetSpread >= MIN_OFFSET_SPREAD;
}

async function proposeFit(lines, yieldIfDue) {
    const longLines = orderBy(lines, 'length', 'desc').slice(0, PROPOSING_LINE_COUNT);
    const pairs = longLines.flatMap((first, index) => longLines.slice(index + 1).map((second) => [first, second]));
    const proposals = [];
    for (const fit of pairs.map((pair) => fitLines(pair, [1, 1])).filter(isPlausible)) {
        const score = sumBy(lines, (line) => line.length ** LENGTH_EXPONENT * measureAgreement(line, fit));
        proposals.push({ fit, score });
        await yieldIfDue();
    }
    return maxBy(proposals, 'score')?.fit;
}

function refineFit(lines, initialFit) {
    let fit = initialFit;
    const getWeight = (line) => (measureAgreement(line, fit) * line.length) / getSlopeTolerance(line) ** 2;
    for (let iteration = 0; iteration < REFINEMENT_COUNT; iteration++) {
        fit = fitLines(lines, lines.map(getWeight));
    }
    return fit;
}

function isWellSupported(lines, fit) {
    const supportLength = sumBy(lines, (line) => line.length * measureAgreement(line, fit));
    const supportShare = supportLength / sumBy(lines, 'length');
    return supportShare >= MIN_SUPPORT_SHARE && supportShare * supportLength >= MIN_EVIDENCE;
}

/**
 * Returns the `{lean, convergence}` of the verticals in the whole photo, flipped and turned as in `edit`, for
 * `makeVerticalsUpright`. Returns null where its lines are too few or disagree.
 */
export async function detectVerticals(engine, source, edit, { signal } = {}) {
    const yieldIfDue = createTimeSlicer(signal);
    const orientedEdit = { ...DEFAULT_EDIT, ...getOrientation(edit) };
    const sample = engine.renderPixels(source, orientedEdit, { longEdge: SAMPLE_LONG_EDGE });
    const image = await createLumaImage(sample, yieldIfDue);
    const longEdge = getLongEdge(image);
    const lines = (await findLines(image, { direction: 'vertical', maxSlope: MAX_SLOPE }, yieldIfDue)).map(
        ({ slope, offset, length }) => ({ slope, offset: offset / longEdge, length: length / longEdge }),
    );
    const proposedFit = await proposeFit(lines, yieldIfDue);
    if (!proposedFit) {
        return null;
    }
    const fit = refineFit(lines, proposedFit);
    return isPlausible(fit) && isWellSupported(lines, fit) ? { lean: fit.lean, convergence: fit.convergence } : null;
}
