import isEqual from 'lodash/isEqual';
import { PARAM_GROUPS } from 'plainlight-params';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getGeometry, getInitialEdit } from '../../edits/edit';
import { listChangedGroups } from '../../edits/paramGroups';
import { useCenteredScroll } from '../../hooks/useCenteredScroll';
import { palette } from '../../styles/theme';
import BarButton from '../BarButton';
import { useEditor } from './useEditor';

const TAB_LABELS = { presets: 'Presets', ...PARAM_GROUPS, crop: 'Crop', ai: 'AI' };
const TAB_IDS = Object.keys(TAB_LABELS);
const TAB_ICONS = {
    presets: 'cards',
    light: 'white-balance-sunny',
    color: 'thermometer',
    curves: 'chart-bell-curve-cumulative',
    hsl: 'palette',
    grading: 'circle-multiple-outline',
    detail: 'triangle-outline',
    effects: 'blur-radial',
    crop: 'crop-rotate',
    ai: 'creation',
};
// This width leaves part of a tab showing on common screens, which tells that the bar scrolls.
const TAB_WIDTH = 69;

function listChangedTabIds(edit, photo) {
    const tabIds = listChangedGroups(edit.params);
    if (edit.presetId !== null) {
        tabIds.push('presets');
    }
    if (!isEqual(getGeometry(edit), getGeometry(getInitialEdit(photo)))) {
        tabIds.push('crop');
    }
    return tabIds;
}

export default function EditorTabBar({ selectedId, onSelect }) {
    const { edit, photo } = useEditor();
    const changedTabIds = listChangedTabIds(edit, photo);
    const selectedIndex = TAB_IDS.indexOf(selectedId);
    const scrollProps = useCenteredScroll(selectedIndex >= 0 ? (selectedIndex + 0.5) * TAB_WIDTH : undefined);

    return (
        <ScrollView
            {...scrollProps}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.bar}
            contentContainerStyle={styles.content}
        >
            <View role="tablist" style={styles.tabList}>
                {TAB_IDS.map((id) => (
                    <BarButton
                        key={id}
                        role="tab"
                        aria-selected={id === selectedId}
                        aria-label={changedTabIds.includes(id) ? `${TAB_LABELS[id]}, changed` : TAB_LABELS[id]}
                        icon={TAB_ICONS[id]}
                        label={TAB_LABELS[id]}
                        bold={id === selectedId}
                        color={id === selectedId ? palette.mint : palette.mutedOnDark}
                        style={styles.tab}
                        onPress={() => onSelect(id)}
                    >
                        {changedTabIds.includes(id) && <View style={styles.dot} />}
                    </BarButton>
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexGrow: 0,
        flexShrink: 0,
        borderTopWidth: 1,
        borderTopColor: palette.control,
        backgroundColor: palette.panel,
    },
    content: { flexGrow: 1, justifyContent: 'center' },
    tabList: { flexDirection: 'row' },
    tab: { width: TAB_WIDTH, paddingTop: 7, paddingBottom: 10 },
    dot: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: 2, backgroundColor: palette.mint },
});
