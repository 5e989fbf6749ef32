const mapValues = require('lodash/mapValues');
const pickBy = require('lodash/pickBy');
const { isContentRequest, listRequests } = require('./parsePrompt');

function defineLook(pattern, plan, rationale) {
    return { pattern, plan, rationale };
}

const MATTE_CURVE = [
    [0, 22],
    [128, 130],
    [255, 248],
];
/** The first look that matches the prompt is the answer. */
const LOOKS = [
    defineLook(/#unreadable/, 'A lovely photo!', ''),
    defineLook(/#out-of-range/, { exposure: 9, skyStyle: 'stormy' }, 'As bright as it goes.'),
    defineLook(/#unchanged/, {}, 'This photo already has that look.'),
    defineLook(
        /warm|sunset|golden/,
        { highlights: -20, temperature: 30, vibrance: 15 },
        'Warmer and richer, with highlights held back to keep the glow.',
    ),
    defineLook(
        /cool|cold|winter/,
        { shadows: 20, temperature: -24, saturation: -18 },
        'Cooler and softer, with lifted shadows to keep it quiet.',
    ),
    defineLook(
        /black and white|mono/,
        { contrast: 30, saturation: -100, clarity: 15, grain: 20 },
        'Black and white, with firmer contrast and a little grain.',
    ),
    defineLook(
        /film|faded|matte/,
        {
            curves: { rgb: MATTE_CURVE },
            hsl: { green: { s: -25 } },
            grading: { shadows: { hue: 190, sat: 14 } },
            grain: 25,
        },
        'Matte blacks, quieter greens and teal shadows, like a print.',
    ),
    defineLook(/green.* cast/, { tint: 15 }, 'A little magenta, to cancel the green.'),
    defineLook(/shadows/, { shadows: 45 }, 'More to see in the dark areas.'),
    defineLook(/vignette/, { vignette: -30 }, 'Darker corners, to hold the eye in the middle.'),
    defineLook(/flat/, { contrast: -30 }, 'Gentler steps between light and dark.'),
    defineLook(/contrast|punch/, { contrast: 30 }, 'Firmer contrast.'),
    defineLook(/muted|subdued/, { saturation: -35 }, 'Quieter colors.'),
    defineLook(/vivid|colou?rful/, { vibrance: 30, saturation: 15 }, 'Stronger colors.'),
    defineLook(/bright|airy/, { exposure: 0.5, highlights: -15 }, 'Brighter, without losing the highlights.'),
    defineLook(/dark|moody/, { exposure: -0.6, contrast: 10 }, 'Darker and a little firmer.'),
];
const DEFAULT_LOOK = {
    plan: { contrast: 12, highlights: -25, shadows: 20, vibrance: 12 },
    rationale: 'More detail at both ends, and a little more color.',
};
const EMPTY_LOOK = { plan: {}, rationale: '' };

// Nothing here sees the photo, so the subject is assumed to be just above its center.
const SUBJECT_REGION = { type: 'radial', center: { x: 0.5, y: 0.42 }, radiusX: 0.25, radiusY: 0.3 };
const PARTS = [
    { pattern: /\b(sky|clouds)\b/, name: 'Sky', region: { type: 'sky' } },
    { pattern: /\bbackground\b(?! cast)/, name: 'Background', region: { ...SUBJECT_REGION, invert: true } },
    { pattern: /\b(subject|faces?|person|her|him)\b/, name: 'Subject', region: SUBJECT_REGION },
    {
        pattern: /\bforeground\b/,
        name: 'Foreground',
        region: { type: 'linear', from: { x: 0.5, y: 0.9 }, to: { x: 0.5, y: 0.5 } },
    },
];
const PART_ADJUSTMENTS = [
    { pattern: /dark/, offsets: { exposure: -0.7, highlights: -20 }, adjective: 'darker' },
    { pattern: /bright|lighten|lighter|lift/, offsets: { exposure: 0.5, shadows: 15 }, adjective: 'brighter' },
    { pattern: /warm/, offsets: { temperature: 20 }, adjective: 'warmer' },
    { pattern: /cool|cold/, offsets: { temperature: -20 }, adjective: 'cooler' },
    { pattern: /deep|blue|vivid/, offsets: { saturation: 25, dehaze: 15 }, adjective: 'richer' },
    { pattern: /dramatic|contrast/, offsets: { contrast: 25, clarity: 25 }, adjective: 'more dramatic' },
];

function reduceParams(params) {
    const movedSliders = pickBy(params, (value) => typeof value === 'number' && value !== 0);
    return mapValues(movedSliders, (value) => (value * 2) / 3);
}

/** Returns the `{part, adjustment}` that `clause` asks for, or null if it does not adjust one part of the photo. */
function parseLocalRequest(clause) {
    const part = PARTS.find(({ pattern }) => pattern.test(clause));
    const adjustment = PART_ADJUSTMENTS.find(({ pattern }) => pattern.test(clause));
    return part && adjustment && !isContentRequest(clause) ? { part, adjustment } : null;
}

function buildMask({ part: { name, region }, adjustment }, currentMasks) {
    const currentMask = currentMasks.find((mask) => mask.name === name);
    const params = mapValues(adjustment.offsets, (offset, path) => (currentMask?.params[path] ?? 0) + offset);
    return currentMask ? { name, params } : { name, region, params };
}

function suggestChanges(clauses, { params, masks: currentMasks }) {
    if (clauses.some((clause) => /\bless\b/.test(clause))) {
        const masks = currentMasks?.map((mask) => ({ name: mask.name, params: reduceParams(mask.params) }));
        return { plan: reduceParams(params), masks, rationale: 'The same look, held back a little.' };
    }
    const localClauses = currentMasks ? clauses.filter(parseLocalRequest) : [];
    const localRequests = localClauses.map(parseLocalRequest);
    const globalText = clauses.filter((clause) => !localClauses.includes(clause)).join(' and ');
    const look =
        LOOKS.find(({ pattern }) => pattern.test(globalText)) ?? (localRequests.length > 0 ? EMPTY_LOOK : DEFAULT_LOOK);
    const sentences = localRequests.map(
        ({ part, adjustment }) => `A ${adjustment.adjective} ${part.name.toLowerCase()}.`,
    );
    return {
        plan: look.plan,
        masks: currentMasks && localRequests.map((localRequest) => buildMask(localRequest, currentMasks)),
        rationale: [look.rationale, ...sentences].join(' ').trim(),
    };
}

/**
 * Returns the unsanitized model reply, `{contentChangeRequested, plan, masks, rationale}`, that the canned aiService and
 * the model stand-in both answer a plan request with.
 */
function getCannedSuggestion(request) {
    if (request.kind === 'imitate') {
        return { contentChangeRequested: false, plan: {}, rationale: "Follows the reference's tones and colors." };
    }
    const clauses = listRequests(request.prompt);
    return { contentChangeRequested: clauses.some(isContentRequest), ...suggestChanges(clauses, request) };
}

module.exports = { getCannedSuggestion };
