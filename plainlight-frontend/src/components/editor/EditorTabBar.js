import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { listEditedGroups } from '../../edits/edit';
import { useCenteredScroll } from '../../hooks/useCenteredScroll';
import { BAR_FONT_SCALE_LIMIT, palette, sharedStyles } from '../../styles/theme';
import BarButton from '../BarButton';
import { EDITOR_TABS, TAB_BAR_HEIGHT } from './editorTabs';
import { useEditor } from './useEditor';

const [PINNED_TAB_IDS, SCROLLING_TAB_IDS] = partition(Object.keys(EDITOR_TABS), (id) => EDITOR_TABS[id].isPinned);
// This width leaves part of a tab showing on common screens, which tells that the tabs scroll.
const SCROLLING_TAB_WIDTH = 53;

export default function EditorTabBar({ selectedId, onSelect }) {
    const { edit, photo } = useEditor();
    const changedTabIds = [...listEditedGroups(edit, photo), ...(edit.presetId === null ? [] : ['presets'])];
    const tabWidth = SCROLLING_TAB_WIDTH * clamp(useWindowDimensions().fontScale, 1, BAR_FONT_SCALE_LIMIT);
    const selectedIndex = SCROLLING_TAB_IDS.indexOf(selectedId);
    const scrollProps = useCenteredScroll(selectedIndex >= 0 ? (selectedIndex + 0.5) * tabWidth : undefined);

    function renderTab(id) {
        const { label, icon, isPinned } = EDITOR_TABS[id];
        return (
            <BarButton
                key={id}
                role="tab"
                aria-selected={id === selectedId}
                aria-label={changedTabIds.includes(id) ? `${label}, changed` : label}
                icon={icon}
                label={label}
                bold={id === selectedId}
                color={id === selectedId ? palette.mint : palette.mutedOnDark}
                style={[styles.tab, isPinned ? styles.pinnedTab : { width: tabWidth }]}
                onPress={() => onSelect(id)}
            >
                {changedTabIds.includes(id) && <View style={styles.dot} />}
            </BarButton>
        );
    }

    return (
        <View role="tablist" style={styles.bar}>
            <ScrollView
                {...scrollProps}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollingTabs}
            >
                {SCROLLING_TAB_IDS.map(renderTab)}
            </ScrollView>
            <View style={[sharedStyles.row, styles.pinnedTabs]}>{PINNED_TAB_IDS.map(renderTab)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        justifyContent: 'center',
        minHeight: TAB_BAR_HEIGHT,
        borderTopWidth: 1,
        borderTopColor: palette.control,
        backgroundColor: palette.panel,
    },
    scrollingTabs: { flexGrow: 0 },
    pinnedTabs: { borderLeftWidth: 1, borderLeftColor: palette.control, backgroundColor: palette.darkroom },
    tab: { paddingTop: 4, paddingBottom: 8 },
    pinnedTab: { paddingHorizontal: 4 },
    dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: 2, backgroundColor: palette.mint },
});
