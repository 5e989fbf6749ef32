import { Text } from 'react-native-paper';
import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';
import ProgressLine from './ProgressLine';

/** Blocks the screen during long work. `progress` is 0..1. */
export default function ProgressSheet({ title, detail, progress, onCancel }) {
    return (
        <BottomSheet
            title={title}
            onDismiss={onCancel}
            closesOnGesture={false}
            footer={<ActionButton variant="text" label="Cancel" onPress={onCancel} />}
        >
            {detail ? <Text variant="bodyLarge">{detail}</Text> : null}
            <ProgressLine label={title} progress={progress} />
        </BottomSheet>
    );
}
