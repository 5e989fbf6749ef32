import ExpoCameraPreview from 'plainlight-frontend/src/device/cameras/ExpoCameraPreview';
import { useCallback, useEffect, useState } from 'react';

/** The app's expo-camera adapter, corrected for the ways in which expo-camera differs in a browser. */
export default function WebcamPreview({ onCapabilities, onRunningChange, ...previewProps }) {
    const [adapterCapabilities, setAdapterCapabilities] = useState(null);
    const [trackCapabilities, setTrackCapabilities] = useState({});

    useEffect(() => {
        onCapabilities({
            ...adapterCapabilities,
            zoomRange: trackCapabilities.zoom ? adapterCapabilities.zoomRange : null,
            canSwitchPosition: trackCapabilities.facingMode?.includes('environment') ?? false,
            hasFlash: false,
        });
    }, [adapterCapabilities, trackCapabilities, onCapabilities]);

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
        setTrackCapabilities(video.srcObject.getVideoTracks()[0].getCapabilities());
        onRunningChange(true);
    }

    return (
        <div onCanPlayThroughCapture={handleVideoReady}>
            {/* expo-camera mirrors a webcam's preview but not its photos. */}
            <style>{'video { transform: none !important; }'}</style>
            <ExpoCameraPreview
                {...previewProps}
                onCapabilities={setAdapterCapabilities}
                onRunningChange={forwardStop}
            />
        </div>
    );
}
