import identity from 'lodash/identity';
import { useController, useForm } from 'react-hook-form';
import { Text, useTheme } from 'react-native-paper';
import { useAnnouncement } from '../../utilities/useAnnouncement';
import { useDoubleTapGuard } from '../../utilities/useDoubleTapGuard';
import ActionButton from '../ActionButton';
import InputRow from '../InputRow';
import MutedText from '../MutedText';
import { getAccountMessage } from './getAccountMessage';

/** A form of one field, validated by react-hook-form's `rules`. A rejection of `onSubmit(text)` shows as its error. */
export default function SignInStep({
    title,
    message,
    defaultText = '',
    rules,
    normalizeText = identity,
    inputProps,
    submitLabel,
    onSubmit,
}) {
    const { colors } = useTheme();
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: defaultText } });
    const { field, fieldState } = useController({ control, name: 'text', rules });
    useAnnouncement(fieldState.error?.message);
    useDoubleTapGuard();

    const submitForm = handleSubmit(async ({ text }) => {
        try {
            await onSubmit(text.trim());
        } catch (error) {
            setError('text', { message: getAccountMessage(error) });
        }
    });

    return (
        <>
            <Text role="heading" variant="headlineSmall">
                {title}
            </Text>
            <MutedText variant="bodyLarge">{message}</MutedText>
            <InputRow
                {...inputProps}
                value={field.value}
                onChangeText={(text) => field.onChange(normalizeText(text))}
                onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
            />
            {fieldState.error && (
                <Text
                    role="alert"
                    accessibilityLiveRegion="polite"
                    variant="bodyMedium"
                    style={{ color: colors.error }}
                >
                    {fieldState.error.message}
                </Text>
            )}
            <ActionButton
                label={submitLabel}
                loading={formState.isSubmitting}
                disabled={formState.isSubmitting}
                onPress={submitForm}
            />
        </>
    );
}
