import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { Image } from 'expo-image';
import { useCallback, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { deleteAiRequests, listAnsweredAiRequests } from '../../../database/aiRequestRecords';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { getUserMessage } from '../../../utilities/UserError';
import ActionButton from '../../ActionButton';
import ConfirmSheet from '../../ConfirmSheet';
import MutedText from '../../MutedText';
import { useEditor } from '../useEditor';
import { formatRequestTitle, getReferenceUri } from './planText';

function renderRequest(aiRequest, onOpen) {
    const { id, kind, status, createdAt } = aiRequest;
    const referenceUri = getReferenceUri(aiRequest);
    const time = format(createdAt, isToday(createdAt) ? 'HH:mm' : 'd MMM, HH:mm');
    const title = status === 'done' ? formatRequestTitle(aiRequest) : 'Resume matching';
    const action = status === 'done' ? `Reopen ${title}` : title;
    return (
        <Pressable
            key={id}
            role="button"
            aria-label={kind === 'imitate' ? `${action}, ${time}` : action}
            accessibilityHint={status === 'done' ? aiRequest.rationale : undefined}
            style={({ pressed }) => [sharedStyles.row, styles.row, pressed && sharedStyles.pressed]}
            onPress={() => onOpen(aiRequest)}
        >
            <View style={[sharedStyles.centered, styles.thumbnail]}>
                {referenceUri ? (
                    <Image alt="Reference photo" source={referenceUri} cachePolicy="none" style={styles.thumbnail} />
                ) : (
                    <Icon source="history" size={20} color={palette.mutedOnDark} />
                )}
            </View>
            <Text variant="bodyMedium" numberOfLines={1} style={sharedStyles.fill}>
                {title}
            </Text>
            <MutedText variant="bodySmall">{time}</MutedText>
            <Icon source="chevron-right" size={20} color={palette.mutedOnDark} />
        </Pressable>
    );
}

/** Lists the earlier suggestions of the account `userId` for this photo, which reopen offline and use no quota. */
export default function RecentRequests({ userId, onOpen }) {
    const { database } = useServices();
    const showNotice = useNotice();
    const photoId = useEditor().photo.id;
    const [clearState, setClearState] = useState('idle');
    const listRequests = useCallback(
        () => listAnsweredAiRequests(database, { userId, photoId }),
        [database, userId, photoId],
    );
    // The list is optional, so a failed query leaves it empty.
    const aiRequests = useAsyncValue(listRequests).value ?? [];

    async function clearRequests(scope) {
        try {
            await deleteAiRequests(database, scope);
            setClearState('cleared');
        } catch (error) {
            setClearState('idle');
            showNotice(getUserMessage(error));
        }
    }

    if (aiRequests.length === 0 || clearState === 'cleared') {
        return null;
    }
    return (
        <View>
            {aiRequests.map((aiRequest) => renderRequest(aiRequest, onOpen))}
            <ActionButton variant="text" label="Clear suggestions" onPress={() => setClearState('confirming')} />
            {clearState === 'confirming' && (
                <ConfirmSheet
                    title="Clear recent suggestions?"
                    message="They can't be reopened afterwards. What you applied stays in your edits and their History."
                    confirmLabel="Clear for this photo"
                    onConfirm={() => clearRequests({ userId, photoId })}
                    onCancel={() => setClearState('idle')}
                >
                    <ActionButton
                        variant="secondary"
                        label="Clear for all photos"
                        onPress={() => clearRequests({ userId })}
                    />
                </ConfirmSheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET_SIZE, gap: 8, borderTopWidth: 1, borderTopColor: palette.control },
    thumbnail: { width: 36, height: 36, borderRadius: 6 },
});
