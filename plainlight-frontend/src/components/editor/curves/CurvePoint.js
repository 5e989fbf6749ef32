import { CURVE_LIMITS } from 'plainlight-params';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { useAdjustableValue } from '../../slider/useAdjustableValue';

const INPUT_INCREMENT = 4;

/** The marker of a point. Keyboards and screen readers adjust its output as a slider, and its input by actions. */
export default function CurvePoint({ index, point, position, isSelected, onSelect, onPreview, onCommit, onRemove }) {
    const [input, output] = point;
    const { accessibilityProps } = useAdjustableValue({
        label: `Point ${index + 1}, input ${Math.round(input)}`,
        value: output,
        min: 0,
        max: CURVE_LIMITS.maxLevel,
        step: 1,
        defaultValue: input,
        onPreview: (nextOutput) => onPreview([input, nextOutput]),
        onCommit: (nextOutput) => onCommit([input, nextOutput]),
        customActions: [
            { name: 'Move left', key: 'ArrowLeft', run: () => onCommit([input - INPUT_INCREMENT, output]) },
            { name: 'Move right', key: 'ArrowRight', run: () => onCommit([input + INPUT_INCREMENT, output]) },
            ...(onRemove ? [{ name: 'Remove', key: 'Delete', run: onRemove }] : []),
        ],
    });
    return (
        <View
            {...accessibilityProps}
            style={[sharedStyles.centered, styles.target, { left: position.x, top: position.y }]}
            onFocus={onSelect}
        >
            <View style={[styles.marker, isSelected && styles.selectedMarker]} />
        </View>
    );
}

const styles = StyleSheet.create({
    target: { position: 'absolute', width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, margin: -MIN_TARGET_SIZE / 2 },
    marker: { width: 14, height: 14, borderRadius: 7, backgroundColor: palette.white },
    selectedMarker: { backgroundColor: palette.mint, transform: [{ scale: 1.15 }] },
});
