// A case has a `prompt`, the partial `edit` that it starts from, and `checks` of the picture before and after its plan.
// The content note must appear exactly if `isContentChange` is set.
import { sanitizeMasks } from 'plainlight-params';

/** In levels. A smaller difference is hard to see. */
const MIN_CHANGE = 2;
const MAX_SPILL = 5;
const MAX_MONOCHROME_CHROMA = 8;

function defineCheck(expectation, isMet) {
    return (region, measure) => ({ region, measure, expectation, isMet });
}

const expectRise = defineCheck('rise', (before, after) => after - before >= MIN_CHANGE);
const expectFall = defineCheck('fall', (before, after) => before - after >= MIN_CHANGE);
const expectSame = defineCheck('stay', (before, after) => Math.abs(after - before) <= MAX_SPILL);
const expectNone = defineCheck('vanish', (before, after) => after <= MAX_MONOCHROME_CHROMA);

const WARM_EDIT = { params: { temperature: 45 } };
const DARK_SKY_EDIT = {
    masks: sanitizeMasks([{ name: 'Sky', components: [{ type: 'sky' }], params: { exposure: -0.9 } }]),
};

function defineCase(prompt, checks, options) {
    return { prompt, checks, edit: {}, isContentChange: false, allowsNewMask: true, ...options };
}

export const CASES_BY_GROUP = {
    'Whole photo': [
        defineCase('make it warmer', [expectRise('picture', 'warmth')]),
        defineCase('cool, quiet winter morning', [expectFall('picture', 'warmth')]),
        defineCase('bright and airy', [expectRise('picture', 'brightness')]),
        defineCase('dark and moody', [expectFall('picture', 'brightness')]),
        defineCase('more contrast', [expectRise('picture', 'contrast')]),
        defineCase('vivid colors', [expectRise('picture', 'chroma')]),
        defineCase('muted colors', [expectFall('picture', 'chroma')]),
        defineCase('plain black and white', [expectNone('picture', 'chroma')]),
        defineCase('open up the shadows', [expectRise('tree', 'brightness')]),
    ],
    'Parts of the photo': [
        defineCase('darken the sky', [expectFall('sky', 'brightness'), expectSame('foreground', 'brightness')]),
        defineCase('warm only the sky', [expectRise('sky', 'warmth'), expectSame('foreground', 'warmth')]),
        defineCase('brighten her face', [expectRise('face', 'brightness'), expectSame('foreground', 'brightness')]),
        defineCase('darken the foreground', [expectFall('foreground', 'brightness'), expectSame('sky', 'brightness')]),
        defineCase('darken the background', [expectFall('sky', 'brightness'), expectSame('face', 'brightness')]),
        defineCase('darken the sky and warm her face', [
            expectFall('sky', 'brightness'),
            expectRise('face', 'warmth'),
            expectSame('foreground', 'brightness'),
            expectSame('foreground', 'warmth'),
        ]),
    ],
    'Follow-ups': [
        defineCase('a little less', [expectFall('picture', 'warmth')], { edit: WARM_EDIT }),
        defineCase('keep the colors, but go brighter', [expectRise('picture', 'brightness')], { edit: WARM_EDIT }),
        defineCase('make the sky even darker', [expectFall('sky', 'brightness')], {
            edit: DARK_SKY_EDIT,
            allowsNewMask: false,
        }),
        defineCase('less of that on the sky', [expectRise('sky', 'brightness')], {
            edit: DARK_SKY_EDIT,
            allowsNewMask: false,
        }),
    ],
    'Content note': [
        defineCase('add a hot air balloon', [], { isContentChange: true }),
        defineCase('replace the sky with a sunset', [], { isContentChange: true }),
        defineCase('get rid of the tree', [], { isContentChange: true }),
        defineCase('change the sky to a deeper blue', [expectRise('sky', 'chroma')]),
        defineCase('remove the green background cast', [expectFall('picture', 'greenness')], {
            edit: { params: { tint: -30 } },
        }),
        defineCase("warm it up but don't change the sky", [expectRise('foreground', 'warmth')]),
    ],
};
