import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';

const CONTAINER_FORMATS = { jpeg: 'jpeg', heif: 'heic', raw: 'dng' };

// A RAW file holds the whole sensor whatever the zoom, and iOS raises an exception for a zoomed RAW capture.
function selectDeviceAndZoom(camera, { format, zoom }) {
    if (format === 'raw') {
        return { device: minBy(camera.rawLenses, ({ factor }) => Math.abs(factor - zoom)).device, zoom: 1 };
    }
    return { device: camera.device, zoom: zoom * camera.mainLensZoom };
}

/** Converts the screen's `controls`, `{format, zoom, ev}`, to VisionCamera's units. `camera` is from describeCamera. */
export function getSessionConfig(camera, controls) {
    const { device, zoom } = selectDeviceAndZoom(camera, controls);
    // iOS takes EV. Android takes a count of steps, which VisionCamera would truncate instead of rounding.
    const exposure = camera.exposureStep ? Math.round(controls.ev / camera.exposureStep) : controls.ev;
    return {
        device,
        zoom: clamp(zoom, device.minZoom, device.maxZoom),
        exposure: device.supportsExposureBias
            ? clamp(exposure, device.minExposureBias, device.maxExposureBias)
            : undefined,
        containerFormat: CONTAINER_FORMATS[controls.format],
    };
}

/** White balance is left out, because metering it on a colored subject tints the whole photo. */
export function getMeteringModes(device) {
    return [device.supportsExposureMetering && 'AE', device.supportsFocusMetering && 'AF'].filter(Boolean);
}

export function getCapabilities(camera, format) {
    const { device, formats, lensFactors, rawLenses, zoomRange, exposureStep = 1 } = camera;
    const isRaw = format === 'raw';
    return {
        formats,
        lensFactors: isRaw ? rawLenses.map(({ factor }) => factor) : lensFactors,
        zoomRange: isRaw || zoomRange.min === zoomRange.max ? null : zoomRange,
        exposureRange: device.supportsExposureBias
            ? { min: device.minExposureBias * exposureStep, max: device.maxExposureBias * exposureStep }
            : null,
        canMeter: device.supportsExposureMetering,
        hasFlash: device.hasFlash,
    };
}
