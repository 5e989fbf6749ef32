import { convertToRadians } from '../utilities/angles';
import { transformPoint } from '../utilities/matrices';
import { DEFAULT_GEOMETRY } from './edit';
import {
    CONVERGENCE_PER_UNIT,
    getOutputSize,
    getOutputToSourceMatrix,
    getSourceToOutputMatrix,
    splitRotation,
} from './geometry';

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
    const geometry = { ...DEFAULT_GEOMETRY, rotationDeg: 95, cropRect: { x: 0, y: 0, w: 0.5, h: 1 } };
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

describe('perspective', () => {
    const PHOTO_SIZE = { width: 3000, height: 4000 };
    const FOCAL_LENGTH = (28 / 43.27) * 5000;
    const PITCH = convertToRadians(20);
    const vertical = (-Math.tan(PITCH) * PHOTO_SIZE.height) / FOCAL_LENGTH / CONVERGENCE_PER_UNIT;
    const geometry = { ...DEFAULT_GEOMETRY, perspective: { vertical, horizontal: 0, focal35Mm: 28 } };

    function getOutputPixel(sourcePoint) {
        const { width, height } = getOutputSize(PHOTO_SIZE, geometry);
        const { x, y } = transformPoint(getSourceToOutputMatrix(PHOTO_SIZE, geometry), sourcePoint);
        return { x: x * width, y: y * height };
    }

    /** Returns where a camera that points up by PITCH sees a point of a wall at distance 1. */
    function photographWallPoint({ x, y }) {
        const depth = Math.cos(PITCH) - y * Math.sin(PITCH);
        return {
            x: 0.5 + (FOCAL_LENGTH * x) / depth / PHOTO_SIZE.width,
            y: 0.5 + (FOCAL_LENGTH * (y * Math.cos(PITCH) + Math.sin(PITCH))) / depth / PHOTO_SIZE.height,
        };
    }

    test('makes a square window square again', () => {
        const [topLeft, topRight, bottomLeft] = [
            { x: 0.1, y: -0.7 },
            { x: 0.3, y: -0.7 },
            { x: 0.1, y: -0.5 },
        ].map((corner) => getOutputPixel(photographWallPoint(corner)));
        const side = topRight.x - topLeft.x;
        expect(bottomLeft).toEqual({ x: expect.closeTo(topLeft.x, 0), y: expect.closeTo(topLeft.y + side, 0) });
    });

    test('keeps the pixel count of an area at the center', () => {
        const start = getOutputPixel({ x: 0.5, y: 0.5 });
        const end = getOutputPixel({ x: 0.5 + 1 / PHOTO_SIZE.width, y: 0.5 + 1 / PHOTO_SIZE.height });
        expect((end.x - start.x) * (end.y - start.y)).toBeCloseTo(1);
    });
});
