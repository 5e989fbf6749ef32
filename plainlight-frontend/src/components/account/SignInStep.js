import identity from 'lodash/identity';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import InputRow from '../InputRow';
import MutedText from '../MutedText';
import SectionCard from '../SectionCard';
import { getAccountMessage } from './accountText';

/**
 * A card with a form of one field, validated by react-hook-form's `rules`. A rejection of `onSubmit(text)` shows as
 * the field's error. `children` follow the submit button.
 */
export default function SignInStep({
    title,
    message,
    defaultText = '',
    rules,
    normalizeText = identity,
    inputProps,
    submitLabel,
    onSubmit,
    children,
}) {
    const { colors } = useTheme();
    const scrollViewRef = useRef(null);
    const inputRef = useRef(null);
    const fieldOffsetRef = useRef(0);
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: defaultText } });
    const { field, fieldState } = useController({ control, name: 'text', rules });
    useAnnouncement(fieldState.error?.message);
    useDoubleTapGuard();

    const submitForm = useSingleFlight(
        handleSubmit(async ({ text }) => {
            try {
                await onSubmit(text.trim());
            } catch (error) {
                setError('text', { message: getAccountMessage(error) });
            }
        }),
    );

    // When the keyboard leaves too little height, the title scrolls away instead of the field and its button.
    function revealFocusedField() {
        if (inputRef.current?.isFocused()) {
            scrollViewRef.current.scrollTo({ y: fieldOffsetRef.current });
        }
    }

    function handleFieldLayout({ nativeEvent }) {
        fieldOffsetRef.current = nativeEvent.layout.y;
        revealFocusedField();
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[sharedStyles.column, styles.content]}
            onLayout={revealFocusedField}
        >
            <SectionCard style={styles.card}>
                <Text role="heading" variant="headlineSmall">
                    {title}
                </Text>
                <MutedText variant="bodyLarge">{message}</MutedText>
                <View style={styles.field} onLayout={handleFieldLayout}>
                    <InputRow
                        ref={inputRef}
                        {...inputProps}
                        value={field.value}
                        onChangeText={(text) => field.onChange(normalizeText(text))}
                        onSubmitEditing={submitForm}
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
                </View>
                <ActionButton
                    label={submitLabel}
                    loading={formState.isSubmitting}
                    disabled={formState.isSubmitting}
                    onPress={submitForm}
                />
                {children}
            </SectionCard>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingTop: 8, paddingBottom: 52 },
    card: { gap: 14, padding: 20, boxShadow: '0 4px 14px rgba(0, 0, 0, 0.18)' },
    field: { gap: 6 },
});
