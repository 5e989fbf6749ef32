import { act, render, screen } from '@testing-library/react-native';
import HistogramStrip from './HistogramStrip';
import { useLiveHistogram } from './useLiveHistogram';

jest.mock('@shopify/react-native-skia', () => ({ Canvas: 'Canvas', Path: 'Path' }));
jest.mock('react-native-paper', () => ({ ...jest.requireActual('react-native-paper'), Icon: 'Icon' }));
jest.mock('./useLiveHistogram', () => ({ useLiveHistogram: jest.fn() }));
// On a phone, `set` only schedules the write, and `get` returns the old value until the UI thread has run it.
jest.mock('react-native-reanimated', () => ({
    View: 'View',
    useAnimatedStyle: (getStyle) => getStyle(),
    useDerivedValue: (getValue) => getValue(),
    useSharedValue: (initialValue) => ({ get: () => initialValue, set() {} }),
}));

test('the plot has parsable paths before the UI thread has received the first histogram', () => {
    render(<HistogramStrip isEnabled showClipping={false} />);
    const [, onHistogram] = useLiveHistogram.mock.lastCall;
    const counts = [1, 2, 1];

    act(() => onHistogram({ r: counts, g: counts, b: counts, clipping: { shadows: 0, highlights: 0 } }));

    const paths = screen.UNSAFE_getAllByType('Path').map(({ props }) => props.path);
    expect(paths).toEqual(new Array(3).fill(expect.stringMatching(/^M\d/)));
});
