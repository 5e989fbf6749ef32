import { getVisibleRegion } from './getVisibleRegion';

const SIZES = { containerSize: { width: 400, height: 600 }, childSize: { width: 400, height: 300 } };

test('an axis that still fits the container is visible whole', () => {
    expect(getVisibleRegion({ ...SIZES, scale: 2, translateX: 0, translateY: 0 })).toEqual({
        x: 0.25,
        y: 0,
        w: 0.5,
        h: 1,
    });
});

test('panning left and down reveals the top right corner', () => {
    expect(getVisibleRegion({ ...SIZES, scale: 4, translateX: -600, translateY: 300 })).toEqual({
        x: 0.75,
        y: 0,
        w: 0.25,
        h: 0.5,
    });
});
