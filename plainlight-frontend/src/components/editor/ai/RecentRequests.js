import { useCallback } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { listDoneAiRequests } from '../../../database/aiRequestRecords';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useServices } from '../../../hooks/useServices';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { useEditor } from '../useEditor';
import { formatRequestTitle } from './formatRequestTitle';

/** Lists this photo's earlier suggestions, which reopen offline and without using quota. */
export default function RecentRequests({ onOpen }) {
    const { database } = useServices();
    const { photo } = useEditor();
    const listRequests = useCallback(() => listDoneAiRequests(database, photo.id), [database, photo.id]);
    // The list is optional, so a failed query leaves it empty.
    const aiRequests = useAsyncValue(listRequests).value ?? [];

    return (
        <View>
            {aiRequests.map((aiRequest) => (
                <Pressable
                    key={aiRequest.id}
                    role="button"
                    aria-label={`Reopen ${formatRequestTitle(aiRequest)}`}
                    style={({ pressed }) => [sharedStyles.row, styles.row, pressed && sharedStyles.pressed]}
                    onPress={() => onOpen(aiRequest)}
                >
                    <Icon source="history" size={20} color={palette.mutedOnDark} />
                    <Text variant="bodyMedium" numberOfLines={1} style={sharedStyles.fill}>
                        {formatRequestTitle(aiRequest)}
                    </Text>
                    <Icon source="chevron-right" size={20} color={palette.mutedOnDark} />
                </Pressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET_SIZE, gap: 10, borderTopWidth: 1, borderTopColor: palette.control },
});
