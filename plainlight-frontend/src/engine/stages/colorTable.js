// Stands for the per-color stages in a large export: they run once over a 3D table, and each pixel reads it twice.
import { createScaleMatrix } from '../../utilities/matrices';
import { composeShader } from '../composeShader';
import { getLatestImage } from '../createSource';
import { renderPassImage } from '../gpu/passes';
import { runSteps } from '../gpu/steps';
import { amounts } from './amounts';

// The nodes are 5 levels apart, so an unchanged color is stored exactly in 8 bits.
const NODE_COUNT = 52;

// Red runs along x and green along y, with one slice per blue node, stacked vertically.
const nodeSampling = {
    body: `
        float blue = floor(outputPoint.y / ${NODE_COUNT});
        color = float3(floor(outputPoint) - float2(0, blue * ${NODE_COUNT}), blue) / ${NODE_COUNT - 1};`,
};

function renderTable(colorStages, context) {
    const stages = [amounts, ...colorStages];
    const pass = {
        sksl: composeShader({ sampling: nodeSampling, stages, pipeline: stages }),
        inputs: Object.assign({}, ...stages.map((stage) => stage.getInputs?.(context))),
        // The shader reads no image, so every point maps to one pixel of the source.
        image: context.analysisSource.image,
        matrix: createScaleMatrix(0, 0),
        margin: 0,
        width: NODE_COUNT,
        height: NODE_COUNT * NODE_COUNT,
    };
    return runSteps(renderPassImage(context.gpu, pass));
}

/** Returns one stage that is equivalent to `stages`, whose output must depend only on `color`. */
export function createColorTableStage(stages) {
    return {
        name: 'colorTable',
        getInputs(context) {
            const key = { params: context.params, stageNames: stages.map((stage) => stage.name) };
            const image = getLatestImage(context.analysisSource, 'color table', key, () =>
                renderTable(stages, context),
            );
            return { colorTable: { image } };
        },
        declarations: 'uniform shader colorTable;',
        body: `
            float3 node = color * ${NODE_COUNT - 1};
            float slice = floor(node.b);
            float2 point = float2(node.r, node.g + slice * ${NODE_COUNT}) + 0.5;
            float3 lowerColor = colorTable.eval(point).rgb;
            float3 upperColor = colorTable.eval(float2(point.x, point.y + ${NODE_COUNT})).rgb;
            color = mix(lowerColor, upperColor, node.b - slice);`,
    };
}
