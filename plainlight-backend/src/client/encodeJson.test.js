import { encodeJson, VerbatimString } from './encodeJson.js';

function encodeToText(value) {
    return Buffer.concat(encodeJson(value)).toString();
}

test('a value without a VerbatimString encodes as JSON.stringify does', () => {
    const value = { text: 'a "quoted"\nline, 温かい', list: [1, null, true] };
    expect(encodeToText(value)).toBe(JSON.stringify(value));
});

test('each VerbatimString encodes as the concatenation of its parts', () => {
    const value = [{ url: new VerbatimString('data:,', 'AA+/') }, 'é', new VerbatimString('BB==')];
    expect(JSON.parse(encodeToText(value))).toEqual([{ url: 'data:,AA+/' }, 'é', 'BB==']);
});

test.each([
    ['a quote', '"'],
    ['a backslash', '\\'],
    ['a character whose low byte is a quote', '\u0122'],
])('a VerbatimString with %s is refused', (name, character) => {
    expect(() => encodeJson(new VerbatimString(`AA${character}A`))).toThrow('a quote or a backslash');
});
