// A phone draws nothing with a program that exceeds these limits, and the browser's and Jest's Skia both allow more.
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { MASK_LIMITS } from 'plainlight-params';
import { loadSkia } from '../../test/loadSkia';
import { DEFAULT_EDIT } from '../edits/edit';
import { createRotationMatrix } from '../utilities/matrices';
import { composeShader, makeSwitchable } from './composeShader';
import { GAIN_MAP_PIPELINE, HDR_OVERLAY_PIPELINE } from './gainMaps';
import { areaSampling, selectExportSampling } from './stages/sampling';

// OpenGL ES 3 guarantees no more than these. Metal has the same limit on samplers.
const MAX_SAMPLER_COUNT = 16;
const MAX_UNIFORM_VECTOR_COUNT = 224;
// GLSL ES packs two `float2` into one vector, and scalars into any free component.
const VECTORS_BY_COLUMN_COUNT = { 1: 0, 2: 0.5, 3: 1, 4: 1 };

/** Returns as many masks and components as are allowed. A brush takes a sampler, and a color range the most uniforms. */
function createLargestMasks(brushCount) {
    const { componentCount, maskCount } = MASK_LIMITS;
    const components = times(componentCount, (index) => ({
        type: index < brushCount ? 'brush' : 'color',
        mode: 'add',
    }));
    return times(maskCount, (maskIndex) => ({
        params: {},
        components: components.filter((_, index) => index % maskCount === maskIndex),
    }));
}

function composeLargestShader({ entries, sampling }, masks) {
    const context = { variant: 'switchable', edit: { ...DEFAULT_EDIT, masks } };
    const pipeline = entries.map((entry) => (typeof entry === 'function' ? entry(context) : entry));
    return composeShader({ sampling, stages: pipeline.map(makeSwitchable), pipeline });
}

function countUniformVectors(effect) {
    const uniforms = times(effect.getUniformCount(), (index) => effect.getUniform(index));
    const vectorCount = sumBy(uniforms, ({ columns, rows }) => rows * VECTORS_BY_COLUMN_COUNT[columns]);
    return Math.ceil(Math.max(vectorCount, effect.getUniformFloatCount() / 4));
}

const straightenedSampling = selectExportSampling({
    edit: DEFAULT_EDIT,
    imagePixelsPerPixel: 1,
    photoMatrix: createRotationMatrix(5),
    source: { width: 1, height: 1 },
});

describe.each([
    { name: 'the preview with the HDR overlay', entries: HDR_OVERLAY_PIPELINE, sampling: areaSampling },
    { name: 'the gain map of a straightened photo', entries: GAIN_MAP_PIPELINE, sampling: straightenedSampling },
])('with every stage, $name', (program) => {
    test('has a sampler for each allowed brush', () => {
        const sksl = composeLargestShader(program, createLargestMasks(MASK_LIMITS.brushAndAreaCount));
        expect(sksl.match(/uniform shader /g).length).toBeLessThanOrEqual(MAX_SAMPLER_COUNT);
    });

    test('has uniforms for each allowed color range', async () => {
        const Skia = await loadSkia();
        const effect = Skia.RuntimeEffect.Make(composeLargestShader(program, createLargestMasks(0)));
        expect(countUniformVectors(effect)).toBeLessThanOrEqual(MAX_UNIFORM_VECTOR_COUNT);
    });
});
