import { useNavigation } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ACTION_NOTICE_DURATION_MS, NOTICE_DURATION_MS, NoticeContext } from '../hooks/useNotice';
import { MIN_TARGET_SIZE, sharedStyles } from '../styles/theme';
import SheetHost from './SheetHost';

const BOTTOM_BAR_CLEARANCE = 64;
// These screens have a control above the usual bar: the import button and the Original/Edited chips.
const BOTTOM_CLEARANCES = { Library: 140, PhotoDetail: 116 };
// Controls fill the lower part of these screens, so a notice goes under the toolbar, and under Camera's menu row.
const TOP_CLEARANCES = { Camera: 100, Editor: 44, Frame: 44 };

function getNoticePosition({ routeName, action }, insets) {
    // No control may cover the photo being edited, so this notice goes over the tab bar.
    if (routeName === 'Editor' && action) {
        return { bottom: 0 };
    }
    return routeName in TOP_CLEARANCES
        ? { top: insets.top + TOP_CLEARANCES[routeName] }
        : { bottom: BOTTOM_CLEARANCES[routeName] ?? BOTTOM_BAR_CLEARANCE };
}

function getCurrentScreen(navigation) {
    return { routeName: navigation.getCurrentRoute()?.name, stackIndex: navigation.getRootState()?.index };
}

export default function NoticeProvider({ children }) {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const [notice, setNotice] = useState(null);
    useAnnouncement(notice?.message);
    const showNotice = useCallback(
        (message, action) =>
            setNotice(message && { key: uniqueId(), message, action, ...getCurrentScreen(navigation) }),
        [navigation],
    );

    // A notice survives going back, but not opening another screen, where its action would be out of context.
    useEffect(() => {
        return navigation.addListener('state', () => {
            const screen = getCurrentScreen(navigation);
            setNotice((current) =>
                !current || screen.stackIndex > current.stackIndex ? null : { ...current, ...screen },
            );
        });
    }, [navigation]);

    return (
        <NoticeContext value={showNotice}>
            {/* Sheets mount in this host, so they can read NoticeContext and a notice draws above them. */}
            <SheetHost>{children}</SheetHost>
            {notice && (
                <Snackbar
                    key={notice.key}
                    visible
                    action={notice.action && { ...notice.action, contentStyle: styles.action }}
                    duration={notice.action ? ACTION_NOTICE_DURATION_MS : NOTICE_DURATION_MS}
                    onDismiss={() => setNotice(null)}
                    wrapperStyle={getNoticePosition(notice, insets)}
                    style={[sharedStyles.column, styles.snackbar]}
                >
                    {notice.message}
                </Snackbar>
            )}
        </NoticeContext>
    );
}

const styles = StyleSheet.create({
    snackbar: { width: '95%', borderRadius: 12 },
    action: { minHeight: MIN_TARGET_SIZE },
});
