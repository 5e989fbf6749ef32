import { useNavigation } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../utilities/useAnnouncement';
import { NoticeContext } from '../utilities/useNotice';
import SheetHost from './SheetHost';

const NOTICE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
// A notice must cover neither the bottom bar nor Camera's shutter.
const BOTTOM_BAR_CLEARANCE = 64;
const SHUTTER_CLEARANCE = 124;

export default function NoticeProvider({ children }) {
    const navigation = useNavigation();
    const [notice, setNotice] = useState(null);
    useAnnouncement(notice?.message);
    const showNotice = useCallback(
        (message, action) => {
            const bottom = navigation.getCurrentRoute()?.name === 'Camera' ? SHUTTER_CLEARANCE : BOTTOM_BAR_CLEARANCE;
            const stackIndex = navigation.getRootState()?.index;
            setNotice(message && { key: uniqueId(), message, action, bottom, stackIndex });
        },
        [navigation],
    );

    // A notice survives going back, but not opening another screen, where its action would be out of context.
    useEffect(() => {
        return navigation.addListener('state', () => {
            const stackIndex = navigation.getRootState()?.index;
            setNotice((current) => (stackIndex > current?.stackIndex ? null : current));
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
                    action={notice.action}
                    duration={notice.action ? ACTION_DURATION_MS : NOTICE_DURATION_MS}
                    onDismiss={() => setNotice(null)}
                    wrapperStyle={{ bottom: notice.bottom }}
                    style={styles.snackbar}
                >
                    {notice.message}
                </Snackbar>
            )}
        </NoticeContext>
    );
}

const styles = StyleSheet.create({
    snackbar: { borderRadius: 12 },
});
