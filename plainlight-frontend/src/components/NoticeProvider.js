import uniqueId from 'lodash/uniqueId';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { NoticeContext } from '../utilities/useNotice';

const NOTICE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

export default function NoticeProvider({ children }) {
    const [notice, setNotice] = useState(null);
    const showNotice = useCallback((message, action) => setNotice({ key: uniqueId(), message, action }), []);
    return (
        <NoticeContext value={showNotice}>
            {/* Sheets mount in this host, so they can read NoticeContext and a notice draws above them. */}
            <Portal.Host>{children}</Portal.Host>
            {notice && (
                <Snackbar
                    key={notice.key}
                    visible
                    action={notice.action}
                    duration={notice.action ? ACTION_DURATION_MS : NOTICE_DURATION_MS}
                    onDismiss={() => setNotice(null)}
                    wrapperStyle={styles.aboveBottomBar}
                    style={styles.snackbar}
                >
                    {notice.message}
                </Snackbar>
            )}
        </NoticeContext>
    );
}

const styles = StyleSheet.create({
    aboveBottomBar: { bottom: 64 },
    snackbar: { borderRadius: 12 },
});
