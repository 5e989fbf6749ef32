import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../../utilities/useServices';
import { AI_UNAVAILABLE } from '../../account/quotaText';
import { useEditor } from '../useEditor';
import AiMessage from './AiMessage';
import SuggestionFlow from './SuggestionFlow';

export default function AiPanel() {
    const { aiService } = useServices();
    const { photo } = useEditor();

    if (!aiService) {
        return (
            <ScrollView contentContainerStyle={styles.unavailable}>
                <AiMessage icon="cloud-off-outline" {...AI_UNAVAILABLE} />
            </ScrollView>
        );
    }
    // Unmounting aborts the request, so the key keeps a late response away from another photo.
    return <SuggestionFlow key={photo.id} />;
}

const styles = StyleSheet.create({
    unavailable: { flexGrow: 1, justifyContent: 'center', padding: 24 },
});
