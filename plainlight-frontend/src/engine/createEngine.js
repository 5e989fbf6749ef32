export function createEngine() {
    return {};
}
