import * as fc from 'fast-check';
import {
    flipGeometry,
    moveCrop,
    setCropAspect,
    setTilt,
    straightenGeometry,
    turnGeometry,
} from '../src/edits/crop/cropGeometry';
import { setPerspective } from '../src/edits/crop/perspective';
import { resizeCrop } from '../src/edits/crop/resizeCrop';
import { DEFAULT_GEOMETRY } from '../src/edits/edit';
import { getOutputToSourceMatrix } from '../src/edits/geometry';
import { transformPoint } from '../src/utilities/matrices';
import { scaleSize } from '../src/utilities/sizes';

const CORNERS = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
];
// The engine snaps the crop to whole output pixels. On a photo this many times larger, that moves it by next to nothing.
const OVERSAMPLING = 1e5;
export const PIXEL_TOLERANCE = 0.1;

const sideArbitrary = fc.integer({ min: 1000, max: 12000 });
export const sizeArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });
export const tiltArbitrary = fc.integer({ min: -450, max: 450 }).map((tenths) => tenths / 10);
const distanceArbitrary = fc.integer({ min: -1200, max: 1200 }).map((thousandths) => thousandths / 1000);
const translationArbitrary = fc.record({ x: distanceArbitrary, y: distanceArbitrary });
const perspectiveValueArbitrary = fc.integer({ min: -100, max: 100 });
export const perspectiveArbitrary = fc.record({
    vertical: perspectiveValueArbitrary,
    horizontal: perspectiveValueArbitrary,
});
export const aspectArbitrary = fc.constantFrom(1, 4 / 3, 3 / 2, 4 / 5, 16 / 9, 9 / 16);
export const dragArbitrary = fc.record({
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
export const cropArbitrary = fc
    .tuple(sizeArbitrary, fc.array(operationArbitrary, { maxLength: 10 }))
    .map(([size, operations]) => ({
        size,
        geometry: operations.reduce(
            (geometry, [operate, argument]) => operate(geometry, size, argument),
            DEFAULT_GEOMETRY,
        ),
    }));

export function assertProperty(...args) {
    fc.assert(fc.property(...args), { numRuns: 150 });
}

/** Returns the pixel of the original that the engine draws at `point`, given in fractions of the output. */
export function getSourcePixel(geometry, size, point) {
    const { x, y } = transformPoint(getOutputToSourceMatrix(scaleSize(size, OVERSAMPLING), geometry), point);
    return { x: x * size.width, y: y * size.height };
}

export function listSourceCorners(geometry, size) {
    return CORNERS.map((corner) => getSourcePixel(geometry, size, corner));
}

export function getDistance(first, second) {
    return Math.hypot(first.x - second.x, first.y - second.y);
}

export function expectSameCorners(actualCorners, expectedCorners) {
    const distances = actualCorners.map((corner, index) => getDistance(corner, expectedCorners[index]));
    expect(Math.max(...distances)).toBeLessThan(2 * PIXEL_TOLERANCE);
}
