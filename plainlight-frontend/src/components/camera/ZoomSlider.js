import { StyleSheet, View } from 'react-native';
import MutedText from '../MutedText';
import Slider from '../slider/Slider';

/** Shows the zoom as a factor, or as a percentage of the range if the camera does not report its factors. */
export default function ZoomSlider({ zoom, capabilities: { zoomRange, isZoomCalibrated }, isRunning, onChange }) {
    function getSliderProps() {
        const { min, max } = zoomRange;
        if (isZoomCalibrated) {
            return { value: zoom, min, max, step: 0.1, defaultValue: 1, unit: '×', onCommit: onChange };
        }
        return {
            value: (100 * (zoom - min)) / (max - min),
            min: 0,
            max: 100,
            step: 1,
            defaultValue: 0,
            unit: '%',
            onCommit: (percent) => onChange(min + (percent / 100) * (max - min)),
        };
    }

    const sliderProps = zoomRange && getSliderProps();
    return (
        <View style={styles.row}>
            {sliderProps && <Slider label="Zoom" canType={false} {...sliderProps} onPreview={sliderProps.onCommit} />}
            {!sliderProps && isRunning && (
                <MutedText style={styles.unavailable}>No zoom with this camera and format</MutedText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 56, justifyContent: 'center', paddingHorizontal: 8 },
    unavailable: { textAlign: 'center' },
});
