import { Camera, CameraView } from 'expo-camera';
import * as Linking from 'expo-linking';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

// expo-camera takes a fraction of a zoom range that it does not report, so this range only scales the pinch gesture.
const ZOOM_RANGE = { min: 1, max: 5 };
const CAPABILITIES = { zoomRange: ZOOM_RANGE, isZoomCalibrated: false };
// iOS writes EXIF to the file only if `exif` is set.
const PICTURE_OPTIONS = { quality: 0.95, imageType: 'jpg', exif: true };

/** The permission that every preview needs. */
export const cameraPermission = {
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
    openSettings: Linking.openSettings,
};

/** The fallback camera: JPEG, flash and zoom. `cameras` in index.js documents the props. */
export default function ExpoCameraPreview({ ref, isActive, controls, onCapabilities, onRunningChange, onError }) {
    const { position, zoom, flash } = controls;
    const cameraRef = useRef(null);

    useImperativeHandle(ref, () => ({
        async capturePhoto({ location, onExposure }) {
            // expo-camera does not report the moment of exposure.
            onExposure();
            const additionalExif = location ? { GPSLatitude: location.lat, GPSLongitude: location.lon } : undefined;
            const picture = await cameraRef.current.takePictureAsync({ ...PICTURE_OPTIONS, additionalExif });
            return picture.uri;
        },
    }));

    useEffect(() => {
        onCapabilities({ back: { ...CAPABILITIES, hasFlash: true }, front: CAPABILITIES });
    }, [onCapabilities]);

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
