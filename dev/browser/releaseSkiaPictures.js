// A view measures itself only while it is mounted.
function isMounted(view) {
    let hasMeasured = false;
    view.measureInWindow(() => (hasMeasured = true));
    return hasMeasured;
}

/**
 * Skia's web views never free a replaced picture, and stay registered after they unmount. Each picture holds a
 * decoded photo in WebAssembly memory. Call this after Skia has been imported.
 */
export function releaseSkiaPictures() {
    const viewApi = globalThis.SkiaViewApi;
    const setJsiProperty = viewApi.setJsiProperty.bind(viewApi);
    const picturesByViewId = new Map();

    function releaseUnmountedViews() {
        for (const [viewId, picture] of picturesByViewId) {
            if (viewApi.views[viewId] && !isMounted(viewApi.views[viewId])) {
                picture.dispose();
                picturesByViewId.delete(viewId);
                delete viewApi.views[viewId];
            }
        }
    }

    viewApi.setJsiProperty = (viewId, name, value) => {
        setJsiProperty(viewId, name, value);
        if (name !== 'picture') {
            return;
        }
        if (picturesByViewId.has(viewId)) {
            picturesByViewId.get(viewId).dispose();
        } else {
            releaseUnmountedViews();
        }
        picturesByViewId.set(viewId, value);
    };
}
