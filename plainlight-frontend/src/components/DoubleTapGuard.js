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
    const isTouchActiveRef = useRef(false);
    const [blockedStrip, setBlockedStrip] = useState(null);

    const blockSecondTap = useCallback(() => {
        // A change during a touch did not come from a tap, and the strip could take that touch's release.
        if (lastTouchYRef.current !== null && !isTouchActiveRef.current) {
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

    function recordTouchStart({ nativeEvent }) {
        lastTouchYRef.current = nativeEvent.pageY;
        isTouchActiveRef.current = true;
        return false;
    }

    function recordTouchEnd() {
        isTouchActiveRef.current = false;
    }

    return (
        <View
            style={sharedStyles.fill}
            onStartShouldSetResponderCapture={recordTouchStart}
            onTouchEnd={recordTouchEnd}
            onTouchCancel={recordTouchEnd}
            // A mouse sends no touch events.
            onPointerUp={recordTouchEnd}
        >
            <DoubleTapGuardContext value={blockSecondTap}>{children}</DoubleTapGuardContext>
            {blockedStrip && (
                <Pressable
                    testID="double-tap-strip"
                    accessible={false}
                    tabIndex={-1}
                    style={[styles.strip, blockedStrip]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { position: 'absolute', left: 0, right: 0, height: MIN_TARGET_SIZE },
});
