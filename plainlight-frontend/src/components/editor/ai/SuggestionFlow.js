import { ScrollView, StyleSheet, View } from 'react-native';
import { sharedStyles } from '../../../styles/theme';
import { formatRemainingCount } from '../../account/accountText';
import { useFreshSession } from '../../account/useFreshSession';
import ActionButton from '../../ActionButton';
import ChipGroup from '../../ChipGroup';
import MutedText from '../../MutedText';
import PlanReview from './PlanReview';
import PromptField from './PromptField';
import RecentRequests from './RecentRequests';
import RequestHints from './RequestHints';
import RequestStatus from './RequestStatus';

const KIND_OPTIONS = [
    { value: 'describe', label: 'Describe a look' },
    { value: 'imitate', label: 'Imitate a photo' },
];

/** `form` is the result of `useRequestForm`, and the other props are those of `useSuggestion`. */
export default function SuggestionFlow({
    form,
    suggestion,
    clearSuggestion,
    retryRequest,
    reopenRequest,
    changeSelection,
}) {
    const session = useFreshSession();
    const { kind, prompt, changeKind, changePrompt, sendPrompt, pickReference } = form;
    const isPending = suggestion.status === 'pending';

    function clearRequest() {
        changePrompt('');
        clearSuggestion();
    }

    if (suggestion.status === 'done') {
        return (
            <PlanReview
                aiRequest={suggestion.aiRequest}
                selection={suggestion.selection}
                session={session}
                onSelectionChange={changeSelection}
                onApplied={clearRequest}
                onDiscard={clearSuggestion}
            />
        );
    }

    return (
        <ScrollView keyboardShouldPersistTaps="handled">
            <View style={[sharedStyles.row, styles.header]}>
                <ChipGroup
                    label="Kind of suggestion"
                    options={KIND_OPTIONS}
                    value={kind}
                    style={styles.kinds}
                    onChange={changeKind}
                />
                {session && (
                    <MutedText variant="bodySmall" style={styles.quota}>
                        {formatRemainingCount(session)}
                    </MutedText>
                )}
            </View>
            <View style={styles.body}>
                {kind === 'describe' ? (
                    <PromptField value={prompt} disabled={isPending} onChange={changePrompt} onSend={sendPrompt} />
                ) : (
                    <ActionButton
                        variant="secondary"
                        icon="image-plus"
                        label="Choose a reference photo"
                        disabled={isPending}
                        onPress={pickReference}
                    />
                )}
                <RequestStatus
                    suggestion={suggestion}
                    session={session}
                    onCancel={clearSuggestion}
                    onRetry={retryRequest}
                >
                    <RequestHints kind={kind} onSelectPrompt={changePrompt} />
                </RequestStatus>
                {session && suggestion.status === 'idle' && (
                    <RecentRequests userId={session.userId} onOpen={reopenRequest} />
                )}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    header: { flexWrap: 'wrap' },
    kinds: { maxWidth: '100%' },
    quota: { marginLeft: 'auto', marginRight: 12 },
    body: { gap: 4, paddingHorizontal: 14, paddingTop: 4, paddingBottom: 10 },
});
