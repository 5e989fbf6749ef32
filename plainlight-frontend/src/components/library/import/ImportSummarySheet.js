import { Text } from 'react-native-paper';
import ActionButton from '../../ActionButton';
import BottomSheet from '../../BottomSheet';
import FileProblem from '../FileProblem';

export default function ImportSummarySheet({ summary, onDismiss }) {
    const { idsByOutcome, skippedFiles, wasCanceled } = summary;
    const { imported, restored, repaired } = idsByOutcome;
    const totals = [
        `${imported.length} imported`,
        restored.length > 0 && `${restored.length} restored from the recycle bin`,
        repaired.length > 0 && `${repaired.length} repaired`,
        skippedFiles.length > 0 && `${skippedFiles.length} skipped`,
    ];
    return (
        <BottomSheet
            title={wasCanceled ? 'Import canceled' : 'Import finished'}
            onDismiss={onDismiss}
            footer={<ActionButton label="Done" onPress={onDismiss} />}
        >
            <Text variant="bodyLarge">{totals.filter(Boolean).join(', ')}</Text>
            {skippedFiles.map((file, index) => (
                <FileProblem key={index} {...file} />
            ))}
        </BottomSheet>
    );
}
