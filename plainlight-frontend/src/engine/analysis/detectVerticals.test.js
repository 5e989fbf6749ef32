import { createDrawingEngine, DRAWING_SIZE, drawPebbles, drawTower } from '../../../test/lineDrawings';
import { DEFAULT_EDIT } from '../../edits/edit';
import { convertToRadians } from '../../utilities/angles';
import { detectVerticals } from './detectVerticals';

async function detectInDrawing(shapes, tiltDeg = 0) {
    return detectVerticals(await createDrawingEngine(shapes, tiltDeg), null, DEFAULT_EDIT);
}

const drawTowers = (taper) => [50, 150, 290, 400].map((left) => drawTower(left, taper)).join('');

test.each([
    [0, 0],
    [0.2, 0],
    [0.4, -3],
    [-0.2, 2],
])('finds the vanishing point of towers that taper by %d and lean by %d°', async (taper, tiltDeg) => {
    // The towers are 400 pixels tall, and stand 200 below the center.
    const convergence = DRAWING_SIZE.width / (200 - 400 / taper);

    expect(await detectInDrawing(drawTowers(taper), tiltDeg)).toEqual({
        lean: expect.closeTo(-Math.tan(convertToRadians(tiltDeg))),
        convergence: expect.closeTo(convergence),
    });
});

test('ignores a line that is not vertical in the world', async () => {
    const ladder = '<path d="M200 320L280 0h8L208 320Z" fill="#fff"/>';

    expect(await detectInDrawing(drawTowers(0) + ladder)).toEqual({
        lean: expect.closeTo(0),
        convergence: expect.closeTo(0),
    });
});

test.each([
    ['a blank picture', ''],
    ['texture without lines', drawPebbles(1500)],
    ['a single pole', drawTower(100)],
    ['a road', '<path d="M130 320L240 100L350 320Z" fill="#444"/>'],
])('returns null for %s', async (_, shapes) => {
    expect(await detectInDrawing(shapes)).toBeNull();
});

test('reads the photo flipped and turned, without its crop, tilt or perspective', async () => {
    const engine = await createDrawingEngine('', 0);
    const renderPixels = jest.spyOn(engine, 'renderPixels');
    const geometry = {
        flipH: true,
        rotationDeg: 95,
        cropRect: { x: 0.2, y: 0.2, w: 0.5, h: 0.5 },
        perspective: { vertical: 30, horizontal: 0, focal35Mm: 28 },
    };

    await detectVerticals(engine, null, { ...DEFAULT_EDIT, ...geometry });

    expect(renderPixels.mock.calls[0][1]).toEqual({ ...DEFAULT_EDIT, flipH: true, rotationDeg: 90 });
});
