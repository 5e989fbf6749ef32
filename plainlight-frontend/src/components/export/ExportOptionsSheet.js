import compact from 'lodash/compact';
import isMatch from 'lodash/isMatch';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { DEFAULT_EXPORT_OPTIONS, ORIGINAL_FORMAT } from '../../photos/export/exportFiles';
import { sharedStyles } from '../../styles/theme';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import MutedText from '../MutedText';
import SwitchSetting from '../settings/SwitchSetting';
import { useSettings } from '../settings/useSettings';
import ExportSizeText from './ExportSizeText';
import OptionChips from './OptionChips';

const RENDERED_FORMAT_OPTIONS = [
    { value: 'jpeg', label: 'JPEG' },
    { value: 'png', label: 'PNG' },
];
const FORMAT_OPTIONS = [...RENDERED_FORMAT_OPTIONS, { value: ORIGINAL_FORMAT, label: 'Original file' }];
const SIZES = [
    { label: 'Full', limits: { longEdge: null, maxWidth: null } },
    ...[4096, 2048, 1080].map((longEdge) => ({ label: `${longEdge}`, limits: { longEdge, maxWidth: null } })),
    // Social apps fix the width: a 4:5 post is 1080 × 1350, and a story 1080 × 1920.
    { label: '1080 wide', limits: { longEdge: null, maxWidth: 1080 } },
];
const SIZE_OPTIONS = SIZES.map(({ label }, index) => ({ value: index, label }));
const NO_HDR_MESSAGE = "A PNG can't hold HDR. Choose JPEG to keep it.";
const QUALITY_OPTIONS = [60, 80, 92, 100].map((value) => ({ value, label: `${value}` }));

/** A caption or a keyword may name the place, so a share leaves them out along with the location. */
function getLocationSwitchLabel({ hasLocation, hasDescription }) {
    const subjects = compact([hasLocation && 'location', hasDescription && 'caption and keywords']);
    return subjects.length > 0 ? `Include ${subjects.join(', ')} in this share` : null;
}

/** `onSubmit(destination, options)` receives 'save' or 'share'. */
export default function ExportOptionsSheet({ jobs, onSubmit, onDismiss }) {
    const { settings, changeSettings } = useSettings();
    const exportOptions = { ...DEFAULT_EXPORT_OPTIONS, ...settings.exportOptions };
    const { exporter } = useServices();
    const { value: traits } = useAsyncValue(useCallback(() => exporter.summarizeJobs(jobs), [exporter, jobs]));
    const locationSwitchLabel = traits && getLocationSwitchLabel(traits);
    // These apply to this export only, so that a later share never inherits them.
    const [isOriginal, setIsOriginal] = useState(false);
    const [keepHdr, setKeepHdr] = useState(true);
    const [keepLocation, setKeepLocation] = useState(false);
    const options = isOriginal ? { format: ORIGINAL_FORMAT } : { ...exportOptions, keepHdr, keepLocation };

    function rememberOptions(changes) {
        changeSettings({ exportOptions: { ...exportOptions, ...changes } });
    }

    function changeFormat(format) {
        setIsOriginal(format === ORIGINAL_FORMAT);
        if (format !== ORIGINAL_FORMAT) {
            rememberOptions({ format });
        }
    }

    const renderingOptions = (
        <>
            {traits?.hasHdr && options.format !== 'jpeg' && <MutedText>{NO_HDR_MESSAGE}</MutedText>}
            {options.format === 'jpeg' && (
                <OptionChips
                    label="Quality"
                    options={QUALITY_OPTIONS}
                    value={options.quality}
                    onChange={(quality) => rememberOptions({ quality })}
                />
            )}
            <OptionChips
                label="Size (long edge)"
                options={SIZE_OPTIONS}
                value={SIZES.findIndex(({ limits }) => isMatch(exportOptions, limits))}
                onChange={(index) => rememberOptions(SIZES[index].limits)}
            />
            {jobs.length === 1 && (
                <ExportSizeText job={jobs[0]} options={exportOptions} hasRawPreview={traits?.hasRawPreview} />
            )}
            {traits?.hasHdr && options.format === 'jpeg' && (
                <SwitchSetting icon="hdr" label="Keep HDR" value={keepHdr} onChange={setKeepHdr} />
            )}
            {locationSwitchLabel && (
                <SwitchSetting
                    icon="map-marker-outline"
                    label={locationSwitchLabel}
                    value={keepLocation}
                    onChange={setKeepLocation}
                />
            )}
        </>
    );
    const buttons = (
        <View style={styles.buttons}>
            <ActionButton
                variant="secondary"
                label="Save"
                style={sharedStyles.fill}
                onPress={() => onSubmit('save', options)}
            />
            <ActionButton label="Share" style={sharedStyles.fill} onPress={() => onSubmit('share', options)} />
        </View>
    );

    return (
        <BottomSheet
            title={jobs.length === 1 ? 'Export' : `Export ${jobs.length} photos`}
            onDismiss={onDismiss}
            footer={buttons}
        >
            <OptionChips
                label="Format"
                options={jobs[0].frame ? RENDERED_FORMAT_OPTIONS : FORMAT_OPTIONS}
                value={options.format}
                onChange={changeFormat}
            />
            {isOriginal ? (
                <Text variant="bodyLarge">The file exactly as it was shot or imported, without your edits.</Text>
            ) : (
                renderingOptions
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: 12 },
});
