import { CameraView } from 'expo-camera';
import { cameraPermission } from 'plainlight-frontend/src/device/cameras/ExpoCameraPreview';
import SimulatedPreview from './SimulatedPreview';
import { simulator } from './simulator';
import WebcamPreview from './WebcamPreview';

const SIMULATED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

/** The browser's webcam through expo-camera, or the simulated camera if there is none or it fails to start. */
export const cameras = {
    previews: [],
    simulator,

    // The app reads the permission before it mounts a preview, so this is also where the webcam is detected.
    async getPermission() {
        const hasWebcam = await CameraView.isAvailableAsync();
        cameras.previews = hasWebcam ? [WebcamPreview, SimulatedPreview] : [SimulatedPreview];
        return hasWebcam ? cameraPermission.getPermission() : SIMULATED_PERMISSION;
    },

    requestPermission: cameraPermission.requestPermission,

    // A page cannot open the browser's settings.
    async openSettings() {
        alert("Change this site's permissions from the icon in the address bar, then reload the page.");
    },
};
