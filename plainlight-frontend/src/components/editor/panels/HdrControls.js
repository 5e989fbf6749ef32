import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { HDR_AMOUNT } from '../../../edits/editSchema';
import CheckboxRow from '../../CheckboxRow';
import Slider from '../../slider/Slider';
import { useEditor } from '../useEditor';

/** The canvas cannot show HDR, so the amount comes with `overlay`, from `useHdrOverlay`. */
export default function HdrControls({ overlay }) {
    const { edit, previewEdit, commitEdit } = useEditor();
    return (
        <>
            <Slider
                {...HDR_AMOUNT}
                value={edit.hdrAmount}
                onPreview={(hdrAmount) => previewEdit({ hdrAmount })}
                onCommit={(hdrAmount) => commitEdit({ hdrAmount }, { kind: 'manual', note: HDR_AMOUNT.label })}
            />
            <CheckboxRow
                label="Show where HDR shines"
                checked={overlay.isOn}
                style={styles.row}
                onChange={overlay.setIsOn}
            >
                {overlay.isOn && !overlay.gainMap && <ActivityIndicator size={18} aria-label="Loading HDR" />}
            </CheckboxRow>
        </>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 8 },
});
