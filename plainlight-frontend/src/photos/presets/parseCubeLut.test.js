import * as fc from 'fast-check';
import { formatCube } from '../../../test/cubeFiles';
import { UserError } from '../../utilities/UserError';
import { parseCubeLut } from './parseCubeLut';

const CUBE = formatCube(3);

const parseText = (text, encoding) => parseCubeLut(Buffer.from(text, encoding));

test('reads the rows in order, at any precision', async () => {
    const valueArbitrary = fc.float({ min: -2, max: 2, noNaN: true }).map((value) => value + 0);
    const rowArbitrary = fc.tuple(valueArbitrary, valueArbitrary, valueArbitrary);
    await fc.assert(
        fc.asyncProperty(fc.array(rowArbitrary, { minLength: 8, maxLength: 8 }), async (rows) => {
            const { values } = await parseText(['LUT_3D_SIZE 2', ...rows.map((row) => row.join(' '))].join('\n'));
            expect(Array.from(values)).toEqual(rows.flat());
        }),
    );
});

test('gives the same LUT however the file was saved', async () => {
    // This size spans two chunks, and the comment's length moves their boundary.
    const text = formatCube(10, (color) => color.map((value) => value.toFixed(2)));
    const serializeCube = (cube) => JSON.stringify({ ...cube, values: cube.values.join() });
    const expected = serializeCube(await parseText(text));
    const styleArbitrary = fc.record({
        start: fc.constantFrom('', '\uFEFF', '\n\n', '\uFEFFTITLE "Café #2"\n'),
        comment: fc.string(),
        separator: fc.constantFrom(' ', '\t', ' \t '),
        decimalMark: fc.constantFrom('.', ','),
        lineEnd: fc.constantFrom('\n', '\r\n', '\r', ' \n\n', ' # note\r\n'),
        end: fc.constantFrom('', '\r', '\n\0\0', '\r\n\x1A'),
    });
    await fc.assert(
        fc.asyncProperty(styleArbitrary, async ({ start, comment, separator, decimalMark, lineEnd, end }) => {
            const body = text.trim().replaceAll(' ', separator).replaceAll('.', decimalMark).replaceAll('\n', lineEnd);
            expect(serializeCube(await parseText(`${start}#${comment}\n${body}${end}`))).toBe(expected);
        }),
        { numRuns: 40 },
    );
});

test.each([
    [['DOMAIN_MIN 0 0.1 0.2', 'DOMAIN_MAX 1 2 3'], { domainMin: [0, 0.1, 0.2], domainMax: [1, 2, 3] }],
    [['LUT_3D_INPUT_RANGE -0.5 2'], { domainMin: [-0.5, -0.5, -0.5], domainMax: [2, 2, 2] }],
    [['LUT_IN_VIDEO_RANGE'], { ignoredKeywords: ['LUT_IN_VIDEO_RANGE'] }],
])('reads the keywords %j', async (keywordLines, expected) => {
    expect(await parseText(formatCube(2, undefined, keywordLines))).toMatchObject(expected);
});

test.each([
    ['an empty file', '', 'empty'],
    ['a 1D table', 'LUT_1D_SIZE 2\n0 0 0\n1 1 1', '1D table'],
    ['more than 65 points', 'LUT_3D_SIZE 66', 'size is 66'],
    ['a missing row', CUBE.replace('0 0 0\n', ''), '26 rows, but its size of 3 needs 27'],
    ['an extra row', `${CUBE}1 1 1`, '28 rows'],
    ['a missing size', '0 0 0', 'no LUT_3D_SIZE'],
    ['two tables', CUBE + CUBE, 'Line 29 starts a second LUT'],
    ['a value that is no number', CUBE.replace('0 0 0', 'nan 0 0'), 'Line 2 should hold 3 numbers: "nan 0 0"'],
    ['integer code values', formatCube(2, (color) => color.map((value) => value * 1023)), 'stays near 0 to 1'],
    ['an empty domain', formatCube(2, undefined, ['DOMAIN_MAX 1 0 1']), 'input range'],
    ['a file without line breaks', '0'.repeat(100_000), 'too long'],
])('rejects %s with the cause', async (_, text, expectedMessage) => {
    await expect(parseText(text)).rejects.toThrow(expectedMessage);
});

test('rejects UTF-16 with the cause', async () => {
    await expect(parseText(`\uFEFF${CUBE}`, 'utf16le')).rejects.toThrow('UTF-8');
});

test('rejects a file truncated at any offset', async () => {
    await fc.assert(
        fc.asyncProperty(fc.nat(CUBE.length - 2), async (length) => {
            await expect(parseText(CUBE.slice(0, length))).rejects.toThrow(UserError);
        }),
    );
});

test('lets timers run once a time slice is over', async () => {
    let elapsedMs = 0;
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 15));
    const handleTimeout = jest.fn();
    setTimeout(handleTimeout, 0);
    await parseText(formatCube(10));
    clock.mockRestore();
    expect(handleTimeout).toHaveBeenCalled();
});
