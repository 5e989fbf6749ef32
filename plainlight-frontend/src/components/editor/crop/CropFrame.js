import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../../styles/theme';
import { useLiveSharedValue } from '../useLiveSharedValue';

// Longer than any screen; the stage clips the excess.
const SCRIM_EXTENT = 1500;
const SCRIM_COLOR = `${palette.darkroom}B0`;
const GRID_COLOR = `${palette.white}70`;
const CORNER_THICKNESS = 3;

const selectCropRect = (edit) => edit.cropRect;

/** The live crop's outline, thirds grid and corners, with the photo dimmed around it. `children` are laid over it. */
export default function CropFrame({ width, height, children }) {
    const cropRect = useLiveSharedValue(selectCropRect);
    const frameStyle = useAnimatedStyle(() => {
        const { x, y, w, h } = cropRect.get();
        return { left: x * width, top: y * height, width: w * width, height: h * height };
    });
    return (
        <Animated.View testID="crop-frame" style={[styles.frame, frameStyle]}>
            <View style={[styles.scrim, styles.scrimAbove]} />
            <View style={[styles.scrim, styles.scrimBelow]} />
            <View style={[styles.scrim, styles.scrimLeft]} />
            <View style={[styles.scrim, styles.scrimRight]} />
            <View style={[styles.grid, styles.middleColumn]} />
            <View style={[styles.grid, styles.middleRow]} />
            <View style={[StyleSheet.absoluteFill, styles.outline]} />
            <View style={[styles.corner, styles.topCorner, styles.leftCorner]} />
            <View style={[styles.corner, styles.topCorner, styles.rightCorner]} />
            <View style={[styles.corner, styles.bottomCorner, styles.leftCorner]} />
            <View style={[styles.corner, styles.bottomCorner, styles.rightCorner]} />
            {children}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute' },
    scrim: { position: 'absolute', backgroundColor: SCRIM_COLOR },
    scrimAbove: { bottom: '100%', height: SCRIM_EXTENT, left: -SCRIM_EXTENT, right: -SCRIM_EXTENT },
    scrimBelow: { top: '100%', height: SCRIM_EXTENT, left: -SCRIM_EXTENT, right: -SCRIM_EXTENT },
    scrimLeft: { right: '100%', width: SCRIM_EXTENT, top: 0, bottom: 0 },
    scrimRight: { left: '100%', width: SCRIM_EXTENT, top: 0, bottom: 0 },
    grid: { position: 'absolute', borderColor: GRID_COLOR },
    middleColumn: { left: '33.3%', right: '33.3%', top: 0, bottom: 0, borderLeftWidth: 1, borderRightWidth: 1 },
    middleRow: { top: '33.3%', bottom: '33.3%', left: 0, right: 0, borderTopWidth: 1, borderBottomWidth: 1 },
    outline: { borderWidth: 1, borderColor: palette.white },
    corner: { position: 'absolute', width: 20, height: 20, borderColor: palette.white },
    topCorner: { top: -CORNER_THICKNESS, borderTopWidth: CORNER_THICKNESS },
    bottomCorner: { bottom: -CORNER_THICKNESS, borderBottomWidth: CORNER_THICKNESS },
    leftCorner: { left: -CORNER_THICKNESS, borderLeftWidth: CORNER_THICKNESS },
    rightCorner: { right: -CORNER_THICKNESS, borderRightWidth: CORNER_THICKNESS },
});
