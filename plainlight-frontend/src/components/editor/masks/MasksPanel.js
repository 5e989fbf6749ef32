import { MASK_COMPONENT_TYPES, MASK_MODES } from 'plainlight-params';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createMask, getMaskLimitMessage } from '../../../edits/masks/maskChanges';
import { createComponent } from '../../../edits/masks/maskShapes';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { sharedStyles } from '../../../styles/theme';
import ChipGroup from '../../ChipGroup';
import IconAction from '../../IconAction';
import { useAnalysisTask } from '../useAnalysisTask';
import { useEditor } from '../useEditor';
import MaskAdjustments from './MaskAdjustments';
import MaskShapeControls from './MaskShapeControls';
import MaskTypePicker from './MaskTypePicker';
import MaskViewBar from './MaskViewBar';
import { useMaskMenu } from './useMaskMenu';

const NEW_MASK = 'new';
// These types are of no use until their own sliders have been seen.
const TYPES_THAT_OPEN_SHAPE = ['brush', 'luminance'];

function getPickerTitle(target, mask) {
    if (!mask) {
        return 'Adjust part of the photo';
    }
    const titles = {
        add: `Add to ${mask.name}`,
        subtract: `Subtract from ${mask.name}`,
        intersect: `Intersect ${mask.name} with`,
    };
    return titles[target] ?? 'New mask';
}

export default function MasksPanel({ maskEditor, maskTool }) {
    const { engine } = useServices();
    const { photo, source, edit } = useEditor();
    const showNotice = useNotice();
    const { isRunning, runTask } = useAnalysisTask();
    const { openMenu, sheet } = useMaskMenu(maskEditor);
    // While a type is being picked: NEW_MASK, or the mode in which the component joins the selected mask.
    const [pickerTarget, setPickerTarget] = useState(null);
    const { mask, view } = maskEditor;

    function commitComponent(component) {
        if (!mask || pickerTarget === NEW_MASK) {
            const masks = createMask(edit.masks, component);
            maskEditor.selectMask(masks.at(-1).id);
            return maskEditor.commitMasks(masks, `New mask: ${masks.at(-1).name}`);
        }
        maskEditor.selectMask(mask.id, mask.components.length);
        const change = `${MASK_MODES[pickerTarget]} ${MASK_COMPONENT_TYPES[component.type]}`;
        return maskEditor.commitMask(
            { components: [...mask.components, { ...component, mode: pickerTarget }] },
            change,
        );
    }

    const addComponent = useStableCallback((type) => {
        if (commitComponent(createComponent(type, photo, maskTool.getVisiblePoint))) {
            const isRefinement = Boolean(mask) && pickerTarget !== NEW_MASK;
            maskEditor.setView(isRefinement || TYPES_THAT_OPEN_SHAPE.includes(type) ? 'shape' : 'adjust');
            maskEditor.updateBrush({ erase: false });
            setPickerTarget(null);
        }
    });

    function pickType(type) {
        if (type === 'sky') {
            runTask(
                (signal) => engine.hasSky(source, { signal }),
                (hasSky) => (hasSky ? addComponent(type) : showNotice('No sky found')),
            );
        } else {
            addComponent(type);
        }
    }

    function startNewMask() {
        const limitMessage = getMaskLimitMessage(createMask(edit.masks, { type: 'sky' }));
        if (limitMessage) {
            showNotice(limitMessage);
        } else {
            setPickerTarget(NEW_MASK);
        }
    }

    function selectMask(id) {
        maskEditor.selectMask(id);
        maskEditor.flashTint();
    }

    if (!mask || pickerTarget) {
        return (
            <MaskTypePicker
                title={getPickerTitle(pickerTarget, mask)}
                isBusy={isRunning}
                onPick={pickType}
                onCancel={mask && (() => setPickerTarget(null))}
            />
        );
    }

    const maskOptions = edit.masks.map(({ id, name, hidden }) => ({
        value: id,
        label: hidden ? `${name} (hidden)` : name,
    }));
    return (
        <>
            <View style={[sharedStyles.row, styles.maskRow]}>
                <ChipGroup
                    label="Masks"
                    options={maskOptions}
                    value={mask.id}
                    style={styles.chips}
                    onChange={selectMask}
                />
                <IconAction icon="plus" label="New mask" onPress={startNewMask} />
                <IconAction icon="dots-horizontal" label="Mask options" onPress={openMenu} />
            </View>
            <MaskViewBar maskEditor={maskEditor} onSelectCenter={() => maskTool.tool.onTapPoint({ x: 0.5, y: 0.5 })} />
            <ScrollView key={`${mask.id} ${view}`} indicatorStyle="white" keyboardShouldPersistTaps="handled">
                {view === 'adjust' ? (
                    <MaskAdjustments maskEditor={maskEditor} />
                ) : (
                    <MaskShapeControls
                        maskEditor={maskEditor}
                        onShowBrush={maskTool.showBrush}
                        onCombine={setPickerTarget}
                    />
                )}
            </ScrollView>
            {sheet}
        </>
    );
}

const styles = StyleSheet.create({
    maskRow: { paddingRight: 6 },
    chips: { flexGrow: 1, flexShrink: 1 },
});
