import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import RadioChips from '../../RadioChips';
import CropTools from './CropTools';
import PerspectiveTools from './PerspectiveTools';

const MODES = [
    { value: 'crop', label: 'Crop and rotate' },
    { value: 'perspective', label: 'Perspective' },
];
// That of the taller set of tools, so that the photo stays where it is when the mode changes.
const TOOLS_HEIGHT = 160;

export default function CropPanel({ ratioId, onRatioChange }) {
    const [mode, setMode] = useState('crop');
    return (
        <ScrollView indicatorStyle="white" keyboardShouldPersistTaps="handled">
            <RadioChips label="Crop tools" options={MODES} value={mode} style={styles.modes} onChange={setMode} />
            <View style={styles.tools}>
                {mode === 'crop' ? <CropTools ratioId={ratioId} onRatioChange={onRatioChange} /> : <PerspectiveTools />}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    modes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
    tools: { minHeight: TOOLS_HEIGHT, justifyContent: 'space-between' },
});
