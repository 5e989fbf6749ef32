import { FilterMode, MipmapMode, TileMode } from './skiaEnums';

const CHILD_DECLARATION = /uniform shader (\w+);/g;

function createImageShader({ image, filter = 'linear' }) {
    const filterMode = filter === 'linear' ? FilterMode.Linear : FilterMode.Nearest;
    return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None);
}

/**
 * Compiles `sksl`. `createShader(inputs)` binds its uniforms by name: a number, an array of numbers, or
 * `{image, filter}` for a child shader. A missing number is 0, and a missing child reads `fallbackImage`.
 */
export function createProgram(Skia, sksl, fallbackImage) {
    const effect = Skia.RuntimeEffect.Make(sksl);
    if (!effect) {
        throw new Error(`Could not compile the shader:\n${sksl}`);
    }
    const floatCount = effect.getUniformFloatCount();
    const childNames = Array.from(sksl.matchAll(CHILD_DECLARATION), (match) => match[1]);
    const uniforms = Array.from({ length: effect.getUniformCount() }, (_, index) => ({
        name: effect.getUniformName(index),
        slot: effect.getUniform(index).slot,
    }));

    function packUniforms(inputs) {
        const floats = new Array(floatCount).fill(0);
        for (const { name, slot } of uniforms) {
            [].concat(inputs[name] ?? []).forEach((value, offset) => {
                floats[slot + offset] = value;
            });
        }
        return floats;
    }

    return {
        createShader(inputs) {
            const children = childNames.map((name) => createImageShader(inputs[name] ?? { image: fallbackImage }));
            const shader = effect.makeShaderWithChildren(packUniforms(inputs), children);
            children.forEach((child) => child.dispose());
            return shader;
        },
        dispose: () => effect.dispose(),
    };
}
