import { createContext } from 'react';

/** `{currentPhotoId, viewport, showsOriginal, zoom}`, for the pages of PhotoPager. */
export const PagerContext = createContext(null);
