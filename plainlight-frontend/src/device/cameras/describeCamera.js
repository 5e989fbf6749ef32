import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { Platform } from 'react-native';
import { getCameraTraits } from '../../../modules/camera-traits';

/** Devices report digital zoom factors above 100, most of which are unusable. */
const MAX_ZOOM_FACTOR = 10;

// An iPhone's zoom of 1 is its widest lens.
async function describeIosLenses(device) {
    const lensDevices = device.isVirtualDevice ? device.physicalDevices : [device];
    const nativeZooms = [1, ...device.zoomLensSwitchFactors];
    const mainLensIndex = device.isVirtualDevice && lensDevices[0].type === 'ultra-wide-angle' ? 1 : 0;
    const mainLensZoom = nativeZooms[mainLensIndex];
    const lensTraits = await Promise.all(lensDevices.map((lensDevice) => getCameraTraits(lensDevice.id)));
    const lenses = lensDevices.map((lensDevice, index) => ({
        device: lensDevice,
        factor: nativeZooms[index] / mainLensZoom,
        supportsRaw: lensTraits[index].supportsRaw,
    }));
    return {
        traits: lensTraits[mainLensIndex],
        mainLensZoom,
        lensFactors: lenses.map(({ factor }) => factor),
        lenses,
    };
}

// Android's zoom of 1 is the main lens, and its minimum is the ultra-wide lens. The system switches lenses by zoom.
async function describeAndroidLenses(device) {
    const traits = await getCameraTraits(device.id);
    const telephotoFactors = traits.lensFocals35Mm
        .map((focal35Mm) => Math.round((2 * focal35Mm) / traits.focal35Mm) / 2)
        .filter((factor) => factor > 1 && factor <= Math.min(device.maxZoom, MAX_ZOOM_FACTOR));
    return {
        traits,
        mainLensZoom: 1,
        lensFactors: sortBy(uniq([device.minZoom, 1, ...telephotoFactors])),
        lenses: [{ device, factor: 1, supportsRaw: traits.supportsRaw }],
    };
}

async function readDescription(device) {
    const { traits, ...optics } = await (Platform.OS === 'ios'
        ? describeIosLenses(device)
        : describeAndroidLenses(device));
    const { supportsHeif, exposureStep } = traits;
    const { mainLensZoom } = optics;
    return {
        ...optics,
        device,
        exposureStep,
        formats: supportsHeif ? ['jpeg', 'heif'] : ['jpeg'],
        supportsUltraHdr: device.supportsPhotoHDR,
        zoomRange: {
            min: device.minZoom / mainLensZoom,
            max: Math.min(device.maxZoom / mainLensZoom, MAX_ZOOM_FACTOR),
        },
    };
}

/**
 * Resolves with the formats and units of a VisionCamera device, and the `lenses` that can be opened by themselves. The
 * result is cached, because on iOS reading the traits connects the device to a second session, which must not happen
 * while the preview uses it.
 */
export const describeCamera = memoize(
    (device) =>
        readDescription(device).catch((error) => {
            describeCamera.cache.delete(device.id);
            throw error;
        }),
    (device) => device.id,
);
