// Skia turns a 32-bit float image into 8 bits on some GPUs, and a half-float one cannot hold a 16-bit level. A float
// table is therefore an RGBA8 image of the floats' own bytes, which the shader decodes.
import upperFirst from 'lodash/upperFirst';
import { padBytes } from '../../utilities/bytes';

const TABLE_WIDTH = 1024;
// Keeps an infinity or a NaN in a file finite.
const MAX_EXPONENT = 32;

/**
 * Returns `{sksl, bitmaps, readerName}` for the IEEE 754 floats in `bytes`. The SkSL declares the child shader `name`
 * and the function `readerName`, which takes an index.
 */
export function defineFloatTable(name, bytes, isLittleEndian = true) {
    const pixels = padBytes(bytes, 4 * TABLE_WIDTH);
    const readerName = `read${upperFirst(name)}`;
    return {
        readerName,
        bitmaps: { [name]: { pixels, width: TABLE_WIDTH, height: pixels.length / (4 * TABLE_WIDTH) } },
        sksl: `
            uniform shader ${name};

            float ${readerName}(float index) {
                float row = floor(index * ${1 / TABLE_WIDTH});
                float4 texel = ${name}.eval(float2(index - row * ${TABLE_WIDTH}, row) + 0.5);
                float4 bytes = floor(texel.${isLittleEndian ? 'abgr' : 'rgba'} * 255 + 0.5);
                float2 topBits = step(128, bytes.xy);
                bytes.xy -= 128 * topBits;
                float significand = 1 + dot(bytes.yzw, float3(65536, 256, 1)) / 8388608;
                return (1 - 2 * topBits.x) * significand * exp2(min(2 * bytes.x + topBits.y - 127, ${MAX_EXPONENT}));
            }`,
    };
}
