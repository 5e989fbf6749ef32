export * from './src/aiRules.js';
export * from './src/blendParams.js';
export * from './src/curveFunction.js';
export * from './src/formatParamValue.js';
export * from './src/maskRules.js';
export * from './src/paramTable.js';
export * from './src/partialParams.js';
export * from './src/sanitizeParams.js';
