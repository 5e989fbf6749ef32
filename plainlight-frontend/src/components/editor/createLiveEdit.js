/** Holds the edit on screen, including an uncommitted drag. It lives outside React so that a drag renders nothing. */
export function createLiveEdit(initialEdit) {
    const listeners = new Set();
    let currentEdit = initialEdit;
    return {
        getEdit: () => currentEdit,
        setEdit(edit) {
            if (edit !== currentEdit) {
                currentEdit = edit;
                listeners.forEach((listener) => listener(edit));
            }
        },
        /** Calls `listener(edit)` after every change. Returns the function that unsubscribes it. */
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
