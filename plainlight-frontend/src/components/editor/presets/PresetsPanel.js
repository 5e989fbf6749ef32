import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { getPresetChanges, getStrengthChanges } from '../../../edits/presets/presetChanges';
import { palette, sharedStyles } from '../../../styles/theme';
import PickerTile from '../../presets/PickerTile';
import PresetPicker from '../../presets/PresetPicker';
import Slider from '../../slider/Slider';
import { useEditor } from '../useEditor';
import { useUserPresetActions } from './useUserPresetActions';

export default function PresetsPanel() {
    const { source, edit, previewEdit, commitEdit } = useEditor();
    const { openSaveSheet, openImportPicker, openPresetMenu, sheet } = useUserPresetActions();

    const userGroupTiles = (
        <View style={sharedStyles.row}>
            <PickerTile caption="New" aria-label="New preset from this edit" onPress={() => openSaveSheet(edit.params)}>
                <Icon source="plus" size={28} color={palette.mint} />
            </PickerTile>
            <PickerTile caption="Import" aria-label="Import Lightroom presets" onPress={openImportPicker}>
                <Icon source="file-import-outline" size={26} color={palette.mint} />
            </PickerTile>
        </View>
    );

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <PresetPicker
                source={source}
                edit={edit}
                selectedId={edit.presetId}
                onSelect={(preset) => commitEdit(getPresetChanges(edit, preset), { kind: 'preset', note: preset.name })}
                userGroupTiles={userGroupTiles}
                onManage={openPresetMenu}
            />
            {edit.presetId !== null && (
                <View style={styles.strength}>
                    <Slider
                        label="Strength"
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
            )}
            {sheet}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    strength: { flexGrow: 1, maxHeight: 104, justifyContent: 'center', paddingHorizontal: 12 },
});
