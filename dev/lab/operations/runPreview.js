export async function runPreview() {
    throw new Error('Not implemented');
}
