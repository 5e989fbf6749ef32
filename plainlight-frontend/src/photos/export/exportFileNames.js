import { PHOTO_FORMATS } from '../../utilities/photoFormats';
import { formatCaptureTime } from '../metadata/formatExif';

/**
 * Returns `{name, mimeType}` for an export of `photo`. `sequenceNumber` keeps the names in a batch distinct.
 * Names hold no spaces, because Android's MimeTypeMap finds no extension in a name that does.
 */
export function describeExportFile(photo, format, sequenceNumber) {
    const { extension, mimeType } = PHOTO_FORMATS[format];
    const parts = ['Plainlight', formatCaptureTime(photo, 'yyyyMMdd_HHmmss'), sequenceNumber];
    return { name: `${parts.filter(Boolean).join('_')}.${extension}`, mimeType };
}
