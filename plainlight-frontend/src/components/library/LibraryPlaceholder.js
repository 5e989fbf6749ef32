import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { loadLibrary, selectLibraryStatus } from '../../store/librarySlice';
import { sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import MessagePanel from '../MessagePanel';

/** Fills a screen that has no photos to show: the given empty state, unless the library is loading or failed to. */
export default function LibraryPlaceholder({ offersCamera = false, children, ...emptyState }) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const status = useSelector(selectLibraryStatus);

    if (status === 'loading') {
        return <ActivityIndicator aria-label="Loading photos" style={sharedStyles.fill} />;
    }
    if (status === 'failed') {
        return (
            <MessagePanel
                icon="alert-circle-outline"
                title="Couldn't open your library"
                message="Your photos are still on this phone."
            >
                <ActionButton label="Try again" onPress={() => dispatch(loadLibrary())} />
            </MessagePanel>
        );
    }
    return (
        <MessagePanel {...emptyState}>
            {offersCamera && <ActionButton label="Open Camera" onPress={() => navigation.popTo('Camera')} />}
            {children}
        </MessagePanel>
    );
}
