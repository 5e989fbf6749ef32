import { isContentChange } from './isContentChange.js';

test.each([
    'Replace the sky with a sunset',
    'swap the background for a beach',
    'add a red car',
    'remove those tourists and make it warm',
    'give it a new sky',
    'sky replacement',
])('"%s" is a content change', (prompt) => {
    expect(isContentChange(prompt)).toBe(true);
});

test.each([
    'add warmth and grain',
    'add contrast to the sky',
    'remove the haze',
    'make the sky a deeper blue',
    "replace the sky's blue with teal",
    'add cloud detail',
])('"%s" is a tonal change', (prompt) => {
    expect(isContentChange(prompt)).toBe(false);
});

test('irregular spacing does not hide a content change', () => {
    expect(isContentChange('Replace  the\u00a0sky')).toBe(true);
});
