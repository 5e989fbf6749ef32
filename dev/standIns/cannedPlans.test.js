import { getCannedSuggestion } from './cannedPlans';

function getReply(prompt, masks = []) {
    return getCannedSuggestion({ kind: 'describe', prompt, params: {}, masks });
}

test.each([
    'Replace the sky with a sunset',
    'replace the boring grey sky',
    'Replace  the\u00a0sky',
    'change the sky to a starry night',
    'change the background',
    'swap the background for a beach',
    'give it a new sky',
    'sky replacement',
    'add a red car',
    'add a hot air balloon',
    'add a big, bright moon',
    'add warmth and a rainbow',
    'put a flock of birds in the sky',
    'remove those tourists and make it warm',
    'get rid of the power lines, please',
    'can you take my ex out of the picture?',
    "don't touch the colors, but erase the sign",
    'turn the dog into a cat',
    'make the bin disappear',
])('"%s" is a content change', (prompt) => {
    expect(getReply(prompt).contentChangeRequested).toBe(true);
});

test.each([
    'change the sky to a deeper blue',
    'remove the green background cast',
    "warm it up but don't change the sky",
    'warm it up but don’t replace the sky',
    'brighter, without adding anything',
    'add warmth and grain',
    'add a touch of warmth, please',
    'add a soft, warm glow',
    'add contrast to the sky',
    'add cloud detail',
    'remove the haze',
    'get rid of the yellow tint on her face',
    'take the green out of the shadows',
    'make the sky a deeper blue',
    'change the sky color',
    "replace the sky's blue with teal",
    'turn it into black and white',
    'put more emphasis on the subject',
    'cool, quiet winter morning',
])('"%s" is a tonal change', (prompt) => {
    expect(getReply(prompt).contentChangeRequested).toBe(false);
});

test('a prompt about the sky and a face gets a mask for each, and no other change', () => {
    const { plan, masks } = getReply('Darken the sky and warm her face');
    expect(plan).toEqual({});
    expect(masks).toMatchObject([
        { region: { type: 'sky' }, params: { exposure: -0.7 } },
        { region: { type: 'radial' }, params: { temperature: 20 } },
    ]);
});

test('a repeated prompt moves the current mask further', () => {
    const { masks } = getReply('warm the sky', getReply('warm the sky').masks);
    expect(masks).toEqual([{ name: 'Sky', params: { temperature: 40 } }]);
});
