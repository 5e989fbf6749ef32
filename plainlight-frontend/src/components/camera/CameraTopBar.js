import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { palette, sharedStyles } from '../../styles/theme';
import ChipGroup from '../ChipGroup';
import ChoiceChip from '../ChoiceChip';
import IconAction from '../IconAction';
import { CAMERA_MENUS } from '../settings/cameraMenus';
import { useLocationTagging } from './useLocationTagging';

const BAR_HEIGHT = 56;
const CHIP_WIDTH = 56;

export default function CameraTopBar({ options, capabilities, isScreenActive, onChangeOption }) {
    const [openMenuName, setOpenMenuName] = useState(null);
    const { isLocationOn, toggleLocation } = useLocationTagging(isScreenActive);
    useBackButton(() => setOpenMenuName(null), isScreenActive && openMenuName !== null);

    function renderMenuButton([name, { label, choices }]) {
        const choice = choices.find(({ value }) => value === options[name]);
        const description = `${label}: ${choice.label}`;
        const toggleMenu = () => setOpenMenuName(name === openMenuName ? null : name);
        if (!choice.icon) {
            return (
                <ChoiceChip
                    key={name}
                    label={choice.label}
                    accessibilityLabel={description}
                    width={CHIP_WIDTH}
                    onPress={toggleMenu}
                />
            );
        }
        return (
            <IconAction
                key={name}
                icon={choice.icon}
                label={description}
                color={choice === choices[0] ? palette.white : palette.mint}
                disabled={name === 'flash' && !capabilities.hasFlash}
                onPress={toggleMenu}
            />
        );
    }

    function renderMenu(name) {
        const { label, choices } = CAMERA_MENUS[name];
        const isSupported = (value) => name !== 'format' || capabilities.formats.includes(value);
        return (
            <View style={styles.menu}>
                <ChipGroup
                    label={label}
                    options={choices.map((choice) => ({ ...choice, disabled: !isSupported(choice.value) }))}
                    value={options[name]}
                    onChange={(value) => {
                        onChangeOption(name, value);
                        setOpenMenuName(null);
                    }}
                />
            </View>
        );
    }

    // The menu is the bar's sibling, because Android neither scrolls nor reads out a view outside its parent's bounds.
    return (
        <>
            <View style={[sharedStyles.column, sharedStyles.row, styles.bar]}>
                {Object.entries(CAMERA_MENUS).map(renderMenuButton)}
                <IconAction
                    icon={isLocationOn ? 'map-marker' : 'map-marker-off-outline'}
                    label={`Location: ${isLocationOn ? 'On' : 'Off'}`}
                    color={isLocationOn ? palette.mint : palette.white}
                    onPress={toggleLocation}
                />
            </View>
            {openMenuName && renderMenu(openMenuName)}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { height: BAR_HEIGHT, justifyContent: 'space-between', paddingHorizontal: 2 },
    menu: {
        position: 'absolute',
        zIndex: 1,
        top: BAR_HEIGHT,
        width: '100%',
        alignItems: 'center',
        paddingBottom: 4,
        backgroundColor: palette.darkroom,
    },
});
