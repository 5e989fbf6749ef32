import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Returns the SHA-256 of `bytes` in hexadecimal. */
export async function hashContent(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Tells whether the file at `path` exists and has the SHA-256 `contentHash`. */
export async function hasContentHash(files, path, contentHash) {
    return (await files.getSize(path)) > 0 && (await hashContent(await files.readBytes(path))) === contentHash;
}

/** Checks files that are never overwritten. Each is hashed at most once, and from then on only its size is compared. */
export function createFileVerifier(files) {
    const intactSizesByPath = new Map();

    function markIntact(path, byteCount) {
        intactSizesByPath.set(path, byteCount);
    }

    async function isIntact(path, contentHash) {
        const byteCount = await files.getSize(path);
        if (!intactSizesByPath.has(path) && (await hasContentHash(files, path, contentHash))) {
            markIntact(path, byteCount);
        }
        return intactSizesByPath.get(path) === byteCount;
    }

    return { isIntact, markIntact };
}
