import castArray from 'lodash/castArray';
import { buildPassHeader } from './gpu/passes';
import { PIPELINE } from './pipeline';
import { SHADER_LIBRARY } from './shaderLibrary';
import { areaSampling } from './stages/sampling';

const FLOAT_UNIFORM_DECLARATION = /uniform (float\w*) (\w+);/g;

/** Returns the name of the uniform that enables `stage` in a switchable shader. */
export function getSwitchName(stage) {
    return `${stage.name}Enabled`;
}

function makeSwitchable(stage) {
    return {
        ...stage,
        declarations: `uniform float ${getSwitchName(stage)};\n${stage.declarations ?? ''}`,
        body: `if (${getSwitchName(stage)} > 0) {\n${stage.body}\n}`,
    };
}

/** Returns the SkSL that runs `stages` in one pass. Surfaces are 8-bit, so a second pass would lose precision. */
export function composeShader(stages, { isOpaque = false } = {}) {
    return `${buildPassHeader({ isOpaque })}
        ${SHADER_LIBRARY}
        uniform float3 photoMatrixX;
        uniform float3 photoMatrixY;
        ${stages.map((stage) => stage.declarations ?? '').join('\n')}

        half4 main(float2 outputPoint) {
            float2 imagePoint = getImagePoint(outputPoint);
            float2 photoPoint = float2(dot(photoMatrixX, outputPoint.xy1), dot(photoMatrixY, outputPoint.xy1));
            float3 color = float3(0);
            ${PIPELINE.map((stage) => stage.variables ?? '').join('\n')}
            ${stages.map((stage) => `{\n${stage.body}\n}`).join('\n')}
            return half4(saturate(color), 1);
        }`;
}

/** Turns the uniforms that `inputs` has values for into constants, which the compiler folds. Arrays stay uniforms. */
export function inlineUniforms(sksl, inputs) {
    return sksl.replace(FLOAT_UNIFORM_DECLARATION, (declaration, type, name) => {
        const literals = castArray(inputs[name] ?? []).map((value) => Math.fround(value).toExponential());
        return literals.length > 0 ? `const ${type} ${name} = ${type}(${literals.join(', ')});` : declaration;
    });
}

/** The SkSL of every stage, each behind a uniform branch. */
export const SWITCHABLE_SKSL = composeShader([areaSampling, ...PIPELINE.map(makeSwitchable)]);
