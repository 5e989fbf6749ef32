export function createFileStore() {
    return {};
}
export const externalFiles = {};
