export function createDatabase() {
    return {};
}
