export const PHOTO_FILTERS = {
    all: { label: 'All', matchesPhoto: () => true },
    edited: { label: 'Edited', matchesPhoto: (photo) => photo.isEdited },
    raw: { label: 'RAW', matchesPhoto: (photo) => photo.format === 'raw' },
    favorites: { label: 'Favorites', matchesPhoto: (photo) => photo.favorite },
    lastImport: { label: 'New', matchesPhoto: (photo, lastImportIds) => lastImportIds.has(photo.id) },
};
