import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { importBatch } from '../../../photos/library/importBatch';
import { selectImportSummary, setImportSummary, setLastImportIds } from '../../../store/librarySlice';
import { formatCount } from '../../../utilities/formatCount';
import { getUserMessage } from '../../../utilities/UserError';
import ProgressSheet from '../../ProgressSheet';
import ImportSummarySheet from './ImportSummarySheet';

/**
 * Import from the system library, into the album `albumId` if given, for a screen that renders `importSheets`.
 * The camera shortcut can close that screen meanwhile, so the summary waits in the store.
 */
export function useImport({ albumId, onImported }) {
    const dispatch = useDispatch();
    const services = useServices();
    const showNotice = useNotice();
    const rootNavigation = useContext(NavigationContainerRefContext);
    const controllerRef = useRef(null);
    const [progress, setProgress] = useState(null);
    const pendingSummary = useSelector(selectImportSummary);

    function reportSummary(summary) {
        const { skippedFiles, idsByOutcome } = summary;
        const { imported, restored, repaired } = idsByOutcome;
        if (skippedFiles.length + restored.length + repaired.length > 0) {
            dispatch(setImportSummary(summary));
        } else if (imported.length > 0) {
            showNotice(`Imported ${formatCount(imported.length, 'photo')}`);
        }
        if (skippedFiles.length > 0 && rootNavigation.getCurrentRoute().name !== 'Library') {
            const viewAction = { label: 'View', onPress: () => rootNavigation.navigate('Library') };
            showNotice(`${formatCount(skippedFiles.length, 'file')} not imported`, viewAction);
        }
    }

    async function importPickedFiles(signal) {
        const pickedFiles = await services.photoPicker.pickPhotos({ multiple: true });
        const onFileStart = (fileIndex) => setProgress({ fileIndex, fileCount: pickedFiles.length });
        const summary = await importBatch(services, pickedFiles, { signal, onFileStart });
        if (albumId) {
            await services.library.addToAlbum(Object.values(summary.idsByOutcome).flat(), albumId);
        }
        const newIds = [...summary.idsByOutcome.imported, ...summary.idsByOutcome.restored];
        if (newIds.length > 0) {
            dispatch(setLastImportIds(newIds));
            onImported(newIds);
        }
        reportSummary(summary);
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
            {pendingSummary && (
                <ImportSummarySheet summary={pendingSummary} onDismiss={() => dispatch(setImportSummary(null))} />
            )}
        </>
    );
    return { startImport, importSheets };
}
