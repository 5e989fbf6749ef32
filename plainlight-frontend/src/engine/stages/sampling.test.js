import range from 'lodash/range';
import { createTestEngine } from '../../../test/createTestEngine';
import { DEFAULT_EDIT } from '../../edits/edit';
import { getOutputSize, getOutputToSourceMatrix } from '../../edits/geometry';
import { transformPoint } from '../../utilities/matrices';
import { createEditPass } from '../createEditPass';
import { createGpu } from '../gpu/createGpu';
import { renderPassPixels } from '../gpu/passes';
import { runSteps } from '../gpu/steps';

const SIZE = { width: 16, height: 96 };
// The top is stretched about three times, and the bottom is compressed to half.
const EDIT = {
    ...DEFAULT_EDIT,
    perspective: { vertical: -100, horizontal: 0, focal35Mm: 28 },
    cropRect: { x: 0.45, y: 0, w: 0.1, h: 1 },
};

const createWave = (period) => (y) => 128 + 100 * Math.sin((2 * Math.PI * y) / period);

/** Exports horizontal stripes of `getLevel(y)`. Returns each output row's `level`, and the `sourceY` that it shows. */
async function exportStripes(getLevel) {
    const { Skia, drawSource } = await createTestEngine();
    const gpu = createGpu(Skia);
    const source = drawSource(SIZE, (x, y) => getLevel(y + 0.5));
    const pass = runSteps(
        createEditPass(gpu, source, EDIT, { size: getOutputSize(SIZE, EDIT), variant: 'specialized' }),
    );
    const { pixels, width, height } = runSteps(renderPassPixels(gpu, pass));
    const matrix = getOutputToSourceMatrix(SIZE, EDIT);
    return range(height).map((row) => ({
        level: pixels[4 * row * width],
        sourceY: transformPoint(matrix, { x: 0.5, y: (row + 0.5) / height }).y * SIZE.height,
    }));
}

describe('an export with perspective', () => {
    test('keeps fine detail where it is stretched', async () => {
        const getLevel = createWave(5);
        const rows = (await exportStripes(getLevel)).filter(({ sourceY }) => sourceY > 3 && sourceY < 24);
        const errors = rows.map(({ level, sourceY }) => Math.abs(level - getLevel(sourceY)));

        // Bilinear interpolation is off by 19 levels.
        expect(Math.max(...errors)).toBeLessThan(7);
    });

    test('has no aliasing where it is compressed', async () => {
        const rows = (await exportStripes(createWave(2.1))).filter(({ sourceY }) => sourceY > 80 && sourceY < 92);

        // Interpolation alone leaves a false pattern of up to 100 levels.
        expect(Math.max(...rows.map(({ level }) => Math.abs(level - 128)))).toBeLessThan(10);
    });
});
