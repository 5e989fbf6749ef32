import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import EditorProvider from '../components/editor/EditorProvider';
import EditorWorkspace from '../components/editor/EditorWorkspace';
import { useStackLoader } from '../components/editor/useStackLoader';
import IconAction from '../components/IconAction';
import MessagePanel from '../components/MessagePanel';
import ScreenContainer from '../components/ScreenContainer';
import { useWorkingSource } from '../hooks/usePhotoSource';
import { selectStack } from '../store/editorSlice';
import { selectPhotoById } from '../store/librarySlice';
import { sharedStyles } from '../styles/theme';
import { getUserMessage } from '../utilities/UserError';

export default function EditorScreen({ navigation, route }) {
    const photo = useSelector((state) => selectPhotoById(state, route.params.photoId));
    const { isLoaded, error: stackError } = useStackLoader(photo);
    const renderingVersion = useSelector((state) => selectStack(state)?.renderingVersion);
    const { source, error: sourceError } = useWorkingSource(photo, isLoaded ? { renderingVersion } : null);
    const error = sourceError ?? stackError;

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

    if (!source || !isLoaded) {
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
            <EditorProvider photo={photo} source={source}>
                <EditorWorkspace />
            </EditorProvider>
        </ScreenContainer>
    );
}
