import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';

export const cameraPermission = {
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
    openSettings: Linking.openSettings,
};
