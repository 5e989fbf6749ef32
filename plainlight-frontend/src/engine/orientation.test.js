import sharp from 'sharp';
import { createTestEngine } from '../../test/createTestEngine';
import { getMaxDifference } from '../../test/levelMetrics';
import { createQuadrants } from '../../test/photoFiles';

const EDIT = {
    params: { shadows: 60, dehaze: 40, texture: 80 },
    cropRect: { x: 0, y: 0.25, w: 0.75, h: 0.75 },
    flipH: true,
};

let testEngine;
beforeAll(async () => {
    testEngine = await createTestEngine();
});

async function renderPipeline(pipeline, orientation) {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    const source = testEngine.drawSource({ width: info.width, height: info.height, orientation }, (x, y) => {
        const offset = (y * info.width + x) * 3;
        return [...data.subarray(offset, offset + 3)];
    });
    return testEngine.renderEdit(source, EDIT);
}

test.each([2, 3, 4, 5, 6, 7, 8])(
    'a source with orientation %i renders as its upright pixels do',
    async (orientation) => {
        const file = await createQuadrants({ width: 24, height: 16 }).withMetadata({ orientation }).png().toBuffer();
        const actual = await renderPipeline(sharp(file), orientation);
        const expected = await renderPipeline(sharp(file).autoOrient(), 1);
        expect(actual.width).toBe(expected.width);
        expect(getMaxDifference([...actual.pixels], [...expected.pixels])).toBeLessThanOrEqual(1);
    },
);
