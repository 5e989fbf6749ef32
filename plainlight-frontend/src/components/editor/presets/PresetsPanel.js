import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon } from 'react-native-paper';
import { applyPresetMasks } from '../../../edits/masks/presetMasks';
import { getPresetChanges, getStrengthChanges } from '../../../edits/presets/presetChanges';
import { useNotice } from '../../../hooks/useNotice';
import { palette } from '../../../styles/theme';
import PickerTile from '../../presets/PickerTile';
import PresetPicker from '../../presets/PresetPicker';
import Slider from '../../slider/Slider';
import { useEditor } from '../useEditor';
import { useUserPresetActions } from './useUserPresetActions';

export default function PresetsPanel({ showsThumbnails }) {
    const { photo, source, edit, previewEdit, commitEdit } = useEditor();
    const { openSaveSheet, openImportPicker, openPresetMenu, isImporting, sheet } = useUserPresetActions();
    const showNotice = useNotice();

    function applyPreset(preset) {
        commitEdit(getPresetChanges(edit, preset, photo), { kind: 'preset', note: preset.name });
        const { omittedCount } = applyPresetMasks(edit, preset);
        if (omittedCount > 0) {
            showNotice(`This photo has no room for ${omittedCount} of the preset's masks.`);
        }
    }

    const userGroupTiles = [
        <PickerTile key="new" caption="New" aria-label="New preset from this edit" onPress={() => openSaveSheet(edit)}>
            <Icon source="plus" size={28} color={palette.mint} />
        </PickerTile>,
        <PickerTile
            key="import"
            caption={isImporting ? 'Importing' : 'Import'}
            aria-label="Import presets and LUTs"
            aria-busy={isImporting}
            onPress={openImportPicker}
        >
            {isImporting ? (
                <ActivityIndicator aria-label="Importing" />
            ) : (
                <Icon source="file-import-outline" size={26} color={palette.mint} />
            )}
        </PickerTile>,
    ];

    return (
        <ScrollView keyboardShouldPersistTaps="handled">
            <PresetPicker
                photo={photo}
                source={showsThumbnails ? source : null}
                edit={edit}
                selectedId={edit.presetId}
                onSelect={applyPreset}
                userGroupTiles={userGroupTiles}
                onManage={openPresetMenu}
            />
            <View style={styles.strength}>
                <Slider
                    label="Strength"
                    disabled={edit.presetId === null}
                    value={edit.filterStrength}
                    min={0}
                    max={100}
                    step={1}
                    defaultValue={100}
                    fillOrigin={0}
                    onPreview={(strength) => previewEdit(getStrengthChanges(edit, strength))}
                    onCommit={(strength) =>
                        commitEdit(getStrengthChanges(edit, strength), {
                            kind: 'preset',
                            note: `Strength ${strength}`,
                        })
                    }
                />
            </View>
            {sheet}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strength: { paddingHorizontal: 12 },
});
