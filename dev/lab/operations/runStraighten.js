export async function runStraighten() {
    throw new Error('Not implemented');
}
