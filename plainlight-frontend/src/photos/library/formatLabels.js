export const FORMAT_LABELS = { jpeg: 'JPEG', heif: 'HEIF', raw: 'RAW', png: 'PNG', webp: 'WebP', avif: 'AVIF' };
