// The preview's SkSL depends only on the types of the masks' components and on how they combine. Every number is a
// uniform, so no drag compiles a program, and a photo pays only for the components that it has.
import { MASK_PARAM_PATHS } from 'plainlight-params';
import { buildAmountAdditions, packAmounts } from '../stages/amounts';
import { COMPONENT_LIBRARY, COMPONENT_SHADERS, COMPONENT_VARIABLES } from './components';

const COMBINATIONS = {
    add: (value) => `coverage = mix(coverage, 1, ${value});`,
    subtract: (value) => `coverage *= 1 - (${value});`,
    intersect: (value) => `coverage *= ${value};`,
};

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
    return `
        uniform float4 ${shaderName}[3];
        uniform float ${shaderName}IsTinted;
        ${components.map(({ type, shaderName: name }) => COMPONENT_SHADERS[type].buildDeclarations(name)).join('\n')}`;
}

function buildCombination({ type, shaderName, mode, invert }, index) {
    const expression = COMPONENT_SHADERS[type].buildExpression(shaderName);
    const value = invert ? `1 - (${expression})` : expression;
    return index === 0 ? `coverage = ${value};` : COMBINATIONS[mode](value);
}

function buildBody({ shaderName, invert, params, components }, { variant }) {
    // As with stages, only the preview holds the params that are at their defaults.
    const paths = MASK_PARAM_PATHS.filter((path) => variant === 'switchable' || params[path]);
    return `
        ${components.map(buildCombination).join('\n')}
        ${invert ? 'coverage = 1 - coverage;' : ''}
        tintedCoverage += ${shaderName}IsTinted * coverage;
        ${buildAmountAdditions(paths, 'coverage', shaderName)}`;
}

function* loadMaskInputs(context, masks) {
    const inputs = {};
    for (const { id, shaderName, hidden, params, components } of masks) {
        inputs[shaderName] = packAmounts(hidden ? {} : params);
        inputs[`${shaderName}IsTinted`] = Number(id === context.tintedMaskId);
        for (const component of components) {
            const { getInputs, loadInputs } = COMPONENT_SHADERS[component.type];
            const args = [context, component.shaderName, component];
            Object.assign(inputs, getInputs ? getInputs(...args) : yield* loadInputs(...args));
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
            ${masks.map(buildDeclarations).join('\n')}`,
        variables: 'float tintedCoverage = 0;',
        body: `${COMPONENT_VARIABLES}
            float coverage;
            ${masks.map((mask) => buildBody(mask, context)).join('\n')}`,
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
