export async function runImitate() {
    throw new Error('Not implemented');
}
