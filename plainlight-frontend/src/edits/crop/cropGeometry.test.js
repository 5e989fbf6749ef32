import * as fc from 'fast-check';
import {
    aspectArbitrary,
    assertProperty,
    cropArbitrary,
    dragArbitrary,
    expectSameCorners,
    getDistance,
    getSourcePixel,
    listSourceCorners,
    PIXEL_TOLERANCE,
    sizeArbitrary,
    tiltArbitrary,
} from '../../../test/cropProperties';
import { DEFAULT_GEOMETRY } from '../edit';
import { createEditStack, moveCursor, pushStep } from '../editStack';
import { getOutputSize } from '../geometry';
import {
    flipGeometry,
    getCropAspect,
    getTilt,
    setCropAspect,
    setTilt,
    straightenGeometry,
    transferGeometry,
    turnGeometry,
} from './cropGeometry';
import { resizeCrop } from './resizeCrop';

const PHOTO_SIZE = { width: 4000, height: 3000 };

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
