import * as fc from 'fast-check';
import { curveArbitrary } from '../test/arbitraries.js';
import { createCurveFunction, createNaturalCurveFunction } from './curveFunction.js';

test('passes through every point', () => {
    fc.assert(
        fc.property(curveArbitrary, (points) => {
            const evaluateCurve = createCurveFunction(points);
            expect(points.map(([x]) => [x, evaluateCurve(x)])).toEqual(points);
        }),
    );
});

test('is monotone between neighboring points', () => {
    fc.assert(
        fc.property(curveArbitrary, (points) => {
            const evaluateCurve = createCurveFunction(points);
            points.slice(1).forEach(([rightX, rightY], index) => {
                const [leftX, leftY] = points[index];
                const direction = rightY >= leftY ? 1 : -1;
                const increments = Array.from(
                    { length: rightX - leftX },
                    (_, offset) => direction * (evaluateCurve(leftX + offset + 1) - evaluateCurve(leftX + offset)),
                );
                expect(Math.min(...increments)).toBeGreaterThan(-1e-9);
            });
        }),
    );
});

test('is constant past its end points', () => {
    expect(
        [0, 255].map(
            createCurveFunction([
                [40, 10],
                [100, 200],
            ]),
        ),
    ).toEqual([10, 200]);
});

test('the natural spline matches its closed form for three points', () => {
    // The second derivative at the middle point is 3 * (0.5 - 2) / 150.
    expect(
        createNaturalCurveFunction([
            [0, 0],
            [50, 100],
            [150, 150],
        ])(100),
    ).toBeCloseTo(143.75);
});
