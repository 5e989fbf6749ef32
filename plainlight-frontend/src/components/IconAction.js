import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { MIN_TARGET_SIZE, palette } from '../styles/theme';

export default function IconAction({ label, color = palette.white, style, ...buttonProps }) {
    return <IconButton accessibilityLabel={label} iconColor={color} style={[styles.button, style]} {...buttonProps} />;
}

const styles = StyleSheet.create({
    button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2, margin: 0 },
});
