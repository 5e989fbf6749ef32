export async function runPreset() {
    throw new Error('Not implemented');
}
