import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { sanitizeParams } from 'plainlight-params';
import { createTestEngine } from '../../../test/createTestEngine';
import { DEFAULT_EDIT, mergeEdit } from '../../edits/edit';
import { fitImitation } from './fitImitation';

const SIZE = { width: 16, height: 12 };
const SKIN = [225, 170, 140];
const SKY = [130, 175, 235];
const STONE = [240, 238, 232];
const FOLIAGE = [40, 170, 70];
let testEngine;

beforeAll(async () => {
    testEngine = await createTestEngine();
});

function shadeColor(color, y) {
    return color.map((level) => level * (1 - (0.85 * y) / SIZE.height));
}

/** Vertical bands of skin, sky and stone that darken toward the bottom. The stone continues past the right edge. */
function getSceneColor(x, y) {
    return shadeColor([SKIN, SKY][Math.floor(x / 6)] ?? STONE, y);
}

function applyWarmFade([red, green, blue]) {
    return [28 + 227 * (red / 255) ** 0.9, 18 + 0.88 * green, 10 + 205 * (blue / 255) ** 1.1];
}

const getFadedSceneColor = (x, y) => applyWarmFade(getSceneColor(x, y));

async function imitateReference(getReferenceColor, { edit = DEFAULT_EDIT, ...options } = {}) {
    const { engine, drawSource, renderEdit } = testEngine;
    const source = drawSource(SIZE, getSceneColor);
    const reference = drawSource(SIZE, getReferenceColor);
    const plan = await fitImitation(engine, { source, reference, edit, ...options });
    return { plan, getColor: renderEdit(source, mergeEdit(edit, { params: plan })).getColor };
}

/** Returns the mean absolute difference between two pictures, in levels. */
function measureError(getColor, getExpectedColor) {
    return meanBy(range(SIZE.width * SIZE.height), (index) => {
        const point = [index % SIZE.width, Math.floor(index / SIZE.width)];
        return meanBy([0, 1, 2], (channel) =>
            Math.abs(getColor(...point)[channel] - getExpectedColor(...point)[channel]),
        );
    });
}

test('returns an empty plan when the photo is its own reference', async () => {
    expect((await imitateReference(getSceneColor)).plan).toEqual({});
});

test('recovers a look from the same view, replacing the curves of the current edit', async () => {
    const invertedCurve = [
        [0, 255],
        [255, 0],
    ];
    const edit = mergeEdit(DEFAULT_EDIT, { params: { curves: { r: invertedCurve } } });

    const { getColor } = await imitateReference(getFadedSceneColor, { edit });

    expect(measureError(getColor, getFadedSceneColor)).toBeLessThan(1.5);
});

test('recovers a look from a view that holds the same things in other amounts', async () => {
    const { getColor } = await imitateReference((x, y) => getFadedSceneColor(x + 2, y));

    expect(measureError(getColor, getFadedSceneColor)).toBeLessThan(2);
});

test('turns the photo black and white for a black and white reference', async () => {
    const { plan } = await imitateReference((x) => 16 * x);

    expect(plan.saturation).toBe(-100);
});

test('hardly lowers the saturation for a vivid reference of another hue', async () => {
    const { plan } = await imitateReference((x) => shadeColor([255, 120, 20], x % SIZE.height));

    expect(plan.saturation ?? 0).toBeGreaterThanOrEqual(-10);
});

test.each([0, 255])('returns a valid plan for a reference that is all level %i', async (level) => {
    const { plan } = await imitateReference(() => level);

    expect(sanitizeParams(plan)).toEqual(plan);
});

test('keeps the values of an initial plan that moves toward the reference', async () => {
    const getDarkColor = (x, y) => getSceneColor(x, y).map((level) => 0.7 * level);

    const { plan } = await imitateReference(getDarkColor, { initialPlan: { exposure: -1 } });

    expect(plan.exposure).toBe(-1);
});

test('drops an initial plan that moves away from the reference', async () => {
    const { plan } = await imitateReference(getFadedSceneColor, { initialPlan: { exposure: 5 } });

    expect(plan).not.toHaveProperty('exposure');
});

test('rejects with an AbortError when cancelled during the fit', async () => {
    const controller = new AbortController();

    const result = imitateReference(getFadedSceneColor, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

describe('with an unrelated green reference', () => {
    const getFoliageColor = (x) => shadeColor(FOLIAGE, x % SIZE.height);
    const progressValues = [];
    let result;

    beforeAll(async () => {
        result = await imitateReference(getFoliageColor, { onProgress: (value) => progressValues.push(value) });
    });

    test('does not tint the neutral stone green', () => {
        const [red, green, blue] = result.getColor(14, 5);

        expect(green - (red + blue) / 2).toBeLessThan(10);
    });

    test('keeps the white stone bright', () => {
        expect(Math.min(...result.getColor(14, 0))).toBeGreaterThan(170);
    });

    test('darkens the midtones, as the reference is darker', () => {
        expect(result.getColor(14, 5)[1]).toBeLessThan(getSceneColor(14, 5)[1] - 5);
    });

    test('keeps skin warm', () => {
        const [red, green, blue] = result.getColor(2, 5);

        expect([red, green, blue]).toEqual(sortBy([red, green, blue]).reverse());
    });

    test('returns curves that rise at every point', () => {
        const rises = Object.values(result.plan.curves).flatMap((points) =>
            points.slice(1).map(([, y], index) => y - points[index][1]),
        );

        expect(rises).not.toHaveLength(0);
        expect(Math.min(...rises)).toBeGreaterThan(0);
    });

    test('returns a valid plan', () => {
        expect(sanitizeParams(result.plan)).toEqual(result.plan);
    });

    test('reports progress that rises to 1', () => {
        expect(progressValues).toEqual(sortBy(progressValues));
        expect(progressValues.at(-1)).toBe(1);
    });
});
