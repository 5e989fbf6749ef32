import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import ActionButton from '../../ActionButton';

/** `action` is `{label, onPress}`. */
export default function RecoveryBanner({ message, action }) {
    return (
        <View role="status" style={[sharedStyles.row, styles.banner]}>
            <Icon source="alert-circle-outline" size={22} color={palette.berry} />
            <Text maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={styles.message}>
                {message}
            </Text>
            {action && <ActionButton variant="text" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        gap: 10,
        minHeight: MIN_TARGET_SIZE,
        marginHorizontal: 12,
        marginTop: 12,
        paddingLeft: 14,
        borderRadius: 14,
        backgroundColor: palette.white,
    },
    message: { flex: 1, paddingVertical: 8 },
});
