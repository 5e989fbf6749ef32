import chunk from 'lodash/chunk';

/** Flattens sections into list rows. A section without a title gets no heading row. */
export function buildGridRows(sections, columnCount) {
    return sections.flatMap(({ title, photos }) => [
        ...(title ? [{ type: 'heading', title, photos }] : []),
        ...chunk(photos, columnCount).map((rowPhotos) => ({ type: 'tiles', photos: rowPhotos })),
    ]);
}
