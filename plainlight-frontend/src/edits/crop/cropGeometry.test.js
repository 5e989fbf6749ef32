import * as fc from 'fast-check';
import { transformPoint } from '../../utilities/matrices';
import { scaleSize } from '../../utilities/sizes';
import { DEFAULT_GEOMETRY } from '../edit';
import { createEditStack, moveCursor, pushStep } from '../editStack';
import { getOutputSize, getOutputToSourceMatrix, getSourceToOutputMatrix } from '../geometry';
import {
    flipGeometry,
    getCropAspect,
    getTilt,
    moveCrop,
    setCropAspect,
    setTilt,
    straightenGeometry,
    transferGeometry,
    turnGeometry,
} from './cropGeometry';
import { getPerspectiveValues, makeVerticalsUpright, setPerspective } from './perspective';
import { resizeCrop } from './resizeCrop';

const PHOTO_SIZE = { width: 4000, height: 3000 };
const CORNERS = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
];
// The engine snaps the crop to whole output pixels. On a photo this many times larger, that moves it by next to nothing.
const OVERSAMPLING = 1e5;
const PIXEL_TOLERANCE = 0.1;

const sideArbitrary = fc.integer({ min: 1000, max: 12000 });
const sizeArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });
const tiltArbitrary = fc.integer({ min: -450, max: 450 }).map((tenths) => tenths / 10);
const distanceArbitrary = fc.integer({ min: -1200, max: 1200 }).map((thousandths) => thousandths / 1000);
const translationArbitrary = fc.record({ x: distanceArbitrary, y: distanceArbitrary });
const perspectiveValueArbitrary = fc.integer({ min: -100, max: 100 });
const perspectiveArbitrary = fc.record({ vertical: perspectiveValueArbitrary, horizontal: perspectiveValueArbitrary });
const aspectArbitrary = fc.constantFrom(1, 4 / 3, 3 / 2, 4 / 5, 16 / 9, 9 / 16);
const dragArbitrary = fc.record({
    edges: fc
        .constantFrom('left', 'right', 'top', 'bottom', 'left top', 'right top', 'left bottom', 'right bottom')
        .map((names) => names.split(' ')),
    translation: translationArbitrary,
    isAspectLocked: fc.boolean(),
});
const operationArbitrary = fc.oneof(
    fc.constant([flipGeometry]),
    fc.constant([turnGeometry]),
    fc.tuple(fc.constant(setTilt), tiltArbitrary),
    fc.tuple(fc.constant(setPerspective), perspectiveArbitrary),
    fc.tuple(fc.constant(straightenGeometry), fc.integer({ min: -10, max: 10 })),
    fc.tuple(fc.constant(setCropAspect), aspectArbitrary),
    fc.tuple(fc.constant(moveCrop), translationArbitrary),
    fc.tuple(fc.constant(resizeCrop), dragArbitrary),
);
/** A photo size, and a geometry that some sequence of the Crop tab's operations reaches. */
const cropArbitrary = fc
    .tuple(sizeArbitrary, fc.array(operationArbitrary, { maxLength: 10 }))
    .map(([size, operations]) => ({
        size,
        geometry: operations.reduce(
            (geometry, [operate, argument]) => operate(geometry, size, argument),
            DEFAULT_GEOMETRY,
        ),
    }));

function assertProperty(...args) {
    fc.assert(fc.property(...args), { numRuns: 150 });
}

/** Returns the pixel of the original that the engine draws at `point`, given in fractions of the output. */
function getSourcePixel(geometry, size, point) {
    const { x, y } = transformPoint(getOutputToSourceMatrix(scaleSize(size, OVERSAMPLING), geometry), point);
    return { x: x * size.width, y: y * size.height };
}

function listSourceCorners(geometry, size) {
    return CORNERS.map((corner) => getSourcePixel(geometry, size, corner));
}

function getDistance(first, second) {
    return Math.hypot(first.x - second.x, first.y - second.y);
}

function expectSameCorners(actualCorners, expectedCorners) {
    const distances = actualCorners.map((corner, index) => getDistance(corner, expectedCorners[index]));
    expect(Math.max(...distances)).toBeLessThan(2 * PIXEL_TOLERANCE);
}

function expectNoEmptyCorner(geometry, size) {
    const overhangs = listSourceCorners(geometry, size).flatMap(({ x, y }) => [
        -x,
        -y,
        x - size.width,
        y - size.height,
    ]);
    expect(Math.max(...overhangs)).toBeLessThan(PIXEL_TOLERANCE);
}

test('no sequence of operations shows an empty corner', () => {
    assertProperty(cropArbitrary, ({ geometry, size }) => expectNoEmptyCorner(geometry, size));
});

test('cropRect stays within 0..1', () => {
    assertProperty(cropArbitrary, ({ geometry }) => {
        const { x, y, w, h } = geometry.cropRect;
        expect(Math.max(-x, -y, x + w - 1, y + h - 1)).toBeLessThan(1e-6);
    });
});

test('what was framed stays framed through any order of flips, turns, undos and redos', () => {
    const actionArbitrary = fc.constantFrom(
        (stack) => pushStep(stack, flipGeometry(stack), { kind: 'crop' }),
        (stack) => pushStep(stack, turnGeometry(stack), { kind: 'crop' }),
        (stack) => moveCursor(stack, stack.cursor - 1),
        (stack) => moveCursor(stack, stack.cursor + 1),
    );
    assertProperty(cropArbitrary, fc.array(actionArbitrary), ({ geometry, size }, actions) => {
        const stack = actions.reduce((current, runAction) => runAction(current), {
            ...createEditStack({ id: 'photo' }),
            ...geometry,
        });
        const framedCorners = listSourceCorners(stack, size);
        for (const expectedCorner of listSourceCorners(geometry, size)) {
            const distances = framedCorners.map((corner) => getDistance(corner, expectedCorner));
            expect(Math.min(...distances)).toBeLessThan(2 * PIXEL_TOLERANCE);
        }
    });
});

test('a flip mirrors the result left to right', () => {
    assertProperty(cropArbitrary, ({ geometry, size }) => {
        const [topLeft, topRight, bottomRight, bottomLeft] = listSourceCorners(geometry, size);
        expectSameCorners(listSourceCorners(flipGeometry(geometry), size), [
            topRight,
            topLeft,
            bottomLeft,
            bottomRight,
        ]);
    });
});

test('a turn rotates the result clockwise', () => {
    assertProperty(cropArbitrary, ({ geometry, size }) => {
        const [topLeft, topRight, bottomRight, bottomLeft] = listSourceCorners(geometry, size);
        expectSameCorners(listSourceCorners(turnGeometry(geometry), size), [
            bottomLeft,
            topLeft,
            topRight,
            bottomRight,
        ]);
    });
});

test('the tilt reads back as set, including ±45° after any turn', () => {
    assertProperty(cropArbitrary, fc.oneof(tiltArbitrary, fc.constantFrom(-45, 45)), ({ geometry, size }, tiltDeg) => {
        expect(getTilt(setTilt(geometry, size, tiltDeg))).toBeCloseTo(tiltDeg, 2);
    });
});

test('tilting keeps the aspect ratio', () => {
    assertProperty(cropArbitrary, tiltArbitrary, ({ geometry, size }, tiltDeg) => {
        expect(getCropAspect(setTilt(geometry, size, tiltDeg), size)).toBeCloseTo(getCropAspect(geometry, size), 3);
    });
});

test('tilting and then leveling restores the whole photo', () => {
    assertProperty(sizeArbitrary, tiltArbitrary, (size, tiltDeg) => {
        expect(setTilt(setTilt(DEFAULT_GEOMETRY, size, tiltDeg), size, 0)).toEqual(DEFAULT_GEOMETRY);
    });
});

describe('a crop that a tilt has shrunk', () => {
    const trimmed = { ...DEFAULT_GEOMETRY, cropRect: { x: 0.08, y: 0.08, w: 0.92, h: 0.92 } };
    const tilted = setTilt(trimmed, PHOTO_SIZE, 4);

    test('returns when the photo is level again', () => {
        expect(setTilt(tilted, PHOTO_SIZE, 0)).toEqual(trimmed);
    });

    test('regains its size, and no more, at a smaller tilt', () => {
        expect(setTilt(tilted, PHOTO_SIZE, 0.5).cropRect).toMatchObject({ w: 0.92, h: 0.92 });
    });

    test('returns after a flip and a turn', () => {
        expect(setTilt(turnGeometry(flipGeometry(tilted)), PHOTO_SIZE, 0)).toEqual(turnGeometry(flipGeometry(trimmed)));
    });
});

describe('perspective', () => {
    test('reads back as set', () => {
        assertProperty(cropArbitrary, perspectiveArbitrary, ({ geometry, size }, values) => {
            expect(getPerspectiveValues(setPerspective(geometry, size, values))).toEqual(values);
        });
    });

    test('gives the crop back when it is set back', () => {
        assertProperty(cropArbitrary, perspectiveArbitrary, ({ geometry, size }, values) => {
            const changed = setPerspective(geometry, size, values);
            expectSameCorners(
                listSourceCorners(setPerspective(changed, size, getPerspectiveValues(geometry)), size),
                listSourceCorners(geometry, size),
            );
        });
    });

    test('Auto keeps the ratio of a photo that needs a mild correction', () => {
        const geometry = makeVerticalsUpright(DEFAULT_GEOMETRY, PHOTO_SIZE, { lean: 0, convergence: -0.2 });
        expect(getCropAspect(geometry, PHOTO_SIZE)).toBeCloseTo(4 / 3);
    });

    test('Auto keeps the whole height of a photo that needs a strong correction', () => {
        const { cropRect } = makeVerticalsUpright(DEFAULT_GEOMETRY, PHOTO_SIZE, { lean: 0, convergence: -0.7 });
        expect(cropRect.h).toBeCloseTo(1);
    });

    test('setting the sliders and the dial back after a strong Auto restores the whole photo', () => {
        const upright = makeVerticalsUpright(DEFAULT_GEOMETRY, PHOTO_SIZE, { lean: 0.05, convergence: -0.7 });
        const cleared = setPerspective(upright, PHOTO_SIZE, { vertical: 0, horizontal: 0 });
        expect(setTilt(cleared, PHOTO_SIZE, 0)).toEqual(DEFAULT_GEOMETRY);
    });

    test('Auto keeps a ratio that the user chose', () => {
        const square = setCropAspect(DEFAULT_GEOMETRY, PHOTO_SIZE, 1);
        const geometry = makeVerticalsUpright(square, PHOTO_SIZE, { lean: 0, convergence: -0.9 });
        expect(getCropAspect(geometry, PHOTO_SIZE)).toBeCloseTo(1);
    });

    const ORIENTATIONS = [
        ['an upright', DEFAULT_GEOMETRY],
        ['a turned', turnGeometry(DEFAULT_GEOMETRY)],
        ['a turned and flipped', flipGeometry(turnGeometry(DEFAULT_GEOMETRY))],
    ];

    test.each(ORIENTATIONS)('with a negative Vertical enlarges the top of %s photo', (_, geometry) => {
        const corrected = setPerspective(geometry, PHOTO_SIZE, { vertical: -40 });
        const [topLeft, topRight, bottomRight, bottomLeft] = listSourceCorners(corrected, PHOTO_SIZE);
        expect(getDistance(topLeft, topRight)).toBeLessThan(0.85 * getDistance(bottomLeft, bottomRight));
    });

    test.each(ORIENTATIONS)('makes the lines through a vanishing point vertical in %s photo', (_, geometry) => {
        const [lean, convergence] = [0.06, -0.5];
        const { width, height } = getOutputSize(PHOTO_SIZE, geometry);
        const vanishingPoint = { x: 0.5 + (lean * 4000) / convergence / width, y: 0.5 + 4000 / convergence / height };
        const corrected = makeVerticalsUpright(geometry, PHOTO_SIZE, { lean, convergence });
        for (const startX of [0.1, 0.8]) {
            const [start, end] = [0, 0.2]
                .map((share) => ({
                    x: startX + (vanishingPoint.x - startX) * share,
                    y: 1 + (vanishingPoint.y - 1) * share,
                }))
                .map((point) => transformPoint(getOutputToSourceMatrix(PHOTO_SIZE, geometry), point))
                .map((point) => transformPoint(getSourceToOutputMatrix(PHOTO_SIZE, corrected), point));
            expect(end.x).toBeCloseTo(start.x, 3);
        }
    });
});

test('tilting keeps a small crop on its subject', () => {
    const geometry = { ...DEFAULT_GEOMETRY, cropRect: { x: 0.6, y: 0.3, w: 0.2, h: 0.2 } };
    const center = getSourcePixel(setTilt(geometry, PHOTO_SIZE, 20), PHOTO_SIZE, { x: 0.5, y: 0.5 });
    expect(getDistance(center, { x: 2800, y: 1200 })).toBeLessThan(PIXEL_TOLERANCE);
});

test('the crop takes the chosen aspect ratio', () => {
    assertProperty(cropArbitrary, aspectArbitrary, ({ geometry, size }, aspect) => {
        expect(getCropAspect(setCropAspect(geometry, size, aspect), size)).toBeCloseTo(aspect, 4);
    });
});

test('a drag keeps a locked aspect ratio', () => {
    assertProperty(cropArbitrary, dragArbitrary, ({ geometry, size }, drag) => {
        const resizedGeometry = resizeCrop(geometry, size, { ...drag, isAspectLocked: true });
        expect(getCropAspect(resizedGeometry, size)).toBeCloseTo(getCropAspect(geometry, size), 3);
    });
});

test('a free corner slides along the edge that it meets', () => {
    const drag = { edges: ['left', 'top'], translation: { x: 0.25, y: -0.2 }, isAspectLocked: false };
    expect(resizeCrop(DEFAULT_GEOMETRY, PHOTO_SIZE, drag).cropRect).toEqual({ x: 0.25, y: 0, w: 0.75, h: 1 });
});

test('Auto takes the largest inscribed rectangle of the chosen ratio', () => {
    const smallSquare = { ...DEFAULT_GEOMETRY, cropRect: { x: 0.1, y: 0.1, w: 0.3, h: 0.4 } };
    const expectedSide = Math.round(3000 / (Math.cos(Math.PI / 36) + Math.sin(Math.PI / 36)));
    const outputSize = getOutputSize(PHOTO_SIZE, straightenGeometry(smallSquare, PHOTO_SIZE, 5));
    expect(outputSize).toEqual({ width: expectedSide, height: expectedSide });
});

test('Auto keeps the crop of a photo that is level already', () => {
    const geometry = { ...DEFAULT_GEOMETRY, cropRect: { x: 0.1, y: 0.1, w: 0.3, h: 0.4 } };
    expect(straightenGeometry(geometry, PHOTO_SIZE, 0)).toEqual(geometry);
});

test('Auto turns a flipped photo the other way', () => {
    expect(getTilt(straightenGeometry(flipGeometry(DEFAULT_GEOMETRY), PHOTO_SIZE, 5))).toBe(-5);
});

describe('transferGeometry', () => {
    const PORTRAIT_SIZE = { width: 2000, height: 3000 };

    test('shows no empty corner on a photo of any size', () => {
        assertProperty(cropArbitrary, sizeArbitrary, ({ geometry, size }, toSize) =>
            expectNoEmptyCorner(transferGeometry(geometry, size, toSize), toSize),
        );
    });

    test('frames the same area on a photo of the same size', () => {
        assertProperty(cropArbitrary, ({ geometry, size }) =>
            expectSameCorners(
                listSourceCorners(transferGeometry(geometry, size, size), size),
                listSourceCorners(geometry, size),
            ),
        );
    });

    test('leaves a photo uncropped if the copied one was', () => {
        expect(transferGeometry(DEFAULT_GEOMETRY, PHOTO_SIZE, PORTRAIT_SIZE)).toEqual(DEFAULT_GEOMETRY);
    });

    test('keeps a square crop square', () => {
        const geometry = transferGeometry(setCropAspect(DEFAULT_GEOMETRY, PHOTO_SIZE, 1), PHOTO_SIZE, PORTRAIT_SIZE);
        expect(getOutputSize(PORTRAIT_SIZE, geometry)).toEqual({ width: 2000, height: 2000 });
    });
});
