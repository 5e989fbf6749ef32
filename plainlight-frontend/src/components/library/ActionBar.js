import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from '../../styles/theme';
import BarButton from '../BarButton';

/** A bar at the foot of the screen. Each of `actions` is `{icon, label, onPress}`. */
export default function ActionBar({ actions, disabled = false }) {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom + 6 }]}>
            {actions.map((action) => (
                <BarButton
                    key={action.label}
                    {...action}
                    color={colors.onSurface}
                    disabled={disabled}
                    style={sharedStyles.fill}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingHorizontal: 8, paddingTop: 6 },
});
