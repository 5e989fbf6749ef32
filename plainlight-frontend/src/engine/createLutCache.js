import { createLutTable } from './color/packedLut';

// A table takes at most 1.1 MB, and a row of preset tiles holds fewer than this.
const MAX_TABLE_COUNT = 48;

/** Keeps the most recently used LUTs in memory. `readLut(id)` resolves to a packed LUT's bytes. */
export function createLutCache({ Skia, readLut }) {
    // In order of use. An evicted image is left to the garbage collector, because a running render may still read it.
    const tablesById = new Map();

    function cacheTable(id, table) {
        tablesById.delete(id);
        tablesById.set(id, table);
        if (tablesById.size > MAX_TABLE_COUNT) {
            tablesById.delete(tablesById.keys().next().value);
        }
        return table;
    }

    /** Returns undefined if `edit` has no LUT, or if that is not in memory. */
    function getTable({ lut }) {
        return tablesById.has(lut?.id) ? cacheTable(lut.id, tablesById.get(lut.id)) : undefined;
    }

    const isLoaded = ({ lut }) => !lut || tablesById.has(lut.id);

    async function loadTable(edit) {
        if (isLoaded(edit)) {
            return getTable(edit);
        }
        return cacheTable(edit.lut.id, createLutTable(Skia, await readLut(edit.lut.id)));
    }

    return { getTable, isLoaded, loadTable };
}
