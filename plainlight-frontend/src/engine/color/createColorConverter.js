// Skia cannot do this conversion on a phone, where raster and offscreen surfaces have no sRGB colour space.
import {
    AlphaType,
    ColorType,
    FilterMode,
    MipmapMode,
    TileMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import clamp from 'lodash/clamp';
import { inverse, Matrix } from 'ml-matrix';
import { yieldToEventLoop } from '../../utilities/abort';

const TILE_SIZE = 1024;
const LEVEL_COUNT = 256;

const SHADER_SOURCE = `
uniform shader image;
uniform shader curves;
uniform float3x3 gamutMatrix;

float3 lookUpLight(float value) {
    float x = value * 255.0 + 0.5;
    return (float3(curves.eval(float2(x, 0.5)).rgb) * 256.0 + float3(curves.eval(float2(x, 1.5)).rgb)) / 257.0;
}

half4 main(float2 point) {
    float4 pixel = image.eval(point);
    float3 onWhite = pixel.rgb + (1.0 - pixel.a);
    float3 light = float3(lookUpLight(onWhite.r).r, lookUpLight(onWhite.g).g, lookUpLight(onWhite.b).b);
    light = saturate(gamutMatrix * light);
    return half4(mix(light * 12.92, 1.055 * pow(light, float3(1.0 / 2.4)) - 0.055, step(0.0031308, light)), 1.0);
}`;

function getImageInfo(width, height) {
    return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
}

/** Samples the curves into two rows of RGBA pixels: the high bytes of 16-bit linear light, then the low bytes. */
function sampleCurves(curves) {
    const pixels = new Uint8Array(LEVEL_COUNT * 2 * 4).fill(255);
    curves.forEach((curve, channel) => {
        for (let level = 0; level < LEVEL_COUNT; level++) {
            const light = Math.round(clamp(curve(level / 255), 0, 1) * 0xffff);
            pixels[level * 4 + channel] = light >> 8;
            pixels[(LEVEL_COUNT + level) * 4 + channel] = light & 0xff;
        }
    });
    return pixels;
}

/** Returns the column-major matrix from the linear RGB of `profile` to that of `targetProfile`. */
function getGamutMatrix(profile, targetProfile) {
    return new Matrix(profile.colorants).mmul(inverse(targetProfile.colorants)).to1DArray();
}

export function createColorConverter(Skia) {
    let surface;
    let effect;

    function createImage(pixels, width, height) {
        const data = Skia.Data.fromBytes(pixels);
        const image = Skia.Image.MakeImage(getImageInfo(width, height), data, width * 4);
        data.dispose();
        return image;
    }

    function convertTile(pixels, { width, height }, curvePixels, gamutMatrix) {
        surface ??= Skia.Surface.MakeOffscreen(TILE_SIZE, TILE_SIZE);
        effect ??= Skia.RuntimeEffect.Make(SHADER_SOURCE);
        const images = [createImage(pixels, width, height), createImage(curvePixels, LEVEL_COUNT, 2)];
        const children = images.map((image) =>
            image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
        );
        const shader = effect.makeShaderWithChildren(gamutMatrix, children);
        const paint = Skia.Paint();
        paint.setShader(shader);
        const canvas = surface.getCanvas();
        canvas.drawRect({ x: 0, y: 0, width, height }, paint);
        const converted = canvas.readPixels(0, 0, getImageInfo(width, height));
        [paint, shader, ...children, ...images].forEach((object) => object.dispose());
        return converted;
    }

    async function convertPixels(image, profile, targetProfile, signal) {
        const [width, height] = [image.width(), image.height()];
        const curvePixels = sampleCurves(profile.curves);
        const gamutMatrix = getGamutMatrix(profile, targetProfile);
        const pixels = new Uint8Array(width * height * 4);
        for (let y = 0; y < height; y += TILE_SIZE) {
            for (let x = 0; x < width; x += TILE_SIZE) {
                const info = getImageInfo(Math.min(TILE_SIZE, width - x), Math.min(TILE_SIZE, height - y));
                const tile = convertTile(image.readPixels(x, y, info), info, curvePixels, gamutMatrix);
                const rowLength = info.width * 4;
                for (let row = 0; row < info.height; row++) {
                    pixels.set(tile.subarray(row * rowLength, (row + 1) * rowLength), ((y + row) * width + x) * 4);
                }
                await yieldToEventLoop(signal);
            }
        }
        return pixels;
    }

    /**
     * Converts the untagged `image` from `profile` to one of WORKING_PROFILES, with transparency on white.
     * It disposes `image` before it allocates the result, so that at most two copies exist at once.
     */
    async function convertImage(image, profile, targetProfile, { signal } = {}) {
        const [width, height] = [image.width(), image.height()];
        const pixels = await convertPixels(image, profile, targetProfile, signal).finally(() => image.dispose());
        return createImage(pixels, width, height);
    }

    return { convertImage };
}
