import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { palette, sharedStyles } from '../../../styles/theme';
import MutedText from '../../MutedText';

/** A status inside the panel. `icon` is an icon name or a render function, and `children` follow the text. */
export default function AiMessage({ icon, title, message, children }) {
    useAnnouncement(title);
    return (
        <View style={styles.block}>
            <View role="alert" aria-live="polite" style={styles.row}>
                <Icon source={icon} size={24} color={palette.mint} />
                <View style={sharedStyles.fill}>
                    <Text variant="titleMedium">{title}</Text>
                    {message ? <MutedText>{message}</MutedText> : null}
                </View>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    block: { gap: 10, paddingTop: 8 },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
});
