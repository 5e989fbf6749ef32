export function createConfiguredAiService() {
    return null;
}
