import { createSourceCache } from './createSourceCache';
import { usePhotoSource } from './usePhotoSource';

const acquireSource = createSourceCache();
const openSource = (decoder, photo) => decoder.openFullSource(photo);

/** Returns `{source, error}` for `photo` at full size, which is costly. Without a `photo` it loads nothing. */
export function useFullSource(photo) {
    return usePhotoSource(photo?.id, { openSource, acquireSource });
}
