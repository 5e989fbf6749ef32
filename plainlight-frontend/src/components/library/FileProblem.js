import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette } from '../../styles/theme';

export default function FileProblem({ name, reason }) {
    return (
        <View>
            <Text variant="titleSmall">{name}</Text>
            <Text style={styles.reason}>{reason}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    reason: { color: palette.muted },
});
