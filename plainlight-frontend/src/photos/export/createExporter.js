import { createTypesetterLoader } from '../../engine/frames/createTypesetter';
import { UserError } from '../../utilities/UserError';
import { loadContent, planExport, summarizeJobs } from './exportContent';
import { listOriginalContents, ORIGINAL_FORMAT, prepareExportFile, writeExportFile } from './exportFiles';
import { renderExport } from './renderExport';
import { runBatch } from './runBatch';
import { createExportDirectory, removeExpiredDirectories } from './temporaryDirectories';

function getSequenceNumber(jobs, index) {
    return jobs.length > 1 ? index + 1 : undefined;
}

/**
 * A job is `{photoIds, frame?, isUnedited?}` and produces one file. `options` has the fields of DEFAULT_EXPORT_OPTIONS
 * and `{credit?, keepHdr?, keepLocation?}`, and `control` is `{signal, onProgress}`.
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

    async function saveFile(preparedFile, job, sequenceNumber) {
        const directory = await createExportDirectory(cacheFiles, job.photoIds);
        try {
            const file = await writeExportFile(cacheFiles, preparedFile, { directory, sequenceNumber });
            await systemLibrary.saveFile(file);
            return file;
        } finally {
            await cacheFiles.remove(directory);
        }
    }

    /** Adds a file for each job to the user's own system library, location included. Returns `{results, failures}`. */
    async function saveJobs(jobs, options, batchControl) {
        await assertLibraryPermission();
        const prepareJob = (job, control) =>
            prepareExportFile(services, job, { ...options, keepLocation: true }, control);
        const finishJob = (preparedFile, index) => saveFile(preparedFile, jobs[index], getSequenceNumber(jobs, index));
        return runBatch(jobs, { prepareJob, finishJob }, batchControl);
    }

    async function saveOriginal(photo) {
        await assertLibraryPermission();
        const job = { photoIds: [photo.id] };
        await saveFile(await prepareExportFile(services, job, { format: ORIGINAL_FORMAT }), job);
    }

    /**
     * Hands the files of all jobs to one share sheet, and returns `{results, failures}` when it closes.
     * `batchControl.onReady` is called just before it opens. The files stay until `removeExpiredFiles` takes them.
     */
    async function shareJobs(jobs, options, batchControl = {}) {
        await removeExpiredDirectories(cacheFiles);
        const photoIds = jobs.flatMap((job) => job.photoIds);
        const directory = await createExportDirectory(cacheFiles, photoIds);
        const prepareJob = (job, control) => prepareExportFile(services, job, options, control);
        const finishJob = (preparedFile, index) =>
            writeExportFile(cacheFiles, preparedFile, { directory, sequenceNumber: getSequenceNumber(jobs, index) });
        const outcome = await runBatch(jobs, { prepareJob, finishJob }, batchControl);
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
        planJob: async (job, options) => planExport(services, await loadContent(services, job), options),
        removeExpiredFiles: () => removeExpiredDirectories(cacheFiles),
        renderExport: (content, options, control) => renderExport(services, content, options, control),
        saveJobs,
        saveOriginal,
        shareJobs,
        shareText,
        summarizeJobs: (jobs) => summarizeJobs(services, jobs),
    };
}
