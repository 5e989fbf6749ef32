import { MASK_COMPONENT_TYPES } from 'plainlight-params';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { useBackButton } from '../../../hooks/useBackButton';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import BarButton from '../../BarButton';
import IconAction from '../../IconAction';

const TYPE_ROWS = [
    ['sky', 'area', 'linear', 'radial'],
    ['brush', 'luminance', 'color'],
];
const TYPE_DETAILS = {
    sky: { icon: 'weather-partly-cloudy', hint: 'Selects the sky' },
    area: { icon: 'gesture-tap', hint: 'Selects what you tap, up to its edges' },
    brush: { icon: 'brush', hint: 'Selects what you paint' },
    linear: { icon: 'gradient-vertical', hint: 'Fades across the photo' },
    radial: { icon: 'circle-double', hint: 'Fades out from a center' },
    luminance: { icon: 'brightness-6', hint: 'Selects a range of brightness' },
    color: { icon: 'eyedropper', hint: 'Selects a color wherever it appears' },
};

/** The kinds of selection, as tiles. Without `onCancel` there is nothing to go back to. */
export default function MaskTypePicker({ title, isBusy, onPick, onCancel }) {
    useBackButton(onCancel, Boolean(onCancel));
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <View style={[sharedStyles.row, styles.header]}>
                <Text role="heading" aria-level={2} aria-live="polite" variant="titleMedium" style={sharedStyles.fill}>
                    {isBusy ? 'Finding the sky…' : title}
                </Text>
                {isBusy && <ActivityIndicator aria-label="Finding the sky" size={20} />}
                {onCancel && !isBusy && <IconAction icon="close" label="Cancel" onPress={onCancel} />}
            </View>
            {TYPE_ROWS.map((types) => (
                <View key={types[0]} style={styles.row}>
                    {types.map((type) => (
                        <BarButton
                            key={type}
                            icon={TYPE_DETAILS[type].icon}
                            label={MASK_COMPONENT_TYPES[type]}
                            accessibilityHint={TYPE_DETAILS[type].hint}
                            color={palette.white}
                            disabled={isBusy}
                            style={styles.tile}
                            onPress={() => onPick(type)}
                        />
                    ))}
                </View>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: 12, paddingBottom: 6 },
    header: { minHeight: MIN_TARGET_SIZE + 4, paddingLeft: 8 },
    row: { flexGrow: 1, flexDirection: 'row', gap: 6, marginBottom: 6 },
    tile: { flex: 1, gap: 6, borderRadius: 14, backgroundColor: palette.control },
});
