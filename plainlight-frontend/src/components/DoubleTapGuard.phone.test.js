import { act, render, screen } from '@testing-library/react-native';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import DoubleTapGuard from './DoubleTapGuard';

function GuardedControl() {
    useDoubleTapGuard();
    return null;
}

function mountControl() {
    screen.rerender(
        <DoubleTapGuard>
            <GuardedControl />
        </DoubleTapGuard>,
    );
}

beforeEach(() => {
    render(<DoubleTapGuard />);
    act(() => screen.root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageY: 100 } }));
});

test('a control that mounts after a tap is covered at the position of that tap', () => {
    act(() => screen.root.props.onTouchEnd());
    mountControl();
    expect(screen.getByTestId('double-tap-strip')).toHaveStyle({ top: 78, height: 44 });
});

test('a control that mounts during a touch leaves that touch uncovered', () => {
    mountControl();
    expect(screen.queryByTestId('double-tap-strip')).toBeNull();
});
