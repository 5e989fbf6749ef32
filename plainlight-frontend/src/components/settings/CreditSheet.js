import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import InputRow from '../InputRow';
import MutedText from '../MutedText';

const MAX_LENGTH = 200;

export const CREDIT_FIELDS = [
    { name: 'artist', icon: 'account-outline', label: 'Creator', placeholder: 'Your name' },
    { name: 'copyright', icon: 'copyright', label: 'Copyright', placeholder: '© Your name' },
];

export default function CreditSheet({ credit, focusedFieldName, onSubmit, onDismiss }) {
    const { setValue, handleSubmit, formState } = useForm({ defaultValues: credit });
    const submitForm = handleSubmit(onSubmit);
    return (
        <BottomSheet
            title="Your credit"
            closesOnGesture={!formState.isDirty}
            onDismiss={onDismiss}
            footer={<ActionButton label="Save credit" onPress={submitForm} />}
        >
            {CREDIT_FIELDS.map(({ name, ...inputProps }) => (
                <View key={name}>
                    <MutedText>{inputProps.label}</MutedText>
                    <InputRow
                        {...inputProps}
                        autoFocus={name === focusedFieldName}
                        maxLength={MAX_LENGTH}
                        returnKeyType="done"
                        defaultValue={credit[name]}
                        onChangeText={(text) => setValue(name, text, { shouldDirty: true })}
                        onSubmitEditing={submitForm}
                    />
                </View>
            ))}
        </BottomSheet>
    );
}
