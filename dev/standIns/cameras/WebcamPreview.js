import ExpoCameraPreview from 'plainlight-frontend/src/device/cameras/ExpoCameraPreview';
import { ASPECT_RATIOS } from 'plainlight-frontend/src/photos/library/aspectRatio';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { fetchBlob } from '../files';

/** Returns the URI of the largest centered portrait part of the photo at `uri` that has `aspect`. */
async function cropToPortrait(uri, aspect) {
    const frame = await createImageBitmap(await fetchBlob(uri));
    const width = Math.min(frame.width, Math.round(frame.height / ASPECT_RATIOS[aspect]));
    const height = Math.min(frame.height, Math.round(frame.width * ASPECT_RATIOS[aspect]));
    const canvas = new OffscreenCanvas(width, height);
    const [left, top] = [width - frame.width, height - frame.height].map((margin) => Math.round(margin / 2));
    canvas.getContext('2d', { willReadFrequently: true }).drawImage(frame, left, top);
    frame.close();
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
}

/** The app's expo-camera adapter, corrected for the ways in which expo-camera differs in a browser. */
export default function WebcamPreview({ ref, onCapabilities, onRunningChange, ...previewProps }) {
    const adapterRef = useRef(null);
    const [adapterCapabilities, setAdapterCapabilities] = useState({});
    const [trackCapabilities, setTrackCapabilities] = useState({});
    const [hasBackCamera, setHasBackCamera] = useState(false);

    // A laptop's frame is landscape under the portrait viewfinder, whereas a phone's sensor turns with its screen.
    useImperativeHandle(ref, () => ({
        async capturePhoto(request) {
            return cropToPortrait(await adapterRef.current.capturePhoto(request), previewProps.controls.aspect);
        },
    }));

    useEffect(() => {
        const capabilities = {
            ...adapterCapabilities.back,
            zoomRange: trackCapabilities.zoom ? adapterCapabilities.back.zoomRange : null,
            hasFlash: false,
        };
        onCapabilities(hasBackCamera ? { back: capabilities, front: capabilities } : { back: capabilities });
    }, [adapterCapabilities, trackCapabilities, hasBackCamera, onCapabilities]);

    // expo-camera reports that it is ready before the video has a frame to capture, so only stops are forwarded.
    const forwardStop = useCallback(
        (isRunning) => {
            if (!isRunning) {
                onRunningChange(false);
            }
        },
        [onRunningChange],
    );

    function handleVideoReady({ target: video }) {
        const capabilities = video.srcObject.getVideoTracks()[0].getCapabilities();
        setTrackCapabilities(capabilities);
        if (capabilities.facingMode?.includes('environment')) {
            setHasBackCamera(true);
        }
        onRunningChange(true);
    }

    return (
        <div onCanPlayThroughCapture={handleVideoReady}>
            {/* expo-camera mirrors a webcam's preview but not its photos. */}
            <style>{'video { transform: none !important; }'}</style>
            <ExpoCameraPreview
                {...previewProps}
                ref={adapterRef}
                onCapabilities={setAdapterCapabilities}
                onRunningChange={forwardStop}
            />
        </div>
    );
}
