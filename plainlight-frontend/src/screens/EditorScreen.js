import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import EditorProvider from '../components/editor/EditorProvider';
import EditorWorkspace from '../components/editor/EditorWorkspace';
import { useOpenedPhoto } from '../components/editor/sequence/useOpenedPhoto';
import IconAction from '../components/IconAction';
import MessagePanel from '../components/MessagePanel';
import ScreenContainer from '../components/ScreenContainer';
import { useWorkingSource } from '../hooks/usePhotoSource';
import { selectStack } from '../store/editorSlice';
import { selectPhotoById } from '../store/librarySlice';
import { sharedStyles } from '../styles/theme';
import { getUserMessage } from '../utilities/UserError';

export default function EditorScreen({ navigation, route }) {
    const { opened, error: openingError, isLoading, savedNotice, goToPhoto } = useOpenedPhoto(route.params.photoId);
    const photo = useSelector((state) => selectPhotoById(state, opened?.photoId));
    // A RAW photo needs another source when a step changes its rendering version.
    const renderingVersion = useSelector((state) => selectStack(state)?.renderingVersion);
    const needsOtherSource = photo?.format === 'raw' && renderingVersion !== opened.renderingVersion;
    const otherSource = useWorkingSource(needsOtherSource ? photo : undefined, { renderingVersion });
    // The workspace stays mounted while that loads, so it keeps its tab and its AI request.
    const source = otherSource.source ?? opened?.source;
    const error = openingError ?? otherSource.error;

    if (error) {
        return (
            <ScreenContainer dark>
                <MessagePanel
                    icon="image-broken-variant"
                    title="Couldn't open this photo"
                    message={getUserMessage(error)}
                >
                    <ActionButton label="Go back" onPress={() => navigation.goBack()} />
                </MessagePanel>
            </ScreenContainer>
        );
    }

    if (!source) {
        return (
            <ScreenContainer dark>
                <IconAction icon="close" label="Close editor" onPress={() => navigation.goBack()} />
                <View style={[sharedStyles.fill, sharedStyles.centered]}>
                    <ActivityIndicator aria-label="Opening photo" />
                </View>
            </ScreenContainer>
        );
    }

    return (
        <ScreenContainer dark edges={['top', 'left', 'right']}>
            <EditorProvider photo={photo} source={source} onGoToPhoto={goToPhoto}>
                <EditorWorkspace
                    isLoading={isLoading || (needsOtherSource && !otherSource.source)}
                    savedNotice={savedNotice}
                />
            </EditorProvider>
        </ScreenContainer>
    );
}
