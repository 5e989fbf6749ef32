import { useRef, useState } from 'react';
import { DEFAULT_EXPORT_OPTIONS } from '../../photos/export/exportOptions';
import { useNotice } from '../../utilities/useNotice';
import { useServices } from '../../utilities/useServices';
import ProgressSheet from '../ProgressSheet';
import { describeFailure, describeOutcome } from './describeOutcome';

/** Share and Save for a screen, which must render `exportSheets`. */
export function useExport() {
    const { exporter } = useServices();
    const showNotice = useNotice();
    const abortController = useRef(null);
    const [progress, setProgress] = useState(null);

    async function runExport(destination, photos) {
        const jobs = photos.map((photo) => ({ photoIds: [photo.id] }));
        const exportJobs = destination === 'save' ? exporter.saveJobs : exporter.shareJobs;
        abortController.current = new AbortController();
        setProgress(0);
        const control = { signal: abortController.current.signal, onProgress: setProgress };
        const message = await exportJobs(jobs, DEFAULT_EXPORT_OPTIONS, control).then(
            (outcome) => describeOutcome(destination, jobs.length, outcome),
            (error) => describeFailure(destination, error),
        );
        setProgress(null);
        if (message) {
            showNotice(message);
        }
    }

    return {
        sharePhotos: (photos) => runExport('share', photos),
        savePhotos: (photos) => runExport('save', photos),
        exportSheets: progress !== null && (
            <ProgressSheet title="Exporting" progress={progress} onCancel={() => abortController.current.abort()} />
        ),
    };
}
