import { useCallback, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { DoubleTapGuardContext } from '../hooks/useDoubleTapGuard';
import { MIN_TARGET_SIZE, sharedStyles } from '../styles/theme';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * When a screen or a sheet opens or closes, the second tap of a double tap lands on whichever control is now under
 * the finger. On behalf of `useDoubleTapGuard`, this briefly covers the strip of the screen that the first tap touched.
 */
export default function DoubleTapGuard({ children }) {
    const lastTouchYRef = useRef(null);
    const [blockedStrip, setBlockedStrip] = useState(null);

    const blockSecondTap = useCallback(() => {
        if (lastTouchYRef.current !== null) {
            setBlockedStrip({ top: lastTouchYRef.current - MIN_TARGET_SIZE / 2 });
        }
    }, []);

    useEffect(() => {
        if (!blockedStrip) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setBlockedStrip(null), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [blockedStrip]);

    function recordTouch({ nativeEvent }) {
        lastTouchYRef.current = nativeEvent.pageY;
        return false;
    }

    return (
        <View style={sharedStyles.fill} onStartShouldSetResponderCapture={recordTouch}>
            <DoubleTapGuardContext value={blockSecondTap}>{children}</DoubleTapGuardContext>
            {blockedStrip && <Pressable accessible={false} tabIndex={-1} style={[styles.strip, blockedStrip]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { position: 'absolute', left: 0, right: 0, height: MIN_TARGET_SIZE },
});
