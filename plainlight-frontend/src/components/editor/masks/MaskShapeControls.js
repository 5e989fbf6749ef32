import { MASK_COMPONENT_TYPES, MASK_MODES } from 'plainlight-params';
import { StyleSheet, View } from 'react-native';
import { getRemovalFields } from '../../../edits/masks/maskChanges';
import { useMenu } from '../../../hooks/useMenu';
import { palette, sharedStyles } from '../../../styles/theme';
import BarButton from '../../BarButton';
import ChipGroup from '../../ChipGroup';
import IconAction from '../../IconAction';
import MutedText from '../../MutedText';
import Slider from '../../slider/Slider';
import { INITIAL_BRUSH } from './useMaskEditor';

const PERCENT = { min: 0, max: 100, step: 1, defaultValue: 50, fillOrigin: 0 };
const FEATHER = { ...PERCENT, label: 'Feather' };
const SLIDERS_BY_TYPE = {
    // Each value of an area's tolerance is a new analysis.
    area: { tolerance: { ...PERCENT, label: 'Reach', step: 5 } },
    color: { tolerance: { ...PERCENT, label: 'Range' } },
    radial: { feather: FEATHER },
    luminance: {
        min: { ...PERCENT, label: 'Darkest', defaultValue: 0, trackColors: ['#000000', palette.white] },
        max: { ...PERCENT, label: 'Brightest', defaultValue: 100, trackColors: ['#000000', palette.white] },
        feather: FEATHER,
    },
};
const BRUSH_SLIDERS = {
    size: { label: 'Size', min: 4, max: 160, step: 1, defaultValue: INITIAL_BRUSH.size, fillOrigin: 4 },
    feather: FEATHER,
};
const ADVICE_BY_TYPE = {
    sky: 'If the selection misses something or takes too much, add or subtract an Area or a Brush.',
    linear: 'Drag the ends to turn or soften the gradient. Drag anywhere else to move it.',
};
const MODE_ICONS = { add: 'plus-circle-outline', subtract: 'minus-circle-outline', intersect: 'set-center' };

function describeComponent({ type, mode, invert }, index) {
    const name = `${invert ? 'inverted ' : ''}${MASK_COMPONENT_TYPES[type]}`;
    return index === 0 ? name : `${MASK_MODES[mode]} ${name}`;
}

/** The parts of the selected mask, the sliders of the selected part, and the ways to combine another with them. */
export default function MaskShapeControls({ maskEditor, onShowBrush, onCombine }) {
    const showMenu = useMenu();
    const { mask, component, componentIndex, brush, commitMask, previewComponent, commitComponent } = maskEditor;
    const typeLabel = MASK_COMPONENT_TYPES[component.type];

    function openPartMenu() {
        const otherModes =
            componentIndex === 0 ? [] : Object.keys(MASK_MODES).filter((mode) => mode !== component.mode);
        showMenu(typeLabel, [
            ...otherModes.map((mode) => ({
                icon: MODE_ICONS[mode],
                label: `${MASK_MODES[mode]} instead`,
                onPress: () => commitComponent({ mode }, `${MASK_MODES[mode]} ${typeLabel}`),
            })),
            {
                icon: 'invert-colors',
                label: 'Invert this part',
                onPress: () => commitComponent({ invert: !component.invert }, `Invert ${typeLabel}`),
            },
            {
                icon: 'delete-outline',
                label: 'Remove this part',
                onPress: () => commitMask(getRemovalFields(mask, componentIndex), `Remove ${typeLabel}`),
            },
        ]);
    }

    function renderComponentSlider([key, control]) {
        return (
            <Slider
                key={key}
                {...control}
                value={component[key]}
                onPreview={(value) => previewComponent({ [key]: value })}
                onCommit={(value) => commitComponent({ [key]: value }, `${control.label} ${value}`)}
            />
        );
    }

    function renderBrushSlider([key, control]) {
        function commitValue(value) {
            maskEditor.updateBrush({ [key]: value });
            onShowBrush(null);
        }
        return (
            <Slider
                key={key}
                {...control}
                value={brush[key]}
                onPreview={(value) => onShowBrush({ ...brush, [key]: value })}
                onCommit={commitValue}
            />
        );
    }

    return (
        <>
            {mask.components.length > 1 && (
                <View style={[sharedStyles.row, styles.partRow]}>
                    <ChipGroup
                        label="Parts"
                        options={mask.components.map((part, index) => ({
                            value: index,
                            label: describeComponent(part, index),
                        }))}
                        value={componentIndex}
                        style={styles.chips}
                        onChange={(index) => maskEditor.selectMask(mask.id, index)}
                    />
                    <IconAction icon="dots-horizontal" label="Part options" onPress={openPartMenu} />
                </View>
            )}
            <View key={componentIndex} style={styles.sliders}>
                {component.type === 'brush' && Object.entries(BRUSH_SLIDERS).map(renderBrushSlider)}
                {Object.entries(SLIDERS_BY_TYPE[component.type] ?? {}).map(renderComponentSlider)}
                {component.type in ADVICE_BY_TYPE && (
                    <MutedText style={styles.advice}>{ADVICE_BY_TYPE[component.type]}</MutedText>
                )}
            </View>
            <View style={[sharedStyles.row, styles.actions]}>
                {Object.entries(MASK_MODES).map(([mode, label]) => (
                    <BarButton
                        key={mode}
                        icon={MODE_ICONS[mode]}
                        label={label}
                        color={palette.white}
                        style={sharedStyles.fill}
                        onPress={() => onCombine(mode)}
                    />
                ))}
                <BarButton
                    role="switch"
                    aria-checked={mask.invert}
                    icon="invert-colors"
                    label="Invert"
                    color={mask.invert ? palette.mint : palette.white}
                    style={sharedStyles.fill}
                    onPress={() => commitMask({ invert: !mask.invert }, 'Invert')}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    partRow: { paddingRight: 6 },
    chips: { flexGrow: 1, flexShrink: 1 },
    sliders: { paddingHorizontal: 12, paddingTop: 2 },
    advice: { paddingHorizontal: 10, paddingVertical: 10 },
    actions: { paddingHorizontal: 8 },
});
