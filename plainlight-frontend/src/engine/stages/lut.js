// A 3D LUT maps encoded sRGB to encoded sRGB. Tetrahedral interpolation reads only gray nodes for a gray, so a coarse
// table does not tint it.
import { LUT_IMAGE_WIDTH } from '../color/packedLut';
import { MATRICES_BY_OUTPUT_SPACE } from './output';

function getInputs({ edit, source, lutTable: { size, domainMin, domainMax, outputRange, image } }) {
    return {
        lutNodes: { image, filter: 'nearest' },
        lutSize: size,
        lutDomainMin: domainMin,
        lutDomainScale: domainMax.map((max, channel) => 1 / (max - domainMin[channel])),
        lutOutputRange: outputRange,
        lutStrength: edit.lut.strength / 100,
        lutConvertsGamut: source.colorSpace === 'srgb' ? 0 : 1,
    };
}

export const lut = {
    name: 'lut',
    isActive: ({ edit, lutTable }) => Boolean(lutTable) && edit.lut.strength > 0,
    getInputs,
    declarations: `
        uniform shader lutNodes;
        uniform float3 lutDomainMin;
        uniform float lutSize;
        uniform float3 lutDomainScale;
        uniform float lutStrength;
        uniform float2 lutOutputRange;
        uniform float lutConvertsGamut;

        const float3x3 DISPLAY_P3_TO_LUT = float3x3(${MATRICES_BY_OUTPUT_SPACE.srgb.join(', ')});
        const float3x3 LUT_TO_DISPLAY_P3 = float3x3(${MATRICES_BY_OUTPUT_SPACE['display-p3'].join(', ')});

        float3 convertLutGamut(float3 rgb, float3x3 conversion) {
            return lutConvertsGamut > 0 ? encodeTransfer(saturate(conversion * decodeTransfer(rgb))) : rgb;
        }

        float3 readLutNode(float3 node) {
            float index = node.r + lutSize * (node.g + lutSize * node.b);
            float row = floor(index * ${1 / LUT_IMAGE_WIDTH});
            return lutNodes.eval(float2(index - row * ${LUT_IMAGE_WIDTH}, row) + 0.5).rgb;
        }

        // The path from a cell's darkest corner to its brightest takes the axes in the order of their fractions.
        float3 interpolateLut(float3 position) {
            float3 corner = min(floor(position), lutSize - 2);
            float3 fractions = position - corner;
            float3 isAboveNext = float3(step(fractions.gb, fractions.rg), 1 - step(fractions.b, fractions.r));
            float3 isAbovePrevious = 1 - isAboveNext.brg;
            float2 range = getChannelRange(fractions);
            float middle = dot(fractions, float3(1)) - range.x - range.y;
            return (1 - range.y) * readLutNode(corner)
                + (range.y - middle) * readLutNode(corner + min(isAboveNext, isAbovePrevious))
                + (middle - range.x) * readLutNode(corner + max(isAboveNext, isAbovePrevious))
                + range.x * readLutNode(corner + 1);
        }`,
    body: `
        float3 domainPoint = saturate((convertLutGamut(color, DISPLAY_P3_TO_LUT) - lutDomainMin) * lutDomainScale);
        float3 lutColor = mix(lutOutputRange.xxx, lutOutputRange.yyy, interpolateLut(domainPoint * (lutSize - 1)));
        color = mix(color, convertLutGamut(saturate(lutColor), LUT_TO_DISPLAY_P3), lutStrength);`,
};
