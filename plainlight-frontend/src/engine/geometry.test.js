import { DEFAULT_GEOMETRY } from '../edits/edit';
import { getOutputSize, getOutputToSourceMatrix, splitRotation, transformPoint } from './geometry';

const SIZE = { width: 400, height: 300 };

test.each([
    [45, 0, 45],
    [-45, 0, -45],
    [80, 1, -10],
    [-90, 3, 0],
    [365, 0, 5],
])('%d° splits into %d quarter turns and %d°', (rotationDeg, quarterTurnCount, fineDeg) => {
    expect(splitRotation(rotationDeg)).toEqual({ quarterTurnCount, fineDeg });
});

test('the crop refers to the frame after the quarter turns', () => {
    const geometry = { rotationDeg: 95, cropRect: { x: 0, y: 0, w: 0.5, h: 1 } };
    expect(getOutputSize(SIZE, geometry)).toEqual({ width: 150, height: 400 });
});

test('longEdge never enlarges', () => {
    expect(getOutputSize(SIZE, DEFAULT_GEOMETRY, 4000)).toEqual(SIZE);
});

test('a reduced panorama keeps at least one row', () => {
    expect(getOutputSize({ width: 9000, height: 10 }, DEFAULT_GEOMETRY, 90)).toEqual({ width: 90, height: 1 });
});

test.each([
    [{ flipH: true }, { x: 1, y: 0 }],
    [{ rotationDeg: 90 }, { x: 0, y: 1 }],
    [
        { flipH: true, rotationDeg: 90 },
        { x: 1, y: 1 },
    ],
])('with %j the top left of the output is the source point %j', (changes, expected) => {
    const matrix = getOutputToSourceMatrix(SIZE, { ...DEFAULT_GEOMETRY, ...changes });
    expect(transformPoint(matrix, { x: 0, y: 0 })).toEqual({
        x: expect.closeTo(expected.x),
        y: expect.closeTo(expected.y),
    });
});
