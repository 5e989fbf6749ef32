import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native-paper';
import { sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import MessagePanel from '../MessagePanel';

/**
 * Fills a screen that has no photos to show: the given empty state, unless `status`, which is
 * `{isLoading, error, retry}`, says that they are loading or failed to.
 */
export default function LibraryPlaceholder({ status, offersCamera = false, children, ...emptyState }) {
    const navigation = useNavigation();

    if (status.error) {
        return (
            <MessagePanel
                icon="alert-circle-outline"
                title="Couldn't open your library"
                message="Your photos are still on this phone."
            >
                <ActionButton label="Try again" onPress={status.retry} />
            </MessagePanel>
        );
    }
    if (status.isLoading) {
        return <ActivityIndicator aria-label="Loading photos" style={sharedStyles.fill} />;
    }
    return (
        <MessagePanel {...emptyState}>
            {offersCamera && <ActionButton label="Open Camera" onPress={() => navigation.popTo('Camera')} />}
            {children}
        </MessagePanel>
    );
}
