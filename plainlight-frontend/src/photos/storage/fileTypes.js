export const FILE_TYPES = {
    avif: { extension: 'avif', mimeType: 'image/avif' },
    heif: { extension: 'heic', mimeType: 'image/heic' },
    jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
    png: { extension: 'png', mimeType: 'image/png' },
    raw: { extension: 'dng', mimeType: 'image/x-adobe-dng' },
    webp: { extension: 'webp', mimeType: 'image/webp' },
};
