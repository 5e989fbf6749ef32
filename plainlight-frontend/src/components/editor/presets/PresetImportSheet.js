import compact from 'lodash/compact';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { sharedStyles } from '../../../styles/theme';
import ActionButton from '../../ActionButton';
import BottomSheet from '../../BottomSheet';
import MutedText from '../../MutedText';

function describeImport({ ignored, approximated }) {
    const sentences = compact([
        ignored.length > 0 && `No match here for: ${ignored.join('; ')}.`,
        approximated.length > 0 && `Approximated: ${approximated.join('; ')}.`,
    ]);
    return sentences.length === 0 ? 'Imported with every setting.' : `Imported. ${sentences.join(' ')}`;
}

/** Lists the `results` of `importPreset`. */
export default function PresetImportSheet({ results, onDismiss }) {
    const { colors } = useTheme();
    return (
        <BottomSheet
            title="Preset import"
            onDismiss={onDismiss}
            footer={<ActionButton label="Done" onPress={onDismiss} />}
        >
            {results.map(({ name, errorMessage, ...differences }, index) => (
                <View key={index} style={styles.row}>
                    <Icon
                        source={errorMessage ? 'alert-circle-outline' : 'check-circle-outline'}
                        size={22}
                        color={errorMessage ? colors.error : colors.primary}
                    />
                    <View style={sharedStyles.fill}>
                        <Text variant="titleSmall">{name}</Text>
                        <MutedText>{errorMessage ?? describeImport(differences)}</MutedText>
                    </View>
                </View>
            ))}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 12, paddingVertical: 4 },
});
