export function createBrowserAiService() {
    return {};
}
