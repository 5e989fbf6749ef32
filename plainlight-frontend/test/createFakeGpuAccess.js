/** Returns a `gpuAccess` adapter that the test switches with `setAvailable`. */
export function createFakeGpuAccess() {
    const listeners = [];
    let isAvailable = true;
    return {
        isAvailable: () => isAvailable,
        addListener: (listener) => listeners.push(listener),
        setAvailable(nextIsAvailable) {
            isAvailable = nextIsAvailable;
            listeners.forEach((listener) => listener());
        },
    };
}
