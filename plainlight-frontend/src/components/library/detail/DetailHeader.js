import compact from 'lodash/compact';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import IconAction from '../../IconAction';
import MutedText from '../../MutedText';
import { describeCaptureTime } from '../photoText';

export default function DetailHeader({ photo, onBack, onToggleFavorite, onOpenExportOptions }) {
    const { title, subtitle } = describeCaptureTime(photo);
    return (
        <View style={[sharedStyles.row, styles.header]}>
            <IconAction icon="arrow-left" label="Back" onPress={onBack} />
            <View style={styles.spacer} />
            <View style={styles.title}>
                <Text
                    role="heading"
                    variant="titleSmall"
                    numberOfLines={1}
                    maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                >
                    {title}
                </Text>
                <MutedText variant="bodySmall" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
                    {compact([subtitle, photo.isHdr && 'HDR']).join(' · ')}
                </MutedText>
            </View>
            <IconAction icon="file-export-outline" label="Export options" onPress={onOpenExportOptions} />
            <IconAction
                icon={photo.favorite ? 'heart' : 'heart-outline'}
                label={photo.favorite ? 'Remove from favorites' : 'Add to favorites'}
                color={photo.favorite ? palette.berry : palette.white}
                onPress={onToggleFavorite}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 56, paddingHorizontal: 6 },
    // Balances the second button on the right, and gives way to a long date.
    spacer: { width: MIN_TARGET_SIZE, flexShrink: 1 },
    title: { flexGrow: 1, alignItems: 'center' },
});
