import { StyleSheet, View } from 'react-native';
import { getDevelopAnewChanges } from '../../edits/edit';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, sharedStyles } from '../../styles/theme';
import ChoiceChip from '../ChoiceChip';
import MutedText from '../MutedText';
import { useEditor } from './useEditor';

export const BANNER_HEIGHT = MIN_TARGET_SIZE;

/** For an edit that was made on the system's rendering of a DNG. */
export default function DevelopAnewBanner() {
    const { photo, edit, commitEdit } = useEditor();
    return (
        <View style={[sharedStyles.row, sharedStyles.column, styles.banner]}>
            <MutedText variant="bodySmall" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={sharedStyles.fill}>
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
