import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';
import { Platform } from 'react-native';
import { CommonResolutions } from 'react-native-vision-camera';

const CONTAINER_FORMATS = { jpeg: 'jpeg', heif: 'heic', raw: 'dng' };
const PHOTO_QUALITY = 0.95;

// An iPhone's multi-lens device has neither RAW nor manual controls, so for those one of its lenses is the device.
function selectDeviceAndZoom(camera, { format, manual, zoom }) {
    if (format !== 'raw' && !manual) {
        return { device: camera.device, zoom: zoom * camera.mainLensZoom };
    }
    const { device, factor } = findLast(camera.lenses, (lens) => lens.factor <= zoom) ?? camera.lenses[0];
    return { device, zoom: zoom / factor };
}

function selectQualityPrioritization({ manual }, usesFullResolution) {
    // With any other value, iOS may replace a manual shutter speed and ISO to merge several frames.
    if (manual) {
        return 'speed';
    }
    // CameraX offers a sensor's slow, full-size modes only for 'quality'.
    return usesFullResolution && Platform.OS === 'android' ? 'quality' : 'balanced';
}

/** Converts the screen's `controls` to VisionCamera's terms. `camera` is from describeCamera. */
export function getSessionConfig(camera, controls) {
    const { device, zoom } = selectDeviceAndZoom(camera, controls);
    // iOS takes EV. Android takes a count of steps, which VisionCamera would truncate instead of rounding.
    const exposure = camera.exposureStep ? Math.round(controls.ev / camera.exposureStep) : controls.ev;
    // A sensor gives Bayer RAW only at its binned size.
    const usesFullResolution = controls.isFullResolution && controls.format !== 'raw';
    return {
        device,
        zoom: clamp(zoom, device.minZoom, device.maxZoom),
        exposure: device.supportsExposureBias
            ? clamp(exposure, device.minExposureBias, device.maxExposureBias)
            : undefined,
        usesUltraHdr: controls.format === 'jpeg' && camera.supportsUltraHdr,
        needsPhotoPreset: controls.format === 'raw' && Platform.OS === 'ios',
        outputOptions: {
            containerFormat: CONTAINER_FORMATS[controls.format],
            quality: PHOTO_QUALITY,
            qualityPrioritization: selectQualityPrioritization(controls, usesFullResolution),
            targetResolution: usesFullResolution ? CommonResolutions.HIGHEST_4_3 : CommonResolutions.UHD_4_3,
        },
    };
}

export function getCapabilities({ device, formats, lenses, lensFactors, zoomRange, exposureStep = 1 }) {
    return {
        formats,
        lensFactors,
        rawLensFactors: lenses.filter((lens) => lens.supportsRaw).map((lens) => lens.factor),
        zoomRange: zoomRange.min === zoomRange.max ? null : zoomRange,
        exposureRange: device.supportsExposureBias
            ? { min: device.minExposureBias * exposureStep, max: device.maxExposureBias * exposureStep }
            : null,
        canMeter: device.supportsExposureMetering,
        hasFlash: device.hasFlash,
        hasManualControls: lenses.some((lens) => lens.device.supportsExposureLocking),
    };
}
