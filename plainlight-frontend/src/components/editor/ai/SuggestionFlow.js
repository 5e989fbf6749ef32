import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { sharedStyles } from '../../../styles/theme';
import { useFreshSession } from '../../account/useFreshSession';
import ActionButton from '../../ActionButton';
import ChipGroup from '../../ChipGroup';
import { useEditor } from '../useEditor';
import PlanReview from './PlanReview';
import PromptField from './PromptField';
import QuotaLabel from './QuotaLabel';
import RecentRequests from './RecentRequests';
import RequestHints from './RequestHints';
import RequestStatus from './RequestStatus';
import { useReferencePicker } from './useReferencePicker';
import { useSuggestion } from './useSuggestion';

const KIND_OPTIONS = [
    { value: 'describe', label: 'Describe a look' },
    { value: 'imitate', label: 'Imitate a photo' },
];
const STEP_KINDS = { describe: 'ai', imitate: 'imitate' };

export default function SuggestionFlow() {
    const navigation = useNavigation();
    const session = useFreshSession();
    const { commitEdit } = useEditor();
    const { suggestion, sendRequest, clearSuggestion, reopenRequest } = useSuggestion();
    const [kind, setKind] = useState('describe');
    const [prompt, setPrompt] = useState('');
    const isPending = suggestion.status === 'pending';
    const isIdle = suggestion.status === 'idle';

    function submitRequest(request) {
        Keyboard.dismiss();
        // While signed out this fails as unauthorized, and `useSuggestion` resends it after the sign-in.
        sendRequest(request);
        if (!session) {
            navigation.navigate('SignIn');
        }
    }

    const pickReference = useReferencePicker((referenceFile) => submitRequest({ kind: 'imitate', referenceFile }));

    // A retry repeats the failed request, so that request is dropped once the user composes another.
    function clearFailure() {
        if (suggestion.status === 'failed') {
            clearSuggestion();
        }
    }

    function changeKind(newKind) {
        setKind(newKind);
        clearFailure();
    }

    function changePrompt(newPrompt) {
        setPrompt(newPrompt);
        clearFailure();
    }

    function applyPlan(params) {
        commitEdit({ params }, { kind: STEP_KINDS[suggestion.request.kind], note: suggestion.request.prompt });
        setPrompt('');
        clearSuggestion();
    }

    if (suggestion.status === 'done') {
        return <PlanReview suggestion={suggestion} onApply={applyPlan} onDiscard={clearSuggestion} />;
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
                <QuotaLabel style={styles.quota} />
            </View>
            <View style={styles.body}>
                {kind === 'describe' ? (
                    <PromptField
                        value={prompt}
                        disabled={isPending}
                        onChange={changePrompt}
                        onSend={() => submitRequest({ kind, prompt: prompt.trim() })}
                    />
                ) : (
                    <ActionButton
                        variant="secondary"
                        icon="image-plus"
                        label="Choose a reference photo"
                        disabled={isPending}
                        onPress={pickReference}
                    />
                )}
                {session && isIdle ? (
                    <RequestHints kind={kind} onSelectPrompt={setPrompt} />
                ) : (
                    <RequestStatus
                        suggestion={suggestion}
                        session={session}
                        onCancel={clearSuggestion}
                        onRetry={() => sendRequest(suggestion.request)}
                    />
                )}
                {isIdle && <RecentRequests onOpen={reopenRequest} />}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    header: { flexWrap: 'wrap' },
    kinds: { maxWidth: '100%' },
    quota: { marginLeft: 'auto', marginRight: 16 },
    body: { gap: 4, paddingHorizontal: 14, paddingTop: 4, paddingBottom: 10 },
});
