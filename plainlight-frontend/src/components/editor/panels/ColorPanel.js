import { Text } from 'react-native-paper';
import { sharedStyles } from '../../../styles/theme';
import ChoiceChip from '../../ChoiceChip';
import GroupPanel from './GroupPanel';

export default function ColorPanel({ picker }) {
    return (
        <GroupPanel group="color">
            <ChoiceChip
                label={picker.isActive ? 'Cancel' : 'Pick white balance'}
                onPress={() => picker.setIsActive(!picker.isActive)}
            />
            {picker.isActive && (
                <>
                    <Text role="status" variant="bodySmall" style={sharedStyles.fill}>
                        Tap something gray or white
                    </Text>
                    <ChoiceChip label="Use center" onPress={() => picker.pickPoint({ x: 0.5, y: 0.5 })} />
                </>
            )}
        </GroupPanel>
    );
}
