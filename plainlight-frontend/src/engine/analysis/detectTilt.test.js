import { createTestEngine } from '../../../test/createTestEngine';
import { createDrawingEngine, drawPebbles, drawTower } from '../../../test/lineDrawings';
import { detectTilt } from './detectTilt';

const SEA = '<rect x="-200" y="150" width="900" height="400" fill="#357"/>';

async function detectInDrawing(shapes, tiltDeg) {
    return detectTilt(await createDrawingEngine(shapes, tiltDeg), null);
}

test.each([-9.5, -3.2, 0, 0.7, 6.4])('levels a horizon that is tilted by %d°', async (tiltDeg) => {
    expect(await detectInDrawing(SEA, tiltDeg)).toBeCloseTo(-tiltDeg, 1);
});

test('levels a horizon that is half hidden by clutter', async () => {
    expect(await detectInDrawing(SEA + drawPebbles(300), 4)).toBeCloseTo(-4, 0);
});

test('levels verticals where there is no horizon', async () => {
    expect(await detectInDrawing(drawTower(100) + drawTower(300), -5)).toBeCloseTo(5, 0);
});

test('does not mistake the lean of converging verticals for tilt', async () => {
    const towers = [20, 80, 140].map((left) => drawTower(left, 0.2)).join('');

    expect(await detectInDrawing(towers, 2)).toBeCloseTo(-2, 0);
});

test('follows the verticals where a roofline recedes', async () => {
    const roof = '<path d="M-50 90L530 30V-50H-50Z" fill="#222"/>';

    expect(await detectInDrawing(drawTower(100) + drawTower(300) + roof, 0)).toBeCloseTo(0, 0);
});

test('limits the rotation to 10°', async () => {
    expect(await detectInDrawing(SEA, 10.6)).toBe(-10);
});

test.each([
    ['a blank picture', ''],
    ['texture without lines', drawPebbles(1500)],
    ['a hillside', '<path d="M0 100L480 211V320H0Z" fill="#353"/>'],
    ['lines that disagree', '<path d="M0 100L480 60V260L0 220Z" fill="#353"/>'],
])('returns null for %s', async (_, shapes) => {
    expect(await detectInDrawing(shapes, 0)).toBeNull();
});

test('returns null for a photo of one pixel', async () => {
    const { engine, drawSource } = await createTestEngine();
    const source = drawSource({ width: 1, height: 1 }, () => 128);

    expect(await detectTilt(engine, source)).toBeNull();
});

test('returns the rotation with which the engine renders the horizon level', async () => {
    const { engine, drawSource, renderEdit } = await createTestEngine();
    const source = drawSource({ width: 80, height: 32 }, (x, y) => 128 + 100 * Math.tanh(15.5 + 0.1 * (x - 39.5) - y));

    const { getColor } = renderEdit(source, { rotationDeg: await detectTilt(engine, source) });

    expect(Math.abs(getColor(10, 16)[1] - getColor(70, 16)[1])).toBeLessThan(15);
});
