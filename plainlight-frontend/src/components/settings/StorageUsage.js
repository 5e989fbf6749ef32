import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectAllPhotos } from '../../store/librarySlice';
import MutedText from '../MutedText';
import SettingRow from './SettingRow';

function formatByteCount(byteCount) {
    return byteCount >= 1e9 ? `${(byteCount / 1e9).toFixed(1)} GB` : `${Math.ceil(byteCount / 1e6)} MB`;
}

export default function StorageUsage() {
    const { library } = useServices();
    const photoCount = useSelector((state) => selectAllPhotos(state).length);
    const [usageText, setUsageText] = useState(null);

    useEffect(() => {
        library.getUsedByteCount().then(
            (byteCount) => setUsageText(formatByteCount(byteCount)),
            () => setUsageText('Unknown'),
        );
    }, [library, photoCount]);

    return (
        <SettingRow icon="database-outline" label="Storage used">
            {usageText ? (
                <MutedText variant="bodyLarge">{usageText}</MutedText>
            ) : (
                <ActivityIndicator size={18} aria-label="Measuring storage" />
            )}
        </SettingRow>
    );
}
