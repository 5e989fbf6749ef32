import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useServices } from '../../hooks/useServices';
import { palette, sharedStyles } from '../../styles/theme';
import MutedText from '../MutedText';
import SectionCard from '../SectionCard';
import { formatAiRecipients } from './accountText';
import PrivacyPolicyLink from './PrivacyPolicyLink';

const PHONE_TOPIC = {
    icon: 'cellphone',
    title: 'Stays on this phone',
    text: 'Your originals, their locations and your edit history, unless you share, save or back them up.',
};
const AI_TOPICS = [
    {
        icon: 'creation',
        title: 'Sent when you ask the AI',
        text:
            'A small copy of the photo, its histogram, your sliders and masks, and your words or a small copy of ' +
            `the reference go to ${formatAiRecipients()}. The copies carry no location or camera details, and ` +
            'Plainlight keeps none of it. Only slider values and masks come back.',
    },
    {
        icon: 'account-outline',
        title: 'Kept with your account',
        text: "Your email address or phone number, your membership and today's number of requests.",
    },
];

export default function PrivacyCard() {
    const { aiService } = useServices();
    const topics = aiService ? [PHONE_TOPIC, ...AI_TOPICS] : [PHONE_TOPIC];
    return (
        <SectionCard title="What is sent where">
            {topics.map(({ icon, title, text }) => (
                <View key={title} style={styles.topic}>
                    <Icon source={icon} size={22} color={palette.muted} />
                    <View style={sharedStyles.fill}>
                        <Text variant="bodyLarge">{title}</Text>
                        <MutedText>{text}</MutedText>
                    </View>
                </View>
            ))}
            <PrivacyPolicyLink />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    topic: { flexDirection: 'row', gap: 12, marginTop: 4 },
});
