import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Returns the SHA-256 of `bytes` in hexadecimal. */
export async function hashContent(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
