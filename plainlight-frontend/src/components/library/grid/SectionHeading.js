import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import IconAction from '../../IconAction';

/** `isSelected` is undefined outside selection mode. */
export default function SectionHeading({ title, isSelected, onToggle }) {
    return (
        <View style={[sharedStyles.row, styles.heading]}>
            <Text role="heading" aria-level={2} variant="titleMedium" style={sharedStyles.fill}>
                {title}
            </Text>
            {isSelected !== undefined && (
                <IconAction
                    icon={isSelected ? 'check-circle' : 'circle-outline'}
                    label={`${isSelected ? 'Deselect' : 'Select'} ${title}`}
                    color={isSelected ? palette.berry : palette.muted}
                    onPress={onToggle}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: MIN_TARGET_SIZE, paddingLeft: 15, paddingRight: 8 },
});
