import { Image } from 'expo-image';
import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { listParamChanges, listParamPaths, pickParams } from 'plainlight-params';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { sharedStyles } from '../../../styles/theme';
import ActionButton from '../../ActionButton';
import MutedText from '../../MutedText';
import { useEditor } from '../useEditor';
import { formatRequestTitle } from './formatRequestTitle';
import PlanChangeRow from './PlanChangeRow';
import QuotaLabel from './QuotaLabel';

const STEP_KINDS = { describe: 'ai', imitate: 'imitate' };

/** Lists a plan's changes, previews the enabled ones on the photo, and applies them as one step. */
export default function PlanReview({ suggestion: { request, plan, rationale }, onApplied, onDiscard }) {
    const { edit, previewEdit, commitEdit } = useEditor();
    const [disabledPaths, setDisabledPaths] = useState([]);
    const params = useMemo(
        () => pickParams(plan, difference(listParamPaths(plan), disabledPaths)),
        [plan, disabledPaths],
    );
    const step = useMemo(() => ({ kind: STEP_KINDS[request.kind], note: request.prompt }), [request]);
    const changes = listParamChanges(edit.params, plan);
    const enabledCount = listParamChanges(edit.params, params).length;
    useAnnouncement(rationale);

    // `edit` is a dependency because an undo or redo ends the preview.
    useEffect(() => {
        previewEdit({ params }, step);
        return () => previewEdit(null);
    }, [edit, params, previewEdit, step]);

    function applyPlan() {
        commitEdit({ params }, step);
        onApplied();
    }

    return (
        <>
            <ScrollView contentContainerStyle={styles.content}>
                <View style={[sharedStyles.row, styles.header]}>
                    {request.referenceFile && (
                        <Image
                            alt="Reference photo"
                            source={request.referenceFile.uri}
                            cachePolicy="none"
                            style={styles.reference}
                        />
                    )}
                    <Text
                        role="heading"
                        aria-level={2}
                        variant="titleMedium"
                        numberOfLines={1}
                        style={sharedStyles.fill}
                    >
                        {formatRequestTitle(request)}
                    </Text>
                    <QuotaLabel />
                </View>
                <MutedText role="alert" accessibilityLiveRegion="polite">
                    {rationale}
                </MutedText>
                {changes.length === 0 && <MutedText>No slider needs to change.</MutedText>}
                {changes.map((change) => (
                    <PlanChangeRow
                        key={change.definition.path}
                        change={change}
                        isEnabled={!disabledPaths.includes(change.definition.path)}
                        onToggle={() => setDisabledPaths((paths) => xor(paths, [change.definition.path]))}
                    />
                ))}
            </ScrollView>
            <View style={[sharedStyles.row, styles.actions]}>
                <ActionButton variant="secondary" label="Discard" style={sharedStyles.fill} onPress={onDiscard} />
                <ActionButton
                    label={`Apply (${enabledCount})`}
                    accessibilityLabel="Apply"
                    disabled={enabledCount === 0}
                    style={sharedStyles.fill}
                    onPress={applyPlan}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: 16 },
    header: { minHeight: 36, gap: 10 },
    reference: { width: 32, height: 32, borderRadius: 6 },
    actions: { gap: 10, paddingHorizontal: 16, paddingVertical: 6 },
});
