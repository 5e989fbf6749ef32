import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';
import { DEFAULT_EXPORT_OPTIONS, ORIGINAL_FORMAT } from '../../photos/export/exportFiles';
import { selectSettings } from '../../store/settingsSlice';
import ExportFailuresSheet from './ExportFailuresSheet';
import { describeFailure, describeOutcome, formatFailureNotice } from './exportMessages';
import ExportOptionsSheet from './ExportOptionsSheet';
import ShareOriginalSheet from './ShareOriginalSheet';
import { useExportTask } from './useExportTask';

/**
 * Share, Save and the export options for a screen, which must render `exportSheets`. `isUnedited` tells that the
 * screen shows the photos without their edits.
 */
export function useExport({ isUnedited = false } = {}) {
    const { exporter, library } = useServices();
    const { credit } = useSelector(selectSettings);
    const showNotice = useNotice();
    const { runTask, progressSheet, isScreenOpen } = useExportTask();
    const [optionJobs, setOptionJobs] = useState(null);
    const [originalShare, setOriginalShare] = useState(null);
    const [failureSheetProps, setFailureSheetProps] = useState(null);

    function createJobs(photoIds) {
        return photoIds.map((photoId) => ({ photoIds: [photoId], isUnedited }));
    }

    async function showFailures(failures, { destination, options, summary }) {
        const describeJobFailure = async ({ job, error }) => ({
            photos: await Promise.all(job.photoIds.map((photoId) => library.getPhoto(photoId))),
            reason: describeFailure(destination, error),
        });
        function retryFailedJobs() {
            const failedJobs = failures.map(({ job }) => job);
            setFailureSheetProps(null);
            exportJobs(destination, failedJobs, options);
        }
        const describedFailures = await Promise.all(failures.map(describeJobFailure));
        if (isScreenOpen()) {
            setFailureSheetProps({ summary, failures: describedFailures, onRetry: retryFailedJobs });
        } else {
            const failedPhotos = describedFailures.flatMap(({ photos }) => photos);
            // A notice with an action stays longer.
            showNotice(formatFailureNotice(summary, failedPhotos), { label: 'OK', onPress: () => showNotice(null) });
        }
    }

    function exportJobs(destination, jobs, options) {
        const runJobs = destination === 'save' ? exporter.saveJobs : exporter.shareJobs;
        return runTask(destination, jobs.length, async (control) => {
            const outcome = await runJobs(jobs, { ...options, credit }, control);
            const summary = describeOutcome(destination, jobs.length, outcome);
            if (jobs.length > 1 && outcome.failures.length > 0) {
                await showFailures(outcome.failures, { destination, options, summary });
            } else if (summary) {
                showNotice(summary);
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
            {failureSheetProps && (
                <ExportFailuresSheet {...failureSheetProps} onDismiss={() => setFailureSheetProps(null)} />
            )}
            {progressSheet}
        </>
    );

    return {
        sharePhotos: (photoIds) => exportJobs('share', createJobs(photoIds), DEFAULT_EXPORT_OPTIONS),
        savePhotos: (photoIds) => exportJobs('save', createJobs(photoIds), DEFAULT_EXPORT_OPTIONS),
        openExportOptions: (photoIds) => setOptionJobs(createJobs(photoIds)),
        /** Takes the exporter's jobs, `{photoIds, frame?, isUnedited?}`. */
        openJobOptions: setOptionJobs,
        exportSheets,
    };
}
