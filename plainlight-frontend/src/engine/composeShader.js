import uniq from 'lodash/uniq';
import { PASS_HEADER } from './gpu/passes';
import { SHADER_LIBRARY } from './shaderLibrary';

const UNIFORM_DECLARATION = /uniform (float\d?) (\w+);/g;

/** Returns the name of the uniform that enables `stage` in a switchable shader. */
export function getSwitchName(stage) {
    return `${stage.name}Enabled`;
}

/** Returns `stage` behind a uniform branch. */
export function makeSwitchable(stage) {
    return {
        ...stage,
        declarations: [`uniform float ${getSwitchName(stage)};`].concat(stage.declarations ?? []),
        body: `if (${getSwitchName(stage)} > 0) {\n${stage.body}\n}`,
    };
}

/** Declares the uniforms named in `constants` as constants, so that the compiler removes the work that they disable. */
export function specializeShader(sksl, constants) {
    return sksl.replace(UNIFORM_DECLARATION, (declaration, type, name) =>
        name in constants ? `const ${type} ${name} = ${type}(${constants[name]});` : declaration,
    );
}

// Stages may list the same snippet, which must appear once.
function joinSnippets(stages, field) {
    return uniq(stages.flatMap((stage) => stage[field] ?? [])).join('\n');
}

/**
 * Returns the SkSL that runs `sampling` and then `stages` in one pass. Surfaces are 8-bit, so a second pass would lose
 * precision. It declares the `variables` of the whole `pipeline`, because a stage may read those of an omitted one.
 */
export function composeShader({ sampling, stages, pipeline }) {
    return `${PASS_HEADER}
        ${SHADER_LIBRARY}
        uniform float3x3 photoMatrix;
        uniform float2 outputSize;
        ${joinSnippets([sampling, ...stages], 'declarations')}

        half4 main(float2 outputPoint) {
            float2 imagePoint = getImagePoint(outputPoint);
            float2 photoPoint = transformPoint(photoMatrix, outputPoint);
            float3 color = float3(0);
            {\n${sampling.body}\n}
            float3 sourceColor = color;
            ${joinSnippets(pipeline, 'variables')}
            ${stages.map((stage) => `{\n${stage.body}\n}`).join('\n')}
            return half4(saturate(color), 1);
        }`;
}
