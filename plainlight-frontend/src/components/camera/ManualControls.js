import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AUTO_VALUES, MANUAL_DIALS } from '../../camera/manualControls';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { sharedStyles } from '../../styles/theme';
import ChoiceChip from '../ChoiceChip';
import ManualDial from './ManualDial';
import ManualDialTab from './ManualDialTab';

/** The Manual chip beside `children`, or, once it is pressed, the dials in their place. `manual` is null until then. */
export default function ManualControls({ manual, status, onChange, children }) {
    const [selectedName, setSelectedName] = useState('shutterS');
    useDoubleTapGuard(manual === null);

    if (!manual) {
        return (
            <View style={sharedStyles.row}>
                <View style={sharedStyles.fill}>{children}</View>
                <ChoiceChip label="Manual" onPress={() => onChange(AUTO_VALUES)} />
            </View>
        );
    }

    /** Returns a dial's `range` and `value`, both undefined if the lens lacks that dial. */
    function getDialState(name) {
        const range = status.ranges[name];
        const isAuto = manual[name] === null;
        const value = range && (isAuto ? status.values[name] : clamp(manual[name], range.min, range.max));
        return { name, range, value, isAuto };
    }

    return (
        <>
            <ManualDial
                key={selectedName}
                {...getDialState(selectedName)}
                onChange={(value) => onChange((current) => current && { ...current, [selectedName]: value })}
            />
            <View style={[sharedStyles.row, styles.tabRow]}>
                <View role="tablist" aria-label="Manual controls" style={[sharedStyles.fill, sharedStyles.row]}>
                    {Object.keys(MANUAL_DIALS).map((name) => (
                        <ManualDialTab
                            key={name}
                            {...getDialState(name)}
                            isSelected={name === selectedName}
                            onPress={() => setSelectedName(name)}
                        />
                    ))}
                </View>
                <ChoiceChip label="All Auto" onPress={() => onChange(null)} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    tabRow: { minHeight: 56, gap: 4 },
});
