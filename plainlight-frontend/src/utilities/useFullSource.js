import { usePhotoSource } from './usePhotoSource';

/** Returns `{source, error}` for `photo` at full size, which is costly. Without a `photo` it loads nothing. */
export function useFullSource(photo) {
    return usePhotoSource(photo?.id, 'openFullSource');
}
