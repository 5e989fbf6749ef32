import * as fc from 'fast-check';
import { sanitizeMasks } from 'plainlight-params';
import { partialParamsArbitrary } from 'plainlight-params/test/arbitraries';
import { buildCorrection } from './formatXmpMasks';
import { formatXmpPreset } from './formatXmpPreset';
import { convertFromLightroom } from './lightroomValues';
import { parseXmpPreset } from './parseXmpPreset';
import { readXmpMasks } from './readXmpMasks';

const SKY = { What: 'Mask/Image', MaskSubType: '2' };
const GRADIENT = { What: 'Mask/Gradient', ZeroX: '0.5', ZeroY: '0.6', FullX: '0.5', FullY: '0.2' };
const ELLIPSE = { What: 'Mask/CircularGradient', Top: '0.2', Left: '0.1', Bottom: '0.6', Right: '0.9', Feather: '70' };

function readCorrection(shapes, settings) {
    return readXmpMasks({
        MaskGroupBasedCorrections: [{ CorrectionName: 'Top', CorrectionMasks: shapes, ...settings }],
    });
}

const readLastComponent = (...shapes) => readCorrection(shapes).masks[0].components.at(-1);

function translateBothWays(masks) {
    return readXmpMasks({ MaskGroupBasedCorrections: sanitizeMasks(masks).map(buildCorrection) }).masks;
}

function shareAndImport(masks) {
    return parseXmpPreset(formatXmpPreset({ id: 'id', name: 'Name', params: {}, masks: sanitizeMasks(masks) })).masks;
}

test.each([
    ['a sky', SKY, { type: 'sky', invert: false }],
    ['a linear gradient', GRADIENT, { type: 'linear', from: { x: 0.5, y: 0.2 }, to: { x: 0.5, y: 0.6 } }],
    ['a radial gradient', ELLIPSE, { center: { x: 0.5, y: 0.4 }, radiusX: 0.4, radiusY: 0.2, feather: 70 }],
])('reads %s', (_, shape, expected) => {
    expect(readLastComponent(shape)).toMatchObject(expected);
});

test.each([
    [{ MaskInverted: 'false', Flipped: 'true' }, false],
    [{ MaskInverted: 'true', Flipped: 'false' }, true],
    [{ Flipped: 'true' }, false],
    [{ Flipped: 'false' }, true],
])('a radial gradient with %j has invert %s', (flags, expected) => {
    expect(readLastComponent({ ...ELLIPSE, ...flags }).invert).toBe(expected);
});

test('reads a subtracted inverse as an intersection', () => {
    const component = readLastComponent(SKY, { ...GRADIENT, MaskBlendMode: '1', MaskInverted: 'true' });
    expect(component).toMatchObject({ mode: 'intersect', invert: false });
});

test("scales a mask's settings to slider values, times its amount", () => {
    const { masks } = readCorrection([SKY], {
        LocalExposure2012: '-0.25',
        LocalDehaze: '0.4',
        CorrectionAmount: '0.5',
    });
    expect(masks[0].params).toEqual(convertFromLightroom({ exposure: -0.5, dehaze: 20 }));
});

test('names the adjustments that a mask cannot make here', () => {
    const settings = { LocalSharpness: '0.2', LocalMoire: '0', LocalCurveRefineSaturation: '100' };
    expect(readCorrection([SKY], settings).ignored).toEqual(['Sharpness in the mask “Top”']);
});

test('names a rotated ellipse as approximated', () => {
    expect(readCorrection([{ ...ELLIPSE, Angle: '12' }]).approximated).toEqual(['The shape of the mask “Top”']);
});

test.each([
    ['a brush', { What: 'Mask/Aggregate' }],
    ['a subject selection', { What: 'Mask/Image', MaskSubType: '1' }],
    ["a shape that can't be read", { ...GRADIENT, ZeroX: 'left' }],
])('leaves out and names a whole mask that uses %s', (description, shape) => {
    expect(readCorrection([SKY, shape])).toMatchObject({
        masks: [],
        ignored: [`The mask “Top” (it uses ${description})`],
    });
});

test('names a mask that exceeds the limit', () => {
    const { ignored } = readXmpMasks({ GradientBasedCorrections: Array(9).fill({ CorrectionMasks: [GRADIENT] }) });
    expect(ignored).toEqual(['The mask “Mask 9” (over the limit for masks)']);
});

describe('a shared preset', () => {
    test('returns with exactly the same masks', () => {
        fc.assert(
            fc.property(fc.string(), partialParamsArbitrary, fc.boolean(), (name, params, invert) => {
                const masks = [{ name, params, invert, components: [{ type: 'sky' }, readLastComponent(ELLIPSE)] }];
                expect(shareAndImport(masks)).toEqual(sanitizeMasks(masks));
            }),
            { numRuns: 40 },
        );
    });

    test("states shapes in Lightroom's settings that read back the same", () => {
        const fractionArbitrary = fc.integer({ min: 1, max: 100 }).map((percent) => percent / 100);
        const pointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });
        const shapeArbitrary = fc.record({
            type: fc.constantFrom('sky', 'linear', 'radial'),
            from: pointArbitrary,
            to: pointArbitrary,
            center: pointArbitrary,
            radiusX: fractionArbitrary,
            radiusY: fractionArbitrary,
            angleDeg: fc.integer({ min: -179, max: 179 }),
        });
        const maskArbitrary = fc
            .tuple(
                shapeArbitrary,
                shapeArbitrary,
                fc.constantFrom('add', 'subtract', 'intersect'),
                fc.boolean(),
                fc.string(),
            )
            .map(([first, second, mode, invert, name]) => ({
                name,
                params: { dehaze: 30 },
                components: [
                    { ...first, invert },
                    { ...second, mode },
                ],
            }));
        fc.assert(
            fc.property(fc.array(maskArbitrary, { minLength: 1, maxLength: 3 }), (masks) => {
                expect(translateBothWays(masks)).toEqual(sanitizeMasks(masks));
            }),
            { numRuns: 40 },
        );
    });

    test('states an inverted union as the first inverse less the rest', () => {
        const [mask] = translateBothWays([
            { invert: true, components: [{ type: 'sky' }, readLastComponent(GRADIENT)] },
        ]);
        expect(mask.components).toMatchObject([{ invert: true }, { mode: 'subtract', invert: false }]);
    });

    test('leaves out a mask that Lightroom has no match for', () => {
        const masks = [{ components: [{ type: 'brush', strokes: [] }] }, { components: [{ type: 'sky' }] }];
        expect(shareAndImport(masks)).toMatchObject([{ name: 'Sky' }]);
    });
});
