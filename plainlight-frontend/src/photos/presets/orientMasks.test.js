import { orientMasks } from './orientMasks';

const CLOCKWISE_ORIENTATION = 6;

function orientComponent(component) {
    return orientMasks([{ components: [component] }], CLOCKWISE_ORIENTATION)[0].components[0];
}

test("a gradient from the stored left edge starts at a portrait photo's top", () => {
    const component = orientComponent({ type: 'linear', from: { x: 0, y: 0.5 }, to: { x: 0.5, y: 0.5 } });
    expect(component).toMatchObject({ from: { x: 0.5, y: 0 }, to: { x: 0.5, y: 0.5 } });
});

test('an ellipse swaps its radii in a portrait photo', () => {
    const component = orientComponent({ type: 'radial', center: { x: 0.25, y: 0.25 }, radiusX: 0.1, radiusY: 0.3 });
    expect(component).toMatchObject({ center: { x: 0.75, y: 0.25 }, radiusX: 0.3, radiusY: 0.1 });
});
