/** Returns the record of a photo that is not prepared yet. `fields` must hold `id`, `fileUri` and `state`. */
export function createPhotoRecord(fields) {
    return {
        source: 'import',
        name: null,
        contentHash: null,
        aspect: null,
        lat: null,
        lon: null,
        exif: {},
        favorite: false,
        albumIds: [],
        trashedAt: null,
        editId: null,
        editPaths: [],
        isEdited: false,
        workingCopyPath: null,
        thumbnailPath: null,
        isThumbnailStale: true,
        isUndated: !fields.capturedAt,
        ...fields,
        // Always in UTC, so that the strings sort by time. A file without a date is placed at its import.
        capturedAt: new Date(fields.capturedAt ?? Date.now()).toISOString(),
    };
}
