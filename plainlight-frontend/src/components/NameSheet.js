import { useController, useForm } from 'react-hook-form';
import { HelperText } from 'react-native-paper';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getUserMessage } from '../utilities/UserError';
import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';
import InputRow from './InputRow';

/** Asks for a name. If `onSubmit(name)` throws, the field shows the UserError's message, or else `failureMessage`. */
export default function NameSheet({
    title,
    label,
    submitLabel,
    defaultName = '',
    maxLength,
    failureMessage,
    onSubmit,
    onDismiss,
}) {
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name: defaultName } });
    const { field, fieldState } = useController({ control, name: 'name' });
    useAnnouncement(fieldState.error?.message);

    const submitForm = handleSubmit(async ({ name }) => {
        try {
            await onSubmit(name);
        } catch (error) {
            setError('name', { message: getUserMessage(error, failureMessage) });
        }
    });

    return (
        <BottomSheet
            title={title}
            closesOnGesture={!formState.isDirty}
            onDismiss={onDismiss}
            footer={<ActionButton label={submitLabel} disabled={formState.isSubmitting} onPress={submitForm} />}
        >
            <InputRow
                label={label}
                autoFocus
                maxLength={maxLength}
                returnKeyType="done"
                // A Portal passes props on one commit late, so with `value` a phone would revert each keystroke first.
                defaultValue={defaultName}
                onChangeText={field.onChange}
                onSubmitEditing={submitForm}
            />
            {fieldState.error && (
                <HelperText type="error" role="alert" accessibilityLiveRegion="polite">
                    {fieldState.error.message}
                </HelperText>
            )}
        </BottomSheet>
    );
}
