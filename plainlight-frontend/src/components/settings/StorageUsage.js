import { ActivityIndicator } from 'react-native-paper';
import { useLibraryValue } from '../../hooks/useLibraryValue';
import MutedText from '../MutedText';
import SettingRow from './SettingRow';

const getUsedByteCount = (library) => library.getUsedByteCount();
const removesPhotos = (change) => change.removedIds.length > 0;

function formatByteCount(byteCount) {
    return byteCount >= 1e9 ? `${(byteCount / 1e9).toFixed(1)} GB` : `${Math.ceil(byteCount / 1e6)} MB`;
}

export default function StorageUsage() {
    const { value: byteCount, error } = useLibraryValue(getUsedByteCount, removesPhotos);
    return (
        <SettingRow icon="database-outline" label="Storage used">
            {byteCount !== null || error ? (
                <MutedText variant="bodyLarge">{error ? 'Unknown' : formatByteCount(byteCount)}</MutedText>
            ) : (
                <ActivityIndicator size={18} aria-label="Measuring storage" />
            )}
        </SettingRow>
    );
}
