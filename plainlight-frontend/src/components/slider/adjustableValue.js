// The rules that every slider-like control shares. A `control` is `{label, value, min, max, step, defaultValue}`, with
// either a `unit` or a `formatValue(value)` worklet that replaces the default text.
import pick from 'lodash/pick';
import { formatParamValue } from 'plainlight-params';

const SCREEN_READER_INCREMENT_COUNT = 100;
// A sign, a number and an optional unit. Smart punctuation turns a hyphen into a dash.
const TYPED_NUMBER_PATTERN = /^([-+−–—]?)(\d+[.,]?\d*|[.,]\d+)(?:°|%|×|x|k|ev)?$/i;
const THOUSANDS_PATTERN = /^([1-9]\d?)[.,](\d{3})$/;

/** Returns the multiple of `step` within `min`..`max` that is nearest to `value`, without floating-point residue. */
export function snapToStep(value, { min, max, step }) {
    'worklet';
    const nearestMultiple = Number((Math.round(value / step) * step).toFixed(6));
    return Math.min(max, Math.max(min, nearestMultiple));
}

export function formatControlValue(control, value) {
    'worklet';
    return control.formatValue ? control.formatValue(value) : formatParamValue(control, value);
}

/** Returns the number in `text`, or null. For a control that `showsThousands`, "5,500" and "5.500" are both 5500. */
export function parseTypedNumber(text, { showsThousands = false } = {}) {
    const match = TYPED_NUMBER_PATTERN.exec(text.normalize('NFKC').replace(/\s/g, ''));
    if (!match) {
        return null;
    }
    const [, sign, digits] = match;
    const ungroupedDigits = showsThousands ? digits.replace(THOUSANDS_PATTERN, '$1$2') : digits;
    const magnitude = Number(ungroupedDigits.replace(',', '.'));
    return sign === '' || sign === '+' ? magnitude : 0 - magnitude;
}

/** Returns the props that expose `control` to screen readers. Each of `customActions` is `{name, run}`. */
export function getAdjustableProps({ onCommit, customActions = [], ...control }) {
    const { label, value, min, max, step, defaultValue } = control;
    const increment = Math.ceil((max - min) / step / SCREEN_READER_INCREMENT_COUNT) * step;
    const actions = [
        { name: 'increment', run: () => onCommit(snapToStep(value + increment, control)) },
        { name: 'decrement', run: () => onCommit(snapToStep(value - increment, control)) },
        { name: 'Reset', label: 'Reset', run: () => onCommit(defaultValue) },
        ...customActions.map(({ name, run }) => ({ name, label: name, run })),
    ];

    return {
        accessible: true,
        tabIndex: 0,
        accessibilityRole: 'adjustable',
        accessibilityActions: actions.map((action) => pick(action, ['name', 'label'])),
        'aria-label': label,
        // The native props are integers, so the range is reported in steps.
        'aria-valuemin': Math.round(min / step),
        'aria-valuemax': Math.round(max / step),
        'aria-valuenow': Math.round(value / step),
        'aria-valuetext': formatControlValue(control, value),
        onAccessibilityAction: ({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
    };
}
