import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { sharedStyles } from '../../../styles/theme';
import { useLayoutSize } from '../../../utilities/useLayoutSize';
import { useStableCallback } from '../../../utilities/useStableCallback';
import { getVisibleRegion } from './getVisibleRegion';
import PhotoPage from './PhotoPage';

const MIN_ZOOM_LIMIT = 3;
const PAGE_GAP = 16;
const ACCESSIBILITY_ACTIONS = [
    { name: 'next', label: 'Next photo' },
    { name: 'previous', label: 'Previous photo' },
];

/** Swipes through `photoIds` and zooms the current `photo` up to one of its pixels for each screen pixel. */
export default function PhotoPager({ photoIds, photo, showsOriginal, onPhotoChange }) {
    const galleryRef = useRef(null);
    const isFocused = useIsFocused();
    const [viewport, onLayout] = useLayoutSize();
    const [zoom, setZoom] = useState(null);
    const currentIndex = photoIds.indexOf(photo.id);

    const handleIndexChange = useStableCallback((index) => {
        if (index !== currentIndex) {
            setZoom(null);
            onPhotoChange(photoIds[index]);
        }
    });

    function handleGestureEnd() {
        const zoomState = galleryRef.current?.getState();
        setZoom(zoomState?.scale > 1 ? { scale: zoomState.scale, region: getVisibleRegion(zoomState) } : null);
    }

    function handleAccessibilityAction({ nativeEvent }) {
        galleryRef.current.setIndex(currentIndex + (nativeEvent.actionName === 'next' ? 1 : -1));
    }

    function getZoomLimit() {
        const actualSizeScale =
            Math.max(photo.width / viewport.width, photo.height / viewport.height) / PixelRatio.get();
        return Math.max(MIN_ZOOM_LIMIT, actualSizeScale);
    }

    // Only the page in view holds a decoded photo, and it lets go of it while the Editor is open.
    const renderPage = (photoId) => (
        <PhotoPage
            photoId={photoId}
            viewport={viewport}
            isCurrent={isFocused && photoId === photo.id}
            showsOriginal={showsOriginal}
            zoom={zoom}
        />
    );

    return (
        <View
            accessible
            role="img"
            aria-label={`Photo ${currentIndex + 1} of ${photoIds.length}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            style={sharedStyles.fill}
            onLayout={onLayout}
        >
            {viewport.width > 0 && (
                <Gallery
                    ref={galleryRef}
                    data={photoIds}
                    initialIndex={currentIndex}
                    keyExtractor={(photoId) => photoId}
                    renderItem={renderPage}
                    windowSize={3}
                    gap={PAGE_GAP}
                    maxScale={getZoomLimit()}
                    tapOnEdgeToItem={false}
                    onIndexChange={handleIndexChange}
                    onGestureEnd={handleGestureEnd}
                    onZoomEnd={() => setZoom(null)}
                />
            )}
        </View>
    );
}
