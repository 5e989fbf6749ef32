import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native-paper';
import { isSameRendering } from '../../../edits/edit';
import { getUserMessage } from '../../../utilities/UserError';
import { formatQuotaOutlook, formatRemainingCount, getCurrentQuota, QUOTA_OFFER } from '../../account/accountText';
import ActionButton from '../../ActionButton';
import ProgressLine from '../../ProgressLine';
import { useEditor } from '../useEditor';
import AiMessage from './AiMessage';
import ConsentRequest from './ConsentRequest';

// Each of these can also mean that the backend answered, and that its answer was lost.
const TRANSPORT_ERROR_CODES = ['offline', 'timeout', 'unreadable-plan', 'unavailable'];

function renderSpinner({ size }) {
    return <ActivityIndicator aria-label="Working" size={size} />;
}

/** Says what is known about the cost of a failed suggestion. A retry is free only while it sends the same picture. */
function describeCost({ error, edit: sentEdit }, edit) {
    if (error.isUncharged) {
        return "It didn't count toward today's limit.";
    }
    const hasFreeRetry = TRANSPORT_ERROR_CODES.includes(error.code) && isSameRendering(sentEdit, edit);
    return hasFreeRetry ? "If you try again, it won't count twice." : null;
}

/** Shows what keeps the user from asking, or a pending or failed `suggestion`. Otherwise it shows `children`. */
export default function RequestStatus({ suggestion, session, onCancel, onRetry, children }) {
    const navigation = useNavigation();
    const { edit } = useEditor();
    const { status, progress, error } = suggestion;
    const isRefused = error?.code === 'quota-exhausted';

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
    if (getCurrentQuota(session).remainingCount === 0 && (status === 'idle' || isRefused)) {
        const message = `${formatRemainingCount(session)}. ${formatQuotaOutlook(session)}`;
        return <AiMessage icon="timer-sand-complete" title="You've reached today's limit" message={message} />;
    }
    if (error?.code === 'consent-required') {
        return <ConsentRequest title={error.message} onAgreed={onRetry} onDecline={onCancel} />;
    }
    if (status === 'failed') {
        return (
            <AiMessage
                icon={error.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
                // The quota has been reset or released since the refusal.
                title={isRefused ? 'You have requests again' : getUserMessage(error)}
                message={isRefused ? null : describeCost(suggestion, edit)}
            >
                <ActionButton variant="secondary" label="Try again" onPress={onRetry} />
            </AiMessage>
        );
    }
    return children;
}
