// The shader's `amounts` holds the value at this pixel of each slider that a mask can move: `amounts.exposure` in
// stops, and the others in −1..1. A stage that reads one must handle both signs, and change nothing at 0.
import { MASK_PARAM_PATHS, PARAMS_BY_PATH } from 'plainlight-params';

function convertToAmount(path, value) {
    return path === 'exposure' ? value : value / 100;
}

/** Returns the partial Params `params` as the value of a `float4[3]` uniform. */
export function packAmounts(params) {
    return MASK_PARAM_PATHS.map((path) => convertToAmount(path, params[path] ?? 0));
}

/** Returns the SkSL that adds `weight` times the packed amounts `arrayName` to the amounts at `paths`. */
export function buildAmountAdditions(paths, weight, arrayName) {
    const additions = paths.map((path) => {
        const index = MASK_PARAM_PATHS.indexOf(path);
        return `amounts.${path} += ${weight} * ${arrayName}[${Math.floor(index / 4)}][${index % 4}];`;
    });
    return additions.join('\n');
}

function buildClamp(path) {
    const { min, max } = PARAMS_BY_PATH[path];
    return `amounts.${path} = clamp(amounts.${path}, ${convertToAmount(path, min)}, ${convertToAmount(path, max)});`;
}

export const amounts = {
    name: 'amounts',
    isActive: () => true,
    // The color matrix of sensor data holds its global white balance.
    getInputs: ({ params, source }) => ({
        sliderAmounts: packAmounts(source.sensor ? { ...params, temperature: 0, tint: 0 } : params),
    }),
    declarations: `
        uniform float4 sliderAmounts[3];

        struct Amounts {
            float ${MASK_PARAM_PATHS.join(', ')};
        };`,
    variables: `Amounts amounts = Amounts(${packAmounts({}).join(', ')});`,
    body: buildAmountAdditions(MASK_PARAM_PATHS, 1, 'sliderAmounts'),
};

/** Keeps each sum of a slider and its masks within the slider's range, beyond which tone curves would reverse. */
export const amountLimits = {
    name: 'amountLimits',
    isActive: ({ isMasked }) => MASK_PARAM_PATHS.some(isMasked),
    body: MASK_PARAM_PATHS.map(buildClamp).join('\n'),
};
