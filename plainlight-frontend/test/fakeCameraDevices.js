const BASE_DEVICE = {
    type: 'wide-angle',
    position: 'back',
    isVirtualDevice: false,
    physicalDevices: [],
    zoomLensSwitchFactors: [],
    minZoom: 1,
    maxZoom: 120,
    hasFlash: true,
    supportsExposureBias: true,
    minExposureBias: -8,
    maxExposureBias: 8,
    supportsExposureMetering: true,
    supportsFocusMetering: true,
};
const FRONT_DEVICE = { ...BASE_DEVICE, id: 'front', position: 'front', hasFlash: false, supportsFocusMetering: false };

const IOS_LENSES = ['ultra-wide-angle', 'wide-angle', 'telephoto'].map((type) => ({
    ...BASE_DEVICE,
    id: type,
    type,
    supportsExposureLocking: true,
    supportsFocusLocking: type !== 'ultra-wide-angle',
    supportsWhiteBalanceLocking: true,
    maxWhiteBalanceGain: 4,
    traits: { supportsHeif: true, supportsRaw: type !== 'ultra-wide-angle' },
}));
const ANDROID_TRAITS = {
    supportsHeif: false,
    supportsRaw: false,
    exposureStep: 0.1,
    focal35Mm: 25,
    lensFocals35Mm: [],
};

/** The devices of a three-lens phone as VisionCamera reports them, each with the local module's `traits`. */
export const FAKE_CAMERA_DEVICES = {
    ios: [
        ...IOS_LENSES,
        {
            ...BASE_DEVICE,
            id: 'multi-lens',
            type: 'triple',
            isVirtualDevice: true,
            physicalDevices: IOS_LENSES,
            zoomLensSwitchFactors: [2, 6],
            traits: { supportsHeif: true, supportsRaw: false },
        },
        { ...FRONT_DEVICE, traits: { supportsHeif: true, supportsRaw: false } },
    ],
    android: [
        {
            ...BASE_DEVICE,
            id: 'multi-lens',
            type: 'triple',
            isVirtualDevice: true,
            physicalDevices: Array(3).fill({ type: 'unknown' }),
            supportsPhotoHDR: true,
            minZoom: 0.5,
            minExposureBias: -20,
            maxExposureBias: 20,
            traits: { ...ANDROID_TRAITS, supportsRaw: true, lensFocals35Mm: [25, 13.1, 73.8] },
        },
        { ...BASE_DEVICE, id: 'single-lens', traits: ANDROID_TRAITS },
        { ...FRONT_DEVICE, traits: ANDROID_TRAITS },
    ],
};
