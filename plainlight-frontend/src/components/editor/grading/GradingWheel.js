import { GRADING_ZONES } from 'plainlight-params';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import { convertToDegrees, convertToRadians } from '../../../utilities/angles';
import { formatHslColor } from '../panels/trackColors';
import { useEditGesture } from '../useEditGesture';
import { useEditor } from '../useEditor';
import { useLiveSharedValue } from '../useLiveSharedValue';
import WheelDisc from './WheelDisc';

const MAX_SATURATION = 100;

/** Returns the offset of a color from the center of a wheel. Hue 0 points right, and hue grows counterclockwise. */
function getWheelOffset({ hue, sat }, radius) {
    const distance = (sat / MAX_SATURATION) * radius;
    const angle = convertToRadians(hue);
    return { x: distance * Math.cos(angle), y: -distance * Math.sin(angle) };
}

/** The inverse of `getWheelOffset`. An offset beyond the rim gives full saturation. */
function getWheelColor({ x, y }, radius) {
    return {
        hue: Math.round(convertToDegrees(Math.atan2(-y, x)) + 360) % 360,
        sat: Math.round(Math.min(1, Math.hypot(x, y) / radius) * MAX_SATURATION),
    };
}

/** The color wheel of one zone. Screen readers use the sliders beside it. */
export default function GradingWheel({ zone, radius }) {
    const { edit, commitEdit } = useEditor();
    const step = { kind: 'manual', note: `${GRADING_ZONES[zone]} color` };
    const buildChanges = (color) => ({ params: { grading: { [zone]: color } } });

    // A touch near the thumb moves it from where it is, so the finger need not hide it. Any other touch places it.
    function startDrag({ x, y }) {
        const thumbOffset = getWheelOffset(edit.params.grading[zone], radius);
        const touchOffset = { x: x - radius, y: y - radius };
        const isNearThumb =
            Math.hypot(touchOffset.x - thumbOffset.x, touchOffset.y - thumbOffset.y) <= MIN_TARGET_SIZE / 2;
        const origin = isNearThumb ? thumbOffset : touchOffset;
        return {
            step,
            tapChanges: isNearThumb ? null : buildChanges(getWheelColor(touchOffset, radius)),
            getChanges: (translation) =>
                buildChanges(getWheelColor({ x: origin.x + translation.x, y: origin.y + translation.y }, radius)),
        };
    }

    const gesture = useEditGesture({
        startDrag,
        onDoubleTap: () => commitEdit(buildChanges({ hue: 0, sat: 0 }), step),
    });

    const selectThumb = useCallback(
        ({ params }) => {
            const color = params.grading[zone];
            return {
                ...getWheelOffset(color, radius),
                backgroundColor: formatHslColor(color.hue, Math.round(color.sat)),
            };
        },
        [radius, zone],
    );
    const thumb = useLiveSharedValue(selectThumb);
    const thumbStyle = useAnimatedStyle(() => {
        const { x, y, backgroundColor } = thumb.get();
        return { backgroundColor, transform: [{ translateX: x }, { translateY: y }] };
    });

    return (
        <GestureDetector gesture={gesture}>
            <View testID={`wheel-${zone}`} style={[sharedStyles.centered, { width: 2 * radius, height: 2 * radius }]}>
                <WheelDisc radius={radius} />
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    thumb: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: palette.white },
});
