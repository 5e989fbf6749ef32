const SUGGESTIONS_BY_KEYWORD = [
    [/#unreadable/, { plan: 'A lovely photo!', rationale: '' }],
    [/#out-of-range/, { plan: { exposure: 9, skyStyle: 'stormy' }, rationale: 'As bright as it goes.' }],
    [
        /warm|sunset|golden/i,
        {
            plan: { highlights: -20, temperature: 30, vibrance: 15 },
            rationale: 'Warmer and richer, with highlights held back to keep the glow.',
        },
    ],
    [
        /cool|cold|winter/i,
        {
            plan: { shadows: 20, temperature: -24, saturation: -18 },
            rationale: 'Cooler and softer, with lifted shadows to keep it quiet.',
        },
    ],
    [
        /black and white|mono/i,
        {
            plan: { contrast: 30, saturation: -100, clarity: 15, grain: 20 },
            rationale: 'Black and white, with firmer contrast and a little grain.',
        },
    ],
    [
        /film|faded|matte/i,
        {
            plan: {
                curves: {
                    rgb: [
                        [0, 22],
                        [128, 130],
                        [255, 248],
                    ],
                },
                hsl: { green: { s: -25 } },
                grading: { shadows: { hue: 190, sat: 14 } },
                grain: 25,
            },
            rationale: 'Matte blacks, quieter greens and teal shadows, like a print.',
        },
    ],
];
const DEFAULT_SUGGESTION = {
    plan: { contrast: 12, highlights: -25, shadows: 20, vibrance: 12 },
    rationale: 'More detail at both ends, and a little more color.',
};
const IMITATION_SUGGESTION = { plan: {}, rationale: "Follows the reference's tones and colors." };

function reduceParams(params) {
    const movedSliders = Object.entries(params).filter(([, value]) => typeof value === 'number' && value !== 0);
    return Object.fromEntries(movedSliders.map(([name, value]) => [name, (value * 2) / 3]));
}

/** Returns the unsanitized `{plan, rationale}` that the canned aiService and the model stand-in both answer with. */
function getCannedSuggestion({ kind, prompt, params }) {
    if (kind === 'imitate') {
        return IMITATION_SUGGESTION;
    }
    if (/\bless\b/i.test(prompt)) {
        return { plan: reduceParams(params), rationale: 'The same look, held back a little.' };
    }
    return SUGGESTIONS_BY_KEYWORD.find(([pattern]) => pattern.test(prompt))?.[1] ?? DEFAULT_SUGGESTION;
}

module.exports = { getCannedSuggestion };
