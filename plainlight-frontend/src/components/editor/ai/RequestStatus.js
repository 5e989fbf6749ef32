import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native-paper';
import { getUserMessage } from '../../../utilities/UserError';
import { formatRemainingCount, formatResetTime, MEMBER_BENEFIT, QUOTA_OFFER } from '../../account/quotaText';
import ActionButton from '../../ActionButton';
import ProgressLine from '../../ProgressLine';
import AiMessage from './AiMessage';

const UNCHARGED_ERROR_CODES = ['offline', 'timeout', 'unreadable-plan', 'unavailable'];

function renderSpinner({ size }) {
    return <ActivityIndicator aria-label="Working" size={size} />;
}

/** Shows the sign-in prompt if `session` is null, and otherwise a pending or failed `suggestion`. */
export default function RequestStatus({ suggestion, session, onCancel, onRetry }) {
    const navigation = useNavigation();
    const { status, progress, error } = suggestion;

    if (!session) {
        return (
            <AiMessage icon="account-circle-outline" title="Sign in for AI suggestions" message={QUOTA_OFFER}>
                <ActionButton label="Sign in" onPress={() => navigation.navigate('SignIn')} />
            </AiMessage>
        );
    }
    if (status === 'pending') {
        const isFitting = progress !== undefined;
        const title = isFitting ? 'Matching tones and colors…' : 'Looking at your photo…';
        return (
            <AiMessage icon={renderSpinner} title={title}>
                {isFitting && <ProgressLine label={title} progress={progress} />}
                <ActionButton variant="secondary" label="Cancel" onPress={onCancel} />
            </AiMessage>
        );
    }
    if (error.code === 'quota-exhausted') {
        const message = `${formatRemainingCount(session)}. ${formatResetTime(session)} ${MEMBER_BENEFIT}`;
        return <AiMessage icon="timer-sand-complete" title={error.message} message={message} />;
    }
    return (
        <AiMessage
            icon={error.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
            title={getUserMessage(error)}
            message={UNCHARGED_ERROR_CODES.includes(error.code) ? "It didn't count toward today's limit." : null}
        >
            <ActionButton variant="secondary" label="Try again" onPress={onRetry} />
        </AiMessage>
    );
}
