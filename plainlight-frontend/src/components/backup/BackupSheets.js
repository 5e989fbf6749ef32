import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectBackup } from '../../store/backupSlice';
import ProgressSheet from '../ProgressSheet';
import BackupResultSheet from './BackupResultSheet';
import { describeProgress } from './backupText';

/** Shows a backup's or a restore's progress and result, on a screen that can start one. */
export default function BackupSheets() {
    const { backup } = useServices();
    const { kind, progress, result } = useSelector(selectBackup);
    const isFocused = useIsFocused();

    if (!isFocused) {
        return null;
    }
    if (progress) {
        return <ProgressSheet {...describeProgress(kind, progress)} onCancel={backup.cancelTransfer} />;
    }
    return result && <BackupResultSheet kind={kind} result={result} />;
}
