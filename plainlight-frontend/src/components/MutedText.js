import { Text, useTheme } from 'react-native-paper';

export default function MutedText({ style, ...textProps }) {
    const { colors } = useTheme();
    return <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...textProps} />;
}
