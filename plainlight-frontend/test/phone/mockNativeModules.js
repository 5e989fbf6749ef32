// Mocks the third-party native modules for which jest-expo has no working mock. Nothing of the app's own is mocked.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-nitro-modules', () => require('../fakeCameraHardware').nitroModules);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-device', () => ({ totalMemory: 4e9 }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => require('./fakeSystemCodec'));

jest.mock('@shopify/react-native-skia', () => {
    const skiaModule = require('@shopify/react-native-skia/lib/commonjs/mock').Mock(global.CanvasKit);
    const { Data } = skiaModule.Skia;
    // The mock would fetch the fonts' data URIs, and jest-expo's fetch is inert.
    Data.fromURI = async (uri) => Data.fromBase64(uri.split(',')[1]);
    return skiaModule;
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    const localModuleGetters = {
        CameraTraits: () => require('../fakeCameraHardware').hardware,
        ImagePixels: () => require('./fakeSystemCodec').imagePixelsModule,
    };
    return {
        ...expo,
        registerRootComponent: jest.fn(),
        requireNativeModule: (name) => localModuleGetters[name]?.() ?? expo.requireNativeModule(name),
        requireNativeView: (name, ...args) => (name === 'DisplayP3' ? name : expo.requireNativeView(name, ...args)),
    };
});

// Jest replaces each font file with the same id, so every asset resolves to the regular weight.
jest.mock('expo-asset', () => {
    const { Asset } = jest.requireActual('expo-asset');
    const { testTypefaces } = require('../testTypefaces');
    jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function () {
        return Object.assign(this, { downloaded: true, localUri: await testTypefaces.getUri('regular') });
    });
    return { Asset };
});

jest.mock('expo-image', () => {
    const expoImage = jest.requireActual('expo-image');
    expoImage.Image.loadAsync = jest.fn(require('./fakeSystemCodec').loadImage);
    // Android's native module lacks configureCache, so a call there would stop the app as it starts.
    if (require('react-native').Platform.OS === 'android') {
        expoImage.Image.configureCache = undefined;
    }
    return expoImage;
});

jest.mock('expo-constants', () => ({
    expoConfig: {
        extra: {
            backendUrl: 'https://backend.invalid',
            privacyPolicyUrl: 'https://plainlight.invalid/privacy',
            aiProviderName: 'Example Vision Ltd',
        },
    },
}));

jest.mock('expo-sensors', () => ({
    DeviceMotion: { setUpdateInterval() {}, addListener: jest.fn(() => ({ remove() {} })) },
}));

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
}));

jest.mock('expo-camera', () => ({
    Camera: { getCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })) },
    CameraView: 'CameraView',
}));

jest.mock('expo-media-library', () => {
    const permission = { granted: false };
    return {
        Asset: { create: jest.fn() },
        getPermissionsAsync: jest.fn(async () => permission),
        requestPermissionsAsync: jest.fn(async () => Object.assign(permission, { granted: true })),
    };
});

jest.mock('expo-sqlite', () => {
    const { createMemoryDatabase } = require('../storage/createMemoryDatabase');
    return { openDatabaseAsync: jest.fn(async () => (await createMemoryDatabase()).openDatabase()) };
});

// jest-expo keeps the files of the File and Directory classes in memory, but its legacy functions do not see them.
jest.mock('expo-file-system/legacy', () => {
    const { Directory, File, Paths } = require('expo-file-system');
    const openEntry = (uri) => (Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri));
    return {
        deleteAsync: async (uri) => Paths.info(uri).exists && openEntry(uri).delete(),
        getInfoAsync: async (uri) => ({ size: openEntry(uri).size }),
        readDirectoryAsync: async (uri) => new Directory(uri).list().map((entry) => entry.name),
    };
});
