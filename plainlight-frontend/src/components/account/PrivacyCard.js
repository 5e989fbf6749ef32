import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { palette, sharedStyles } from '../../styles/theme';
import MutedText from '../MutedText';
import SectionCard from '../SectionCard';

const TOPICS = [
    {
        icon: 'cellphone',
        title: 'Stays on this phone',
        text: 'Your originals, their locations and your edit history, unless you share or save them.',
    },
    {
        icon: 'creation',
        title: 'Sent when you ask the AI',
        text:
            'A small copy of the photo, its histogram, your slider values, and your words or a small copy of the ' +
            "reference go to Plainlight's AI. The copies carry no location or camera details, and Plainlight keeps " +
            'none of it. Only slider values come back.',
    },
    {
        icon: 'account-outline',
        title: 'Kept with your account',
        text: "Your email address or phone number, your membership and today's number of requests.",
    },
];

export default function PrivacyCard() {
    return (
        <SectionCard title="What is sent where">
            {TOPICS.map(({ icon, title, text }) => (
                <View key={title} style={styles.topic}>
                    <Icon source={icon} size={22} color={palette.muted} />
                    <View style={sharedStyles.fill}>
                        <Text variant="bodyLarge">{title}</Text>
                        <MutedText>{text}</MutedText>
                    </View>
                </View>
            ))}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    topic: { flexDirection: 'row', gap: 12, marginTop: 4 },
});
