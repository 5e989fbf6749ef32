// The SkSL of the masks depends only on the types of their components. Every value is a uniform, so no drag compiles a
// program, and a photo pays only for the components that it has.
import { packAmounts } from '../stages/amounts';
import { COMPONENT_LIBRARY, COMPONENT_SHADERS, COMPONENT_VARIABLES } from './components';

/** Gives each mask and component a `shaderName`. Components count by type, so a brush keeps its cached images. */
function assignShaderNames(masks) {
    const countsByType = {};
    function nameComponent(component) {
        countsByType[component.type] = (countsByType[component.type] ?? 0) + 1;
        return { ...component, shaderName: `${component.type}Component${countsByType[component.type]}` };
    }
    return masks.map((mask, index) => ({
        ...mask,
        shaderName: `mask${index}`,
        components: mask.components.map(nameComponent),
    }));
}

function buildDeclarations({ shaderName, components }) {
    const componentDeclarations = components.map(
        ({ type, shaderName: name }) =>
            `uniform float2 ${name}Mode; ${COMPONENT_SHADERS[type].buildDeclarations(name)}`,
    );
    return `
        uniform float4 ${shaderName}[3];
        uniform float ${shaderName}IsInverted;
        uniform float ${shaderName}IsTinted;
        ${componentDeclarations.join('\n')}`;
}

function buildBody({ shaderName, components }) {
    const combinations = components.map(
        ({ type, shaderName: name }) =>
            `coverage = combineCoverage(coverage, ${COMPONENT_SHADERS[type].buildExpression(name)}, ${name}Mode);`,
    );
    return `
        coverage = 0;
        ${combinations.join('\n')}
        coverage = abs(${shaderName}IsInverted - coverage);
        tintedCoverage += ${shaderName}IsTinted * coverage;
        addAmounts(amounts, coverage, ${shaderName}[0], ${shaderName}[1], ${shaderName}[2]);`;
}

/** Returns `[isInverted, isUnion]`. Subtracting is intersecting with the inverse, and a first component is added. */
function packMode({ mode, invert }, index) {
    const isSubtracted = index > 0 && mode === 'subtract';
    return [Number(invert !== isSubtracted), Number(index === 0 || mode === 'add')];
}

function* loadMaskInputs(context, masks) {
    const inputs = {};
    for (const { id, shaderName, hidden, invert, params, components } of masks) {
        inputs[shaderName] = packAmounts(hidden ? {} : params);
        inputs[`${shaderName}IsInverted`] = Number(invert);
        inputs[`${shaderName}IsTinted`] = Number(id === context.tintedMaskId);
        for (const [index, component] of components.entries()) {
            const { getInputs, loadInputs } = COMPONENT_SHADERS[component.type];
            const name = component.shaderName;
            inputs[`${name}Mode`] = packMode(component, index);
            Object.assign(
                inputs,
                getInputs?.(context, name, component) ?? (yield* loadInputs(context, name, component)),
            );
        }
    }
    return inputs;
}

function isVisible({ id, hidden, params }, { tintedMaskId }) {
    return id === tintedMaskId || (!hidden && Object.values(params).some(Boolean));
}

/** The preview also holds the masks without effect, so that the first move of a slider finds its program compiled. */
function listShadedMasks(context) {
    return context.edit.masks.filter((mask) => context.variant === 'switchable' || isVisible(mask, context));
}

/** Returns the stage that adds each mask's params to the amounts, weighted by its coverage. */
export function createMaskStage(context) {
    const masks = assignShaderNames(listShadedMasks(context));
    if (masks.length === 0) {
        return null;
    }
    return {
        name: 'masks',
        isActive: () => masks.some((mask) => isVisible(mask, context)),
        loadInputs: () => loadMaskInputs(context, masks),
        declarations: `${COMPONENT_LIBRARY}

            float combineCoverage(float coverage, float componentCoverage, float2 mode) {
                float value = abs(mode.x - componentCoverage);
                return mix(coverage * value, coverage + value - coverage * value, mode.y);
            }
            ${masks.map(buildDeclarations).join('\n')}`,
        variables: 'float tintedCoverage = 0;',
        body: `${COMPONENT_VARIABLES}
            float coverage;
            ${masks.map(buildBody).join('\n')}`,
    };
}

const maskTint = {
    name: 'maskTint',
    isActive: ({ tintedMaskId }) => Boolean(tintedMaskId),
    getInputs: ({ showCoverageOnly = false }) => ({ showCoverageOnly: Number(showCoverageOnly) }),
    declarations: `
        uniform float showCoverageOnly;
        const float3 MASK_TINT = float3(1, 0.1, 0.4);`,
    // The tint replaces the photo's own color, so that it shows on a red subject too.
    body: `
        float3 tinted = mix(color, mix(float3(getLuma(color)), MASK_TINT, 0.55), tintedCoverage);
        color = mix(tinted, float3(tintedCoverage), showCoverageOnly);`,
};

/** Returns the stage that shows the coverage of `tintedMaskId`: as a tint, or with `showCoverageOnly` in gray. */
export function createMaskTintStage(context) {
    return listShadedMasks(context).length > 0 ? maskTint : null;
}
