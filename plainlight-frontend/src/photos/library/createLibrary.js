export function createLibrary() {
    return {};
}
