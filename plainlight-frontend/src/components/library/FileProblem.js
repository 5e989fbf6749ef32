import { View } from 'react-native';
import { Text } from 'react-native-paper';
import MutedText from '../MutedText';

export default function FileProblem({ name, reason }) {
    return (
        <View>
            <Text variant="titleSmall">{name}</Text>
            <MutedText>{reason}</MutedText>
        </View>
    );
}
