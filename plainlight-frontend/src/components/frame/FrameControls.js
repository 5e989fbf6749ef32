import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { DEFAULT_FRAME, FRAMES, isLayoutAvailable, LAYOUTS } from '../../engine/frames/frameOptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { palette, sharedStyles } from '../../styles/theme';
import ChipGroup from '../ChipGroup';
import InputRow from '../InputRow';
import Slider from '../slider/Slider';
import BorderColorPicker from './BorderColorPicker';

const UNPRINTABLE_MESSAGE = "Characters that can't be printed are left out.";

const MAX_PADDING_PCT = 20;
const MAX_TITLE_LENGTH = 60;
const STYLE_OPTIONS = [
    { value: 'white', label: 'White border' },
    { value: 'film', label: 'Film strip' },
    { value: 'exif', label: 'EXIF caption' },
];
const LAYOUT_OPTIONS = Object.entries(LAYOUTS).map(([value, { label }]) => ({ value, label }));

/** `onChange` receives a partial frame. `photoCount` is the size of the whole selection. */
export default function FrameControls({ frame, photoCount, hasUnprintableTitle, onChange }) {
    const scrollViewRef = useRef(null);
    const titleInputRef = useRef(null);
    useAnnouncement(hasUnprintableTitle ? UNPRINTABLE_MESSAGE : null);
    const layoutOptions = LAYOUT_OPTIONS.filter(({ value }) => isLayoutAvailable(value, photoCount));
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
            contentContainerStyle={[sharedStyles.column, styles.content]}
            onLayout={revealFocusedTitle}
        >
            <ChipGroup
                label="Frame style"
                options={STYLE_OPTIONS}
                value={frame.style}
                onChange={(style) => onChange({ ...FRAMES[style], paddingPct: frame.paddingPct })}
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
            <View style={styles.titleRow}>
                <InputRow
                    ref={titleInputRef}
                    icon="format-text"
                    label="Your own line"
                    maxLength={MAX_TITLE_LENGTH}
                    returnKeyType="done"
                    value={frame.title}
                    onChangeText={(title) => onChange({ title })}
                />
            </View>
            {hasUnprintableTitle && (
                <HelperText role="alert" accessibilityLiveRegion="polite">
                    {UNPRINTABLE_MESSAGE}
                </HelperText>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 0, borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: palette.panel },
    content: { paddingTop: 10, paddingBottom: 12 },
    borderRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
    titleRow: { paddingHorizontal: 14 },
});
