import { View } from 'react-native';
import { palette, sharedStyles } from '../../../styles/theme';
import BarButton from '../../BarButton';

/** A row of buttons. Each of `actions` holds BarButton's props. */
export default function CropActions({ actions }) {
    return (
        <View style={sharedStyles.row}>
            {actions.map((action) => (
                <BarButton key={action.label} color={palette.white} style={sharedStyles.fill} {...action} />
            ))}
        </View>
    );
}
