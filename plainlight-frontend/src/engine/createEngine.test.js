import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sharp from 'sharp';
import { createTestEngine } from '../../test/createTestEngine';
import { getMaxDifference } from '../../test/levelMetrics';
import { DEFAULT_EDIT, mergeEdit } from '../edits/edit';
import { getImageSize, getPixelInfo } from './gpu/rasterImages';

const SIZE = { width: 16, height: 12 };
// Wider than a texture may be, so it is rendered in several tiles, each from its own subset of the source.
const PANORAMA_SIZE = { width: 4200, height: 1 };
// sRGB (230, 40, 30) in Display P3 coordinates.
const P3_RED = [211, 61, 45];

let Skia, engine, drawSource, renderEdit;

afterEach(() => jest.restoreAllMocks());

beforeAll(async () => {
    ({ Skia, engine, drawSource, renderEdit } = await createTestEngine());
});

const getPositionColor = (x, y) => [(x * 15) % 256, y * 20, 77];
const readPixels = (image) => image.readPixels(0, 0, getPixelInfo(getImageSize(image)));

function playPicture(picture, { width, height }) {
    const surface = Skia.Surface.Make(width, height);
    surface.getCanvas().drawPicture(picture);
    return readPixels(surface.makeImageSnapshot());
}

describe('pixels', () => {
    test('the default edit changes no pixel', () => {
        const source = drawSource(SIZE, getPositionColor);
        expect(renderEdit(source).pixels).toEqual(readPixels(source.image));
    });

    test('a flip, a quarter turn and a crop copy pixels exactly', () => {
        const changes = { flipH: true, rotationDeg: 90, cropRect: { x: 0.5, y: 0.25, w: 0.5, h: 0.5 } };
        const expected = drawSource({ width: 6, height: 8 }, (x, y) => getPositionColor(11 - y, 5 - x));
        expect(renderEdit(drawSource(SIZE, getPositionColor), changes).pixels).toEqual(readPixels(expected.image));
    });

    test('cropping does not change a local adjustment', () => {
        const source = drawSource(SIZE, getPositionColor);
        const params = { shadows: 80, clarity: 60, dehaze: 60, texture: 60 };
        const bottomHalf = renderEdit(source, { params, cropRect: { x: 0, y: 0.5, w: 1, h: 0.5 } }).pixels;
        expect(bottomHalf).toEqual(renderEdit(source, { params }).pixels.slice(bottomHalf.length));
    });

    test('transparency renders as white', () => {
        expect(renderEdit(drawSource(SIZE, () => [0, 0, 0, 0])).getColor(3, 3)).toEqual([255, 255, 255]);
    });

    test('tiles of a source larger than a texture join without a seam', () => {
        const period = 12;
        const source = drawSource(PANORAMA_SIZE, (x) => 120 + 60 * Math.sin((x * 2 * Math.PI) / period + 1));
        const { getColor } = renderEdit(source, { params: { sharpen: 150, noiseReduction: 100 } });
        const differences = range(period, PANORAMA_SIZE.width - 2 * period).map((x) =>
            Math.abs(getColor(x, 0)[0] - getColor(x + period, 0)[0]),
        );
        expect(Math.max(...differences)).toBeLessThanOrEqual(1);
    });

    test('a one-pixel photo renders with every analysis map', () => {
        const params = { shadows: 100, clarity: 50, texture: 50, dehaze: 1 };
        const source = drawSource({ width: 1, height: 1 }, () => 40);
        expect(renderEdit(source, { params }).getColor(0, 0)[0]).toBeGreaterThan(55);
    });
});

describe('wide color', () => {
    const drawWideSource = () => drawSource({ ...SIZE, colorSpace: 'display-p3' }, () => P3_RED);

    test('a Display P3 source keeps its values in Display P3 output', async () => {
        const image = await engine.renderImage(drawWideSource(), DEFAULT_EDIT, { colorSpace: 'display-p3' });
        expect(Array.from(readPixels(image).subarray(0, 3))).toEqual(P3_RED);
    });

    test('a Display P3 source is converted for sRGB output', () => {
        const color = renderEdit(drawWideSource()).getColor(0, 0);
        expect(getMaxDifference(color, [230, 40, 30])).toBeLessThanOrEqual(2);
    });
});

describe('exports', () => {
    test.each(['jpeg', 'png'])('renderEncoded writes a %s of the requested size', async (format) => {
        const options = { format, quality: 90, longEdge: 8 };
        const { bytes } = await engine.renderEncoded(drawSource(SIZE, getPositionColor), DEFAULT_EDIT, options);
        expect(await sharp(bytes).metadata()).toMatchObject({ format, width: 8, height: 6 });
    });

    test('the source can be disposed before encoding starts', async () => {
        const source = drawSource(SIZE, () => 90);
        const { bytes } = await engine.renderEncoded(source, DEFAULT_EDIT, {
            format: 'png',
            releaseSource: source.dispose,
        });
        expect(source.isDisposed).toBe(true);
        expect((await sharp(bytes).raw().toBuffer())[0]).toBe(90);
    });

    test('after prepareRender, rendering the original builds no map', async () => {
        const edit = mergeEdit(DEFAULT_EDIT, { params: { dehaze: 20, texture: 20 } });
        const [source, analysisSource] = range(2).map(() => drawSource(SIZE, getPositionColor));
        await engine.prepareRender(analysisSource, edit);
        const preparedMapCount = analysisSource.maps.size;
        await engine.renderImage(source, edit, { analysisSource });
        expect(source.maps.size + analysisSource.maps.size).toBe(preparedMapCount);
    });

    test.each([
        [{ width: 4000, height: 3000 }, true],
        [{ width: 800, height: 600 }, false],
    ])('prepareRender for an export of %j bakes the color table: %s', async (outputSize, isBaked) => {
        const edit = mergeEdit(DEFAULT_EDIT, { params: { hsl: { blue: { l: -30 } } } });
        const analysisSource = drawSource(SIZE, getPositionColor);
        await engine.prepareRender(analysisSource, edit, { outputSize });
        expect(analysisSource.maps.has('color table')).toBe(isBaked);
    });

    test('progress rises to 1', async () => {
        const values = [];
        const edit = mergeEdit(DEFAULT_EDIT, { params: { shadows: 20, texture: 20 } });
        await engine.renderImage(drawSource(PANORAMA_SIZE, getPositionColor), edit, {
            onProgress: (value) => values.push(value),
        });
        expect(values).toEqual(sortBy(values));
        expect(values.at(-1)).toBe(1);
    });

    test('an abort stops the render before the next tile', async () => {
        const controller = new AbortController();
        const onProgress = jest.fn(() => controller.abort());
        const options = { signal: controller.signal, onProgress };
        const result = engine.renderImage(drawSource(PANORAMA_SIZE, getPositionColor), DEFAULT_EDIT, options);
        await expect(result).rejects.toMatchObject({ name: 'AbortError' });
        expect(onProgress).toHaveBeenCalledTimes(1);
    });

    test('concurrent exports of one source keep the tables of their own edits', async () => {
        const source = drawSource(SIZE, () => 0);
        const exportBlackAs = async (level) => {
            const curves = {
                rgb: [
                    [0, level],
                    [255, 255],
                ],
            };
            const edit = mergeEdit(DEFAULT_EDIT, { params: { curves } });
            const { bytes } = await engine.renderEncoded(source, edit, { format: 'png' });
            return (await sharp(bytes).raw().toBuffer())[0];
        };
        expect(await Promise.all([30, 60].map(exportBlackAs))).toEqual([30, 60]);
    });

    test("concurrent renders do not read each other's tiles", async () => {
        const levels = [30, 200];
        const images = await Promise.all(
            levels.map((level) =>
                engine.renderImage(
                    drawSource(SIZE, () => level),
                    DEFAULT_EDIT,
                ),
            ),
        );
        expect(images.map((image) => readPixels(image)[0])).toEqual(levels);
    });
});

describe('previews', () => {
    test('a region shows the same pixels as that part of the whole output', () => {
        const source = drawSource(PANORAMA_SIZE, getPositionColor);
        const changes = { params: { vignette: -80, grain: 50, shadows: 40 } };
        const options = { width: 42, height: 1, region: { x: 0.9, y: 0, w: 0.01, h: 1 } };
        const picture = engine.recordPreview(source, mergeEdit(DEFAULT_EDIT, changes), options);
        expect(playPicture(picture, options)).toEqual(renderEdit(source, changes).pixels.slice(3780 * 4, 3822 * 4));
    });

    test('after prepareSource, a slider frame compiles no shader and creates no image', async () => {
        const source = drawSource(SIZE, getPositionColor);
        engine.recordPreview(source, DEFAULT_EDIT, { ...SIZE, followsSliders: true });
        await engine.prepareSource(source);
        const spies = [jest.spyOn(Skia.RuntimeEffect, 'Make'), jest.spyOn(Skia.Image, 'MakeImage')];
        const params = { shadows: 30, texture: 30, dehaze: 30, grain: 30 };
        engine.recordPreview(source, mergeEdit(DEFAULT_EDIT, { params }), SIZE);
        spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
    });

    test.each(['shadows', 'texture'])('an edit with %s is prepared only after prepareRender', async (path) => {
        const source = drawSource(SIZE, getPositionColor);
        const edit = mergeEdit(DEFAULT_EDIT, { params: { [path]: 30 } });
        expect(engine.isPreviewPrepared(source, edit, SIZE)).toBe(false);
        await engine.prepareRender(source, edit);
        expect(engine.isPreviewPrepared(source, edit, SIZE)).toBe(true);
    });

    test('isPreviewPrepared starts no work on a missing map', () => {
        const source = drawSource(SIZE, getPositionColor);
        const drawSpy = jest.spyOn(source.image, 'makeShaderOptions');
        engine.isPreviewPrepared(source, mergeEdit(DEFAULT_EDIT, { params: { shadows: 30 } }), SIZE);
        expect(drawSpy).not.toHaveBeenCalled();
    });

    test('a view of a large source at under half its size needs a reduced image', () => {
        const source = drawSource(PANORAMA_SIZE, getPositionColor);
        const isPreparedAtWidth = (width) => engine.isPreviewPrepared(source, DEFAULT_EDIT, { width, height: 1 });
        expect([2000, 2200].map(isPreparedAtWidth)).toEqual([false, true]);
    });

    test('after preparePreview, recording that preview builds no map', async () => {
        const source = drawSource(SIZE, getPositionColor);
        const edit = mergeEdit(DEFAULT_EDIT, { params: { texture: 30 } });
        const options = { width: 4, height: 3 };
        await engine.preparePreview(source, edit, options);
        const preparedMapNames = [...source.maps.keys()];
        engine.recordPreview(source, edit, options);
        expect(preparedMapNames).not.toEqual([]);
        expect([...source.maps.keys()]).toEqual(preparedMapNames);
    });

    test('disposing a source disposes its maps', async () => {
        const source = drawSource(SIZE, getPositionColor);
        await engine.prepareSource(source);
        const spies = Array.from(source.maps.values(), (map) => jest.spyOn(map.image, 'dispose'));
        source.dispose();
        expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1]);
    });
});
