import { SIGN_IN_CODE } from 'plainlight-params';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { signIn } from '../../store/sessionSlice';
import ActionButton from '../ActionButton';
import MutedText from '../MutedText';
import { formatConsentTerms, getAccountMessage } from './accountText';
import PrivacyPolicyLink from './PrivacyPolicyLink';
import { ADDRESS_FIELD, CODE_FIELD } from './signInFields';
import SignInStep from './SignInStep';

// A second code would replace the first while that is still on its way.
const RESEND_COOLDOWN_MS = 3000;
const LIFETIME_TEXT = `It lasts ${SIGN_IN_CODE.lifetimeMinutes} minutes.`;

export default function SignInForm() {
    const dispatch = useDispatch();
    const { aiService } = useServices();
    const showNotice = useNotice();
    const [address, setAddress] = useState('');
    // Null while the address is being entered.
    const [codeMessage, setCodeMessage] = useState(null);
    const [resendCount, setResendCount] = useState(0);
    const [resendState, setResendState] = useState('ready');
    useAnnouncement(codeMessage);

    useEffect(() => {
        if (resendState !== 'cooldown') {
            return undefined;
        }
        const timeoutId = setTimeout(() => setResendState('ready'), RESEND_COOLDOWN_MS);
        return () => clearTimeout(timeoutId);
    }, [resendState]);

    async function sendCode(newAddress) {
        setAddress(newAddress);
        try {
            await aiService.requestCode(newAddress);
            setCodeMessage(`We sent it to ${newAddress}. ${LIFETIME_TEXT}`);
        } catch (error) {
            if (error.code !== 'too-many-attempts') {
                throw error;
            }
            setCodeMessage(
                `Too many tries, so no new code was sent to ${newAddress}. Enter the last one, or try again in an hour.`,
            );
        }
    }

    const resendCode = useSingleFlight(async () => {
        setResendState('sending');
        try {
            await aiService.requestCode(address);
            setCodeMessage(`New code sent to ${address}. ${LIFETIME_TEXT}`);
            setResendCount((count) => count + 1);
            setResendState('cooldown');
        } catch (error) {
            // The keyboard would cover the notice.
            Keyboard.dismiss();
            showNotice(getAccountMessage(error));
            setResendState('ready');
        }
    });

    if (codeMessage === null) {
        return (
            <SignInStep
                key="address"
                {...ADDRESS_FIELD}
                title="Sign in to Plainlight"
                message="We'll send you a one-time code."
                defaultText={address}
                submitLabel="Send code"
                onSubmit={sendCode}
            >
                <View>
                    <MutedText variant="bodySmall">{`By signing in, you agree ${formatConsentTerms()}`}</MutedText>
                    <PrivacyPolicyLink />
                </View>
            </SignInStep>
        );
    }
    // A new key gives a new code an empty field, without the error of the old one.
    return (
        <SignInStep
            key={`code-${resendCount}`}
            {...CODE_FIELD}
            title="Enter your code"
            message={codeMessage}
            submitLabel="Sign in"
            onSubmit={(code) => dispatch(signIn(address, code))}
        >
            <View style={styles.links}>
                <ActionButton
                    variant="text"
                    label="Resend code"
                    disabled={resendState !== 'ready'}
                    onPress={resendCode}
                />
                <ActionButton
                    variant="text"
                    label="Change address"
                    disabled={resendState === 'sending'}
                    onPress={() => setCodeMessage(null)}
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
