import { createTestEngine } from '../../../test/createTestEngine';
import { formatCube } from '../../../test/cubeFiles';
import { DEFAULT_EDIT } from '../../edits/edit';
import { parseCubeLut } from '../../photos/presets/parseCubeLut';
import { packLut } from '../color/packedLut';

const SIZE = { width: 1, height: 1 };
const COLOR = [200, 120, 40];
const rotateChannels = ([red, green, blue]) => [green, blue, red];

let testEngine;

// A LUT's id is the text of its .cube file here.
beforeAll(async () => {
    testEngine = await createTestEngine({ readLut: async (id) => packLut(await parseCubeLut(Buffer.from(id))) });
});

async function renderColor(color, cubeText, { strength = 100, params, colorSpace = 'srgb' } = {}) {
    const lut = { id: cubeText, strength };
    await testEngine.engine.loadLut({ lut });
    const source = testEngine.drawSource({ ...SIZE, colorSpace }, () => color);
    return testEngine.renderEdit(source, { lut, params }).getColor(0, 0);
}

function expectColor(color, expectedColor) {
    // A precision of −0.5 digits allows one level.
    expect(color).toEqual(expectedColor.map((level) => expect.closeTo(level, -0.5)));
}

test.each([
    [[200, 120, 40]],
    [[200, 40, 120]],
    [[120, 200, 40]],
    [[40, 200, 120]],
    [[120, 40, 200]],
    [[40, 120, 200]],
    [[90, 90, 10]],
    [[255, 255, 255]],
])('interpolates %j between the nodes', async (color) => {
    expectColor(await renderColor(color, formatCube(2, rotateChannels)), rotateChannels(color));
});

test('reads a table that spans several rows of its image', async () => {
    expectColor(await renderColor(COLOR, formatCube(17, rotateChannels)), rotateChannels(COLOR));
});

test('keeps a gray neutral if the gray nodes are', async () => {
    const tintColors = (color) => (new Set(color).size === 1 ? color : [1, 0, 0]);
    expectColor(await renderColor([128, 128, 128], formatCube(2, tintColors)), [128, 128, 128]);
});

test('is halfway at strength 50', async () => {
    expectColor(await renderColor(COLOR, formatCube(2, rotateChannels), { strength: 50 }), [160, 80, 120]);
});

test('spreads the nodes over the domain', async () => {
    expectColor(await renderColor(COLOR, formatCube(2, undefined, ['DOMAIN_MAX 2 1 0.5'])), [100, 120, 80]);
});

test('clips values outside 0..1 only after interpolating', async () => {
    const stretchColor = (color) => color.map((value) => 1.4 * value - 0.2);
    expectColor(await renderColor(COLOR, formatCube(2, stretchColor)), [229, 117, 5]);
});

test('follows the color adjustments', async () => {
    const removeBlue = ([red, green]) => [red, green, 0];
    const color = await renderColor(COLOR, formatCube(2, removeBlue), { params: { saturation: -100 } });
    expectColor(color, [color[0], color[0], 0]);
});

test('maps a Display P3 photo in sRGB', async () => {
    const cubeText = formatCube(2, rotateChannels);
    const srgbColor = await renderColor([180, 120, 80], cubeText, { colorSpace: 'display-p3', strength: 0 });
    expectColor(await renderColor([180, 120, 80], cubeText, { colorSpace: 'display-p3' }), rotateChannels(srgbColor));
});

describe('an asynchronous render', () => {
    function renderImage(cubeText) {
        const source = testEngine.drawSource(SIZE, () => COLOR);
        return testEngine.engine.renderImage(source, { ...DEFAULT_EDIT, lut: { id: cubeText, strength: 100 } });
    }

    test('loads the LUT itself', async () => {
        const image = await renderImage(formatCube(3, rotateChannels));
        const source = testEngine.engine.createSource({ image });
        expectColor(testEngine.renderEdit(source).getColor(0, 0), rotateChannels(COLOR));
    });

    test('fails if the LUT cannot be read', async () => {
        await expect(renderImage('')).rejects.toThrow('holds no LUT');
    });
});
