import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { importBatch } from '../../../photos/library/importBatch';
import { setLastImportIds } from '../../../store/librarySlice';
import { formatCount } from '../../../utilities/formatCount';
import { getUserMessage } from '../../../utilities/UserError';
import ProgressSheet from '../../ProgressSheet';
import ImportSummarySheet from './ImportSummarySheet';

/** Import from the system library, for a screen that renders `importSheets`. */
export function useImport({ onImported }) {
    const dispatch = useDispatch();
    const services = useServices();
    const showNotice = useNotice();
    const controllerRef = useRef(null);
    const [progress, setProgress] = useState(null);
    const [summary, setSummary] = useState(null);

    async function importPickedFiles(signal) {
        const pickedFiles = await services.photoPicker.pickPhotos({ multiple: true });
        const onFileStart = (fileIndex) => setProgress({ fileIndex, fileCount: pickedFiles.length });
        const batchSummary = await importBatch(services, pickedFiles, { signal, onFileStart });
        if (batchSummary.photoIds.length > 0) {
            dispatch(setLastImportIds(batchSummary.photoIds));
            onImported();
        }
        if (batchSummary.skippedFiles.length > 0 || batchSummary.restoredCount > 0) {
            setSummary(batchSummary);
        } else if (batchSummary.importedCount > 0) {
            showNotice(`Imported ${formatCount(batchSummary.importedCount, 'photo')}`);
        }
    }

    const startImport = useSingleFlight(async () => {
        controllerRef.current = new AbortController();
        await importPickedFiles(controllerRef.current.signal).catch((error) =>
            showNotice(getUserMessage(error, "Couldn't get those photos. Please try again.")),
        );
        setProgress(null);
    });

    const importSheets = (
        <>
            {progress && (
                <ProgressSheet
                    title="Importing"
                    detail={`Photo ${progress.fileIndex + 1} of ${progress.fileCount}`}
                    progress={progress.fileIndex / progress.fileCount}
                    onCancel={() => controllerRef.current?.abort()}
                />
            )}
            {summary && <ImportSummarySheet summary={summary} onDismiss={() => setSummary(null)} />}
        </>
    );
    return { startImport, importSheets };
}
