import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_EDIT } from '../../edits/edit';
import { getPresetChanges } from '../../edits/presets/presetChanges';
import { useWorkingSource } from '../../hooks/usePhotoSource';
import { useSavedEdit } from '../../hooks/useSavedEdit';
import { formatCount } from '../../utilities/formatCount';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import PresetPicker from '../presets/PresetPicker';
import { useBatchEdit } from './useBatchEdit';

/** Offers the presets, each shown on `firstPhoto`, and applies the chosen one to all of `photoIds`. */
export default function ApplyPresetSheet({ photoIds, firstPhoto, onDismiss }) {
    const editPhotos = useBatchEdit();
    const { edit: savedEdit } = useSavedEdit(firstPhoto);
    const { source } = useWorkingSource(firstPhoto, savedEdit);
    const [preset, setPreset] = useState(null);

    function applyPreset() {
        editPhotos(photoIds, (edit, photo) => getPresetChanges(edit, preset, photo), {
            kind: 'preset',
            note: preset.name,
        });
        onDismiss();
    }

    return (
        <BottomSheet
            title="Apply a preset"
            onDismiss={onDismiss}
            footer={
                <ActionButton
                    label={`Apply to ${formatCount(photoIds.length, 'photo')}`}
                    disabled={!preset}
                    onPress={applyPreset}
                />
            }
        >
            <View style={styles.fullWidth}>
                <PresetPicker
                    photo={firstPhoto}
                    source={savedEdit && source}
                    edit={savedEdit ?? DEFAULT_EDIT}
                    selectedId={preset?.id}
                    onSelect={setPreset}
                />
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    fullWidth: { marginHorizontal: -20 },
});
