import { useFocusEffect } from '@react-navigation/native';
import { format as formatDate } from 'date-fns/format';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { loadBackupStatus, selectBackupStatus, startBackup, startRestore } from '../../store/backupSlice';
import { formatCount } from '../../utilities/formatCount';
import ActionButton from '../ActionButton';
import MutedText from '../MutedText';
import SectionCard from '../SectionCard';
import SettingButton from '../settings/SettingButton';
import SettingRow from '../settings/SettingRow';

function describeLastBackup({ isUnknown, finishedAt, directory }) {
    if (isUnknown) {
        return 'Unknown';
    }
    if (finishedAt) {
        return formatDate(new Date(finishedAt), 'd MMM yyyy, HH:mm');
    }
    return directory ? 'Not finished' : 'Never';
}

export default function BackupCard() {
    const dispatch = useDispatch();
    const status = useSelector(selectBackupStatus);

    useFocusEffect(
        useCallback(() => {
            dispatch(loadBackupStatus());
        }, [dispatch]),
    );

    return (
        <SectionCard title="Backup">
            <View>
                <SettingRow icon="history" label="Last backup">
                    <MutedText variant="bodyLarge" style={styles.value}>
                        {status && describeLastBackup(status)}
                    </MutedText>
                </SettingRow>
                {status?.finishedAt && (
                    <SettingRow icon="image-edit-outline" label="Changed since">
                        <MutedText variant="bodyLarge" style={styles.value}>
                            {status.changedCount > 0 ? formatCount(status.changedCount, 'photo') : 'No photos'}
                        </MutedText>
                    </SettingRow>
                )}
                {status?.directory && (
                    <SettingButton
                        icon="folder-outline"
                        label="Folder"
                        accessibilityLabel={`Backup folder: ${status.directory.name}`}
                        onPress={() => dispatch(startBackup({ picksDirectory: true }))}
                    >
                        <MutedText variant="bodyLarge" numberOfLines={1} style={styles.value}>
                            {status.directory.name}
                        </MutedText>
                    </SettingButton>
                )}
            </View>
            <MutedText>
                Removing Plainlight deletes its photos and edits. A backup keeps them, with your albums, presets and
                settings, in a folder that you choose. Use a drive or a cloud folder in case you lose this phone.
            </MutedText>
            <ActionButton label="Back up now" onPress={() => dispatch(startBackup())} />
            <ActionButton variant="text" label="Restore a backup" onPress={() => dispatch(startRestore())} />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    value: { maxWidth: '50%', textAlign: 'right' },
});
