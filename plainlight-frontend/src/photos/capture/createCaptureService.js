export function createCaptureService() {
    return {};
}
