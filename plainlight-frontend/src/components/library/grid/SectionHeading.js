import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import IconAction from '../../IconAction';
import { useIsRangeSelected } from '../useSelection';
import { formatSectionTitle } from './gridRows';

/** `section` comes from `groupByDate`. */
export default function SectionHeading({ section, selection }) {
    const title = formatSectionTitle(section);
    const isSelected = useIsRangeSelected(selection, section);
    return (
        <View style={[sharedStyles.row, styles.heading]}>
            <Text role="heading" aria-level={2} variant="titleMedium" style={sharedStyles.fill}>
                {title}
            </Text>
            {selection.isSelecting && (
                <IconAction
                    icon={isSelected ? 'check-circle' : 'circle-outline'}
                    label={`${isSelected ? 'Deselect' : 'Select'} ${title}`}
                    color={isSelected ? palette.berry : palette.muted}
                    onPress={() => selection.toggleRange(section)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: MIN_TARGET_SIZE, paddingLeft: 15, paddingRight: 8 },
});
