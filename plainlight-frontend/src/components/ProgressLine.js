import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

/** `progress` is 0..1. */
export default function ProgressLine({ label, progress }) {
    return (
        <View style={styles.bar}>
            <ProgressBar
                aria-label={label}
                aria-valuenow={Math.round(progress * 100)}
                progress={progress}
                style={styles.bar}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: 3 },
});
