import { throwIfAborted } from '../../utilities/abort';
import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { formatCaptureTime } from '../metadata/formatExif';
import { assertFreeSpace } from '../storage/photoFiles';
import { ORIGINAL_FORMAT } from './exportOptions';
import { loadContent } from './loadContent';
import { renderExport } from './renderExport';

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
    const content = await loadContent(services.library, job);
    const { bytes, isReduced } = await renderExport(services, content, options, control);
    return {
        photo: content.entries[0].photo,
        isReduced,
        format: options.format,
        byteCount: bytes.length,
        writeTo: (path) => services.cacheFiles.writeBytes(path, bytes),
    };
}

/** Writes the file for `job` into `directory` and returns `{uri, name, mimeType, isReduced}`. */
export async function writeExportFile(services, job, { options, directory, sequenceNumber, control = {} }) {
    const prepareContent = options.format === ORIGINAL_FORMAT ? prepareOriginal : prepareRendering;
    const { photo, format, byteCount, isReduced, writeTo } = await prepareContent(services, job, options, control);
    throwIfAborted(control.signal);
    await assertFreeSpace(services.cacheFiles, byteCount * COPY_COUNT);
    const { name, mimeType } = describeExportFile(photo, format, sequenceNumber);
    const path = `${directory}/${name}`;
    await writeTo(path);
    return { uri: services.cacheFiles.getUri(path), name, mimeType, isReduced };
}
