import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { palette } from '../../styles/theme';

export default function SettingsNote({ children }) {
    return <Text style={styles.note}>{children}</Text>;
}

const styles = StyleSheet.create({
    note: { color: palette.muted },
});
