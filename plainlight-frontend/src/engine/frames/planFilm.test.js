import { DEFAULT_FRAME } from './frameOptions';
import { planFilm } from './planFilm';

function countShapes(width, height) {
    return planFilm([{ width, height, details: {} }], DEFAULT_FRAME, { measureWidth: () => 1 }).shapes.length;
}

test('the number of shapes is bounded for a very thin photo', () => {
    expect(countShapes(9000, 1)).toBeLessThan(5000);
});
