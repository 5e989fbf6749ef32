import { formatCaptureTime } from '../metadata/formatExif';
import { FILE_TYPES } from '../storage/fileTypes';

/**
 * Returns `{name, mimeType}` for an export of `photo`. `sequenceNumber` keeps the names in a batch distinct.
 * Names hold no spaces, because Android's MimeTypeMap finds no extension in a name that does.
 */
export function describeExportFile(photo, format, sequenceNumber) {
    const { extension, mimeType } = FILE_TYPES[format];
    const parts = ['Plainlight', formatCaptureTime(photo, 'yyyyMMdd_HHmmss'), sequenceNumber];
    return { name: `${parts.filter(Boolean).join('_')}.${extension}`, mimeType };
}
