import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import { DEFAULT_FRAME, FRAME_STYLES, isLayoutAvailable, LAYOUTS } from '../../engine/frames/frameOptions';
import { palette, sharedStyles } from '../../styles/theme';
import ChipGroup from '../ChipGroup';
import Slider from '../slider/Slider';
import BorderColorPicker from './BorderColorPicker';

const MAX_PADDING_PCT = 20;
const MAX_TITLE_LENGTH = 60;

function listOptions(table) {
    return Object.entries(table).map(([value, { label }]) => ({ value, label }));
}

/** `onChange` receives a partial frame. `photoCount` is the size of the whole selection. */
export default function FrameControls({ frame, photoCount, hasUnprintableTitle, onChange }) {
    const scrollViewRef = useRef(null);
    const titleInputRef = useRef(null);
    const layoutOptions = listOptions(LAYOUTS).filter(({ value }) => isLayoutAvailable(value, photoCount));
    const changePadding = (paddingPct) => onChange({ paddingPct });

    // The keyboard shrinks the panel on a small screen, which would hide its last row.
    function revealFocusedTitle() {
        if (titleInputRef.current?.isFocused()) {
            scrollViewRef.current.scrollToEnd();
        }
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.panel}
            contentContainerStyle={styles.content}
            onLayout={revealFocusedTitle}
        >
            <ChipGroup
                label="Frame style"
                options={listOptions(FRAME_STYLES)}
                value={frame.style}
                onChange={(style) => onChange({ style })}
            />
            <ChipGroup
                label="Layout"
                options={layoutOptions}
                value={frame.layout}
                onChange={(layout) => onChange({ layout })}
            />
            <View style={styles.borderRow}>
                <View style={sharedStyles.fill}>
                    <Slider
                        label="Border"
                        value={frame.paddingPct}
                        min={0}
                        max={MAX_PADDING_PCT}
                        step={1}
                        defaultValue={DEFAULT_FRAME.paddingPct}
                        unit="%"
                        onPreview={changePadding}
                        onCommit={changePadding}
                    />
                </View>
                <BorderColorPicker value={frame.borderColor} onChange={(borderColor) => onChange({ borderColor })} />
            </View>
            <TextInput
                ref={titleInputRef}
                mode="outlined"
                dense
                label="Your own line (optional)"
                aria-label="Your own line"
                maxLength={MAX_TITLE_LENGTH}
                returnKeyType="done"
                outlineColor={palette.track}
                value={frame.title}
                style={styles.titleInput}
                onChangeText={(title) => onChange({ title })}
            />
            {hasUnprintableTitle && (
                <HelperText role="alert">Characters that can’t be printed are left out.</HelperText>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 0, borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: palette.panel },
    content: { paddingTop: 10, paddingBottom: 12 },
    borderRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
    titleInput: { marginHorizontal: 16, backgroundColor: palette.panel },
});
