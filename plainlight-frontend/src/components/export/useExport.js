import { useState } from 'react';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { DEFAULT_EXPORT_OPTIONS, ORIGINAL_FORMAT } from '../../photos/export/exportOptions';
import { describeOutcome } from './exportMessages';
import ExportOptionsSheet from './ExportOptionsSheet';
import ShareOriginalSheet from './ShareOriginalSheet';
import { useExportTask } from './useExportTask';

function createJobs(photos) {
    return photos.map((photo) => ({ photoIds: [photo.id] }));
}

/** Share, Save and the export options for a screen, which must render `exportSheets`. */
export function useExport() {
    const { exporter } = useServices();
    const showNotice = useNotice();
    const { runTask, progressSheet } = useExportTask();
    const [optionJobs, setOptionJobs] = useState(null);
    const [originalShare, setOriginalShare] = useState(null);

    function exportJobs(destination, jobs, options) {
        const runJobs = destination === 'save' ? exporter.saveJobs : exporter.shareJobs;
        return runTask(destination, jobs.length, async (control) => {
            const message = describeOutcome(destination, jobs.length, await runJobs(jobs, options, control));
            if (message) {
                showNotice(message);
            }
        });
    }

    function requestOriginalShare(jobs) {
        return runTask('share', jobs.length, async (control) => {
            const photoIds = jobs.flatMap((job) => job.photoIds);
            setOriginalShare({ jobs, contents: await exporter.listOriginalContents(photoIds, control) });
        });
    }

    function confirmOriginalShare() {
        setOriginalShare(null);
        exportJobs('share', originalShare.jobs, { format: ORIGINAL_FORMAT });
    }

    function submitOptions(destination, options) {
        setOptionJobs(null);
        if (destination === 'share' && options.format === ORIGINAL_FORMAT) {
            requestOriginalShare(optionJobs);
        } else {
            exportJobs(destination, optionJobs, options);
        }
    }

    const exportSheets = (
        <>
            {optionJobs && (
                <ExportOptionsSheet jobs={optionJobs} onSubmit={submitOptions} onDismiss={() => setOptionJobs(null)} />
            )}
            {originalShare && (
                <ShareOriginalSheet
                    fileCount={originalShare.jobs.length}
                    contents={originalShare.contents}
                    onConfirm={confirmOriginalShare}
                    onCancel={() => setOriginalShare(null)}
                />
            )}
            {progressSheet}
        </>
    );

    return {
        sharePhotos: (photos) => exportJobs('share', createJobs(photos), DEFAULT_EXPORT_OPTIONS),
        savePhotos: (photos) => exportJobs('save', createJobs(photos), DEFAULT_EXPORT_OPTIONS),
        openExportOptions: (photos) => setOptionJobs(createJobs(photos)),
        /** Takes the exporter's jobs, `{photoIds, frame?}`. */
        openJobOptions: setOptionJobs,
        exportSheets,
    };
}
