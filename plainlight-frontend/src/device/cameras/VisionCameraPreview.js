import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useCameraDevice } from 'react-native-vision-camera';
import { describeCamera } from './describeCamera';
import { getCapabilities } from './visionCameraConfig';
import VisionCameraSession from './VisionCameraSession';

// Android reports every lens as 'unknown', so there this filter would rank the multi-lens camera last.
const BACK_DEVICE_FILTER = Platform.select({
    ios: { physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'] },
});
// `useCameraDevice` returns undefined both while it loads and if there is no such camera.
const DEVICE_TIMEOUT_MS = 8000;

/** The main camera, with every manual control. `cameras` in index.js documents the props. */
export default function VisionCameraPreview({ onCapabilities, ...sessionProps }) {
    const { position, format, onError } = sessionProps;
    const devices = { back: useCameraDevice('back', BACK_DEVICE_FILTER), front: useCameraDevice('front') };
    const device = devices[position];
    const canSwitchPosition = Boolean(devices.back && devices.front);
    const [camera, setCamera] = useState(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
        if (device) {
            describeCamera(device).then(setCamera, (error) => reportError(error));
            return undefined;
        }
        const timeoutId = setTimeout(
            () => reportError(new Error(`No camera with position '${position}' after ${DEVICE_TIMEOUT_MS} ms`)),
            DEVICE_TIMEOUT_MS,
        );
        return () => clearTimeout(timeoutId);
    }, [device, position]);

    useEffect(() => {
        if (camera) {
            onCapabilities({ ...getCapabilities(camera, format), canSwitchPosition });
        }
    }, [camera, format, canSwitchPosition, onCapabilities]);

    return camera && <VisionCameraSession camera={camera} {...sessionProps} />;
}
