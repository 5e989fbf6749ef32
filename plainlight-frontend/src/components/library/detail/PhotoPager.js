import { useIsFocused } from '@react-navigation/native';
import identity from 'lodash/identity';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { sharedStyles } from '../../../styles/theme';
import { PagerContext } from './PagerContext';
import PhotoPage from './PhotoPage';

const MIN_ZOOM_LIMIT = 3;
const PAGE_GAP = 16;
const ACCESSIBILITY_ACTIONS = [
    { name: 'next', label: 'Next photo' },
    { name: 'previous', label: 'Previous photo' },
];

// Gallery resets its zoom whenever it renders, so its props change only with the page, and pages read PagerContext.
const MemoizedGallery = memo(Gallery);
const renderPage = (photoId) => <PhotoPage photoId={photoId} />;

function getZoomLimit(photo, viewport) {
    const actualSizeScale = Math.max(photo.width / viewport.width, photo.height / viewport.height) / PixelRatio.get();
    return Math.max(MIN_ZOOM_LIMIT, actualSizeScale);
}

/** Swipes through `photoIds`, as they are when it mounts, and zooms the current `photo` up to its actual size. */
export default function PhotoPager({ photoIds, photo, label, showsOriginal, onPhotoChange }) {
    const galleryRef = useRef(null);
    const [viewport, handleLayout] = useLayoutSize();
    const [zoomState, setZoomState] = useState(null);
    const [pageIds] = useState(photoIds);
    const currentIndex = pageIds.indexOf(photo.id);
    const isFocused = useIsFocused();
    // Only the current page holds a decoded photo, and none does while another screen is on top.
    const currentPhotoId = isFocused ? photo.id : null;

    // The Editor, on top, moves through the same photos.
    useEffect(() => {
        if (!isFocused) {
            galleryRef.current?.setIndex(currentIndex);
        }
    }, [currentIndex, isFocused]);

    const handleIndexChange = useStableCallback((index) => {
        setZoomState(null);
        if (isFocused && index !== currentIndex) {
            onPhotoChange(pageIds[index]);
        }
    });

    const updateZoomState = useCallback(() => {
        const galleryState = galleryRef.current?.getState();
        setZoomState(galleryState?.scale > 1 ? galleryState : null);
    }, []);

    function handleAccessibilityAction({ nativeEvent }) {
        galleryRef.current.setIndex(currentIndex + (nativeEvent.actionName === 'next' ? 1 : -1));
    }

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            style={sharedStyles.fill}
            onLayout={handleLayout}
        >
            {viewport.width > 0 && (
                <PagerContext value={{ currentPhotoId, viewport, showsOriginal, zoomState }}>
                    <MemoizedGallery
                        ref={galleryRef}
                        data={pageIds}
                        initialIndex={currentIndex}
                        keyExtractor={identity}
                        renderItem={renderPage}
                        windowSize={3}
                        gap={PAGE_GAP}
                        maxScale={getZoomLimit(photo, viewport)}
                        tapOnEdgeToItem={false}
                        onIndexChange={handleIndexChange}
                        onGestureEnd={updateZoomState}
                        onZoomEnd={updateZoomState}
                    />
                </PagerContext>
            )}
        </View>
    );
}
