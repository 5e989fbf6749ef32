import { createSourceCache } from './createSourceCache';
import { usePhotoSource } from './usePhotoSource';

// The Editor takes over the source of Photo detail, and so neither decodes nor analyzes the photo again.
const acquireSource = createSourceCache();
const openSource = (decoder, photo) => decoder.openWorkingSource(photo);

/** Returns `{source, error}` for the screen-size copy of `photo`. Without a `photo` it loads nothing. */
export function useWorkingSource(photo) {
    return usePhotoSource(photo?.id, { openSource, acquireSource });
}
