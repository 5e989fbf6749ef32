import { View } from 'react-native';
import ChoiceChip from './ChoiceChip';

/** Exclusive choices, laid out by `style`. Each option is a `value` and ChoiceChip's props. */
export default function RadioChips({ label, options, value, onChange, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={style}>
            {options.map(({ value: optionValue, ...chipProps }) => (
                <ChoiceChip
                    key={String(optionValue)}
                    {...chipProps}
                    selected={optionValue === value}
                    onPress={() => onChange(optionValue)}
                />
            ))}
        </View>
    );
}
