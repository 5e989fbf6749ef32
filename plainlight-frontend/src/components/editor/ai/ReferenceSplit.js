import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { sharedStyles } from '../../../styles/theme';
import MutedText from '../../MutedText';

/**
 * Shares its area equally between `children`, which show a photo of `photoAspect`, and an imitation's reference, in
 * the direction that leaves the photo larger. Without a `uri`, `children` have all of it.
 */
export default function ReferenceSplit({ uri, photoAspect, children }) {
    const [{ width, height }, handleLayout] = useLayoutSize();
    const flexDirection = uri && photoAspect < width / height ? 'row' : 'column';
    return (
        <View style={[styles.split, { flexDirection }]} onLayout={handleLayout}>
            {uri ? (
                <View style={sharedStyles.fill}>
                    <MutedText variant="bodySmall" style={styles.caption}>
                        Reference
                    </MutedText>
                    <Image
                        alt="Reference photo"
                        source={uri}
                        contentFit="contain"
                        cachePolicy="none"
                        style={sharedStyles.fill}
                    />
                </View>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    split: { flex: 1, gap: 4 },
    caption: { textAlign: 'center' },
});
