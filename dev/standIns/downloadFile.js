import { fetchBlob } from './files';

const OBJECT_URL_LIFETIME_MS = 60_000;

export function downloadBlob(blob, name) {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

/** Starts a browser download of a copy of the file at `uri`, so the caller may delete that file at once. */
export async function downloadFile({ uri, name }) {
    const blob = await fetchBlob(uri);
    downloadBlob(new Blob([await blob.arrayBuffer()]), name);
}
