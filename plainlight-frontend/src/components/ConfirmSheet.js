import { Text } from 'react-native-paper';
import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';

/** Asks before an action. `details` follow the message, and `children` are buttons between confirm and cancel. */
export default function ConfirmSheet({
    title,
    message,
    details,
    confirmLabel,
    cancelLabel = 'Cancel',
    onConfirm,
    onCancel,
    children,
}) {
    const buttons = (
        <>
            <ActionButton label={confirmLabel} onPress={onConfirm} />
            {children}
            <ActionButton variant="text" label={cancelLabel} onPress={onCancel} />
        </>
    );
    return (
        <BottomSheet title={title} onDismiss={onCancel} footer={buttons}>
            <Text variant="bodyLarge">{message}</Text>
            {details}
        </BottomSheet>
    );
}
