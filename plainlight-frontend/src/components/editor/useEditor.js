import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);

/**
 * Returns `{photo, source, edit, liveEdit, setCursor}` and the functions below; `edit` is the last committed edit.
 * `previewEdit(changes)` draws a partial edit over it without a React render, and `previewEdit(null)` ends that.
 * `commitEdit(changes, {kind, note})` records one undo step. A change of `edit` ends any preview.
 * `commitPreview()` records the preview as a step, if it was started with one: `previewEdit(changes, {kind, note})`.
 * `goToPhoto(photoId)` saves, and then `photo`, `source` and `edit` change without a remount.
 * `photoRect` is a shared value, `{left, top, width, height}`: the zoomed photo in the preview, in points.
 */
export function useEditor() {
    return useContext(EditorContext);
}
