import noop from 'lodash/noop';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { createLocation } from 'react-native-vision-camera-location';
import { getMeteringModes, getSessionConfig } from './visionCameraConfig';

/** A running VisionCamera session for `camera`, a result of describeCamera. */
export default function VisionCameraSession({
    ref,
    camera,
    isActive,
    position,
    format,
    flash,
    zoom,
    ev,
    onRunningChange,
    onError,
}) {
    const cameraRef = useRef(null);
    const pendingResetRef = useRef(null);
    const config = getSessionConfig(camera, { format, zoom, ev });
    const photoOutput = usePhotoOutput({ containerFormat: config.containerFormat, quality: 0.95 });

    function resetMetering() {
        // This rejects once the session has stopped, and the next start resets it.
        pendingResetRef.current = cameraRef.current?.resetFocus().catch(noop);
    }

    useImperativeHandle(ref, () => ({
        async capturePhoto({ location }) {
            const settings = {
                flashMode: flash,
                location: location ? createLocation(location.lat, location.lon) : undefined,
            };
            const { filePath } = await photoOutput.capturePhotoToFile(settings, {});
            return `file://${filePath}`;
        },
        async startMetering({ x, y }, { shouldLock }) {
            // Android runs both calls on a thread pool, where a reset could overtake this request and cancel it.
            await pendingResetRef.current;
            await cameraRef.current.focusTo(
                { x, y },
                {
                    modes: getMeteringModes(config.device),
                    adaptiveness: shouldLock ? 'locked' : 'continuous',
                    autoResetAfter: null,
                },
            );
        },
        resetMetering,
    }));

    // CameraX cancels a zoom or exposure request that a newer one replaces, or that arrives while it is stopped.
    function handleError(error) {
        if (!error.message.includes('OperationCanceledException')) {
            onError(error);
        }
    }

    // CameraX resets zoom and exposure when it stops, and VisionCamera applies the props only when they change.
    function handleStarted() {
        const controller = cameraRef.current?.controller;
        controller?.setZoom(config.zoom).catch(handleError);
        if (config.exposure !== undefined) {
            controller?.setExposureBias(config.exposure).catch(handleError);
        }
        // An iOS device keeps the lock of a session that was unmounted, as by switching to the front camera.
        resetMetering();
        onRunningChange(true);
    }

    return (
        <Camera
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            device={config.device}
            isActive={isActive}
            outputs={[photoOutput]}
            // Otherwise the preview selects the sensor format, which need not have the photo's field of view.
            constraints={[{ resolutionBias: photoOutput }]}
            zoom={config.zoom}
            exposure={config.exposure}
            resizeMode="cover"
            // Android's default SurfaceView is not clipped to the viewfinder.
            implementationMode="compatible"
            mirrorMode={position === 'front' ? 'on' : 'off'}
            // 'device' turns photos upright under a portrait-locked interface, and 'custom' stops its sensor.
            orientationSource={isActive ? 'device' : 'custom'}
            onStarted={handleStarted}
            onStopped={() => onRunningChange(false)}
            onError={handleError}
        />
    );
}
