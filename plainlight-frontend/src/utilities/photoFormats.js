/** By a photo's `format`. */
export const PHOTO_FORMATS = {
    avif: { label: 'AVIF', extension: 'avif', mimeType: 'image/avif' },
    heif: { label: 'HEIF', extension: 'heic', mimeType: 'image/heic' },
    jpeg: { label: 'JPEG', extension: 'jpg', mimeType: 'image/jpeg' },
    png: { label: 'PNG', extension: 'png', mimeType: 'image/png' },
    raw: { label: 'RAW', extension: 'dng', mimeType: 'image/x-adobe-dng' },
    webp: { label: 'WebP', extension: 'webp', mimeType: 'image/webp' },
};
