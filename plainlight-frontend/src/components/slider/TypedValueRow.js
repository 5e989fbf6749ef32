import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePendingInput } from '../../hooks/usePendingInput';
import { sharedStyles } from '../../styles/theme';
import InputRow from '../InputRow';
import { formatControlValue, parseTypedNumber } from './adjustableValue';

// The number pads of iOS have neither a minus sign nor a return key.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Replaces a slider while its value is typed. `onFinish` gets the typed number, or null if there is none. */
export default function TypedValueRow({ control, onFinish }) {
    const { colors } = useTheme();
    const textRef = useRef('');
    const [isInvalid, setIsInvalid] = useState(false);
    const rangeText = `${formatControlValue(control, control.min)} to ${formatControlValue(control, control.max)}`;
    const errorText = isInvalid ? `Type a number, ${rangeText}` : null;
    useAnnouncement(errorText);
    usePendingInput(finishTyping);

    function finishTyping() {
        onFinish(parseTypedNumber(textRef.current, control));
    }

    function submitText() {
        const number = parseTypedNumber(textRef.current, control);
        if (number === null && textRef.current.trim() !== '') {
            setIsInvalid(true);
        } else {
            onFinish(number);
        }
    }

    return (
        <View style={[sharedStyles.row, styles.row]}>
            <View style={sharedStyles.fill}>
                <Text variant="bodyMedium">{control.label}</Text>
                <Text
                    aria-live="polite"
                    variant="bodySmall"
                    style={{ color: isInvalid ? colors.error : colors.onSurfaceVariant }}
                >
                    {errorText ?? rangeText}
                </Text>
            </View>
            <View style={styles.field}>
                <InputRow
                    label={control.label}
                    placeholder={formatControlValue(control, control.value)}
                    autoFocus
                    autoCorrect={false}
                    keyboardType={KEYBOARD_TYPE}
                    returnKeyType="done"
                    blurOnSubmit={false}
                    onChangeText={(text) => {
                        textRef.current = text;
                    }}
                    onSubmitEditing={submitText}
                    onBlur={finishTyping}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: 8, paddingHorizontal: 10 },
    field: { width: '36%' },
});
