// A LUT's id is the SHA-256 of its file. The file outlives its preset, because edits and their undo steps name it.
import { UserError } from '../../utilities/UserError';
import { hasContentHash, hashContent } from './hashContent';

export const LUTS_DIRECTORY = 'luts';

export function getLutPath(id) {
    return `${LUTS_DIRECTORY}/${id}.lut`;
}

export function createLutFiles({ files }) {
    /** Stores a packed LUT, or repairs its file. Resolves to the `{id, strength}` that a preset holds. */
    async function storeLut(packedBytes) {
        const id = await hashContent(packedBytes);
        if (!(await hasContentHash(files, getLutPath(id), id))) {
            await files.writeBytes(getLutPath(id), packedBytes);
        }
        return { id, strength: 100 };
    }

    async function readLut(id) {
        const path = getLutPath(id);
        const packedBytes = (await files.getSize(path)) > 0 ? await files.readBytes(path) : null;
        if (!packedBytes || (await hashContent(packedBytes)) !== id) {
            throw new UserError("This photo's LUT is missing or damaged. Import it again, or choose another preset.");
        }
        return packedBytes;
    }

    return { readLut, storeLut };
}
