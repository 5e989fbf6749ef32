import { getZoomViewport } from './getZoomViewport';

const OUTPUT_SIZE = { width: 4000, height: 2000 };
const PIXEL_RATIO = 2;

function getViewport(transform) {
    const sizes = { containerSize: { width: 400, height: 400 }, childSize: { width: 400, height: 200 } };
    return getZoomViewport({ ...sizes, translateX: 0, translateY: 0, ...transform }, OUTPUT_SIZE, PIXEL_RATIO);
}

test('at 100% the region has one output pixel per screen pixel', () => {
    expect(getViewport({ scale: 5 })).toMatchObject({ magnification: 1, region: { x: 0.4, y: 0.3, w: 0.2, h: 0.4 } });
});

test('the region starts on a whole pixel', () => {
    expect(getViewport({ scale: 5, translateX: 10.3 }).region.x * OUTPUT_SIZE.width).toBeCloseTo(1579, 9);
});

test('a photo shorter than the container is centered and shown at full height', () => {
    expect(getViewport({ scale: 1.5 })).toMatchObject({ frame: { top: 50, height: 300 }, region: { y: 0, h: 1 } });
});
