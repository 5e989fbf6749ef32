import { formatParamValue } from 'plainlight-params';
import { useState } from 'react';
import { useStableCallback } from '../../utilities/useStableCallback';
import { snapToStep } from './snapToStep';

const STEP_COUNT_BY_KEY = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1, PageUp: 10, PageDown: -10 };
const SCREEN_READER_INCREMENT_COUNT = 100;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'reset', label: 'Reset' }];

/** The uncommitted value of a slider-like control, with the props that expose it to keyboards and screen readers. */
export function useAdjustableValue({ label, value, min, max, step, defaultValue, unit, onPreview, onCommit }) {
    const [pendingValue, setPendingValue] = useState(null);
    const range = { min, max, step };
    const displayedValue = pendingValue ?? value;
    const valueText = formatParamValue({ min, step, unit }, displayedValue);

    const previewValue = useStableCallback((nextValue) => {
        setPendingValue(nextValue);
        onPreview?.(nextValue);
    });
    const commitValue = useStableCallback((nextValue) => {
        onCommit(nextValue);
        setPendingValue(null);
    });

    function getValueForKey(key) {
        if (key in STEP_COUNT_BY_KEY) {
            return snapToStep(displayedValue + STEP_COUNT_BY_KEY[key] * step, range);
        }
        return { Home: min, End: max, Delete: defaultValue, Backspace: defaultValue }[key];
    }

    function handleKeyDown(event) {
        const nextValue = getValueForKey(event.nativeEvent.key);
        if (nextValue !== undefined) {
            event.preventDefault();
            previewValue(nextValue);
        }
    }

    function commitPendingValue() {
        if (pendingValue !== null) {
            commitValue(pendingValue);
        }
    }

    function handleAccessibilityAction({ nativeEvent: { actionName } }) {
        const increment = Math.max(step, (max - min) / SCREEN_READER_INCREMENT_COUNT);
        const valuesByAction = { increment: value + increment, decrement: value - increment, reset: defaultValue };
        if (actionName in valuesByAction) {
            commitValue(snapToStep(valuesByAction[actionName], range));
        }
    }

    const accessibilityProps = {
        accessible: true,
        tabIndex: 0,
        accessibilityRole: 'adjustable',
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        'aria-label': label,
        // The native props are integers, so the range is reported in steps.
        'aria-valuemin': Math.round(min / step),
        'aria-valuemax': Math.round(max / step),
        'aria-valuenow': Math.round(displayedValue / step),
        'aria-valuetext': valueText,
        onAccessibilityAction: handleAccessibilityAction,
        onKeyDown: handleKeyDown,
        // Committing on release makes a held key one undo step.
        onKeyUp: commitPendingValue,
        onBlur: commitPendingValue,
    };

    return { displayedValue, valueText, previewValue, commitValue, accessibilityProps };
}
