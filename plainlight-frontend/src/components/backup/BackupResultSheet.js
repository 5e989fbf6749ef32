import { useState } from 'react';
import { Text } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { dismissBackupResult, startAbsentPhotoRemoval } from '../../store/backupSlice';
import { formatCount } from '../../utilities/formatCount';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import ConfirmSheet from '../ConfirmSheet';
import FileProblem from '../library/FileProblem';
import MutedText from '../MutedText';
import { describeResult } from './backupText';

// A drive that is unplugged during a restore makes a problem of every later photo.
const MAX_LISTED_PROBLEM_COUNT = 100;

export default function BackupResultSheet({ kind, result }) {
    const dispatch = useDispatch();
    const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
    const { title, message } = describeResult(kind, result);
    const { problems = [], absentCount = 0 } = result.summary ?? {};
    const absentPhotos = formatCount(absentCount, 'photo');
    const unlistedCount = problems.length - MAX_LISTED_PROBLEM_COUNT;
    const dismissResult = () => dispatch(dismissBackupResult());

    if (isConfirmingRemoval) {
        return (
            <ConfirmSheet
                title={`Remove ${absentPhotos}?`}
                message="This permanently deletes every photo in the backup that is not in your library or its recycle bin, including any from another phone or an earlier install."
                confirmLabel="Remove permanently"
                onConfirm={() => dispatch(startAbsentPhotoRemoval(result.directory))}
                onCancel={() => setIsConfirmingRemoval(false)}
            />
        );
    }

    const buttons = (
        <>
            <ActionButton label="Done" onPress={dismissResult} />
            {absentCount > 0 && (
                <ActionButton
                    variant="text"
                    label={`Remove ${absentPhotos}`}
                    onPress={() => setIsConfirmingRemoval(true)}
                />
            )}
        </>
    );
    return (
        <BottomSheet title={title} onDismiss={dismissResult} footer={buttons}>
            <Text variant="bodyLarge">{message}</Text>
            {absentCount > 0 && (
                <MutedText>{`The backup also keeps ${absentPhotos} that your library doesn't have.`}</MutedText>
            )}
            {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map((problem, index) => (
                <FileProblem key={index} {...problem} />
            ))}
            {unlistedCount > 0 && <MutedText>{`And ${formatCount(unlistedCount, 'more file')}.`}</MutedText>}
        </BottomSheet>
    );
}
