export function createCannedAiService() {
    return {};
}
