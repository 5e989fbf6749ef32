import { isIdentityCurve } from 'plainlight-params';
import { CURVE_TABLE_SKSL, getCurveTableInputs, getPointCurves } from './curveTable';

export const curves = {
    name: 'curves',
    isSlowerThanTable: true,
    isActive: ({ params }) => !Object.values(getPointCurves(params)).every(isIdentityCurve),
    getInputs: getCurveTableInputs,
    declarations: CURVE_TABLE_SKSL,
    body: 'color = float3(readCurveTable(color.r, 1).b, readCurveTable(color.g, 2).b, readCurveTable(color.b, 3).b);',
};
