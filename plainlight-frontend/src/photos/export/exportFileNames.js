import { formatCaptureTime } from '../metadata/formatExif';

const FILE_TYPES = {
    avif: { extension: 'avif', mimeType: 'image/avif' },
    heif: { extension: 'heic', mimeType: 'image/heic' },
    jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
    png: { extension: 'png', mimeType: 'image/png' },
    raw: { extension: 'dng', mimeType: 'image/x-adobe-dng' },
    webp: { extension: 'webp', mimeType: 'image/webp' },
};

/**
 * Returns `{name, mimeType}` for an export of `photo`. `sequenceNumber` keeps the names in a batch distinct.
 * Names hold no spaces, because Android's MimeTypeMap finds no extension in a name that does.
 */
export function describeExportFile(photo, format, sequenceNumber) {
    const { extension, mimeType } = FILE_TYPES[format];
    const parts = ['Plainlight', formatCaptureTime(photo, 'yyyyMMdd_HHmmss'), sequenceNumber];
    return { name: `${parts.filter(Boolean).join('_')}.${extension}`, mimeType };
}
