import { MAX_PROMPT_LENGTH } from 'plainlight-params';
import { palette } from '../../../styles/theme';
import IconAction from '../../IconAction';
import InputRow from '../../InputRow';
import MutedText from '../../MutedText';

const COUNTER_START_LENGTH = MAX_PROMPT_LENGTH - 50;

export default function PromptField({ value, disabled, onChange, onSend }) {
    const canSend = !disabled && value.trim() !== '';
    return (
        <InputRow
            label="The look you want"
            value={value}
            readOnly={disabled}
            maxLength={MAX_PROMPT_LENGTH}
            autoCapitalize="none"
            enterKeyHint="send"
            onChangeText={onChange}
            onSubmitEditing={canSend ? onSend : undefined}
        >
            {value.length >= COUNTER_START_LENGTH && (
                <MutedText variant="bodySmall">{`${value.length}/${MAX_PROMPT_LENGTH}`}</MutedText>
            )}
            <IconAction icon="send" label="Send" color={palette.mint} disabled={!canSend} onPress={onSend} />
        </InputRow>
    );
}
