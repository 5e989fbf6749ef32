import PQueue from 'p-queue';
import { readJsonFile, writeJsonFile } from './jsonFiles';

/** What a user has made or chosen that belongs to no one photo. Each is one JSON file, as `{readValue, updateValue}`. */
export function createUserFiles({ database, files }) {
    function createUserFile(path, emptyValue) {
        const fileQueue = new PQueue({ concurrency: 1 });

        async function readValue() {
            await database.waitUntilMigrated();
            return (await readJsonFile(files, path)) ?? emptyValue;
        }

        async function updateValue(transformValue) {
            const value = transformValue(await readValue());
            await writeJsonFile(files, path, value);
            return value;
        }

        return {
            readValue: () => fileQueue.add(readValue),
            /** Stores `transformValue(value)` and resolves to it. */
            updateValue: (transformValue) => fileQueue.add(() => updateValue(transformValue)),
        };
    }

    return {
        albums: createUserFile('albums.json', []),
        backup: createUserFile('backup.json', {}),
        presets: createUserFile('presets.json', []),
        settings: createUserFile('settings.json', {}),
    };
}
