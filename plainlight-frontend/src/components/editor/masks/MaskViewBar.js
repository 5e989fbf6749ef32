import { useCallback } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useServices } from '../../../hooks/useServices';
import { BAR_FONT_SCALE_LIMIT, MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import RadioChips from '../../RadioChips';
import { useEditor } from '../useEditor';

const VIEW_LABELS = { adjust: 'Adjust', shape: 'Shape' };
const BRUSH_MODES = [
    { value: false, label: 'Paint' },
    { value: true, label: 'Erase' },
];
const TAP_HINTS = {
    area: { first: 'Tap something in the photo', next: 'Tap to add more' },
    color: { first: 'Tap a color in the photo', next: 'Tap to add a color' },
};
const SELECT_CENTER_ACTIONS = [{ name: 'Select the center', label: 'Select the center' }];

/** Switches between a mask's sliders and its shape, and says what a touch on the photo does. */
export default function MaskViewBar({ maskEditor, onSelectCenter }) {
    const { engine } = useServices();
    const { source } = useEditor();
    const { component, view, setView, brush, updateBrush } = maskEditor;
    // A pasted Sky mask may be on a photo without one.
    const isSky = component.type === 'sky';
    const { value: lacksSky } = useAsyncValue(
        useCallback(async () => isSky && !(await engine.hasSky(source)), [engine, isSky, source]),
    );
    const isAwaitingTap = component.points?.length === 0;
    const tapHint = TAP_HINTS[component.type]?.[isAwaitingTap ? 'first' : 'next'];
    const hint = isSky && lacksSky ? 'No sky found' : tapHint;
    useAnnouncement(hint);

    function renderTab([id, label]) {
        return (
            <Pressable
                key={id}
                role="tab"
                aria-selected={id === view}
                style={({ pressed }) => [
                    styles.tab,
                    id === view && styles.selectedTab,
                    pressed && sharedStyles.pressed,
                ]}
                onPress={() => setView(id)}
            >
                <Text
                    variant="labelLarge"
                    maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                    style={id !== view && styles.muted}
                >
                    {label}
                </Text>
            </Pressable>
        );
    }

    return (
        <View style={[sharedStyles.row, styles.bar]}>
            <View role="tablist" aria-label="Mask view" style={styles.group}>
                {Object.entries(VIEW_LABELS).map(renderTab)}
            </View>
            {component.type === 'brush' && (
                <RadioChips
                    label="Brush mode"
                    options={BRUSH_MODES}
                    value={brush.erase}
                    style={styles.group}
                    onChange={(erase) => updateBrush({ erase })}
                />
            )}
            {hint && (
                <Text
                    variant="bodySmall"
                    maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                    accessibilityActions={tapHint ? SELECT_CENTER_ACTIONS : []}
                    style={[styles.hint, !isAwaitingTap && styles.muted]}
                    onAccessibilityAction={onSelectCenter}
                >
                    {hint}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        justifyContent: 'space-between',
        marginHorizontal: 14,
        borderBottomWidth: 1,
        borderBottomColor: palette.control,
    },
    group: { flexDirection: 'row', gap: 4 },
    tab: {
        justifyContent: 'center',
        minHeight: MIN_TARGET_SIZE,
        paddingHorizontal: 6,
        borderBottomWidth: 2,
        borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: palette.mint },
    hint: { flex: 1, marginLeft: 8, textAlign: 'right', color: palette.mint },
    muted: { color: palette.mutedOnDark },
});
