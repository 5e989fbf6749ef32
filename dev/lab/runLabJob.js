import { Skia } from '@shopify/react-native-skia';
import { createRuntime } from 'plainlight-frontend/src/createRuntime';
import { PHOTOS_DIRECTORY } from 'plainlight-frontend/src/photos/storage/photoFiles';
import { getUserMessage, UserError } from 'plainlight-frontend/src/utilities/UserError';
import { createBrowserServices } from '../browser/browserServices';
import { runStraighten, runUpright, runWhiteBalance } from './operations/runAnalyses';
import { runExport } from './operations/runExport';
import { runImitate } from './operations/runImitate';
import { runBuiltInPresets, runPreset } from './operations/runPreset';
import { runMask, runPreview } from './operations/runPreview';

const runtime = createRuntime({ ...createBrowserServices(), Skia });

async function runImport({ input }) {
    const { photo } = await runtime.library.importFile(input);
    return { photo };
}

// An operation with `needsPhoto` gets its input imported first, outside the timed section.
const OPERATIONS = {
    import: { run: runImport },
    preset: { run: runPreset },
    builtInPresets: { run: runBuiltInPresets },
    export: { run: runExport, needsPhoto: true },
    preview: { run: runPreview, needsPhoto: true },
    mask: { run: runMask, needsPhoto: true },
    straighten: { run: runStraighten, needsPhoto: true },
    upright: { run: runUpright, needsPhoto: true },
    whiteBalance: { run: runWhiteBalance, needsPhoto: true },
    imitate: { run: runImitate, needsPhoto: true },
};

/** Returns a job's file as a picker would: `{uri, name}`. */
async function fetchJobFile(url, filePath) {
    try {
        const response = await fetch(url);
        return { uri: URL.createObjectURL(await response.blob()), name: filePath.split(/[\\/]/).pop() };
    } catch (cause) {
        throw new UserError(`Couldn't read ${filePath}`, { cause });
    }
}

async function emptyLibrary() {
    await runtime.library.waitUntilIdle();
    const photoIds = await runtime.files.list(PHOTOS_DIRECTORY);
    await runtime.library.trashPhotos(photoIds);
    await runtime.library.purgePhotos(photoIds);
}

/** Runs one job on an empty library. The job's files are at `${jobUrl}/input`, `/reference` and `/output`. */
export async function runLabJob(job, jobUrl) {
    const context = { job, runtime };
    let startTime = performance.now();
    try {
        const operation = OPERATIONS[job.op];
        if (!operation) {
            throw new UserError(`Unknown op "${job.op}"`);
        }
        context.input = await fetchJobFile(`${jobUrl}/input`, job.input);
        if (job.reference) {
            context.reference = await fetchJobFile(`${jobUrl}/reference`, job.reference);
        }
        if (operation.needsPhoto) {
            context.photo = (await runImport(context)).photo;
            await runtime.library.waitUntilIdle();
        }
        startTime = performance.now();
        const { outputBytes, ...result } = await operation.run(context);
        const ms = performance.now() - startTime;
        if (outputBytes) {
            await fetch(`${jobUrl}/output`, { method: 'PUT', body: new Blob([outputBytes]) });
        }
        return { ...result, ms };
    } catch (error) {
        if (!(error instanceof UserError)) {
            console.error(error.stack ?? error);
        }
        return { error: getUserMessage(error), ms: performance.now() - startTime };
    } finally {
        [context.input, context.reference].filter(Boolean).forEach(({ uri }) => URL.revokeObjectURL(uri));
        await emptyLibrary();
    }
}
