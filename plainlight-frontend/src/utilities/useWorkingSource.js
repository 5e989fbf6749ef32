import { usePhotoSource } from './usePhotoSource';

/** Returns `{source, error}` for the screen-size copy of `photo`. Without a `photo` it loads nothing. */
export function useWorkingSource(photo) {
    return usePhotoSource(photo?.id, 'openWorkingSource');
}
