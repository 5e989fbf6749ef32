import { Linking, StyleSheet } from 'react-native';
import { getPrivacySettings } from '../../api/buildSettings';
import { useNotice } from '../../hooks/useNotice';
import ActionButton from '../ActionButton';

/** Opens the build's privacy policy in the browser. It renders nothing in a build without one. */
export default function PrivacyPolicyLink() {
    const showNotice = useNotice();
    const { privacyPolicyUrl } = getPrivacySettings();
    if (!privacyPolicyUrl) {
        return null;
    }
    return (
        <ActionButton
            variant="text"
            accessibilityRole="link"
            label="Privacy policy"
            style={styles.link}
            onPress={() => Linking.openURL(privacyPolicyUrl).catch(() => showNotice(`Read it at ${privacyPolicyUrl}`))}
        />
    );
}

const styles = StyleSheet.create({
    link: { alignSelf: 'flex-start', marginLeft: -16, marginBottom: -10 },
});
