import pick from 'lodash/pick';
import { formatParamValue } from 'plainlight-params';
import { useState } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { snapToStep } from './snapToStep';

const STEP_COUNT_BY_KEY = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1, PageUp: 10, PageDown: -10 };
const SCREEN_READER_INCREMENT_COUNT = 100;

/**
 * The uncommitted value of a slider-like control, with the props that expose it to keyboards and screen readers.
 * Each of `customActions` is `{name, key, run}`: a screen reader lists it by `name`, and `key` triggers it too.
 */
export function useAdjustableValue({
    label,
    value,
    min,
    max,
    step,
    defaultValue,
    unit,
    onPreview,
    onCommit,
    customActions = [],
}) {
    const [pendingValue, setPendingValue] = useState(null);
    const range = { min, max, step };
    const displayedValue = pendingValue ?? value;
    const valueText = formatParamValue({ min, step, unit }, displayedValue);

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
        const { key } = event.nativeEvent;
        const customAction = customActions.find((action) => action.key === key);
        const nextValue = getValueForKey(key);
        if (customAction) {
            event.preventDefault();
            customAction.run();
        } else if (nextValue !== undefined) {
            event.preventDefault();
            setPendingValue(nextValue);
            onPreview?.(nextValue);
        }
    }

    function commitPendingValue() {
        if (pendingValue !== null) {
            commitValue(pendingValue);
        }
    }

    const increment = Math.ceil((max - min) / step / SCREEN_READER_INCREMENT_COUNT) * step;
    const actions = [
        { name: 'increment', run: () => commitValue(snapToStep(value + increment, range)) },
        { name: 'decrement', run: () => commitValue(snapToStep(value - increment, range)) },
        { name: 'Reset', label: 'Reset', run: () => commitValue(defaultValue) },
        ...customActions.map(({ name, run }) => ({ name, label: name, run })),
    ];

    const accessibilityProps = {
        accessible: true,
        tabIndex: 0,
        accessibilityRole: 'adjustable',
        accessibilityActions: actions.map((action) => pick(action, ['name', 'label'])),
        'aria-label': label,
        // The native props are integers, so the range is reported in steps.
        'aria-valuemin': Math.round(min / step),
        'aria-valuemax': Math.round(max / step),
        'aria-valuenow': Math.round(displayedValue / step),
        'aria-valuetext': valueText,
        onAccessibilityAction: ({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
        onKeyDown: handleKeyDown,
        // Committing on release makes a held key one undo step.
        onKeyUp: commitPendingValue,
        onBlur: commitPendingValue,
    };

    return { displayedValue, valueText, commitValue, accessibilityProps };
}
