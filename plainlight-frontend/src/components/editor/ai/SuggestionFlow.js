import { useEffect, useRef } from 'react';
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
    const scrollViewRef = useRef(null);
    const isPending = suggestion.status === 'pending';
    const isIdle = suggestion.status === 'idle';

    // Brings the prompt back into view after a request. After a sign-in, the ScrollView's key does.
    useEffect(() => {
        if (isIdle) {
            scrollViewRef.current.scrollTo({ y: 0 });
        }
    }, [isIdle]);

    function clearRequest() {
        changePrompt('');
        clearSuggestion();
    }

    // A short panel would leave the progress or the failure out of view, below the prompt.
    function revealStatus({ nativeEvent: { layout } }) {
        if (!isIdle) {
            scrollViewRef.current?.scrollTo({ y: layout.y });
        }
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
        <ScrollView key={session?.userId} ref={scrollViewRef} keyboardShouldPersistTaps="handled">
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
            <View style={styles.section}>
                {kind === 'describe' ? (
                    <PromptField value={prompt} disabled={isPending} onChange={changePrompt} onSend={sendPrompt} />
                ) : (
                    <ActionButton
                        variant="secondary"
                        icon="image-plus"
                        label="Choose a reference"
                        disabled={isPending}
                        onPress={pickReference}
                    />
                )}
            </View>
            <View style={[styles.section, styles.lastSection]} onLayout={revealStatus}>
                <RequestStatus
                    suggestion={suggestion}
                    session={session}
                    onCancel={clearSuggestion}
                    onRetry={retryRequest}
                >
                    <RequestHints kind={kind} onSelectPrompt={changePrompt} />
                </RequestStatus>
                {session && isIdle && <RecentRequests userId={session.userId} onOpen={reopenRequest} />}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    header: { flexWrap: 'wrap' },
    kinds: { maxWidth: '100%' },
    quota: { marginLeft: 'auto', marginRight: 12 },
    section: { gap: 4, paddingHorizontal: 14, paddingTop: 4 },
    lastSection: { paddingBottom: 10 },
});
