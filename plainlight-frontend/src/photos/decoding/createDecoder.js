import { selectWorkingColorSpace } from '../../engine/color/colorProfiles';
import { isAbortError } from '../../utilities/abort';
import { getLongEdge } from '../../utilities/sizes';
import { UserError } from '../../utilities/UserError';
import { createUndecodableError } from '../metadata/fileErrors';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { assertFileSize } from '../metadata/limits';
import { readHeader } from '../metadata/readHeader';
import { canDecodeDirectly, createPreviewInput, hasSkiaCodec } from './codecInput';
import { createWorkingCopy } from './createWorkingCopy';
import { decodeInput, prepareInput, transcodeInput } from './decodeSteps';
import { openGainMap } from './openGainMap';

// iOS terminates an app that uses about half of the device's memory.
const USABLE_MEMORY_FRACTION = 0.4;
// An export holds the decoded photo and the rendered one at 4 bytes a pixel each, plus both encoded files.
const EXPORT_BYTES_PER_PIXEL = 10;
// The system's codecs hold a decoded copy and a rotated one, which iOS makes at 16 bits for wide color, beside Skia's.
const SYSTEM_CODEC_BYTES_PER_PIXEL = 16;

/** Returns the share of the usable part of `memoryByteCount` that decoding and exporting a photo takes. */
function getMemoryShare({ width, height, format = 'jpeg' }, memoryByteCount) {
    const bytesPerPixel = hasSkiaCodec(format) ? EXPORT_BYTES_PER_PIXEL : SYSTEM_CODEC_BYTES_PER_PIXEL;
    return (width * height * bytesPerPixel) / (memoryByteCount * USABLE_MEMORY_FRACTION);
}

function throwAsUserError(error) {
    throw isAbortError(error) || error instanceof UserError ? error : createUndecodableError(error);
}

/** Opens photo files as engine sources, which the caller disposes. docs/photo-formats.md describes the steps. */
export function createDecoder(context) {
    const { engine, imageCodec, files, externalFiles } = context;

    /** Returns the long edge of the largest export that the device's memory allows. */
    function getMaxLongEdge(size) {
        return Math.floor(getLongEdge(size) / Math.sqrt(Math.max(1, getMemoryShare(size, imageCodec.memoryByteCount))));
    }

    /** Decodes a file at the largest size that fits memory. */
    async function decodeFile(bytes, { isRawPreview, signal }) {
        const header = readHeader(bytes);
        const colorSpace = selectWorkingColorSpace(header.profile);
        const maxLongEdge = getMaxLongEdge(header);
        const longEdge = maxLongEdge < getLongEdge(header) ? maxLongEdge : undefined;
        const usesPreview = isRawPreview && header.previewBytes;
        let input = usesPreview ? createPreviewInput(header) : await prepareInput(context, bytes, header);
        if (longEdge || !canDecodeDirectly(input)) {
            input = await transcodeInput(context, input, { longEdge, format: 'png', signal });
        }
        const image = await decodeInput(context, input, { colorSpace, signal });
        return { image, colorSpace, orientation: input.orientation };
    }

    async function openSource(bytes, fullSize, options = {}) {
        const decoded = await decodeFile(bytes, options).catch(throwAsUserError);
        return engine.createSource({ ...decoded, fullWidth: fullSize.width, fullHeight: fullSize.height });
    }

    async function openWorkingSource(photo) {
        return openSource(await files.readBytes(photo.workingCopyPath), photo);
    }

    /** Returns the `colorSpace` that the sources of `photo` have, without decoding one. */
    async function readColorSpace(photo) {
        return selectWorkingColorSpace(readHeader(await files.readBytes(photo.workingCopyPath)).profile);
    }

    async function openFullSource(photo, { signal } = {}) {
        return openSource(await files.readBytes(photo.fileUri), photo, { isRawPreview: photo.isRawPreview, signal });
    }

    async function openPickedSource({ uri }) {
        assertFileSize(await externalFiles.getSize(uri));
        const bytes = await externalFiles.readBytes(uri);
        const fullSize = inspectPhoto(bytes);
        const workingCopy = await createWorkingCopy(context, bytes).catch(throwAsUserError);
        return openSource(workingCopy.bytes, fullSize);
    }

    return {
        createWorkingCopy: ({ bytes }) => createWorkingCopy(context, bytes).catch(throwAsUserError),
        getMaxLongEdge,
        getMemoryShare: (size) => getMemoryShare(size, imageCodec.memoryByteCount),
        openEncodedSource: (bytes) => openSource(bytes, inspectPhoto(bytes)),
        openFullSource,
        openGainMap: (photo, options) => openGainMap(context, photo, options),
        openPickedSource,
        openWorkingSource,
        readColorSpace,
    };
}
