import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BAR_FONT_SCALE_LIMIT, palette, sharedStyles } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';
import OverlayLabel from './OverlayLabel';

const INTERRUPTION_MESSAGES = {
    'in-use': 'Another app is using the camera. It resumes when that app is done.',
    'shared-screen': 'The camera works only while Plainlight fills the screen.',
    overheated: 'The phone is too warm. The camera resumes once it cools down.',
    unknown: 'Another app may be using the camera. It resumes as soon as it is free.',
};

/** What the viewfinder says about the camera: why it shows no picture, its badges and the countdown. */
export default function ViewfinderStatus({ isStarting, interruption, isLocked, lacksFix, shutter }) {
    const interruptionMessage = INTERRUPTION_MESSAGES[interruption];
    useAnnouncement(interruptionMessage);
    useAnnouncement(isLocked ? 'Focus and exposure locked' : null);

    if (interruptionMessage) {
        return (
            <View
                accessible
                role="alert"
                aria-live="polite"
                style={[StyleSheet.absoluteFill, sharedStyles.centered, styles.pause]}
            >
                <Icon source="camera-off-outline" size={32} color={palette.white} />
                <Text variant="titleMedium" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
                    Camera paused
                </Text>
                <Text maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={styles.pauseMessage}>
                    {interruptionMessage}
                </Text>
            </View>
        );
    }
    return (
        <>
            {isStarting && <ActivityIndicator aria-label="Starting the camera" />}
            <View style={styles.badges}>
                {isLocked && (
                    <OverlayLabel
                        role="alert"
                        aria-live="polite"
                        text="AE/AF LOCK"
                        color={palette.ink}
                        style={styles.lockBadge}
                    />
                )}
                {shutter.waitingCount > 0 && (
                    <OverlayLabel text={`${formatCount(shutter.waitingCount, 'shot')} waiting`} />
                )}
                {lacksFix && <OverlayLabel text="Location: no fix" />}
            </View>
            {shutter.secondsLeft > 0 && (
                <Text role="timer" aria-live="assertive" variant="displayLarge" style={styles.countdown}>
                    {shutter.secondsLeft}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    pause: { gap: 6, padding: 20, backgroundColor: palette.panel },
    pauseMessage: { textAlign: 'center', color: palette.mutedOnDark },
    badges: { position: 'absolute', top: 14, alignItems: 'center', gap: 6 },
    lockBadge: { borderRadius: 8, paddingHorizontal: 12, paddingVertical: 5, backgroundColor: palette.mint },
    countdown: {
        position: 'absolute',
        top: '20%',
        minWidth: 96,
        padding: 16,
        borderRadius: 48,
        overflow: 'hidden',
        textAlign: 'center',
        backgroundColor: palette.scrim,
    },
});
