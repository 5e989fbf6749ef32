import capitalize from 'lodash/capitalize';
import { StyleSheet, View } from 'react-native';
import { BORDER_PALETTES } from '../../engine/frames/frameOptions';
import { palette, sharedStyles } from '../../styles/theme';
import ColorSwatch from '../ColorSwatch';

export default function BorderColorPicker({ value, onChange }) {
    return (
        <View role="radiogroup" aria-label="Border color" style={sharedStyles.row}>
            {Object.entries(BORDER_PALETTES).map(([name, { background }]) => (
                <ColorSwatch
                    key={name}
                    label={capitalize(name)}
                    color={background}
                    ringColor={palette.mint}
                    selected={name === value}
                    style={styles.outlined}
                    onPress={() => onChange(name)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    outlined: { borderWidth: 1, borderColor: palette.mutedOnDark },
});
