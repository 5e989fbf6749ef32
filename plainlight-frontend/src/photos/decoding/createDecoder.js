import { isSameProfile, selectWorkingColorSpace, SRGB, WORKING_PROFILES } from '../../engine/color/colorProfiles';
import { convertImage } from '../../engine/color/convertImage';
import { isAbortError, throwIfAborted } from '../../utilities/abort';
import { createUndecodableError } from '../metadata/fileErrors';
import { assertFileSize, assertPixelCount } from '../metadata/limits';
import { readHeader } from '../metadata/readHeader';
import { stripMetadata } from '../metadata/writeMetadata';
import { createInput, createTranscodedInput, needsSkiaConversion } from './codecInput';
import { getLongEdgeLimit } from './memoryLimit';
import { orientImage } from './orientImage';

const WORKING_LONG_EDGE = 2048;
const WORKING_QUALITY = 95;
// A developed DNG is within a few pixels of its declared size. Anything under this share of it is a preview.
const MIN_DEVELOPED_SHARE = 0.9;

function getLongEdge({ width, height }) {
    return Math.max(width, height);
}

function getColorSpace(header) {
    return selectWorkingColorSpace(header.profile ?? SRGB);
}

export function createDecoder({ Skia, engine, imageCodec, files, externalFiles }) {
    async function encodeAndDispose(image, format) {
        return engine.encodeImage(image, { format, quality: WORKING_QUALITY }).finally(() => image.dispose());
    }

    async function prepareInput(bytes, header) {
        if (!needsSkiaConversion(header)) {
            return createInput(bytes, header);
        }
        const data = Skia.Data.fromBytes(bytes);
        const image = Skia.Image.MakeImageFromEncoded(data);
        data.dispose();
        // Skia has applied the orientation, except that of a PNG.
        const orientation = header.format === 'png' ? header.orientation : 1;
        return createInput(await encodeAndDispose(image, 'png'), { format: 'png', orientation, profile: SRGB });
    }

    /** Runs `task(input, isRawPreview)` on a file. For a DNG that cannot be developed, the input is its JPEG preview. */
    async function runWithInput(bytes, header, task) {
        const { previewBytes, orientation } = header;
        const runWithPreview = () =>
            task(createInput(previewBytes, { ...readHeader(previewBytes), orientation }), true);
        if (header.hasLeadingPreview && imageCodec.prefersRawPreview) {
            return runWithPreview();
        }
        try {
            return await task(await prepareInput(bytes, header), false);
        } catch (error) {
            if (isAbortError(error)) {
                throw error;
            }
            if (!previewBytes) {
                throw createUndecodableError(error);
            }
            return runWithPreview();
        }
    }

    function needsTranscoding({ format }) {
        return !imageCodec.decodableFormats.includes(format);
    }

    async function transcode(input, options) {
        return createTranscodedInput(await imageCodec.transcode(input, options), input);
    }

    async function decodeImage(input, colorSpace, signal) {
        throwIfAborted(signal);
        const image = orientImage(Skia, await imageCodec.decode(input, { signal }), input.orientation);
        const targetProfile = WORKING_PROFILES[colorSpace];
        return isSameProfile(input.profile, targetProfile)
            ? image
            : convertImage({ Skia, engine }, image, { profile: input.profile, targetProfile, signal });
    }

    /** Returns `{bytes, isRawPreview}`: a screen-size JPEG or PNG, tagged as sRGB or Display P3. */
    async function createWorkingCopy({ bytes }) {
        const header = readHeader(bytes);
        const colorSpace = getColorSpace(header);
        const profile = WORKING_PROFILES[colorSpace];
        const longEdge = Math.min(getLongEdge(header), WORKING_LONG_EDGE);
        const format = header.hasAlpha ? 'png' : 'jpeg';
        return runWithInput(bytes, header, async (original, isPreview) => {
            const isUsableAsIs = longEdge === getLongEdge(header) && ['jpeg', 'png'].includes(original.format);
            const input = isUsableAsIs
                ? original
                : await transcode(original, { longEdge, format, quality: WORKING_QUALITY });
            const copy =
                input.orientation === 1 && isSameProfile(input.profile, profile)
                    ? input.bytes
                    : await encodeAndDispose(await decodeImage(input, colorSpace), input.format);
            const copyHeader = readHeader(copy);
            const isUndersized = getLongEdge(copyHeader) < longEdge * MIN_DEVELOPED_SHARE;
            return {
                bytes: stripMetadata(copy, { orientation: copyHeader.orientation, profile }),
                isRawPreview: header.format === 'raw' && (isPreview || isUndersized),
            };
        });
    }

    function getMaxLongEdge({ width, height, format = 'jpeg' }) {
        const { memoryByteCount } = imageCodec;
        return getLongEdgeLimit({ width, height }, { memoryByteCount, needsTranscoding: needsTranscoding({ format }) });
    }

    /** Opens `bytes` at the largest size that fits memory, as a version of a photo of `fullSize`. */
    async function openSource(bytes, fullSize, signal) {
        const header = readHeader(bytes);
        const colorSpace = getColorSpace(header);
        const isOversized = getMaxLongEdge(header) < getLongEdge(header);
        const longEdge = isOversized ? getMaxLongEdge(header) : undefined;
        const image = await runWithInput(bytes, header, async (original) => {
            const input =
                isOversized || needsTranscoding(original)
                    ? await transcode(original, { longEdge, format: 'png', signal })
                    : original;
            return decodeImage(input, colorSpace, signal);
        });
        return engine.createSource({ image, colorSpace, fullWidth: fullSize.width, fullHeight: fullSize.height });
    }

    async function openWorkingSource(photo) {
        return openSource(await files.readBytes(photo.workingCopyPath), photo);
    }

    async function openFullSource(photo, { signal } = {}) {
        return openSource(await files.readBytes(photo.fileUri), photo, signal);
    }

    async function openPickedSource({ uri }) {
        assertFileSize(await externalFiles.getSize(uri));
        const bytes = await externalFiles.readBytes(uri);
        const header = readHeader(bytes);
        assertPixelCount(header);
        return openSource((await createWorkingCopy({ bytes })).bytes, header);
    }

    return { createWorkingCopy, getMaxLongEdge, openFullSource, openPickedSource, openWorkingSource };
}
