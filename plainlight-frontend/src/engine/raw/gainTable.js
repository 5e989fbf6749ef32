// A ProfileGainTableMap is the phone's local tone mapping: a gain that depends on position and brightness. Without it
// a ProRAW photo is several stops too dark.
import { chainMatrices } from '../../utilities/matrices';
import { transposeMatrix } from '../gpu/passes';
import { getColorMatrix, SRGB_TO_XYZ } from './cameraColor';
import { defineFloatTable } from './floatTable';

const XYZ_TO_PROPHOTO = [1.3459433, -0.2556075, -0.0511118, -0.5445989, 1.5081673, 0.0205351, 0, 0, 1.2118128];

/** Returns the module that declares `float3 applyGainTable(float3 levels, float2 pixel)`. */
export function defineGainTable({ gainTable, cameraProfile, activeArea }) {
    if (!gainTable) {
        return { sksl: 'float3 applyGainTable(float3 levels, float2 pixel) { return levels; }' };
    }
    const { pointCounts, spacing, origin, inputWeights, gainBytes, isLittleEndian } = gainTable;
    const table = defineFloatTable('gainTable', gainBytes, isLittleEndian);
    const cameraToProPhoto = chainMatrices(getColorMatrix(cameraProfile), SRGB_TO_XYZ, XYZ_TO_PROPHOTO);
    return {
        bitmaps: table.bitmaps,
        inputs: {
            tableInputMatrix: transposeMatrix(cameraToProPhoto).map(
                (value) => value * 2 ** cameraProfile.exposureStops,
            ),
            tableColorWeights: inputWeights.slice(0, 3),
            tableRangeWeights: inputWeights.slice(3),
            tablePointCounts: pointCounts,
            tableOrigin: [origin[0] * activeArea.width, origin[1] * activeArea.height],
            tableSpacing: [spacing[0] * activeArea.width, spacing[1] * activeArea.height],
        },
        sksl: `${table.sksl}
            uniform float3x3 tableInputMatrix;
            uniform float3 tableColorWeights;
            uniform float2 tableRangeWeights;
            uniform float3 tablePointCounts;
            uniform float2 tableOrigin;
            uniform float2 tableSpacing;

            float interpolateGain(float column, float row, float level) {
                float start = (row * tablePointCounts.x + column) * tablePointCounts.z;
                return mix(${table.readerName}(start + floor(level)), ${table.readerName}(start + ceil(level)), fract(level));
            }

            float3 applyGainTable(float3 levels, float2 pixel) {
                float3 light = decodeLevels(levels);
                float3 rgb = tableInputMatrix * light;
                float brightness = dot(rgb, tableColorWeights) + dot(getChannelRange(rgb), tableRangeWeights);
                float3 point = float3((pixel + 0.5 - tableOrigin) / tableSpacing, brightness * tablePointCounts.z);
                point = clamp(point, float3(0), tablePointCounts - 1);
                float2 low = floor(point.xy);
                float2 high = ceil(point.xy);
                float2 gains = mix(
                    float2(interpolateGain(low.x, low.y, point.z), interpolateGain(high.x, low.y, point.z)),
                    float2(interpolateGain(low.x, high.y, point.z), interpolateGain(high.x, high.y, point.z)),
                    fract(point.y));
                return encodeLevels(light * mix(gains.x, gains.y, fract(point.x)));
            }`,
    };
}
