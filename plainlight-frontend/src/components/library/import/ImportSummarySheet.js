import { Text } from 'react-native-paper';
import ActionButton from '../../ActionButton';
import BottomSheet from '../../BottomSheet';
import FileProblem from '../FileProblem';

export default function ImportSummarySheet({ summary, onDismiss }) {
    const { importedCount, restoredCount, skippedFiles } = summary;
    const totals = [
        `${importedCount} imported`,
        restoredCount > 0 && `${restoredCount} restored from the recycle bin`,
        skippedFiles.length > 0 && `${skippedFiles.length} skipped`,
    ];
    return (
        <BottomSheet
            title="Import finished"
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
