import { StyleSheet, View } from 'react-native';
import MutedText from '../MutedText';
import RadioChips from '../RadioChips';

/** RadioChips under their label. They wrap, so that none is hidden in a narrow sheet. */
export default function OptionChips({ label, ...radioProps }) {
    return (
        <View>
            <MutedText>{label}</MutedText>
            <RadioChips {...radioProps} label={label} style={styles.chips} />
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
