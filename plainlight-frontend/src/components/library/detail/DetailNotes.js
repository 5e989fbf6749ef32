import { useIsFocused } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useServices } from '../../../hooks/useServices';
import { CONTROL_FONT_SCALE_LIMIT } from '../../../styles/theme';
import MutedText from '../../MutedText';
import { DAMAGED_EDIT_MESSAGE } from '../photoText';

function describeRawFallback({ isRawPreview, width, height }) {
    const fallback = isRawPreview ? `its ${width} × ${height} preview` : "your phone's version, with a JPEG's range";
    return `Plainlight can't read this RAW file's sensor data, so this is ${fallback}.`;
}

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
        photo.isDeveloped === false && describeRawFallback(photo),
        photo.isEditDamaged && DAMAGED_EDIT_MESSAGE,
        unsavedId === photo.id && 'You have unsaved changes. Tap Edit to continue.',
    ]);
    return notes.map((note) => (
        <MutedText key={note} variant="bodySmall" maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT} style={styles.note}>
            {note}
        </MutedText>
    ));
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: 20, textAlign: 'center' },
});
