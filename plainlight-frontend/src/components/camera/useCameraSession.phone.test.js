import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../hooks/useServices';
import { useCameraSession } from './useCameraSession';

const SERVICES = { cameras: { previews: ['MainPreview', 'FallbackPreview'] } };
const CONFIGURATION = { position: 'back', format: 'raw', isScreenActive: true };

function renderSessionAfterFailure() {
    const { result, rerender } = renderHook(useCameraSession, {
        initialProps: CONFIGURATION,
        wrapper: ({ children }) => <ServicesContext value={SERVICES}>{children}</ServicesContext>,
    });
    act(() => result.current.previewCallbacks.onCapabilities({ back: { canMeter: true } }));
    act(() => result.current.previewCallbacks.onError(new Error('The session did not start')));
    return { result, rerender };
}

test('a failed preview is replaced by the next, without its capabilities', () => {
    const { result } = renderSessionAfterFailure();
    expect(result.current).toMatchObject({ Preview: 'FallbackPreview', capabilities: { canMeter: false } });
});

test('the fallback stays mounted on leaving the screen, where a capture may be pending', () => {
    const { result, rerender } = renderSessionAfterFailure();
    rerender({ ...CONFIGURATION, isScreenActive: false });
    expect(result.current.Preview).toBe('FallbackPreview');
});

test('the main preview is tried again with another format', () => {
    const { result, rerender } = renderSessionAfterFailure();
    rerender({ ...CONFIGURATION, format: 'jpeg' });
    expect(result.current.Preview).toBe('MainPreview');
});
