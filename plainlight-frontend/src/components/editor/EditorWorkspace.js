import { Fragment, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { FREE_RATIO_ID, getActiveRatioId } from '../../edits/crop/cropRatios';
import { getOutputSize } from '../../edits/geometry';
import { keepsSystemRendering } from '../../edits/edit';
import { useBackButton } from '../../hooks/useBackButton';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { selectSettings } from '../../store/settingsSlice';
import { palette, sharedStyles } from '../../styles/theme';
import AiPanel from './ai/AiPanel';
import ReferenceSplit from './ai/ReferenceSplit';
import CropPanel from './crop/CropPanel';
import CropPreview from './crop/CropPreview';
import CurvesPanel from './curves/CurvesPanel';
import DevelopAnewBanner, { BANNER_HEIGHT } from './DevelopAnewBanner';
import EditorMenu from './EditorMenu';
import EditorTabBar from './EditorTabBar';
import { getEditorLayout } from './editorTabs';
import EditorToolbar from './EditorToolbar';
import GradingPanel from './grading/GradingPanel';
import HistogramStrip from './histogram/HistogramStrip';
import HistoryPanel from './history/HistoryPanel';
import MasksPanel from './masks/MasksPanel';
import { useMaskEditor } from './masks/useMaskEditor';
import { useMaskTool } from './masks/useMaskTool';
import ColorPanel from './panels/ColorPanel';
import GroupPanel from './panels/GroupPanel';
import HslPanel from './panels/HslPanel';
import LightPanel from './panels/LightPanel';
import { useHdrOverlay } from './panels/useHdrOverlay';
import { useWhiteBalancePicker } from './panels/useWhiteBalancePicker';
import PresetsPanel from './presets/PresetsPanel';
import ZoomablePreview from './preview/ZoomablePreview';
import Filmstrip, { FILMSTRIP_HEIGHT } from './sequence/Filmstrip';
import { useNeighborPhotos } from './sequence/useNeighborPhotos';
import { useEditor } from './useEditor';

/**
 * Lays out the Editor, and holds the view state that the toolbar, the preview and the panels share. While `isLoading`,
 * the panel takes no touch, because a drag that began on this photo would be committed to the next.
 */
export default function EditorWorkspace({ isLoading, savedNotice }) {
    const { photo, edit } = useEditor();
    const { showFilmstrip, showHistogram } = useSelector(selectSettings);
    const windowSize = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [previewSize, handlePreviewLayout] = useLayoutSize();
    // The preset thumbnails and the histogram wait for the photo, so that they do not delay its first frame.
    const [shownPhotoId, setShownPhotoId] = useState(null);
    const [tabId, setTabId] = useState('presets');
    const [isHistoryOpen, setIsHistoryOpen] = useState(false);
    const [areControlsHidden, setAreControlsHidden] = useState(false);
    // A hold gets no end event when its photo is replaced.
    const [comparedPhotoId, setComparedPhotoId] = useState(null);
    const [showClipping, setShowClipping] = useState(false);
    const [chosenRatioId, setChosenRatioId] = useState(null);
    const [referenceUri, setReferenceUri] = useState(null);
    const hdrOverlay = useHdrOverlay();
    const picker = useWhiteBalancePicker();
    const maskEditor = useMaskEditor();
    const maskTool = useMaskTool(maskEditor, previewSize);
    const goToNeighbor = useNeighborPhotos(shownPhotoId !== null);
    useBackButton(() => setAreControlsHidden(false), areControlsHidden);

    const isPhotoShown = shownPhotoId === photo.id;
    const isComparing = comparedPhotoId === photo.id;
    const setIsComparing = (isRequested) => setComparedPhotoId(isRequested ? photo.id : null);
    const ratioId = getActiveRatioId(edit, photo, chosenRatioId);
    const panelId = isHistoryOpen ? 'history' : tabId;
    const outputSize = getOutputSize(photo, edit);
    const photoAspect = outputSize.width / outputSize.height;
    const hasBanner = keepsSystemRendering(photo, edit);
    const { hasHistogram, panelStyle } = getEditorLayout(panelId, {
        windowSize,
        reservedHeight:
            insets.top + insets.bottom + (showFilmstrip ? FILMSTRIP_HEIGHT : 0) + (hasBanner ? BANNER_HEIGHT : 0),
        photoAspect,
        showHistogram,
    });
    // Hidden controls stay mounted, so they keep their state.
    const controlsStyle = areControlsHidden && styles.hidden;

    const panels = {
        history: <HistoryPanel onClose={() => setIsHistoryOpen(false)} />,
        presets: <PresetsPanel showsThumbnails={isPhotoShown} />,
        light: <LightPanel hdrOverlay={hdrOverlay} />,
        color: <ColorPanel picker={picker} />,
        masks: <MasksPanel maskEditor={maskEditor} maskTool={maskTool} />,
        curves: <CurvesPanel />,
        hsl: <HslPanel />,
        grading: <GradingPanel />,
        detail: <GroupPanel group="detail" />,
        effects: <GroupPanel group="effects" />,
        crop: <CropPanel ratioId={ratioId} onRatioChange={setChosenRatioId} />,
    };
    const tools = {
        color: picker.isActive ? { onTapPoint: picker.pickPoint } : null,
        masks: maskTool.tool,
    };

    function selectTab(nextTabId) {
        setTabId(nextTabId);
        setIsHistoryOpen(false);
        picker.setIsActive(false);
    }

    function handlePhotoTap() {
        if (Keyboard.isVisible()) {
            Keyboard.dismiss();
        } else {
            setAreControlsHidden(!areControlsHidden);
        }
    }

    // A typed value is committed when its field loses focus, which must happen on its own photo.
    function handlePhotoSwipe(indexOffset) {
        return Keyboard.isVisible() ? Keyboard.dismiss() : goToNeighbor(indexOffset);
    }

    const preview =
        panelId === 'crop' ? (
            <CropPreview size={previewSize} isAspectLocked={ratioId !== FREE_RATIO_ID} isComparing={isComparing} />
        ) : (
            <ZoomablePreview
                size={previewSize}
                tool={areControlsHidden ? null : tools[panelId]}
                isComparing={isComparing}
                showClipping={hasHistogram && showClipping && !areControlsHidden}
                overlaidGainMap={panelId === 'light' && !isComparing && !areControlsHidden ? hdrOverlay.gainMap : null}
                tintedMaskId={
                    panelId === 'masks' && maskEditor.isTinted && !areControlsHidden ? maskEditor.mask.id : null
                }
                onPhotoLayout={() => setShownPhotoId(photo.id)}
                onTap={handlePhotoTap}
                onSwipe={goToNeighbor && handlePhotoSwipe}
                onComparingChange={setIsComparing}
            />
        );

    return (
        <>
            <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
                <View style={controlsStyle}>
                    <EditorToolbar
                        isComparing={isComparing}
                        onComparingChange={setIsComparing}
                        savedNotice={savedNotice}
                        menu={<EditorMenu onOpenHistory={() => setIsHistoryOpen(true)} />}
                    />
                    {hasBanner && <DevelopAnewBanner />}
                </View>
                <View style={styles.stage}>
                    {hasHistogram && !areControlsHidden && (
                        <HistogramStrip
                            isEnabled={isPhotoShown}
                            showClipping={showClipping}
                            onShowClippingChange={setShowClipping}
                        />
                    )}
                    <ReferenceSplit uri={referenceUri} photoAspect={photoAspect}>
                        <View testID="preview-area" style={styles.stage} onLayout={handlePreviewLayout}>
                            <Fragment key={photo.id}>{previewSize.width > 0 && preview}</Fragment>
                            {isLoading && (
                                <ActivityIndicator
                                    aria-label="Opening photo"
                                    style={[StyleSheet.absoluteFill, styles.inert]}
                                />
                            )}
                        </View>
                    </ReferenceSplit>
                    {showFilmstrip && !areControlsHidden && <Filmstrip />}
                </View>
                <View style={[styles.panel, panelStyle, controlsStyle]}>
                    <View style={[styles.panelContent, sharedStyles.column, isLoading && styles.inert]}>
                        <Fragment key={panelId}>{panels[panelId]}</Fragment>
                        <AiPanel key={photo.id} isVisible={panelId === 'ai'} onReferenceChange={setReferenceUri} />
                    </View>
                </View>
                <View style={controlsStyle}>
                    <EditorTabBar selectedId={panelId} onSelect={selectTab} />
                </View>
            </KeyboardAvoidingView>
            <View style={[!areControlsHidden && styles.bottomInset, { height: insets.bottom }]} />
        </>
    );
}

const styles = StyleSheet.create({
    // When the keyboard opens, the stage shrinks first and the panel second.
    stage: { flex: 1, overflow: 'hidden' },
    panel: {
        flexShrink: 1,
        paddingTop: 2,
        borderTopLeftRadius: 18,
        borderTopRightRadius: 18,
        backgroundColor: palette.panel,
    },
    panelContent: { flexGrow: 1, flexShrink: 1 },
    inert: { pointerEvents: 'none' },
    hidden: { display: 'none' },
    bottomInset: { backgroundColor: palette.panel },
});
