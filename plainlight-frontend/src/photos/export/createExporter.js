export function createExporter() {
    return {};
}
