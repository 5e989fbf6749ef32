import { MAX_ADDRESS_LENGTH, SIGN_IN_CODE, SIGN_IN_CODE_PATTERN } from 'plainlight-params';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { signIn } from '../../store/sessionSlice';
import ActionButton from '../ActionButton';
import { getAccountMessage } from './getAccountMessage';
import { normalizeCode } from './normalizeCode';
import SignInStep from './SignInStep';

const ADDRESS_RULES = { required: 'Enter your email address or phone number.' };
const ADDRESS_INPUT_PROPS = {
    label: 'Email or phone number',
    icon: 'email-outline',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'send',
    maxLength: MAX_ADDRESS_LENGTH,
};

const CODE_FORMAT_MESSAGE = `Enter the ${SIGN_IN_CODE.digitCount} digits of the code.`;
const CODE_RULES = {
    required: CODE_FORMAT_MESSAGE,
    pattern: { value: SIGN_IN_CODE_PATTERN, message: CODE_FORMAT_MESSAGE },
};
const CODE_INPUT_PROPS = {
    label: 'Code',
    icon: 'key-outline',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    autoFocus: true,
};

export default function SignInForm() {
    const dispatch = useDispatch();
    const { aiService } = useServices();
    const showNotice = useNotice();
    const [address, setAddress] = useState('');
    const [isCodeSent, setIsCodeSent] = useState(false);
    const [isResending, setIsResending] = useState(false);

    async function sendCode(newAddress) {
        await aiService.requestCode(newAddress);
        setAddress(newAddress);
        setIsCodeSent(true);
    }

    async function resendCode() {
        // The keyboard would cover the notice.
        Keyboard.dismiss();
        setIsResending(true);
        try {
            await aiService.requestCode(address);
            showNotice('New code sent');
        } catch (error) {
            showNotice(getAccountMessage(error));
        }
        setIsResending(false);
    }

    if (!isCodeSent) {
        return (
            <SignInStep
                key="address"
                title="Sign in to Plainlight"
                message="We'll send you a one-time code."
                defaultText={address}
                rules={ADDRESS_RULES}
                inputProps={ADDRESS_INPUT_PROPS}
                submitLabel="Send code"
                onSubmit={sendCode}
            />
        );
    }
    return (
        <SignInStep
            key="code"
            title="Enter your code"
            message={`We sent it to ${address}. It lasts ${SIGN_IN_CODE.lifetimeMinutes} minutes.`}
            rules={CODE_RULES}
            normalizeText={normalizeCode}
            inputProps={CODE_INPUT_PROPS}
            submitLabel="Sign in"
            onSubmit={(code) => dispatch(signIn(address, code))}
        >
            <View style={styles.links}>
                <ActionButton variant="text" label="Resend code" disabled={isResending} onPress={resendCode} />
                <ActionButton
                    variant="text"
                    label="Change address"
                    disabled={isResending}
                    onPress={() => setIsCodeSent(false)}
                />
            </View>
        </SignInStep>
    );
}

const styles = StyleSheet.create({
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        marginHorizontal: -16,
        marginBottom: -12,
    },
});
