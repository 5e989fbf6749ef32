import { useMemo, useState } from 'react';
import { getInitialFrame, splitIntoFrames } from '../../engine/frames/frameOptions';
import { useSettings } from '../settings/useSettings';

/** The Frame screen's choices. `pages` holds the `{photoIds, frame}` of each file that an export would make. */
export function useFrameDraft(selectedPhotoIds) {
    const { settings, changeSettings } = useSettings();
    const [signature, setSignature] = useState(settings.frameSignature);
    const [frame, setFrame] = useState(() =>
        getInitialFrame(settings.frameOptions, selectedPhotoIds.length, signature),
    );
    const [photoIds, setPhotoIds] = useState(selectedPhotoIds);
    const [requestedPageIndex, setPageIndex] = useState(0);
    const [swapSourceId, setSwapSourceId] = useState(null);

    const pages = useMemo(() => splitIntoFrames(photoIds, frame), [photoIds, frame]);

    function changeFrame(changes) {
        setFrame((previousFrame) => ({ ...previousFrame, ...changes }));
    }

    function storeSignature(frameSignature) {
        if (frameSignature !== settings.frameSignature) {
            changeSettings({ frameSignature }, "Couldn't remember your signature.");
        }
    }

    /** A line that is left empty removes the signature. Any other line is for this frame only. */
    function changeTitle(title) {
        changeFrame({ title });
        storeSignature(title.trim() ? signature : '');
    }

    function changeIsSignature(isSignature) {
        const newSignature = isSignature ? frame.title : '';
        setSignature(newSignature);
        storeSignature(newSignature);
    }

    /** The first call selects a photo, and the second swaps it with `photoId`, which may be on another page. */
    function selectForSwap(photoId) {
        if (swapSourceId) {
            const replacements = { [swapSourceId]: photoId, [photoId]: swapSourceId };
            setPhotoIds(photoIds.map((id) => replacements[id] ?? id));
        }
        setSwapSourceId(swapSourceId ? null : photoId);
    }

    return {
        frame,
        pages,
        pageIndex: Math.min(requestedPageIndex, pages.length - 1),
        photoCount: photoIds.length,
        isSignature: frame.title === signature,
        swapSourceId,
        setPageIndex,
        changeFrame,
        changeTitle,
        changeIsSignature,
        selectForSwap,
    };
}
