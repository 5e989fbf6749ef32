import { StyleSheet, View } from 'react-native';
import { getDevelopAnewChanges, keepsSystemRendering } from '../../edits/edit';
import { sharedStyles } from '../../styles/theme';
import ChoiceChip from '../ChoiceChip';
import MutedText from '../MutedText';
import { useEditor } from './useEditor';

/** Shows only while the edit is one that was made on the system's rendering of a DNG. */
export default function DevelopAnewBanner() {
    const { photo, edit, commitEdit } = useEditor();
    if (!keepsSystemRendering(photo, edit)) {
        return null;
    }
    return (
        <View style={[sharedStyles.row, sharedStyles.column, styles.banner]}>
            <MutedText variant="bodySmall" style={sharedStyles.fill}>
                Get this RAW&apos;s full range. Its look will change.
            </MutedText>
            <ChoiceChip
                label="Develop anew"
                onPress={() => commitEdit(getDevelopAnewChanges(photo, edit), { kind: 'manual', note: 'Develop anew' })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { gap: 12, paddingHorizontal: 16 },
});
