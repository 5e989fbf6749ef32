import { yieldToEventLoop } from '../../utilities/abort';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { formatCaptureTime } from '../metadata/formatExif';
import { listPrivateContents } from '../metadata/listPrivateContents';
import { assertFreeSpace } from '../storage/photoFiles';
import { loadContent } from './exportContent';
import { renderExport } from './renderExport';

/**
 * What a one-tap Share or Save uses, and what the options sheet starts from. `format` is 'jpeg' or 'png'.
 * `longEdge` and `maxWidth` limit the size in pixels, unless they are null.
 */
export const DEFAULT_EXPORT_OPTIONS = { format: 'jpeg', quality: 92, longEdge: null, maxWidth: null };

/** The `format` that copies the stored file byte for byte. It is never remembered, nor are `keepHdr` and `keepLocation`. */
export const ORIGINAL_FORMAT = 'original';

// The temporary file, and the copy that the system library or the receiving app makes.
const COPY_COUNT = 2;

/**
 * Returns `{name, mimeType}` for an export of `photo`. `sequenceNumber` keeps the names in a batch distinct.
 * Names hold no spaces, because Android's MimeTypeMap finds no extension in a name that does.
 */
function describeExportFile(photo, format, sequenceNumber) {
    const { extension, mimeType } = PHOTO_FORMATS[format];
    const parts = ['Plainlight', formatCaptureTime(photo, 'yyyyMMdd_HHmmss'), sequenceNumber];
    return { name: `${parts.filter(Boolean).join('_')}.${extension}`, mimeType };
}

async function prepareOriginal({ library, files, cacheFiles }, { photoIds }) {
    const photo = await library.waitForOriginal(photoIds[0]);
    return {
        photo,
        format: photo.format,
        byteCount: await files.getSize(photo.fileUri),
        writeTo: (path) => cacheFiles.copyFrom(files.getUri(photo.fileUri), path),
    };
}

async function prepareRendering(services, job, options, control) {
    const content = await loadContent(services, job);
    const { bytes, ...outcome } = await renderExport(services, content, options, control);
    return {
        photo: content.entries[0].photo,
        outcome,
        format: options.format,
        byteCount: bytes.length,
        writeTo: (path) => services.cacheFiles.writeBytes(path, bytes),
    };
}

/** Does the slow part of `job`, and returns the file for `writeExportFile`. */
export function prepareExportFile(services, job, options, control) {
    const prepareFile = options.format === ORIGINAL_FORMAT ? prepareOriginal : prepareRendering;
    return prepareFile(services, job, options, control);
}

/** Writes a prepared file into `directory` and returns `{uri, name, mimeType, isReduced?, isHdrLost?}`. */
export async function writeExportFile(cacheFiles, preparedFile, { directory, sequenceNumber }) {
    const { photo, format, byteCount, outcome, writeTo } = preparedFile;
    await assertFreeSpace(cacheFiles, byteCount * COPY_COUNT);
    const { name, mimeType } = describeExportFile(photo, format, sequenceNumber);
    const path = `${directory}/${name}`;
    await writeTo(path);
    return { uri: cacheFiles.getUri(path), name, mimeType, ...outcome };
}

/**
 * Returns what the original files of `photoIds` hold that a rendered export leaves out: any of 'location',
 * 'description', 'serialNumbers', 'motionVideo' and 'croppedParts'.
 */
export async function listOriginalContents({ library, files }, photoIds, { signal, onProgress } = {}) {
    const contents = new Set();
    for (const [index, photoId] of photoIds.entries()) {
        const photo = await library.waitForOriginal(photoId);
        const { cropRect } = await library.loadEditStack(photo);
        listPrivateContents(await files.readBytes(photo.fileUri)).forEach((content) => contents.add(content));
        if (cropRect.w < 1 || cropRect.h < 1) {
            contents.add('croppedParts');
        }
        onProgress?.((index + 1) / photoIds.length);
        await yieldToEventLoop(signal);
    }
    return [...contents];
}
