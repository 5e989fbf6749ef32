import { Text } from 'react-native-paper';

export default function AiPanel() {
    return <Text variant="titleMedium">AI is unavailable</Text>;
}
