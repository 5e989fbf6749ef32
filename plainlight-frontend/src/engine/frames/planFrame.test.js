import * as fc from 'fast-check';
import { loadSkia } from '../../../test/loadSkia';
import { testTypefaces } from '../../../test/testTypefaces';
import { createTypesetterLoader } from './createTypesetter';
import { DEFAULT_FRAME, FRAMES, LAYOUTS } from './frameOptions';
import { planFrame, scalePlan } from './planFrame';

const DETAILS = {
    camera: 'Canon EOS 7D',
    lens: 'EF24-70mm f/2.8L II USM',
    exposure: '50 mm   f/2.8   1/250 s   ISO 100',
    date: '25 July 2018',
};
const LANDSCAPE = { width: 3000, height: 2000, details: DETAILS };
const PORTRAIT = { width: 2000, height: 3000, details: DETAILS };

const edgeArbitrary = fc.integer({ min: 600, max: 9000 });
const photoArbitrary = fc.record({ width: edgeArbitrary, height: edgeArbitrary, details: fc.constant(DETAILS) });
const photosArbitrary = fc.array(photoArbitrary, { minLength: 4, maxLength: 4 });
const frameArbitrary = fc.record({
    style: fc.constantFrom(...Object.keys(FRAMES)),
    layout: fc.constantFrom(...Object.keys(LAYOUTS)),
    paddingPct: fc.integer({ min: 0, max: 20 }),
    isTransposed: fc.boolean(),
});

let typesetter;
beforeAll(async () => {
    typesetter = await createTypesetterLoader({ Skia: await loadSkia(), typefaces: testTypefaces })();
});

function createPlan(photos, frame) {
    return scalePlan(planFrame(photos, { ...DEFAULT_FRAME, ...FRAMES[frame.style], ...frame }, typesetter), 1);
}

function listLines({ shapes }) {
    return shapes.flatMap((shape) => (shape.shapes ? listLines(shape) : shape)).filter(({ type }) => type === 'text');
}

function listTexts(plan) {
    return listLines(plan).map((line) => line.text);
}

function assertForEveryCell(assertCell) {
    fc.assert(
        fc.property(photosArbitrary, frameArbitrary, (allPhotos, frame) => {
            const photos = allPhotos.slice(0, LAYOUTS[frame.layout].photoCount);
            const plan = createPlan(photos, frame);
            photos.forEach((photo, index) => assertCell({ cell: plan.cells[index], photo, plan }));
        }),
    );
}

describe('in any style and layout', () => {
    test('cells lie inside the frame', () => {
        assertForEveryCell(({ cell, plan }) => {
            const margins = [cell.x, cell.y, plan.width - cell.x - cell.width, plan.height - cell.y - cell.height];
            expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
        });
    });

    test('cells do not overlap', () => {
        const areOverlapping = (a, b) =>
            a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
        assertForEveryCell(({ cell, plan }) => {
            expect(plan.cells.filter((other) => areOverlapping(cell, other))).toEqual([cell]);
        });
    });

    test('no photo is enlarged', () => {
        assertForEveryCell(({ cell, photo }) => expect(cell.width).toBeLessThanOrEqual(photo.width));
    });

    test('a cell has the aspect ratio of its photo, within rounding', () => {
        assertForEveryCell(({ cell, photo }) => {
            const crossProduct = cell.width * photo.height - cell.height * photo.width;
            expect(Math.abs(crossProduct)).toBeLessThanOrEqual(photo.width + photo.height);
        });
    });
});

describe('layouts', () => {
    test('the border is paddingPct of the short edge on every side', () => {
        expect(createPlan([LANDSCAPE], { paddingPct: 5 })).toMatchObject({
            width: 3200,
            height: 2200,
            cells: [{ x: 100, y: 100, width: 3000, height: 2000 }],
        });
    });

    test.each([
        ['square', 1],
        ['portrait', 4 / 5],
        ['story', 9 / 16],
    ])('the %s layout pads the frame to its aspect ratio', (layout, expectedRatio) => {
        const { width, height } = createPlan([LANDSCAPE], { style: 'exif', layout });
        expect(width / height).toBeCloseTo(expectedRatio, 3);
    });

    test('a pair of landscapes is stacked', () => {
        const [first, second] = createPlan([LANDSCAPE, LANDSCAPE], { layout: 'pair' }).cells;
        expect(second.x).toBe(first.x);
    });

    test('isTransposed puts a pair of landscapes side by side', () => {
        const [first, second] = createPlan([LANDSCAPE, LANDSCAPE], { layout: 'pair', isTransposed: true }).cells;
        expect(second.y).toBe(first.y);
    });

    test.each([
        ['landscape', LANDSCAPE, 'y', 'x'],
        ['portrait', PORTRAIT, 'x', 'y'],
    ])('film runs along the long edges of a %s', (name, photo, rebateAxis, otherAxis) => {
        const [cell] = createPlan([photo], { style: 'film', paddingPct: 0 }).cells;
        expect(cell[rebateAxis]).toBeGreaterThan(3 * cell[otherAxis]);
    });
});

describe('captions', () => {
    test('the EXIF caption shows every detail', () => {
        expect(listTexts(createPlan([LANDSCAPE], { style: 'exif' }))).toEqual(Object.values(DETAILS));
    });

    test('the white border shows the title and no details', () => {
        expect(listTexts(createPlan([LANDSCAPE], { style: 'white', title: 'Lake Bled' }))).toEqual(['Lake Bled']);
    });

    test('a frame without showExif prints no details, whatever its style', () => {
        expect(listTexts(createPlan([LANDSCAPE], { style: 'exif', showExif: false }))).toEqual([]);
    });

    test('the lens takes the column and weight of a missing camera', () => {
        const [cameraLine] = listLines(createPlan([LANDSCAPE], { style: 'exif' }));
        const photo = { ...LANDSCAPE, details: { ...DETAILS, camera: null } };
        const [firstLine] = listLines(createPlan([photo], { style: 'exif' }));
        expect(firstLine).toEqual({ ...cameraLine, text: DETAILS.lens, baseline: expect.any(Number) });
    });

    test('a photo without details gets no empty caption bar', () => {
        const photo = { ...LANDSCAPE, details: {} };
        expect(createPlan([photo], { style: 'exif' }).height).toBe(createPlan([photo], { style: 'white' }).height);
    });

    test('the texts on one baseline never collide, whatever the length of the lens name', () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 120 }), (length) => {
                const photo = { ...PORTRAIT, details: { ...DETAILS, lens: 'n'.repeat(length) } };
                const lines = listLines(createPlan([photo], { style: 'exif' }));
                const getColumnWidth = (align) =>
                    Math.max(0, ...lines.filter((line) => line.align === align).map(typesetter.measureWidth));
                expect(getColumnWidth('left') + getColumnWidth('right')).toBeLessThan(photo.width);
            }),
        );
    });

    test("a collage's captions are at least 8 px tall at 1080 px, whatever the shapes of its photos", () => {
        const collageArbitrary = frameArbitrary.filter(({ layout }) => LAYOUTS[layout].photoCount > 1);
        fc.assert(
            fc.property(photosArbitrary, collageArbitrary, (photos, frame) => {
                const plan = createPlan(photos.slice(0, LAYOUTS[frame.layout].photoCount), { ...frame, style: 'exif' });
                const minFontSize = Math.min(...listLines(plan).map((line) => line.fontSize));
                expect((minFontSize * 1080) / Math.max(plan.width, plan.height)).toBeGreaterThanOrEqual(8);
            }),
        );
    });

    test('characters that no font has are left out of the title', () => {
        expect(listTexts(createPlan([LANDSCAPE], { title: '© Zoe\u0308 写真 😀 Müller' }))).toEqual(['© Zoë Müller']);
    });

    test('a title of only missing characters adds no caption', () => {
        expect(listTexts(createPlan([LANDSCAPE], { title: '🏳️‍🌈' }))).toEqual([]);
    });
});

describe('film', () => {
    const LONG_TITLE = 'Three days on the lake with Anna, Tom and a very wet spaniel';

    test('a collage prints the title once, whole', () => {
        const plan = createPlan(Array(4).fill(LANDSCAPE), { style: 'film', layout: 'grid', title: LONG_TITLE });
        const titleLines = listLines(plan).filter(({ text }) => text === LONG_TITLE);
        expect(titleLines.map((line) => typesetter.measureWidth(line) <= line.width + 1)).toEqual([true]);
    });

    test('photos of mixed shapes fill both strips of a grid', () => {
        const panorama = { ...LANDSCAPE, width: 9000 };
        const { cells } = createPlan([panorama, LANDSCAPE, PORTRAIT, PORTRAIT], { style: 'film', layout: 'grid' });
        expect([cells[2].x, cells[3].x + cells[3].width]).toEqual([cells[0].x, cells[1].x + cells[1].width]);
    });

    test('the number of shapes is bounded for a very thin photo', () => {
        const plan = createPlan([{ width: 9000, height: 1, details: {} }], { style: 'film' });
        expect(plan.shapes[0].shapes.length).toBeLessThan(5000);
    });
});
