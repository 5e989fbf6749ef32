import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';

/** Blocks the screen during long work. `progress` is 0..1. */
export default function ProgressSheet({ title, detail, progress, onCancel }) {
    return (
        <BottomSheet
            title={title}
            onDismiss={onCancel}
            closesOnBackdrop={false}
            footer={<ActionButton variant="text" label="Cancel" onPress={onCancel} />}
        >
            {detail ? <Text variant="bodyLarge">{detail}</Text> : null}
            <View style={styles.bar}>
                <ProgressBar aria-label={title} progress={progress} style={styles.bar} />
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: 3 },
});
