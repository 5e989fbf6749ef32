import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

// expo-camera takes a fraction of a zoom range that it does not report, so this range only scales the pinch gesture.
const ZOOM_RANGE = { min: 1, max: 5 };
// iOS writes EXIF to the file only if `exif` is set.
const PICTURE_OPTIONS = { quality: 0.95, imageType: 'jpg', exif: true };

/** The fallback camera: JPEG, flash and zoom. `cameras` in index.js documents the props. */
export default function ExpoCameraPreview({
    ref,
    isActive,
    position,
    zoom,
    flash,
    onCapabilities,
    onRunningChange,
    onError,
}) {
    const cameraRef = useRef(null);

    useImperativeHandle(ref, () => ({
        async capturePhoto({ location }) {
            const additionalExif = location ? { GPSLatitude: location.lat, GPSLongitude: location.lon } : undefined;
            const picture = await cameraRef.current.takePictureAsync({ ...PICTURE_OPTIONS, additionalExif });
            return picture.uri;
        },
    }));

    useEffect(() => {
        onCapabilities({
            zoomRange: ZOOM_RANGE,
            isZoomCalibrated: false,
            canSwitchPosition: true,
            hasFlash: position === 'back',
        });
    }, [position, onCapabilities]);

    useEffect(() => {
        if (!isActive) {
            onRunningChange(false);
        }
    }, [isActive, onRunningChange]);

    // CameraView's `active` prop exists only on iOS, whereas unmounting releases the camera everywhere.
    if (!isActive) {
        return null;
    }
    return (
        <CameraView
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            facing={position}
            mirror={position === 'front'}
            zoom={(zoom - ZOOM_RANGE.min) / (ZOOM_RANGE.max - ZOOM_RANGE.min)}
            flash={flash}
            animateShutter={false}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => onRunningChange(true)}
            onMountError={onError}
        />
    );
}
