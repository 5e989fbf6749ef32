import omit from 'lodash/omit';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import ActionButton from '../components/ActionButton';
import { useExport } from '../components/export/useExport';
import ArrangementBar from '../components/frame/ArrangementBar';
import FrameControls from '../components/frame/FrameControls';
import FramePreview from '../components/frame/FramePreview';
import { useFrameDraft } from '../components/frame/useFrameDraft';
import { usePreviewContent } from '../components/frame/usePreviewContent';
import IconAction from '../components/IconAction';
import MessagePanel from '../components/MessagePanel';
import ScreenContainer from '../components/ScreenContainer';
import { useSettings } from '../components/settings/useSettings';
import { LAYOUTS } from '../engine/frames/frameOptions';
import { BAR_FONT_SCALE_LIMIT, palette, sharedStyles } from '../styles/theme';
import { getUserMessage } from '../utilities/UserError';

export default function FrameScreen({ navigation, route }) {
    const { changeSettings } = useSettings();
    const { photoIds, isUnedited = false } = route.params;
    const draft = useFrameDraft(photoIds);
    const { frame, pages, pageIndex } = draft;
    const { content, error } = usePreviewContent(pages[pageIndex].photoIds, { isUnedited });
    const { openJobOptions, exportSheets } = useExport();

    function startExport() {
        Keyboard.dismiss();
        openJobOptions(pages.map((page) => ({ ...page, isUnedited })));
        changeSettings({ frameOptions: omit(frame, 'title') }, "Couldn't remember this frame for next time.");
    }

    return (
        <ScreenContainer dark edges={['top', 'left', 'right']}>
            <View style={styles.toolbar}>
                <View style={sharedStyles.fill}>
                    <IconAction icon="arrow-left" label="Back" onPress={navigation.goBack} />
                </View>
                <Text role="heading" variant="titleMedium" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
                    Frame
                </Text>
                <View style={styles.toolbarEnd}>
                    <ActionButton
                        label="Export"
                        disabled={!content}
                        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                        onPress={startExport}
                    />
                </View>
            </View>
            <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
                {error ? (
                    <MessagePanel
                        icon="image-broken-variant"
                        title="Couldn't open this photo"
                        message={getUserMessage(error)}
                    />
                ) : (
                    <FramePreview
                        content={content}
                        frame={pages[pageIndex].frame}
                        selectedPhotoId={draft.swapSourceId}
                        onPressPhoto={LAYOUTS[frame.layout].photoCount > 1 ? draft.selectForSwap : undefined}
                    />
                )}
                <ArrangementBar draft={draft} photos={content?.photos} />
                {!error && (
                    <FrameControls
                        draft={draft}
                        hasUnprintableTitle={content?.typesetter.hasUnprintable(frame.title)}
                    />
                )}
            </KeyboardAvoidingView>
            <SafeAreaView edges={['bottom']} style={styles.belowControls} />
            {exportSheets}
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, paddingVertical: 4 },
    toolbarEnd: { flex: 1, alignItems: 'flex-end' },
    belowControls: { backgroundColor: palette.panel },
});
