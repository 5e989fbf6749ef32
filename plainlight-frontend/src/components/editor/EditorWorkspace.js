import clamp from 'lodash/clamp';
import { Fragment, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { FREE_RATIO_ID, getActiveRatioId } from '../../edits/crop/cropRatios';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { selectSettings } from '../../store/settingsSlice';
import { palette, sharedStyles } from '../../styles/theme';
import AiPanel from './ai/AiPanel';
import CropPanel from './crop/CropPanel';
import CropPreview from './crop/CropPreview';
import CurvesPanel from './curves/CurvesPanel';
import EditorMenu from './EditorMenu';
import EditorTabBar from './EditorTabBar';
import EditorToolbar from './EditorToolbar';
import GradingPanel from './grading/GradingPanel';
import HistogramStrip from './histogram/HistogramStrip';
import HistoryPanel from './history/HistoryPanel';
import ColorPanel from './panels/ColorPanel';
import GroupPanel from './panels/GroupPanel';
import HslPanel from './panels/HslPanel';
import LightPanel from './panels/LightPanel';
import { useWhiteBalancePicker } from './panels/useWhiteBalancePicker';
import PresetsPanel from './presets/PresetsPanel';
import ZoomablePreview from './preview/ZoomablePreview';
import { useEditor } from './useEditor';

const PANEL_HEIGHT = { windowFraction: 0.31, min: 204, max: 380, aiExtra: 36 };

function getPanelHeight(tabId, windowHeight) {
    const { windowFraction, min, max, aiExtra } = PANEL_HEIGHT;
    return clamp(Math.round(windowHeight * windowFraction), min, max) + (tabId === 'ai' ? aiExtra : 0);
}

/** Lays out the Editor, and holds the view state that the toolbar, the preview and the panels share. */
export default function EditorWorkspace() {
    const { photo, edit } = useEditor();
    const { showHistogram } = useSelector(selectSettings);
    const { height: windowHeight } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [previewSize, handlePreviewLayout] = useLayoutSize();
    // The preset thumbnails and the histogram wait for the photo, so that they do not delay its first frame.
    const [isPhotoShown, setIsPhotoShown] = useState(false);
    const [tabId, setTabId] = useState('presets');
    const [isHistoryOpen, setIsHistoryOpen] = useState(false);
    const [isComparing, setIsComparing] = useState(false);
    const [showClipping, setShowClipping] = useState(false);
    const [chosenRatioId, setChosenRatioId] = useState(null);
    const picker = useWhiteBalancePicker();
    const ratioId = getActiveRatioId(edit, photo, chosenRatioId);
    const panelId = isHistoryOpen ? 'history' : tabId;

    const panels = {
        history: <HistoryPanel onClose={() => setIsHistoryOpen(false)} />,
        presets: <PresetsPanel />,
        light: <LightPanel />,
        color: <ColorPanel picker={picker} />,
        curves: <CurvesPanel />,
        hsl: <HslPanel />,
        grading: <GradingPanel />,
        detail: <GroupPanel group="detail" />,
        effects: <GroupPanel group="effects" />,
        crop: <CropPanel ratioId={ratioId} onRatioChange={setChosenRatioId} />,
    };

    function selectTab(nextTabId) {
        setTabId(nextTabId);
        // Crop can replace the preview before its first layout.
        setIsPhotoShown(true);
        setIsHistoryOpen(false);
        picker.setIsActive(false);
    }

    const preview =
        panelId === 'crop' ? (
            <CropPreview size={previewSize} isAspectLocked={ratioId !== FREE_RATIO_ID} isComparing={isComparing} />
        ) : (
            <ZoomablePreview
                size={previewSize}
                isComparing={isComparing}
                showClipping={showHistogram && showClipping}
                onPhotoLayout={() => setIsPhotoShown(true)}
                onTapPoint={picker.isActive && panelId === 'color' ? picker.pickPoint : null}
            />
        );

    return (
        <>
            <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
                <EditorToolbar
                    isComparing={isComparing}
                    onComparingChange={setIsComparing}
                    menu={<EditorMenu onOpenHistory={() => setIsHistoryOpen(true)} />}
                />
                <View style={styles.stage}>
                    {showHistogram && panelId !== 'crop' && (
                        <HistogramStrip
                            isEnabled={isPhotoShown}
                            showClipping={showClipping}
                            onShowClippingChange={setShowClipping}
                        />
                    )}
                    <View testID="preview-area" style={styles.stage} onLayout={handlePreviewLayout}>
                        {previewSize.width > 0 && preview}
                    </View>
                </View>
                <View style={[styles.panel, { height: getPanelHeight(tabId, windowHeight) }]}>
                    <View style={[sharedStyles.fill, sharedStyles.column]}>
                        <Fragment key={panelId}>{isPhotoShown && panels[panelId]}</Fragment>
                        <AiPanel isVisible={panelId === 'ai'} />
                    </View>
                </View>
                <EditorTabBar selectedId={panelId} onSelect={selectTab} />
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
        marginTop: 6,
        paddingTop: 8,
        borderTopLeftRadius: 18,
        borderTopRightRadius: 18,
        backgroundColor: palette.panel,
    },
    bottomInset: { backgroundColor: palette.panel },
});
