import { SRGB } from '../../engine/color/colorProfiles';
import { ignoreUnlessAborted } from '../../utilities/abort';
import { getLongEdge } from '../../utilities/sizes';
import { findGainMap } from '../metadata/gainMap/findGainMap';
import { readHeader } from '../metadata/readHeader';
import { createInput } from './codecInput';
import { transcodeInput } from './decodeSteps';

// Some editors write a map at the full size of the photo, which the codec then reduces.
const MAX_LONG_EDGE = 3072;
const REDUCTION_OPTIONS = { longEdge: 2048, format: 'jpeg', quality: 95 };

/** A map's values are not colors, so they are never converted. */
async function decodeGainMap(context, gainMap, { format, signal }) {
    const { orientation, metadata } = gainMap;
    const isOversized = getLongEdge(gainMap) > MAX_LONG_EDGE;
    const mapInput = createInput(gainMap.getBytes(), { format, orientation, profile: SRGB });
    const input = isOversized ? await transcodeInput(context, mapInput, { ...REDUCTION_OPTIONS, signal }) : mapInput;
    const image = await context.imageCodec.decodeImage(input, { signal });
    const source = context.engine.createSource({ image, orientation: input.orientation });
    // A codec that ignores which item of a HEIC is the primary one returns the photo itself.
    if (!isOversized && source.width !== gainMap.width) {
        source.dispose();
        throw new Error(`The codec returned a width of ${source.width} for a gain map of ${gainMap.width}`);
    }
    return { source, metadata };
}

/**
 * Resolves to the gain map of `photo` as `{source, metadata}`, whose source the caller disposes, or to null if it has
 * none or a damaged one.
 */
export async function openGainMap(context, photo, { signal } = {}) {
    const bytes = await context.files.readBytes(photo.fileUri);
    const header = readHeader(bytes);
    const gainMap = findGainMap(bytes, header);
    return gainMap && decodeGainMap(context, gainMap, { format: header.format, signal }).catch(ignoreUnlessAborted);
}
