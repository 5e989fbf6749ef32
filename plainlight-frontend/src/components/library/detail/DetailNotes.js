import { useIsFocused } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useServices } from '../../../hooks/useServices';
import MutedText from '../../MutedText';
import { describeDamagedEdit } from '../photoText';

/** Says what the picture of `photo` does not show. */
export default function DetailNotes({ photo }) {
    const { library } = useServices();
    const isFocused = useIsFocused();
    const findUnsavedId = useCallback(
        async () => (isFocused && (await library.hasUnsavedChanges(photo)) ? photo.id : null),
        [isFocused, library, photo],
    );
    const { value: unsavedId } = useAsyncValue(findUnsavedId);

    const notes = compact([
        photo.isRawPreview && 'This phone can only open the preview inside this RAW file.',
        photo.isEditDamaged && describeDamagedEdit(photo),
        unsavedId === photo.id && 'You have unsaved changes. Tap Edit to continue.',
    ]);
    return notes.map((note) => (
        <MutedText key={note} variant="bodySmall" style={styles.note}>
            {note}
        </MutedText>
    ));
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: 20, textAlign: 'center' },
});
