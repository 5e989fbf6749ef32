export function createDecoder() {
    return {};
}
