import clamp from 'lodash/clamp';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, sharedStyles } from '../../styles/theme';
import AiPanel from './ai/AiPanel';
import EditorTabBar from './EditorTabBar';
import EditorToolbar from './EditorToolbar';
import GroupPanel from './panels/GroupPanel';
import HslPanel from './panels/HslPanel';

const AI_PANEL_EXTRA_HEIGHT = 44;

function getPanelHeight(panelId, windowHeight) {
    return clamp(Math.round(windowHeight * 0.31), 196, 380) + (panelId === 'ai' ? AI_PANEL_EXTRA_HEIGHT : 0);
}

export default function EditorWorkspace() {
    const { height: windowHeight } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [panelId, setPanelId] = useState('light');
    const [isComparing, setIsComparing] = useState(false);

    function renderPanel() {
        switch (panelId) {
            case 'hsl':
                return <HslPanel />;
            case 'ai':
                return <AiPanel />;
            case 'curves':
                return null;
            default:
                return <GroupPanel key={panelId} group={panelId} />;
        }
    }

    return (
        <>
            <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
                <EditorToolbar isComparing={isComparing} onComparingChange={setIsComparing} />
                <View style={styles.stage} />
                <View style={[styles.panel, { height: getPanelHeight(panelId, windowHeight) }]}>
                    <View style={[sharedStyles.fill, sharedStyles.column]}>{renderPanel()}</View>
                </View>
                <EditorTabBar selectedId={panelId} onSelect={setPanelId} />
            </KeyboardAvoidingView>
            <View style={[styles.bottomInset, { height: insets.bottom }]} />
        </>
    );
}

const styles = StyleSheet.create({
    // When the keyboard opens, the stage gives up its height first and the panel second.
    stage: { flex: 1, overflow: 'hidden' },
    panel: {
        flexShrink: 1,
        paddingTop: 8,
        borderTopLeftRadius: 18,
        borderTopRightRadius: 18,
        backgroundColor: palette.panel,
    },
    bottomInset: { backgroundColor: palette.panel },
});
