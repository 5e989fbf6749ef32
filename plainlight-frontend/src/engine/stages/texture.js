// Scales detail finer than about 1/150 of the photo, such as skin, bark and fabric, and leaves strong edges alone.
import { loadTextureMap } from '../maps/textureMap';

export const texture = {
    name: 'texture',
    isActive: ({ isAdjusted }) => isAdjusted('texture'),
    *loadInputs({ gpu, analysisSource, rendering }) {
        const { image } = yield* loadTextureMap(gpu, analysisSource, rendering.texture);
        return {
            textureMap: { image },
            textureMapSize: [image.width(), image.height()],
            textureGain: rendering.texture.gain,
            textureCompression: rendering.texture.compression,
        };
    },
    constantNames: ['textureGain', 'textureCompression'],
    declarations: `
        uniform shader textureMap;
        uniform float2 textureMapSize;
        uniform float textureGain;
        uniform float textureCompression;`,
    body: `
        float3 values = textureMap.eval(photoPoint * textureMapSize).rgb;
        float detail = getLuma(color) - values.r - values.g * (1.0 / 255);
        float gain = scaleBySign(amounts.texture, 0.95, textureGain);
        // An increase favors faint detail, which is all that a soft photo has.
        float compression = amounts.texture > 0 ? textureCompression : 4;
        color = addDetail(color, gain * values.b * detail / (1 + compression * abs(detail)));`,
};
