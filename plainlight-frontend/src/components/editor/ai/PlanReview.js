import xor from 'lodash/xor';
import { useCallback, useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { getPlanChanges, listPlanRows, scalePlanRows } from '../../../ai/planRows';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { BAR_FONT_SCALE_LIMIT, sharedStyles } from '../../../styles/theme';
import { formatRemainingCount } from '../../account/accountText';
import ActionButton from '../../ActionButton';
import MutedText from '../../MutedText';
import Slider from '../../slider/Slider';
import { THUMB_SIZE } from '../../slider/SliderTrack';
import { useEditor } from '../useEditor';
import PlanRow from './PlanRow';
import { formatRequestTitle } from './planText';

const STEP_KINDS = { describe: 'ai', imitate: 'imitate' };

/**
 * Lists the changes of an answered AiRequest, previews them on the photo, and applies them as one step.
 * `selection` is `{excludedKeys, strength}`: the rows left out, and the percentage at which the others apply.
 */
export default function PlanReview({ aiRequest, selection, session, onSelectionChange, onApplied, onDiscard }) {
    const { edit, previewEdit, commitEdit } = useEditor();
    const { excludedKeys, strength } = selection;
    const rows = useMemo(() => listPlanRows(edit, aiRequest), [edit, aiRequest]);
    const includedRows = useMemo(
        () => rows.filter(({ key, problem }) => !problem && !excludedKeys.includes(key)),
        [rows, excludedKeys],
    );
    // The step omits the prompt, which belongs to the account: an edit stack outlives it and goes into backups.
    const step = useMemo(() => ({ kind: STEP_KINDS[aiRequest.kind] }), [aiRequest]);
    const getChanges = useCallback(
        (newStrength) => getPlanChanges(edit, scalePlanRows(edit, includedRows, newStrength)),
        [edit, includedRows],
    );
    // A review that outlived its commit would apply a partial strength again.
    const endReview = useStableCallback(onApplied);
    useAnnouncement(aiRequest.rationale);

    // An undo or redo ends the preview, and also changes `getChanges`, which starts it again.
    useEffect(() => {
        previewEdit(getChanges(strength), strength > 0 ? step : undefined, endReview);
        return () => previewEdit(null);
    }, [endReview, getChanges, previewEdit, step, strength]);

    function applyPlan() {
        commitEdit(getChanges(strength), step);
        onApplied();
    }

    return (
        <>
            <ScrollView contentContainerStyle={styles.content}>
                <View style={[sharedStyles.row, styles.header]}>
                    <Text
                        role="heading"
                        aria-level={2}
                        variant="titleMedium"
                        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                        numberOfLines={1}
                        style={sharedStyles.fill}
                    >
                        {formatRequestTitle(aiRequest)}
                    </Text>
                    <MutedText variant="bodySmall" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
                        {formatRemainingCount(session)}
                    </MutedText>
                </View>
                <MutedText role="alert" accessibilityLiveRegion="polite">
                    {aiRequest.rationale}
                </MutedText>
                {rows.length === 0 ? (
                    <MutedText>No slider needs to change.</MutedText>
                ) : (
                    <View style={styles.strength}>
                        <Slider
                            label="Strength"
                            value={strength}
                            min={0}
                            max={100}
                            step={1}
                            defaultValue={100}
                            fillOrigin={0}
                            onPreview={(newStrength) => previewEdit(getChanges(newStrength), step, endReview)}
                            onCommit={(newStrength) => onSelectionChange({ excludedKeys, strength: newStrength })}
                        />
                    </View>
                )}
                {scalePlanRows(edit, rows, strength).map((row) => (
                    <PlanRow
                        key={row.key}
                        row={row}
                        isIncluded={includedRows.some(({ key }) => key === row.key)}
                        onToggle={() => onSelectionChange({ excludedKeys: xor(excludedKeys, [row.key]), strength })}
                    />
                ))}
            </ScrollView>
            <View style={[sharedStyles.row, styles.actions]}>
                <ActionButton
                    variant="secondary"
                    label="Discard"
                    maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                    style={sharedStyles.fill}
                    onPress={onDiscard}
                />
                <ActionButton
                    label={`Apply (${includedRows.length})`}
                    accessibilityLabel="Apply"
                    maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                    disabled={includedRows.length === 0 || strength === 0}
                    style={sharedStyles.fill}
                    onPress={applyPlan}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: 20, paddingTop: 4 },
    header: { minHeight: 28, gap: 10 },
    // A slider insets its captions by half of its thumb.
    strength: { marginHorizontal: -THUMB_SIZE / 2, marginTop: 2 },
    actions: { gap: 10, paddingHorizontal: 16, paddingVertical: 6 },
});
