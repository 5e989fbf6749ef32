import { AppState, Platform } from 'react-native';
import { gpuAccess } from './appState';

test.each([
    ['active', { ios: true, android: true }],
    ['unknown', { ios: true, android: true }],
    ['inactive', { ios: false, android: true }],
    ['background', { ios: false, android: true }],
])('in the %s state, availability is %j', (appState, expectedByPlatform) => {
    AppState.currentState = appState;
    expect(gpuAccess.isAvailable()).toBe(expectedByPlatform[Platform.OS]);
});
