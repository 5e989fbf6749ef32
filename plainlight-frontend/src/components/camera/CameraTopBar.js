import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { palette, sharedStyles } from '../../styles/theme';
import ChipGroup from '../ChipGroup';
import ChoiceChip from '../ChoiceChip';
import IconAction from '../IconAction';
import { CAMERA_MENUS } from '../settings/cameraMenus';

const BAR_HEIGHT = 56;
const CHIP_WIDTH = 56;
const LOCATION_BUTTONS = {
    off: { icon: 'map-marker-off-outline', label: 'Location: Off', color: palette.white },
    'no-fix': { icon: 'map-marker-question-outline', label: 'Location: On, no fix', color: palette.white },
    on: { icon: 'map-marker', label: 'Location: On', color: palette.mint },
};

export default function CameraTopBar({
    controls,
    capabilities,
    location,
    openMenuName,
    onOpenMenuChange,
    onChangeOption,
}) {
    useBackButton(() => onOpenMenuChange(null), openMenuName !== null);

    function renderMenuButton([name, { label, choices }]) {
        const choice = choices.find(({ value }) => value === controls[name]);
        const description = `${label}: ${choice.label}`;
        const toggleMenu = () => onOpenMenuChange(name === openMenuName ? null : name);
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
                    value={controls[name]}
                    onChange={(value) => {
                        onChangeOption(name, value);
                        onOpenMenuChange(null);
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
                <IconAction {...LOCATION_BUTTONS[location.status]} onPress={location.toggleLocation} />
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
