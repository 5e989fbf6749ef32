import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { DEFAULT_FRAME, FRAMES, LAYOUTS } from '../../engine/frames/frameOptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { palette, sharedStyles } from '../../styles/theme';
import CheckboxRow from '../CheckboxRow';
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

function listLayoutOptions(selectedCount) {
    return Object.entries(LAYOUTS).map(([value, { label, photoCount }]) =>
        photoCount > selectedCount
            ? { value, label: `${label} (needs ${photoCount})`, disabled: true }
            : { value, label },
    );
}

/** `draft` comes from `useFrameDraft`. */
export default function FrameControls({ draft, hasUnprintableTitle }) {
    const { frame, changeFrame } = draft;
    const scrollViewRef = useRef(null);
    const titleInputRef = useRef(null);
    useAnnouncement(hasUnprintableTitle ? UNPRINTABLE_MESSAGE : null);
    const changePadding = (paddingPct) => changeFrame({ paddingPct });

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
                onChange={(style) => changeFrame({ ...FRAMES[style], paddingPct: frame.paddingPct })}
            />
            <ChipGroup
                label="Layout"
                options={listLayoutOptions(draft.photoCount)}
                value={frame.layout}
                onChange={(layout) => changeFrame({ layout })}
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
                <BorderColorPicker value={frame.borderColor} onChange={(borderColor) => changeFrame({ borderColor })} />
            </View>
            <View style={styles.titleRow}>
                <InputRow
                    ref={titleInputRef}
                    icon="format-text"
                    label="Your own line"
                    maxLength={MAX_TITLE_LENGTH}
                    returnKeyType="done"
                    value={frame.title}
                    onChangeText={draft.changeTitle}
                />
                {frame.title.trim() !== '' && (
                    <CheckboxRow
                        label="Keep as my signature"
                        checked={draft.isSignature}
                        onChange={draft.changeIsSignature}
                    />
                )}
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
