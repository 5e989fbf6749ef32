import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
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

/** Resolves with `{back, front}`, leaving out a camera that is missing or cannot be read. */
async function describeCameras(backDevice, frontDevice) {
    const [back, front] = await Promise.allSettled(
        [backDevice, frontDevice].map((device) => device && describeCamera(device)),
    );
    return pickBy({ back: back.value, front: front.value });
}

/** The main camera. `cameras` in index.js documents the props. */
export default function VisionCameraPreview({ onCapabilities, ...sessionProps }) {
    const { position } = sessionProps.controls;
    const backDevice = useCameraDevice('back', BACK_DEVICE_FILTER);
    const frontDevice = useCameraDevice('front');
    const [camerasByPosition, setCamerasByPosition] = useState({});
    const camera = camerasByPosition[position];
    const reportError = useEffectEvent(sessionProps.onError);

    // With both described in advance, a flip keeps the session mounted. iOS can abort while it tears one down.
    useEffect(() => {
        describeCameras(backDevice, frontDevice).then(setCamerasByPosition);
    }, [backDevice, frontDevice]);

    useEffect(() => {
        onCapabilities(mapValues(camerasByPosition, getCapabilities));
    }, [camerasByPosition, onCapabilities]);

    useEffect(() => {
        if (camera) {
            return undefined;
        }
        const timeoutId = setTimeout(
            () => reportError(new Error(`No usable camera with position '${position}' after ${DEVICE_TIMEOUT_MS} ms`)),
            DEVICE_TIMEOUT_MS,
        );
        return () => clearTimeout(timeoutId);
    }, [camera, position]);

    return camera && <VisionCameraSession camera={camera} {...sessionProps} />;
}
