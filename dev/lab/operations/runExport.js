export async function runExport() {
    throw new Error('Not implemented');
}
