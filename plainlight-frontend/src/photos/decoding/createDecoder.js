import noop from 'lodash/noop';
import { keepsSystemRendering } from '../../edits/edit';
import { selectWorkingColorSpace } from '../../engine/color/colorProfiles';
import { isAbortError } from '../../utilities/abort';
import { getLongEdge } from '../../utilities/sizes';
import { UserError } from '../../utilities/UserError';
import { assertFileSize, createUndecodableError } from '../metadata/fileErrors';
import { inspectPhoto } from '../metadata/inspectPhoto';
import { readHeader } from '../metadata/readHeader';
import { canDecodeDirectly, createPreviewInput, hasSkiaCodec } from './codecInput';
import { createPreviewThumbnail, createSystemCopy, createWorkingCopy } from './createWorkingCopy';
import { decodeInput, prepareInput, transcodeInput } from './decodeSteps';
import {
    createDevelopmentCache,
    developDng,
    isDevelopmentFile,
    loadDevelopment,
    parseDevelopment,
} from './dng/developments';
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

/** Rendering 1 scaled sharpening and noise reduction by the sensor's size, even where only its preview opened. */
function getFullSize(photo, edit) {
    return (edit?.renderingVersion === 1 && photo.sensorSize) || photo;
}

function throwAsUserError(error) {
    throw isAbortError(error) || error instanceof UserError ? error : createUndecodableError(error);
}

/** Opens photo files as engine sources, which the caller disposes. docs/photo-formats.md describes the steps. */
export function createDecoder(context) {
    const { Skia, engine, imageCodec, files, externalFiles } = context;
    const developments = createDevelopmentCache();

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

    async function decodeWorkingCopy(bytes) {
        return isDevelopmentFile(bytes) ? loadDevelopment(Skia, parseDevelopment(bytes)) : decodeFile(bytes, {});
    }

    async function readStoredSystemCopy({ path }) {
        const bytes = await files.readBytes(path);
        // Throws for a truncated file.
        readHeader(bytes);
        return bytes;
    }

    /** The system's rendering of a developed DNG is made again if release 1.0 left no usable copy of it. */
    async function readWorkingCopy(photo, edit) {
        if (!keepsSystemRendering(photo, edit)) {
            return files.readBytes(photo.workingCopyPath);
        }
        const storedBytes = photo.systemCopy?.path && (await readStoredSystemCopy(photo.systemCopy).catch(noop));
        if (storedBytes) {
            return storedBytes;
        }
        const originalBytes = await files.readBytes(photo.fileUri);
        return (await createSystemCopy(context, originalBytes, photo.systemCopy).catch(throwAsUserError)).bytes;
    }

    async function developOriginal(photo, signal) {
        const development = await developments.getOrCreate(photo.id, async () =>
            developDng(context, await files.readBytes(photo.fileUri), { longEdge: getMaxLongEdge(photo), signal }),
        );
        return loadDevelopment(Skia, development);
    }

    async function openSource(decoding, fullSize, contentHash) {
        const decoded = await decoding.catch(throwAsUserError);
        return engine.createSource({ ...decoded, fullWidth: fullSize.width, fullHeight: fullSize.height, contentHash });
    }

    /** `edit` is the one that the source will render. Without it, the source is for the current rendering version. */
    async function openWorkingSource(photo, { edit } = {}) {
        const source = await openSource(
            decodeWorkingCopy(await readWorkingCopy(photo, edit)),
            getFullSize(photo, edit),
            keepsSystemRendering(photo, edit) ? undefined : photo.workingCopyHash,
        );
        developments.retainUntilDisposed(photo.id, source);
        return source;
    }

    /** Returns the `colorSpace` that the sources of `photo` have, without decoding one. */
    async function readColorSpace(photo, { edit } = {}) {
        const bytes = await readWorkingCopy(photo, edit);
        return isDevelopmentFile(bytes) ? 'srgb' : selectWorkingColorSpace(readHeader(bytes).profile);
    }

    async function openFullSource(photo, { edit, signal } = {}) {
        const { isRawPreview } = photo.systemCopy ?? photo;
        const decoding =
            photo.isDeveloped && !keepsSystemRendering(photo, edit)
                ? developOriginal(photo, signal)
                : decodeFile(await files.readBytes(photo.fileUri), { isRawPreview, signal });
        return openSource(decoding, getFullSize(photo, edit));
    }

    async function openPickedSource({ uri }) {
        assertFileSize(await externalFiles.getSize(uri));
        const bytes = await externalFiles.readBytes(uri);
        const fullSize = inspectPhoto(bytes);
        const workingCopy = await createWorkingCopy(context, bytes).catch(throwAsUserError);
        return openSource(decodeWorkingCopy(workingCopy.bytes), fullSize);
    }

    return {
        createPreviewThumbnail: (bytes) => createPreviewThumbnail(context, bytes),
        createWorkingCopy: ({ bytes, ...options }) =>
            createWorkingCopy(context, bytes, options).catch(throwAsUserError),
        getMaxLongEdge,
        getMemoryShare: (size) => getMemoryShare(size, imageCodec.memoryByteCount),
        openEncodedSource: (bytes) => openSource(decodeFile(bytes, {}), inspectPhoto(bytes)),
        openFullSource,
        openGainMap: (photo, options) => openGainMap(context, photo, options),
        openPickedSource,
        openWorkingSource,
        readColorSpace,
    };
}
