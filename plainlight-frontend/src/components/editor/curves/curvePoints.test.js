import * as fc from 'fast-check';
import { DEFAULT_PARAMS, sanitizeParams } from 'plainlight-params';
import { curveArbitrary } from '../../../../../plainlight-params/test/arbitraries';
import { insertCurvePoint, moveCurvePoint, removeCurvePoint, splitWidestSegment } from './curvePoints';

const IDENTITY_CURVE = DEFAULT_PARAMS.curves.rgb;
const levelArbitrary = fc.double({ min: -100, max: 400, noNaN: true });
const levelsArbitrary = fc.tuple(levelArbitrary, levelArbitrary);

function expectValidCurve(points) {
    expect(sanitizeParams({ curves: { rgb: points } })).toEqual({ curves: { rgb: points } });
}

test('moving a point anywhere leaves a valid curve', () => {
    fc.assert(
        fc.property(curveArbitrary, fc.nat(), levelsArbitrary, (points, index, levels) =>
            expectValidCurve(moveCurvePoint(points, index % points.length, levels)),
        ),
    );
});

test('inserting a point anywhere leaves a valid curve', () => {
    fc.assert(
        fc.property(curveArbitrary, levelsArbitrary, (points, levels) =>
            expectValidCurve(insertCurvePoint(points, levels)?.points ?? points),
        ),
    );
});

test('a 17th point is refused', () => {
    const points = Array.from({ length: 16 }, (_, index) => [index * 17, index * 17]);
    expect(insertCurvePoint(points, [8, 8])).toBeNull();
});

test('splitting the identity curve adds its midpoint', () => {
    const { points, index } = splitWidestSegment(IDENTITY_CURVE);
    expect(points[index]).toEqual([128, 128]);
});

test('an inner point can be removed', () => {
    expect(removeCurvePoint(splitWidestSegment(IDENTITY_CURVE).points, 1)).toEqual(IDENTITY_CURVE);
});

test.each([0, 1])('end point %i cannot be removed', (index) => {
    expect(removeCurvePoint(IDENTITY_CURVE, index)).toEqual(IDENTITY_CURVE);
});
