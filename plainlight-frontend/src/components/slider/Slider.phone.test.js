import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PARAMS_BY_PATH } from 'plainlight-params';
import Slider from './Slider';

function renderExposureSlider(value, onCommit) {
    render(<Slider {...PARAMS_BY_PATH.exposure} value={value} onCommit={onCommit} />);
    return screen.getByRole('adjustable', { name: 'Exposure' });
}

test('reports a fractional value as text and whole steps, because the native props are integers', () => {
    expect(renderExposureSlider(0.45)).toHaveAccessibilityValue({ min: -500, max: 500, now: 45, text: '+0.45' });
});

test('the number is an uncontrolled input, which sends no text command to the native view', () => {
    renderExposureSlider(0.45);

    const { value, defaultValue } = screen.getByTestId('slider-value', { includeHiddenElements: true }).props;

    expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: '+0.45' });
});

test.each([
    ['increment', 0.45, 0.55],
    ['decrement', 0.45, 0.35],
    ['increment', 4.95, 5],
    ['Reset', 0.45, 0],
])('the screen reader action %s changes %d to %d', (actionName, value, expectedValue) => {
    const onCommit = jest.fn();

    fireEvent(renderExposureSlider(value, onCommit), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onCommit).toHaveBeenCalledWith(expectedValue);
});

describe('typing a value', () => {
    let onCommit;

    function typeText(text, eventName = 'submitEditing') {
        onCommit = jest.fn();
        const slider = renderExposureSlider(0.45, onCommit);
        fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'Type a value' } });
        fireEvent.changeText(screen.getByLabelText('Exposure'), text);
        fireEvent(screen.getByLabelText('Exposure'), eventName);
    }

    test.each(['submitEditing', 'blur'])('commits on %s', (eventName) => {
        typeText('-1,25', eventName);
        expect(onCommit.mock.calls).toEqual([[-1.25]]);
    });

    test('clamps to the range', () => {
        typeText('9');
        expect(onCommit).toHaveBeenCalledWith(5);
    });

    test('keeps the value if the field is empty', () => {
        typeText('');
        expect(onCommit).not.toHaveBeenCalled();
    });

    test('names the range if the text is not a number', () => {
        typeText('bright');
        expect(screen.getByText('Type a number, −5.00 to +5.00')).toBeOnTheScreen();
    });
});
