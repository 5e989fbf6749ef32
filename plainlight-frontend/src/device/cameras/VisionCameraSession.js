import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { createLocation } from 'react-native-vision-camera-location';
import { applyPhotoPreset } from '../../../modules/camera-traits';
import { UserError } from '../../utilities/UserError';
import { createSensorControls } from './createSensorControls';
import { getSessionConfig } from './visionCameraConfig';

const READY_TIMEOUT_MS = 5000;
const ZOOM_TOLERANCE = 0.01;
const INTERRUPTION_REASONS = {
    'video-device-in-use-by-another-client': 'in-use',
    'video-device-not-available-with-multiple-foreground-apps': 'shared-screen',
    'video-device-not-available-due-to-system-pressure': 'overheated',
};

function createStoppedError(cause) {
    return new UserError('The camera stopped before the photo was taken.', { cause });
}

/** One VisionCamera session, which changes its device and output in place. `camera` is a result of describeCamera. */
export default function VisionCameraSession({
    ref,
    onRunningChange,
    onInterruptionChange,
    onManualStatus,
    onError,
    ...latestRequest
}) {
    const [frozenRequest, setFrozenRequest] = useState(null);
    const { camera, controls, isActive } = frozenRequest ?? latestRequest;
    const config = getSessionConfig(camera, controls);
    const { device } = config;
    const photoOutput = usePhotoOutput(config.outputOptions);
    const connection = useMemo(() => ({ device, photoOutput }), [device, photoOutput]);
    const [configuredConnection, setConfiguredConnection] = useState(null);
    const [isStarted, setIsStarted] = useState(false);
    const [interruption, setInterruption] = useState(null);
    const isConnected = isActive && isStarted && !interruption && configuredConnection === connection;

    const [presetConnection, setPresetConnection] = useState(null);
    const isChangingPreset = isConnected && config.needsPhotoPreset && presetConnection !== connection;
    // iOS raises an exception if VisionCamera's queue reconfigures or stops the session while the preset changes.
    if (isChangingPreset !== Boolean(frozenRequest)) {
        setFrozenRequest(isChangingPreset ? latestRequest : null);
    }
    const isReady = isConnected && !isChangingPreset;

    const cameraViewRef = useRef(null);
    // Null while a capture would crash iOS, which raises an exception for an output without an active connection.
    const sensorRef = useRef(null);
    const onReadyRef = useRef(null);

    // CameraX cancels a zoom or exposure request that a newer one replaces, or that arrives while it is stopped.
    function handleError(error) {
        if (!error.message.includes('OperationCanceledException')) {
            onError(error);
        }
    }

    const changePreset = useEffectEvent(() => {
        applyPhotoPreset().then(() => setPresetConnection(connection), onError);
    });

    useEffect(() => {
        if (isChangingPreset) {
            changePreset();
        }
    }, [isChangingPreset]);

    const handleReady = useEffectEvent(() => {
        const cameraView = cameraViewRef.current;
        sensorRef.current = createSensorControls({ cameraView, device, onManualStatus, onError: handleError });
        sensorRef.current.setManualValues(controls.manual);
        onRunningChange(true);
        onReadyRef.current?.();
    });

    useEffect(() => {
        if (!isReady) {
            return undefined;
        }
        handleReady();
        return () => {
            sensorRef.current?.dispose();
            sensorRef.current = null;
            onRunningChange(false);
        };
    }, [isReady, onRunningChange]);

    useEffect(() => {
        sensorRef.current?.setManualValues(controls.manual);
    }, [controls.manual]);

    useEffect(() => {
        onInterruptionChange(interruption);
    }, [interruption, onInterruptionChange]);

    function waitUntilReady() {
        return new Promise((resolve, reject) => {
            const timeoutId = setTimeout(() => reject(createStoppedError()), READY_TIMEOUT_MS);
            onReadyRef.current = () => {
                clearTimeout(timeoutId);
                resolve();
            };
        });
    }

    // A queued shot starts at the moment that its controls are rendered, before the camera has applied them.
    async function waitForControls() {
        if (!sensorRef.current) {
            await waitUntilReady();
        }
        await sensorRef.current.waitUntilApplied();
        const { controller } = cameraViewRef.current;
        if (Math.abs(controller.zoom - config.zoom) > ZOOM_TOLERANCE) {
            await controller.setZoom(config.zoom).catch(handleError);
        }
    }

    useImperativeHandle(ref, () => ({
        async capturePhoto({ location, onExposure }) {
            await waitForControls();
            const settings = {
                flashMode: controls.flash,
                location: location ? createLocation(location.lat, location.lon) : undefined,
            };
            try {
                const { filePath } = await photoOutput.capturePhotoToFile(settings, { onWillCapturePhoto: onExposure });
                return `file://${filePath}`;
            } catch (error) {
                throw sensorRef.current ? error : createStoppedError(error);
            }
        },
        startMetering: async (point, options) => sensorRef.current.startMetering(point, options),
        resetMetering: () => sensorRef.current?.resetMetering(),
    }));

    // CameraX resets zoom and exposure when it stops, and VisionCamera applies the props only when they change.
    function handleStarted() {
        const controller = cameraViewRef.current?.controller;
        controller?.setZoom(config.zoom).catch(handleError);
        if (config.exposure !== undefined) {
            controller?.setExposureBias(config.exposure).catch(handleError);
        }
        setIsStarted(true);
        // iOS reports no end of an interruption during which the session was stopped.
        setInterruption(null);
    }

    function handleInterruption(reason) {
        if (reason !== 'video-device-not-available-in-background') {
            setInterruption(INTERRUPTION_REASONS[reason] ?? 'unknown');
        }
    }

    return (
        <Camera
            ref={cameraViewRef}
            style={StyleSheet.absoluteFill}
            device={device}
            isActive={isActive}
            outputs={[photoOutput]}
            // Without the bias the preview selects the sensor format, which need not have the photo's field of view.
            constraints={[{ resolutionBias: photoOutput }, ...(config.usesUltraHdr ? [{ photoHDR: true }] : [])]}
            zoom={config.zoom}
            exposure={config.exposure}
            resizeMode="cover"
            // Android's default SurfaceView is not clipped to the viewfinder.
            implementationMode="compatible"
            mirrorMode={controls.position === 'front' ? 'on' : 'off'}
            // 'device' turns photos upright under a portrait-locked interface, and 'custom' stops its sensor.
            orientationSource={isActive ? 'device' : 'custom'}
            onConfigured={() => setConfiguredConnection(connection)}
            onStarted={handleStarted}
            onStopped={() => setIsStarted(false)}
            onInterruptionStarted={handleInterruption}
            onInterruptionEnded={() => setInterruption(null)}
            onError={handleError}
        />
    );
}
