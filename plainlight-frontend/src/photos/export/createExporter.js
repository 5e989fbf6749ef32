import { createTypesetterLoader } from '../../engine/frames/createTypesetter';
import { UserError } from '../../utilities/UserError';
import { ORIGINAL_FORMAT } from './exportOptions';
import { listOriginalContents } from './listOriginalContents';
import { loadContent } from './loadContent';
import { planExport } from './planExport';
import { renderExport } from './renderExport';
import { runBatch } from './runBatch';
import { createExportDirectory, removeExpiredDirectories } from './temporaryDirectories';
import { writeExportFile } from './writeExportFile';

function getSequenceNumber(jobs, index) {
    return jobs.length > 1 ? index + 1 : undefined;
}

/**
 * A job is `{photoIds, frame?}` and produces one file. `options` is `{format, quality, longEdge, keepLocation?}`,
 * and `control` is `{signal, onProgress}`.
 */
export function createExporter(coreServices) {
    const loadTypesetter = createTypesetterLoader(coreServices);
    const services = { ...coreServices, loadTypesetter };
    const { cacheFiles, shareSheet, systemLibrary } = services;

    async function assertLibraryPermission() {
        if (!(await systemLibrary.requestPermission())) {
            throw new UserError("Plainlight isn't allowed to add to your photo library.", {
                code: 'permission-denied',
            });
        }
    }

    async function saveJob(job, { options, sequenceNumber, control }) {
        const directory = await createExportDirectory(cacheFiles, job.photoIds);
        try {
            const file = await writeExportFile(services, job, { options, directory, sequenceNumber, control });
            await systemLibrary.saveFile(file);
            return file;
        } finally {
            await cacheFiles.remove(directory);
        }
    }

    /** Adds a file for each job to the user's own system library, location included. Returns `{results, errors}`. */
    async function saveJobs(jobs, options, batchControl) {
        await assertLibraryPermission();
        const saveOptions = { ...options, keepLocation: true };
        const runJob = (job, index, control) =>
            saveJob(job, { options: saveOptions, sequenceNumber: getSequenceNumber(jobs, index), control });
        return runBatch(jobs, runJob, batchControl);
    }

    async function saveOriginal(photo) {
        await assertLibraryPermission();
        await saveJob({ photoIds: [photo.id] }, { options: { format: ORIGINAL_FORMAT } });
    }

    /**
     * Hands the files of all jobs to one share sheet, and returns `{results, errors}` when it closes.
     * `batchControl.onReady` is called just before it opens. The files stay until `removeExpiredFiles` takes them.
     */
    async function shareJobs(jobs, options, batchControl = {}) {
        await removeExpiredDirectories(cacheFiles);
        const photoIds = jobs.flatMap((job) => job.photoIds);
        const directory = await createExportDirectory(cacheFiles, photoIds);
        const runJob = (job, index, control) =>
            writeExportFile(services, job, {
                options,
                directory,
                sequenceNumber: getSequenceNumber(jobs, index),
                control,
            });
        const outcome = await runBatch(jobs, runJob, batchControl);
        if (batchControl.signal?.aborted || outcome.results.length === 0) {
            await cacheFiles.remove(directory);
            return { ...outcome, results: [] };
        }
        batchControl.onReady?.();
        await shareSheet.shareFiles(outcome.results);
        return outcome;
    }

    async function shareText({ name, text, mimeType }) {
        // expo-file-system leaves brackets and carets unescaped, and Android's URI parser rejects them.
        const fileName = name.replace(/[\\/:*?"<>|#%[\]^]/g, '_');
        const path = `${await createExportDirectory(cacheFiles, [])}/${fileName}`;
        await cacheFiles.writeText(path, text);
        await shareSheet.shareFiles([{ uri: cacheFiles.getUri(path), name: fileName, mimeType }]);
    }

    return {
        listOriginalContents: (photoIds, control) => listOriginalContents(services, photoIds, control),
        loadTypesetter,
        planJob: async (job, longEdge) => planExport(services, await loadContent(services.library, job), longEdge),
        removeExpiredFiles: () => removeExpiredDirectories(cacheFiles),
        renderExport: (content, options, control) => renderExport(services, content, options, control),
        saveJobs,
        saveOriginal,
        shareJobs,
        shareText,
    };
}
