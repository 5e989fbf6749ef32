// Scales detail finer than about 1/250 of the photo, such as skin, bark and fabric, and leaves strong edges alone.
import { loadTextureMap } from '../maps/textureMap';

export const texture = {
    name: 'texture',
    isActive: ({ isAdjusted }) => isAdjusted('texture'),
    *loadInputs({ gpu, analysisSource }) {
        const { image } = yield* loadTextureMap(gpu, analysisSource);
        return { textureMap: { image }, textureMapSize: [image.width(), image.height()] };
    },
    declarations: `
        uniform shader textureMap;
        uniform float2 textureMapSize;`,
    body: `
        float3 values = textureMap.eval(photoPoint * textureMapSize).rgb;
        float detail = getLuma(color) - values.r - values.g * (1.0 / 255);
        float gain = scaleBySign(amounts.texture, 0.95, 1.7);
        color = addDetail(color, gain * values.b * detail / (1 + 4 * abs(detail)));`,
};
