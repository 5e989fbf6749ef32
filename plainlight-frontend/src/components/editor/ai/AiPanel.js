import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { AI_UNAVAILABLE } from '../../account/accountText';
import AiMessage from './AiMessage';
import { getReferenceUri } from './planText';
import SuggestionFlow from './SuggestionFlow';
import { useRequestForm } from './useRequestForm';
import { useSuggestion } from './useSuggestion';

const OUTCOME_MESSAGES = {
    done: 'Your suggestion is ready in the AI tab',
    failed: 'No suggestion this time. The AI tab says why.',
};
const REQUEST_CANCELED_MESSAGE = 'Leaving the photo canceled its AI request';
const ANSWER_KEPT_MESSAGE = "Your suggestion is waiting in that photo's AI tab";

/**
 * Stays mounted while another tab is open, so that the typed prompt and a pending request survive.
 * Unmounting, as on leaving the photo, cancels the request and says so.
 * `onReferenceChange(uri)` reports the reference to show beside the photo, or null.
 */
export default function AiPanel({ isVisible, onReferenceChange }) {
    const { aiService } = useServices();
    const showNotice = useNotice();
    const suggestionState = useSuggestion();
    const form = useRequestForm(suggestionState);
    const { status, aiRequest } = suggestionState.suggestion;
    useDoubleTapGuard(status);

    const announceOutcome = useEffectEvent((message) => {
        if (message && !isVisible) {
            showNotice(message);
        }
    });
    useEffect(() => announceOutcome(OUTCOME_MESSAGES[status]), [status]);

    const reportInterruption = useEffectEvent(() => {
        if (status === 'pending') {
            showNotice(aiRequest ? ANSWER_KEPT_MESSAGE : REQUEST_CANCELED_MESSAGE);
        }
    });
    useEffect(() => () => reportInterruption(), []);

    useEffect(() => {
        onReferenceChange(isVisible && aiRequest ? getReferenceUri(aiRequest) : null);
    }, [aiRequest, isVisible, onReferenceChange]);

    if (!isVisible) {
        return null;
    }
    if (!aiService) {
        return (
            <ScrollView contentContainerStyle={styles.unavailable}>
                <AiMessage icon="cloud-off-outline" {...AI_UNAVAILABLE} />
            </ScrollView>
        );
    }
    return <SuggestionFlow form={form} {...suggestionState} />;
}

const styles = StyleSheet.create({
    unavailable: { flexGrow: 1, justifyContent: 'center', padding: 24 },
});
