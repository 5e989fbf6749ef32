import chunk from 'lodash/chunk';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { getInitialFrame, LAYOUTS } from '../../engine/frames/frameOptions';
import { selectSettings } from '../../store/settingsSlice';

/** The Frame screen's choices. `pages` holds the photo ids of each file that an export would make. */
export function useFrameDraft(selectedPhotoIds) {
    const { frameOptions } = useSelector(selectSettings);
    const [frame, setFrame] = useState(() => getInitialFrame(frameOptions, selectedPhotoIds.length));
    const [photoIds, setPhotoIds] = useState(selectedPhotoIds);
    const [requestedPageIndex, setPageIndex] = useState(0);

    const { photoCount } = LAYOUTS[frame.layout];
    const pages = useMemo(() => chunk(photoIds, photoCount), [photoIds, photoCount]);
    const pageIndex = Math.min(requestedPageIndex, pages.length - 1);

    function changeFrame(changes) {
        setFrame((previousFrame) => ({ ...previousFrame, ...changes }));
    }

    /** Moves the first photo of the current page to its end. */
    function rotatePhotoOrder() {
        setPhotoIds(pages.flatMap((page, index) => (index === pageIndex ? [...page.slice(1), page[0]] : page)));
    }

    return { frame, pages, pageIndex, setPageIndex, changeFrame, rotatePhotoOrder };
}
