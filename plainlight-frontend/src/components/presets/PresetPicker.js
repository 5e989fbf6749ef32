import findIndex from 'lodash/findIndex';
import findKey from 'lodash/findKey';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BUILT_IN_PRESET_GROUPS } from '../../edits/presets/builtInPresets';
import { NO_PRESET } from '../../edits/presets/presetChanges';
import { selectUserPresets } from '../../store/presetsSlice';
import { sharedStyles } from '../../styles/theme';
import ChipGroup from '../ChipGroup';
import IconAction from '../IconAction';
import { TILE_WIDTH } from './PickerTile';
import PresetTile from './PresetTile';

const USER_GROUP = 'Mine';

/**
 * The presets by group, each shown on `photo`'s `source` over `edit`. `userGroupTiles` go before the user's own presets,
 * and `onManage(preset)` opens the options of one of those.
 */
export default function PresetPicker({ photo, source, edit, selectedId, onSelect, userGroupTiles = [], onManage }) {
    const userPresets = useSelector(selectUserPresets);
    const groups = { ...BUILT_IN_PRESET_GROUPS, [USER_GROUP]: userPresets };
    const isSelected = (preset) => preset.id === selectedId;
    const [group, setGroup] = useState(findKey(groups, (presets) => presets.some(isSelected)) ?? 'Everyday');
    const selectedUserPreset = userPresets.find(isSelected);
    const leadingTiles = group === USER_GROUP ? userGroupTiles : [];
    // The list starts with None, so this index leaves one tile in view before the preset that was applied on opening.
    const [initialId] = useState(selectedId);
    const initialScrollIndex = Math.max(0, findIndex(groups[group], { id: initialId }));

    function getItemLayout(presets, index) {
        return { index, length: TILE_WIDTH, offset: (leadingTiles.length + index) * TILE_WIDTH };
    }

    function renderTile({ item: preset }) {
        const isManageable = onManage && userPresets.includes(preset);
        return (
            <PresetTile
                photo={photo}
                source={source}
                edit={edit}
                preset={preset}
                selected={isSelected(preset)}
                onPress={() => onSelect(preset)}
                onLongPress={isManageable ? () => onManage(preset) : undefined}
            />
        );
    }

    return (
        <View>
            <View style={sharedStyles.row}>
                <View style={sharedStyles.fill}>
                    <ChipGroup
                        label="Preset group"
                        options={Object.keys(groups).map((name) => ({ value: name, label: name }))}
                        value={group}
                        onChange={setGroup}
                    />
                </View>
                {onManage && selectedUserPreset && (
                    <IconAction
                        icon="pencil-outline"
                        label={`Options for ${selectedUserPreset.name}`}
                        onPress={() => onManage(selectedUserPreset)}
                    />
                )}
            </View>
            <FlatList
                key={group}
                horizontal
                data={[NO_PRESET, ...groups[group]]}
                keyExtractor={(preset) => String(preset.id)}
                renderItem={renderTile}
                getItemLayout={getItemLayout}
                initialScrollIndex={initialScrollIndex}
                ListHeaderComponent={<View style={sharedStyles.row}>{leadingTiles}</View>}
                windowSize={3}
                // Android would destroy the GPU surface of each tile that scrolls out of view.
                removeClippedSubviews={false}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.tiles}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { paddingHorizontal: 12 },
});
