import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { LAYOUTS } from '../../engine/frames/frameOptions';
import { BAR_FONT_SCALE_LIMIT, sharedStyles } from '../../styles/theme';
import ChoiceChip from '../ChoiceChip';
import IconAction from '../IconAction';
import MutedText from '../MutedText';

function getHint({ frame, photoCount, swapSourceId }, photos = []) {
    if (LAYOUTS[frame.layout].photoCount > 1) {
        return swapSourceId ? 'Now tap the photo to swap it with.' : 'Tap two photos to swap them.';
    }
    if (frame.style === 'exif' && photos.some(({ details }) => !Object.values(details).some(Boolean))) {
        return 'This photo has no camera details to show.';
    }
    return photoCount === 1 ? 'To combine photos, select several in the Library.' : null;
}

/** Pages through the frames of a selection and turns a collage. `draft` comes from `useFrameDraft`. */
export default function ArrangementBar({ draft, photos }) {
    const { frame, pages, pageIndex, setPageIndex, changeFrame } = draft;
    const layout = LAYOUTS[pages[pageIndex].frame.layout];
    const hint = getHint(draft, photos);

    return (
        <View style={[sharedStyles.centered, styles.bar]}>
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
            {layout.canTranspose && (
                <ChoiceChip label="Row / column" onPress={() => changeFrame({ isTransposed: !frame.isTransposed })} />
            )}
            {hint && (
                <MutedText variant="bodySmall" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={styles.hint}>
                    {hint}
                </MutedText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: 12 },
    hint: { width: '100%', marginBottom: 8, textAlign: 'center' },
});
