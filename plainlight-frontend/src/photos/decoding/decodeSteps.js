// The steps from a file to a raster image. `context` is `{Skia, engine, imageCodec}`.
import { isSameProfile, SRGB, WORKING_PROFILES } from '../../engine/color/colorProfiles';
import { convertImage } from '../../engine/color/convertImage';
import { throwIfAborted } from '../../utilities/abort';
import { createInput, createTranscodedInput, needsSkiaConversion } from './codecInput';

export function encodeAndDispose({ engine }, image, options) {
    return engine.encodeImage(image, options).finally(() => image.dispose());
}

export async function prepareInput(context, bytes, header) {
    if (!needsSkiaConversion(header)) {
        return createInput(bytes, header);
    }
    const data = context.Skia.Data.fromBytes(bytes);
    const image = context.Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!image) {
        throw new Error(`Skia could not decode ${bytes.length} bytes of ${header.format}`);
    }
    const convertedBytes = await encodeAndDispose(context, image, { format: 'png' });
    // Skia has applied the orientation, except that of a PNG.
    const orientation = header.format === 'png' ? header.orientation : 1;
    return createInput(convertedBytes, { format: 'png', orientation, profile: SRGB });
}

export async function transcodeInput({ imageCodec }, input, options) {
    return createTranscodedInput(await imageCodec.transcodeImage(input, options), input);
}

/** Returns an untagged raster image whose values are in `colorSpace`. `input.orientation` still applies to it. */
export async function decodeInput(context, input, { colorSpace, signal }) {
    throwIfAborted(signal);
    const image = await context.imageCodec.decodeImage(input, { signal });
    const targetProfile = WORKING_PROFILES[colorSpace];
    return isSameProfile(input.profile, targetProfile)
        ? image
        : convertImage(context, image, { profile: input.profile, targetProfile, signal });
}
