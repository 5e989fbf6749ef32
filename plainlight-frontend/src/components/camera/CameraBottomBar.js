import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sharedStyles } from '../../styles/theme';
import IconAction from '../IconAction';
import LibraryButton from './LibraryButton';
import ShutterButton from './ShutterButton';

const SHORT_SCREEN_HEIGHT = 700;

export default function CameraBottomBar({ shutter, position, canSwitchPosition, onChangePosition }) {
    const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
    const otherPosition = position === 'back' ? 'front' : 'back';
    // The way back stays open when the front camera fails to start.
    const isSwitchEnabled = !shutter.isCapturing && (canSwitchPosition || position === 'front');
    return (
        <View style={[sharedStyles.column, sharedStyles.row, isShortScreen ? styles.short : styles.tall]}>
            <View style={styles.slot}>
                <LibraryButton />
            </View>
            <View style={styles.slot}>
                <ShutterButton shutter={shutter} />
            </View>
            <View style={styles.slot}>
                <IconAction
                    icon="camera-flip-outline"
                    size={28}
                    label={`Switch to ${otherPosition} camera`}
                    disabled={!isSwitchEnabled}
                    onPress={() => onChangePosition(otherPosition)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    short: { height: 90 },
    tall: { height: 124 },
    slot: { flex: 1, alignItems: 'center' },
});
