import * as fc from 'fast-check';
import { MASK_COMPONENT_TYPES, sanitizeMaskComponent } from 'plainlight-params';
import { createComponent, createStroke, extendStroke, listHandles, listOutlines, moveHandle } from './maskShapes';

const PHOTO_SIZE = { width: 4000, height: 2000 };

function createInWholePhoto(type) {
    return createComponent(type, PHOTO_SIZE, (x, y) => ({ x, y }));
}

function createDragArbitrary(min, max) {
    const coordinate = fc.integer({ min: min * 100, max: max * 100 }).map((percent) => percent / 100 + 0.004);
    const drag = fc.record({ handleIndex: fc.nat(4), point: fc.record({ x: coordinate, y: coordinate }) });
    return fc.record({
        type: fc.constantFrom('linear', 'radial'),
        drags: fc.array(drag, { minLength: 1, maxLength: 4 }),
    });
}

function getHandle(component, index) {
    const handles = listHandles(component, PHOTO_SIZE);
    return handles[index % handles.length];
}

function applyDrags({ type, drags }) {
    return drags.reduce(
        (component, { handleIndex, point }) =>
            moveHandle(component, getHandle(component, handleIndex).id, point, PHOTO_SIZE),
        createInWholePhoto(type),
    );
}

test.each(Object.keys(MASK_COMPONENT_TYPES))('a new %s component is valid', (type) => {
    expect(createInWholePhoto(type)).toMatchObject({ type, mode: 'add' });
});

test('a new radial gradient is a circle that fits the shorter side', () => {
    expect(createInWholePhoto('radial')).toMatchObject({ radiusX: 0.15, radiusY: 0.3 });
});

test('a new linear gradient starts at the top of the screen on a photo that is turned upside down', () => {
    const component = createComponent('linear', PHOTO_SIZE, (x, y) => ({ x: 1 - x, y: 1 - y }));
    expect(component).toMatchObject({ from: { y: 0.8 }, to: { y: 0.4 } });
});

test('a dragged handle ends where it was dragged to', () => {
    fc.assert(
        fc.property(createDragArbitrary(0, 1), (gesture) => {
            const { handleIndex, point } = gesture.drags.at(-1);
            const handlePoint = getHandle(applyDrags(gesture), handleIndex).point;
            expect(handlePoint).toEqual({ x: expect.closeTo(point.x, 2), y: expect.closeTo(point.y, 2) });
        }),
    );
});

test('a gradient that is dragged far off the photo is stored unchanged', () => {
    fc.assert(
        fc.property(createDragArbitrary(-50, 50), (gesture) => {
            const component = applyDrags(gesture);
            expect(sanitizeMaskComponent(component)).toEqual(component);
        }),
    );
});

test("a linear gradient's lines are perpendicular to it in pixels", () => {
    const [line] = listOutlines({ type: 'linear', from: { x: 0, y: 0 }, to: { x: 0.25, y: 0.5 } }, PHOTO_SIZE);
    expect(line[0].x * PHOTO_SIZE.width).toBeCloseTo(-line[0].y * PHOTO_SIZE.height);
});

test('a stroke records only moves of a quarter of its radius', () => {
    const stroke = [0.51, 0.53, 0.54].reduce(
        (current, x) => extendStroke(current, { x, y: 0.5 }, PHOTO_SIZE),
        createStroke({ x: 0.5, y: 0.5 }, { radius: 0.1 }),
    );
    expect(stroke.points.map(({ x }) => x)).toEqual([0.5, 0.53]);
});
