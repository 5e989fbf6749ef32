import get from 'lodash/get';
import { buildParams, PARAM_GROUPS, PARAMS_BY_PATH } from 'plainlight-params';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { MIN_TARGET_SIZE, palette, sharedStyles } from '../../../styles/theme';
import CheckboxRow from '../../CheckboxRow';
import { THUMB_SIZE } from '../../slider/SliderTrack';
import { useEditor } from '../useEditor';
import ParamSlider from './ParamSlider';

/** A row that expands to the controls for `paths`. `onExpanded(y)` gives its offset once they are laid out. */
export default function AdvancedControls({ label, paths, captionsByPath, onExpanded }) {
    const { edit, commitEdit } = useEditor();
    const [isExpanded, setIsExpanded] = useState(false);
    const isExpandingRef = useRef(false);
    const isChanged = paths.some((path) => get(edit.params, path) !== PARAMS_BY_PATH[path].defaultValue);

    function toggleExpansion() {
        isExpandingRef.current = !isExpanded;
        setIsExpanded(!isExpanded);
    }

    function handleLayout({ nativeEvent: { layout } }) {
        if (isExpandingRef.current) {
            isExpandingRef.current = false;
            onExpanded(layout.y);
        }
    }

    function renderControl(path) {
        const definition = PARAMS_BY_PATH[path];
        if (!definition.isSwitch) {
            return <ParamSlider key={path} path={path} caption={captionsByPath?.[path]} />;
        }
        return (
            <CheckboxRow
                key={path}
                label="Lightroom style"
                aria-label={`Lightroom style for ${PARAM_GROUPS[definition.group]}`}
                checked={Boolean(get(edit.params, path))}
                style={styles.inset}
                onChange={(isChecked) => commitEdit({ params: buildParams([[path, Number(isChecked)]]) })}
            />
        );
    }

    return (
        <View onLayout={handleLayout}>
            <Pressable
                role="button"
                aria-label={isChanged ? `${label}, changed` : label}
                aria-expanded={isExpanded}
                style={({ pressed }) => [styles.header, styles.inset, pressed && sharedStyles.pressed]}
                onPress={toggleExpansion}
            >
                <Text variant="labelLarge" style={styles.label}>
                    {label}
                </Text>
                {isChanged && <View style={styles.dot} />}
                <View style={styles.chevron}>
                    <Icon source={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color={palette.mutedOnDark} />
                </View>
            </Pressable>
            {isExpanded && paths.map(renderControl)}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TARGET_SIZE },
    inset: { paddingHorizontal: THUMB_SIZE / 2 },
    label: { flexShrink: 1, color: palette.mutedOnDark },
    dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: palette.mint },
    chevron: { marginLeft: 'auto' },
});
