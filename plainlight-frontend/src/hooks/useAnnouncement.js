import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when it appears or changes, because iOS ignores `aria-live` and `role="alert"`. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (Platform.OS === 'ios' && message) {
            AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
        }
    }, [message]);
}
