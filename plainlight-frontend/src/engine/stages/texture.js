// Scales detail finer than about 1/250 of the photo, such as skin, bark and fabric, and leaves strong edges alone.
import { loadTextureMap } from '../maps/textureMap';

export const texture = {
    name: 'texture',
    isActive: ({ params }) => params.texture !== 0,
    loadMap: loadTextureMap,
    getInputs: ({ params }, { image }) => ({
        textureGain: (params.texture / 100) * (params.texture > 0 ? 1.7 : 0.95),
        textureMap: { image },
        textureMapSize: [image.width(), image.height()],
    }),
    declarations: `
        uniform float textureGain;
        uniform shader textureMap;
        uniform float2 textureMapSize;`,
    body: `
        float3 values = textureMap.eval(photoPoint * textureMapSize).rgb;
        float detail = getLuma(color) - values.r - values.g * (1.0 / 255);
        color = addDetail(color, textureGain * values.b * detail / (1 + 4 * abs(detail)));`,
};
