import { cameraPermission } from './cameraPermission';
import ExpoCameraPreview from './ExpoCameraPreview';
import VisionCameraPreview from './VisionCameraPreview';

/**
 * `previews` are components, in order of preference. One fills its parent and is mounted again for each `position`.
 *
 * Props: `isActive`, `position` ('back' | 'front'), `format`, `flash`, `zoom` (1 is the main lens) and `ev`, each
 * within the capabilities that the preview has reported.
 * Callbacks: `onCapabilities(differences from BASE_CAPABILITIES)`, `onRunningChange(isRunning)`, and `onError(error)`,
 * after which the screen mounts the next preview.
 * Ref: `capturePhoto({location})` resolves with a file URI. With `canMeter`, `startMetering({x, y}, {shouldLock})` takes a
 * point of the view and resolves once the camera has settled there, and `resetMetering()` undoes it.
 */
export const cameras = { ...cameraPermission, previews: [VisionCameraPreview, ExpoCameraPreview] };
