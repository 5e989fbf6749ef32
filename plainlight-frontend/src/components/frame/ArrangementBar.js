import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { LAYOUTS } from '../../engine/frames/frameOptions';
import { sharedStyles } from '../../styles/theme';
import ChoiceChip from '../ChoiceChip';
import IconAction from '../IconAction';
import MutedText from '../MutedText';

function getHint(frame, photos = []) {
    const hasNoDetails = photos.some(({ details }) => !Object.values(details).some(Boolean));
    return frame.style === 'exif' && hasNoDetails
        ? 'This photo has no camera details to show.'
        : 'To combine photos, select 2 to 4 in the Library.';
}

/** Pages through the frames of a selection and rearranges a collage. `draft` comes from `useFrameDraft`. */
export default function ArrangementBar({ draft, photos }) {
    const { frame, pages, pageIndex, setPageIndex, changeFrame, rotatePhotoOrder } = draft;
    const layout = LAYOUTS[frame.layout];

    return (
        <View style={[sharedStyles.centered, styles.bar]}>
            {pages.length === 1 && layout.photoCount === 1 && (
                <MutedText variant="bodySmall" style={styles.hint}>
                    {getHint(frame, photos)}
                </MutedText>
            )}
            {pages.length > 1 && (
                <>
                    <IconAction
                        icon="chevron-left"
                        label="Previous frame"
                        disabled={pageIndex === 0}
                        onPress={() => setPageIndex(pageIndex - 1)}
                    />
                    <Text variant="labelLarge">{`${pageIndex + 1} of ${pages.length}`}</Text>
                    <IconAction
                        icon="chevron-right"
                        label="Next frame"
                        disabled={pageIndex === pages.length - 1}
                        onPress={() => setPageIndex(pageIndex + 1)}
                    />
                </>
            )}
            {layout.photoCount > 1 && <ChoiceChip label="Reorder" onPress={rotatePhotoOrder} />}
            {layout.canTranspose && (
                <ChoiceChip label="Row / column" onPress={() => changeFrame({ isTransposed: !frame.isTransposed })} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: 12 },
    hint: { marginBottom: 8, textAlign: 'center' },
});
