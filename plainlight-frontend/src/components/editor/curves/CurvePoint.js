import { CURVE_LIMITS } from 'plainlight-params';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { getAdjustableProps } from '../../slider/adjustableValue';

const INPUT_INCREMENT = 4;

/** The marker of a point. Screen readers adjust its output as a slider, and its input by actions. */
export default function CurvePoint({ index, point, position, isSelected, onCommit, onRemove }) {
    const [input, output] = point;
    const accessibilityProps = getAdjustableProps({
        label: `Point ${index + 1}, input ${Math.round(input)}`,
        value: output,
        min: 0,
        max: CURVE_LIMITS.maxLevel,
        step: 1,
        defaultValue: input,
        onCommit: (nextOutput) => onCommit([input, nextOutput]),
        customActions: [
            { name: 'Move left', run: () => onCommit([input - INPUT_INCREMENT, output]) },
            { name: 'Move right', run: () => onCommit([input + INPUT_INCREMENT, output]) },
            ...(onRemove ? [{ name: 'Remove', run: onRemove }] : []),
        ],
    });
    return (
        <View
            {...accessibilityProps}
            style={[sharedStyles.centered, styles.target, { left: position.x, top: position.y }]}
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
