import { createUniquePresetName } from './presetName';

test('collapses whitespace', () => {
    expect(createUniquePresetName('  Late \n summer ', [])).toBe('Late summer');
});

test('appends the first free number to a taken name', () => {
    expect(createUniquePresetName('Dusk', ['Dusk', 'Dusk 2'])).toBe('Dusk 3');
});

test('truncates by code point, so no surrogate pair is split', () => {
    expect(createUniquePresetName(`a${'🌄'.repeat(70)}`, [])).toBe(`a${'🌄'.repeat(59)}`);
});
