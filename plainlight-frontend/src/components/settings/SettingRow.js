import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, sharedStyles } from '../../styles/theme';

/** `children` show the setting's value. */
export default function SettingRow({ icon, label, children }) {
    const { colors } = useTheme();
    return (
        <View style={[sharedStyles.row, styles.row]}>
            <Icon source={icon} size={22} color={colors.onSurfaceVariant} />
            <Text variant="bodyLarge" style={styles.label}>
                {label}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET_SIZE + 2, paddingVertical: 6 },
    label: { flex: 1, marginHorizontal: 12 },
});
