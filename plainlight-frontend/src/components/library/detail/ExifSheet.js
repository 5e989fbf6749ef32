import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { addCredit } from '../../../photos/export/exportContent';
import {
    formatAperture,
    formatCameraName,
    formatCaptureTime,
    formatCoordinates,
    formatEvBias,
    formatFocalLength,
    formatLensName,
    formatShutter,
} from '../../../photos/metadata/formatExif';
import { selectSettings } from '../../../store/settingsSlice';
import { formatCount } from '../../../utilities/formatCount';
import { PHOTO_FORMATS } from '../../../utilities/photoFormats';
import BottomSheet from '../../BottomSheet';
import MutedText from '../../MutedText';

const MISSING_VALUE = '—';

function describeFocalLength({ focalMm, focal35Mm }) {
    if (focalMm && focal35Mm && focalMm !== focal35Mm) {
        return `${formatFocalLength(focalMm)} (${formatFocalLength(focal35Mm)} equivalent)`;
    }
    return formatFocalLength(focalMm ?? focal35Mm);
}

function listRows(photo) {
    const { exif } = photo;
    return [
        ['Camera', formatCameraName(exif)],
        ['Lens', formatLensName(exif)],
        ['Focal length', describeFocalLength(exif)],
        ['Aperture', formatAperture(exif.aperture)],
        ['Shutter', formatShutter(exif.shutterS)],
        ['ISO', exif.iso ? String(exif.iso) : null],
        ['Exposure bias', formatEvBias(exif.evBias)],
        ['Date', photo.isUndated ? null : formatCaptureTime(photo)],
        ['Dimensions', `${photo.width} × ${photo.height}`],
        ['Format', `${PHOTO_FORMATS[photo.format].label}${photo.isHdr ? ', HDR' : ''}`],
        ['Coordinates', formatCoordinates(photo)],
    ];
}

/** Most photos have none of these, so a row without a value is left out. */
function listDescriptiveRows({ title, caption, keywords, rating, place, artist, copyright }) {
    const rows = [
        ['Place', place && Object.values(place).join(', ')],
        ['Title', title],
        ['Caption', caption],
        ['Keywords', keywords?.join(', ')],
        ['Rating', rating && (rating < 0 ? 'Rejected' : formatCount(rating, 'star'))],
        ['Creator', artist],
        ['Copyright', copyright],
    ];
    return rows.filter(([, value]) => value);
}

export default function ExifSheet({ photo, onDismiss }) {
    const { credit } = useSelector(selectSettings);
    const rows = [...listRows(photo), ...listDescriptiveRows(addCredit(photo, credit).exif)];
    return (
        <BottomSheet title="EXIF" onDismiss={onDismiss}>
            {rows.map(([label, value]) => (
                <View key={label} accessible testID={`exif-${label}`} style={styles.row}>
                    <MutedText variant="bodyLarge">{label}</MutedText>
                    <Text variant="bodyLarge" selectable style={styles.value}>
                        {value ?? MISSING_VALUE}
                    </Text>
                </View>
            ))}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 16, paddingVertical: 2 },
    value: { flex: 1, textAlign: 'right' },
});
