import findLast from 'lodash/findLast';
import round from 'lodash/round';
import { StyleSheet } from 'react-native';
import ChipGroup from '../ChipGroup';

/** One chip for each lens. The chip of the lens in use shows the current zoom factor. */
export default function LensChips({ zoom, capabilities, onChange }) {
    const { lensFactors, isZoomCalibrated } = capabilities;
    const roundedZoom = round(zoom, 1);
    const lensInUse = findLast(lensFactors, (factor) => round(factor, 1) <= roundedZoom);
    const selectedFactor = isZoomCalibrated ? lensInUse : roundedZoom;
    const options = lensFactors.map((factor) => ({
        value: factor,
        label: `${factor === selectedFactor ? roundedZoom : round(factor, 1)}×`,
    }));
    return <ChipGroup label="Lens" options={options} value={selectedFactor} onChange={onChange} style={styles.chips} />;
}

const styles = StyleSheet.create({
    chips: { position: 'absolute', bottom: 6, alignSelf: 'center', maxWidth: '100%' },
});
