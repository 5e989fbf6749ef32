import mapValues from 'lodash/mapValues';
import { mergeParams, PARAM_TABLE, pickParams } from 'plainlight-params';
import { fitImitation } from '../engine/analysis/fitImitation';
import { computeLuma } from '../engine/analysis/luma';
import { renderSample } from '../engine/analysis/renderSample';

const SAMPLE_LONG_EDGE = 24;
const LOOK_PATHS = PARAM_TABLE.filter(({ isSuggestible, group }) => isSuggestible && group !== 'detail').map(
    ({ path }) => path,
);
const MONOCHROME_SATURATION = -100;
/** In levels. A smaller difference is not mentioned. */
const MIN_DIFFERENCE = 4;
/** The words for a decrease and an increase of each measure. */
const TONE_WORDS = { brightness: ['darker', 'brighter'], contrast: ['softer', 'punchier'] };
const COLOR_WORDS = { warmth: ['cooler', 'warmer'], chroma: ['more muted', 'more colorful'] };

function measureLook({ pixels }) {
    const luma = computeLuma(pixels);
    const sums = { brightness: 0, squaredLuma: 0, warmth: 0, chroma: 0 };
    luma.forEach((level, index) => {
        const [red, green, blue] = pixels.subarray(4 * index, 4 * index + 3);
        sums.brightness += level;
        sums.squaredLuma += level * level;
        sums.warmth += red - blue;
        sums.chroma += Math.max(red, green, blue) - Math.min(red, green, blue);
    });
    const { squaredLuma, ...means } = mapValues(sums, (sum) => sum / luma.length);
    return { ...means, contrast: Math.sqrt(Math.max(0, squaredLuma - means.brightness ** 2)) };
}

function describeDifference(before, after, { isMonochrome }) {
    const wordsByMeasure = isMonochrome ? TONE_WORDS : { ...TONE_WORDS, ...COLOR_WORDS };
    const words = Object.entries(wordsByMeasure)
        .filter(([measure]) => Math.abs(after[measure] - before[measure]) >= MIN_DIFFERENCE)
        .map(([measure, [decrease, increase]]) => (after[measure] < before[measure] ? decrease : increase));
    const summary = [...(isMonochrome ? ['black and white'] : []), ...words].join(', ');
    return summary ? `Closer to the reference: ${summary}.` : 'Small changes, toward the tones of the reference.';
}

/**
 * Fits `source` to the source `reference`, with the options of `fitImitation`, and returns `{plan, rationale}`.
 * The plan names every param of the look, so that it gives the same picture whatever edit it is later applied to.
 * The rationale is measured on that picture, because the model's own describes values that the fit replaces.
 */
export async function imitateReference(engine, fitOptions) {
    const { source, edit } = fitOptions;
    await engine.loadLut(edit);
    const fittedParams = mergeParams(edit.params, await fitImitation(engine, fitOptions));
    const [before, after] = [edit.params, fittedParams].map((params) =>
        measureLook(renderSample(engine, source, edit, { params, longEdge: SAMPLE_LONG_EDGE })),
    );
    const isMonochrome = fittedParams.saturation === MONOCHROME_SATURATION;
    return {
        plan: pickParams(fittedParams, LOOK_PATHS),
        rationale: describeDifference(before, after, { isMonochrome }),
    };
}
