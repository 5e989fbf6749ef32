import { createCaptureService } from './camera/createCaptureService';
import { createDatabase } from './database/createDatabase';
import { createEngine } from './engine/createEngine';
import { createBackup } from './photos/backup/createBackup';
import { createDecoder } from './photos/decoding/createDecoder';
import { createExporter } from './photos/export/createExporter';
import { createLibrary } from './photos/library/createLibrary';
import { createUserFiles } from './photos/storage/createUserFiles';
import { createLutFiles } from './photos/storage/lutFiles';

/** Builds the app's long-lived objects on the device adapters in `services`. It performs no I/O. */
export function createRuntime(services) {
    const database = createDatabase(services);
    const lutFiles = createLutFiles(services);
    const engine = createEngine({ ...services, readLut: lutFiles.readLut });
    const decoder = createDecoder({ ...services, engine });
    const library = createLibrary({ ...services, database, engine, decoder });
    const core = {
        ...services,
        database,
        engine,
        decoder,
        library,
        lutFiles,
        userFiles: createUserFiles({ ...services, database }),
    };
    const exporter = createExporter(core);
    return {
        ...core,
        exporter,
        backup: createBackup(core),
        captureService: createCaptureService({ ...core, exporter }),
    };
}
