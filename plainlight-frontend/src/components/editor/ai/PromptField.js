import clamp from 'lodash/clamp';
import { MAX_PROMPT_LENGTH } from 'plainlight-params';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, palette } from '../../../styles/theme';
import IconAction from '../../IconAction';
import InputRow from '../../InputRow';
import MutedText from '../../MutedText';

const COUNTER_START_LENGTH = MAX_PROMPT_LENGTH - 50;
// Five lines, which still fit above the keyboard of a small phone. A longer prompt scrolls.
const MAX_FIELD_HEIGHT = 124;

/** Grows with its text. The return key sends. */
export default function PromptField({ value, disabled, onChange, onSend }) {
    const [contentHeight, setContentHeight] = useState(0);
    const minHeight = value === '' ? MIN_TARGET_SIZE : clamp(contentHeight, MIN_TARGET_SIZE, MAX_FIELD_HEIGHT);
    const canSend = !disabled && value.trim() !== '';
    return (
        <InputRow
            label="The look you want"
            value={value}
            readOnly={disabled}
            maxLength={MAX_PROMPT_LENGTH}
            autoCapitalize="none"
            multiline
            blurOnSubmit
            enterKeyHint="send"
            style={[styles.input, { minHeight }]}
            onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
            onChangeText={onChange}
            onSubmitEditing={canSend ? onSend : undefined}
        >
            <View style={styles.actions}>
                <IconAction icon="send" label="Send" color={palette.mint} disabled={!canSend} onPress={onSend} />
                {value.length >= COUNTER_START_LENGTH && (
                    <MutedText variant="bodySmall">{`${value.length}/${MAX_PROMPT_LENGTH}`}</MutedText>
                )}
            </View>
        </InputRow>
    );
}

const styles = StyleSheet.create({
    input: { maxHeight: MAX_FIELD_HEIGHT, paddingTop: 12, paddingBottom: 12, lineHeight: 20 },
    actions: { alignItems: 'center', paddingRight: 2 },
});
