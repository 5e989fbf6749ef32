// Skia cannot do this conversion on a phone, where raster and offscreen surfaces have no sRGB color space.
import clamp from 'lodash/clamp';
import { inverse, Matrix } from 'ml-matrix';
import { createScaleMatrix } from '../../utilities/matrices';
import { PASS_HEADER } from '../gpu/passes';
import { createImageFromPixels, getImageSize } from '../gpu/rasterImages';
import { SHADER_LIBRARY } from '../shaderLibrary';

const LEVEL_COUNT = 256;

const SKSL = `${PASS_HEADER}${SHADER_LIBRARY}
    uniform shader curves;
    uniform float3x3 gamutMatrix;

    float3 readLight(float value) {
        float x = value * 255 + 0.5;
        return (float3(curves.eval(float2(x, 0.5)).rgb) * 256 + float3(curves.eval(float2(x, 1.5)).rgb)) / 257;
    }

    half4 main(float2 outputPoint) {
        float3 rgb = readNearestPixel(getImagePoint(outputPoint));
        float3 light = float3(readLight(rgb.r).r, readLight(rgb.g).g, readLight(rgb.b).b);
        return half4(encodeTransfer(saturate(gamutMatrix * light)), 1);
    }`;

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
    return { pixels, width: LEVEL_COUNT, height: 2 };
}

/** Returns the column-major matrix from the linear RGB of `profile` to that of `targetProfile`. */
function getGamutMatrix(profile, targetProfile) {
    return new Matrix(profile.colorants).mmul(inverse(targetProfile.colorants)).to1DArray();
}

/**
 * Converts the untagged `image` from `profile` to `targetProfile`, one of WORKING_PROFILES. It disposes `image` before
 * it allocates the result, so that at most two copies exist at once.
 */
export async function convertImage({ Skia, engine }, image, { profile, targetProfile, signal }) {
    const curvesImage = createImageFromPixels(Skia, sampleCurves(profile.curves));
    const inputs = {
        curves: { image: curvesImage, filter: 'nearest' },
        gamutMatrix: getGamutMatrix(profile, targetProfile),
    };
    const pass = { sksl: SKSL, inputs, image, matrix: createScaleMatrix(1, 1), margin: 0, ...getImageSize(image) };
    const converted = await engine.renderPassPixels(pass, { signal }).finally(() => {
        curvesImage.dispose();
        image.dispose();
    });
    return createImageFromPixels(Skia, converted);
}
