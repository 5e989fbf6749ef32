import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { suggestWhiteBalance } from '../../../engine/analysis/suggestWhiteBalance';
import { palette } from '../../../styles/theme';
import ChoiceChip from '../../ChoiceChip';
import AutoChip from './AutoChip';
import GroupPanel from './GroupPanel';

export default function ColorPanel({ picker }) {
    return (
        <GroupPanel group="color">
            {!picker.isActive && (
                <AutoChip
                    suggestParams={suggestWhiteBalance}
                    note="Auto color"
                    unchangedMessage="The color already looks right"
                />
            )}
            <ChoiceChip
                label={picker.isActive ? 'Cancel' : 'Pick white balance'}
                onPress={() => picker.setIsActive(!picker.isActive)}
            />
            {picker.isActive && (
                <>
                    <ChoiceChip label="Use center" onPress={() => picker.pickPoint({ x: 0.5, y: 0.5 })} />
                    <Text role="status" variant="bodyMedium" style={styles.hint}>
                        Tap something gray or white
                    </Text>
                </>
            )}
        </GroupPanel>
    );
}

const styles = StyleSheet.create({
    hint: { width: '100%', marginBottom: 6, paddingHorizontal: 2, color: palette.mint },
});
