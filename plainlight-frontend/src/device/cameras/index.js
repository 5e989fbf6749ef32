import ExpoCameraPreview, { cameraPermission } from './ExpoCameraPreview';
import VisionCameraPreview from './VisionCameraPreview';

/**
 * `previews` are components, in order of preference. One fills its parent, and stays mounted until it fails.
 *
 * Props: `isActive`, and the `controls` that `resolveControls` returns for the capabilities that it has reported.
 *
 * Callbacks:
 * - `onCapabilities({back, front})`: the differences from BASE_CAPABILITIES of each camera that exists.
 * - `onRunningChange(isRunning)`: false also while it changes its device or format.
 * - `onInterruptionChange(reason)`: 'in-use', 'shared-screen', 'overheated', 'unknown', or null once that ends.
 * - `onManualStatus({values, ranges})`: what the sensor is set to and the range of each dial that the lens has,
 *   repeatedly while `controls.manual` is set.
 * - `onError(error)`, after which the screen mounts the next preview.
 *
 * Ref: `capturePhoto({location, onExposure})` resolves with a file URI, and rejects with a UserError if the camera is
 * not running. With `canMeter`, `startMetering({x, y}, {shouldLock})` takes a point of the view and resolves once the
 * camera has settled there, and `resetMetering()` undoes it.
 */
export const cameras = { ...cameraPermission, previews: [VisionCameraPreview, ExpoCameraPreview] };
