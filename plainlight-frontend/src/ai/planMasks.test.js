import * as fc from 'fast-check';
import { sanitizeMasks } from 'plainlight-params';
import { DEFAULT_EDIT } from '../edits/edit';
import { describeMasks, mapMasksToPhoto, mapMasksToUpload } from './planMasks';

const PHOTO_SIZE = { width: 4000, height: 3000 };
const RADIAL = { type: 'radial', center: { x: 0.25, y: 0.5 }, radiusX: 0.1, radiusY: 0.3, angleDeg: 0 };
const SKY_MASK = { name: 'Sky', components: [{ type: 'sky' }] };

function mapToPhoto(region, geometry) {
    return mapMasksToPhoto([{ region }], PHOTO_SIZE, { ...DEFAULT_EDIT, ...geometry })[0].region;
}

function describeNewMasks(...masks) {
    return describeMasks({ masks: sanitizeMasks(masks) });
}

test('a radial on a cropped upload moves and shrinks with the crop', () => {
    expect(mapToPhoto(RADIAL, { cropRect: { x: 0.5, y: 0, w: 0.5, h: 0.5 } })).toEqual({
        ...RADIAL,
        center: { x: 0.625, y: 0.25 },
        radiusX: 0.05,
        radiusY: 0.15,
    });
});

test('a radial on an upload turned by 90° swaps its radii', () => {
    expect(mapToPhoto(RADIAL, { rotationDeg: 90 })).toEqual({
        ...RADIAL,
        center: { x: 0.5, y: 0.75 },
        radiusX: 0.3,
        radiusY: 0.1,
    });
});

test('a radial on a straightened upload is turned back', () => {
    expect(mapToPhoto(RADIAL, { rotationDeg: 10 }).angleDeg).toBe(-10);
});

test("an area's point on a flipped upload is mirrored", () => {
    expect(mapToPhoto({ type: 'area', points: [{ x: 0.2, y: 0.7 }] }, { flipH: true }).points).toEqual([
        { x: 0.8, y: 0.7 },
    ]);
});

test('a follow-up describes a gradient where the model drew it, in any geometry', () => {
    const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
    const perspectiveValue = fc.integer({ min: -40, max: 40 });
    const geometry = fc.record({
        rotationDeg: fc.integer({ min: -180, max: 180 }),
        flipH: fc.boolean(),
        perspective: fc.record({
            vertical: perspectiveValue,
            horizontal: perspectiveValue,
            focal35Mm: fc.constant(28),
        }),
        cropRect: fc.constant({ x: 0.3, y: 0.25, w: 0.45, h: 0.5 }),
    });
    fc.assert(
        fc.property(fraction, fraction, geometry, (x, y, editGeometry) => {
            const region = mapToPhoto({ type: 'linear', from: { x, y }, to: { x: 0, y: 0 } }, editGeometry);
            const [uploadMask] = mapMasksToUpload([{ region }], PHOTO_SIZE, { ...DEFAULT_EDIT, ...editGeometry });
            expect(uploadMask.region.from).toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
        }),
    );
});

test('a hidden mask is not described', () => {
    expect(describeNewMasks({ ...SKY_MASK, hidden: true })).toEqual([]);
});

test("a brush's strokes are not described", () => {
    const strokes = [{ points: [{ x: 0.5, y: 0.5 }], radius: 0.1 }];
    expect(describeNewMasks({ components: [{ type: 'brush', strokes }] })).toEqual([
        { id: 1, name: 'Brush', params: {} },
    ]);
});

test('an inverted mask is described by an inverted region', () => {
    expect(describeNewMasks({ ...SKY_MASK, invert: true })[0].region).toEqual({ type: 'sky', invert: true });
});

test('masks that share a name are described under different ones', () => {
    expect(describeNewMasks(SKY_MASK, SKY_MASK).map(({ name }) => name)).toEqual(['1. Sky', '2. Sky']);
});
