import Constants from 'expo-constants';
import { createConfiguredAiService } from './buildSettings';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test.each([
    { build: 'release', backendUrl: undefined, isAvailable: false },
    { build: 'release', backendUrl: 'http://127.0.0.1', isAvailable: false },
    { build: 'release', backendUrl: 'https://127.0.0.1', isAvailable: true },
    { build: 'development', backendUrl: 'http://127.0.0.1', isAvailable: true },
])(
    'a $build build with the address $backendUrl has an aiService: $isAvailable',
    ({ build, backendUrl, isAvailable }) => {
        globalThis.__DEV__ = build === 'development';
        Constants.expoConfig.extra.backendUrl = backendUrl;
        expect(createConfiguredAiService() !== null).toBe(isAvailable);
    },
);
