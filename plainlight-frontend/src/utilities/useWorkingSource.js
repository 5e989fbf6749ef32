import { usePhotoSource } from './usePhotoSource';

const openWorkingSource = (decoder, photo) => decoder.openWorkingSource(photo);

/** Returns `{source, error}` for the screen-size copy of `photo`. Without a `photo` it loads nothing. */
export function useWorkingSource(photo) {
    return usePhotoSource(photo?.id, openWorkingSource);
}
