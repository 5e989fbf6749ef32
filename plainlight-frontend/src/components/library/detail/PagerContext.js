import { createContext } from 'react';

/** `{currentPhotoId, viewport, showsOriginal, zoomState}`, for the pages of PhotoPager. */
export const PagerContext = createContext(null);
