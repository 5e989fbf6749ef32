import * as fc from 'fast-check';
import { buildParams, CURVE_LIMITS, DEFAULT_PARAMS, mergeParams, PARAM_TABLE } from '../index.js';

const levelArbitrary = fc.integer({ min: 0, max: CURVE_LIMITS.maxLevel });

export const curveArbitrary = fc
    .uniqueArray(fc.tuple(levelArbitrary, levelArbitrary), {
        selector: ([x]) => x,
        minLength: CURVE_LIMITS.minPointCount,
        maxLength: CURVE_LIMITS.maxPointCount,
    })
    .map((points) => points.sort(([leftX], [rightX]) => leftX - rightX));

const entryArbitrary = fc.oneof(
    ...PARAM_TABLE.map(({ path, type, min, max }) =>
        fc.tuple(fc.constant(path), type === 'curve' ? curveArbitrary : fc.integer({ min: Math.ceil(min), max })),
    ),
);

export const partialParamsArbitrary = fc.array(entryArbitrary, { maxLength: 12 }).map(buildParams);
export const paramsArbitrary = partialParamsArbitrary.map((partial) => mergeParams(DEFAULT_PARAMS, partial));
