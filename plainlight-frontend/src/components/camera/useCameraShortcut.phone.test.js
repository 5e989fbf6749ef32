import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useCameraShortcut } from './useCameraShortcut';

test.each([
    ['plainlight://camera', [['Camera']]],
    ['plainlight:///camera', [['Camera']]],
    ['plainlight://library', []],
])('%s results in the popTo calls %j', (url, expectedCalls) => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
    const navigation = { popTo: jest.fn() };
    renderHook(useCameraShortcut, {
        wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
    });

    const [, handleUrl] = addEventListener.mock.lastCall;
    handleUrl({ url });

    expect(navigation.popTo.mock.calls).toEqual(expectedCalls);
});
