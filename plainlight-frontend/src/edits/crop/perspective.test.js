import {
    assertProperty,
    cropArbitrary,
    expectSameCorners,
    getDistance,
    listSourceCorners,
    perspectiveArbitrary,
} from '../../../test/cropProperties';
import { transformPoint } from '../../utilities/matrices';
import { DEFAULT_GEOMETRY } from '../edit';
import { getOutputSize, getOutputToSourceMatrix, getSourceToOutputMatrix } from '../geometry';
import { flipGeometry, getCropAspect, setCropAspect, setTilt, turnGeometry } from './cropGeometry';
import { getPerspectiveValues, makeVerticalsUpright, setPerspective } from './perspective';

const PHOTO_SIZE = { width: 4000, height: 3000 };

describe('perspective', () => {
    test('reads back as set', () => {
        assertProperty(cropArbitrary, perspectiveArbitrary, ({ geometry, size }, values) => {
            expect(getPerspectiveValues(setPerspective(geometry, size, values))).toEqual(values);
        });
    });

    test('restores the crop when its values are restored', () => {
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
