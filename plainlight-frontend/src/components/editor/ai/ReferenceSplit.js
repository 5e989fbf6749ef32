import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { BAR_FONT_SCALE_LIMIT } from '../../../styles/theme';
import MutedText from '../../MutedText';

/**
 * Shares its area equally between `children`, which show a photo of `photoAspect`, and an imitation's reference, in
 * the direction that leaves the photo larger. Without a `uri`, `children` have all of it.
 */
export default function ReferenceSplit({ uri, photoAspect, children }) {
    const [{ width, height }, handleLayout] = useLayoutSize();
    const [aspectRatio, setAspectRatio] = useState(photoAspect);
    const flexDirection = uri && photoAspect < width / height ? 'row' : 'column';
    return (
        <View style={[styles.split, { flexDirection }]} onLayout={handleLayout}>
            {uri ? (
                <View style={styles.reference}>
                    <MutedText variant="bodySmall" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
                        Reference
                    </MutedText>
                    <Image
                        accessible
                        accessibilityLabel="Reference photo"
                        source={uri}
                        contentFit="contain"
                        cachePolicy="none"
                        style={[styles.image, { aspectRatio }]}
                        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                    />
                </View>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    split: { flex: 1, gap: 4 },
    reference: { flex: 1, justifyContent: 'center', alignItems: 'center', overflow: 'hidden' },
    image: { flexShrink: 1, width: '100%', minHeight: 0 },
});
